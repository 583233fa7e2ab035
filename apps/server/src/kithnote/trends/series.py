"""The logged days of a chart, with the reader's unit and the person's range."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property

from kithnote.catalog.schemas import Unit
from kithnote.catalog.units import convert_from_canonical, format_quantity
from kithnote.circles.access import CircleAccess
from kithnote.circles.care_plan import NormalRange, VitalRange, get_normal_ranges
from kithnote.trends.aggregates import DailyAggregate
from kithnote.trends.charts import Chart, sort_charts


@dataclass(frozen=True)
class Series:
    code: str
    days: list[DailyAggregate]
    normal_range: NormalRange | None
    has_personal_range: bool
    """False if `normal_range` is the catalog's."""

    @cached_property
    def dates_below_range(self) -> set[date]:
        return {
            day.date
            for day in self.days
            if "LO" in (day.text_readings or ())
            or (self.normal_range and day.low is not None and day.low < self.normal_range.min)
        }

    @cached_property
    def dates_above_range(self) -> set[date]:
        return {
            day.date
            for day in self.days
            if "HI" in (day.text_readings or ())
            or (self.normal_range and day.high is not None and day.high > self.normal_range.max)
        }


@dataclass(frozen=True)
class ChartData:
    """A chart that has at least one logged day."""

    chart: Chart
    unit: Unit
    series: list[Series]

    @property
    def days(self) -> list[DailyAggregate]:
        return [day for series in self.series for day in series.days]

    def format_value(self, canonical_value: Decimal) -> str:
        return format_quantity(convert_from_canonical(canonical_value, self.unit), self.unit)

    def format_numbers(self, canonical_values: Iterable[Decimal]) -> str:
        """Format one value per series, without the unit: "72", "132/78"."""
        return "/".join(str(convert_from_canonical(value, self.unit)) for value in canonical_values)

    def format_change(self, earlier: Decimal, later: Decimal) -> str:
        """Return "Up 2.5 kg", as the difference between the two values that the reader sees."""
        start, end = (convert_from_canonical(value, self.unit) for value in (earlier, later))
        return f"{'Up' if end > start else 'Down'} {format_quantity(abs(end - start), self.unit)}"


def build_chart_data(
    access: CircleAccess, aggregates_by_series: Mapping[str, list[DailyAggregate]]
) -> list[ChartData]:
    """Return the charts that have data, in the order that the person's conditions call for."""
    normal_ranges = get_normal_ranges(access.circle)
    personal_codes = {
        VitalRange.model_validate(fields).item_code for fields in access.circle.vital_ranges
    }

    def build_series(code: str) -> Series:
        days = aggregates_by_series.get(code, [])
        return Series(code, days, normal_ranges.get(code), code in personal_codes)

    return [
        ChartData(
            chart,
            chart.get_unit(access.user.unit_preferences),
            [build_series(code) for code in chart.series_codes],
        )
        for chart in sort_charts(access.circle.conditions)
        if any(code in aggregates_by_series for code in chart.series_codes)
    ]
