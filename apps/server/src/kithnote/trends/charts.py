"""The charts that exist, and their order for a person."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from kithnote.catalog.enums import AdlLevel, Category, ItemKind
from kithnote.catalog.schemas import Unit
from kithnote.catalog.service import (
    CATALOG,
    DIASTOLIC_CODE,
    FLUID_CODE,
    ITEMS_BY_CODE,
    SYSTOLIC_CODE,
    list_daily_item_codes,
)
from kithnote.catalog.units import UnitPreferences, get_preferred_unit
from kithnote.trends.schemas import ChartType, ValueRange


@dataclass(frozen=True)
class Chart:
    code: str
    title: str
    category: Category
    item_codes: list[str]
    chart_type: ChartType = ChartType.LINE
    axis_range: ValueRange | None = None
    score_unit: Unit | None = None
    """Set if the chart shows a score or count instead of the items' own numbers."""

    @property
    def is_vital(self) -> bool:
        return ITEMS_BY_CODE[self.item_codes[0]].kind == ItemKind.VITAL

    @property
    def series_codes(self) -> list[str]:
        """Each vital is its own series; the items of any other chart are combined into one."""
        return self.item_codes if self.is_vital else [self.code]

    def get_unit(self, preferences: UnitPreferences) -> Unit:
        return self.score_unit or get_preferred_unit(ITEMS_BY_CODE[self.item_codes[0]], preferences)


def _define_item_chart(item_code: str, chart_type: ChartType = ChartType.LINE) -> Chart:
    item = ITEMS_BY_CODE[item_code]
    return Chart(item.code, item.label, item.category, [item.code], chart_type)


def _list_item_codes(kind: ItemKind) -> list[str]:
    return [item.code for item in CATALOG.items if item.kind == kind]


def _define_score_unit(decimals: int) -> Unit:
    return Unit(symbol="", min=Decimal(0), max=Decimal(10_000), decimals=decimals)


WEIGHT = _define_item_chart("weight")
BLOOD_PRESSURE = Chart(
    "blood_pressure", "Blood pressure", Category.PHYSICAL, [SYSTOLIC_CODE, DIASTOLIC_CODE]
)
FLUIDS = _define_item_chart(FLUID_CODE, ChartType.BAR)
MEALS = Chart(
    "meals",
    "Meals",
    Category.NUTRITION,
    [code for code in _list_item_codes(ItemKind.MEAL) if code != FLUIDS.code],
    axis_range=ValueRange(min=0, max=100),
)
ADL = Chart(
    "adl",
    "Help needed",
    Category.ACTIVITY,
    _list_item_codes(ItemKind.ADL),
    axis_range=ValueRange(min=AdlLevel.INDEPENDENT.score, max=AdlLevel.TOTAL.score),
    score_unit=_define_score_unit(decimals=1),
)
SYMPTOMS = Chart(
    "symptoms",
    "Symptoms",
    Category.PHYSICAL,
    _list_item_codes(ItemKind.SYMPTOM),
    ChartType.BAR,
    score_unit=_define_score_unit(decimals=0),
)

CHARTS = [
    SYMPTOMS,
    WEIGHT,
    _define_item_chart("heart_rate"),
    FLUIDS,
    BLOOD_PRESSURE,
    _define_item_chart("blood_glucose"),
    _define_item_chart("oxygen_saturation"),
    _define_item_chart("temperature"),
    _define_item_chart("respiratory_rate"),
    MEALS,
    ADL,
]


def sort_charts(conditions: Sequence[str]) -> list[Chart]:
    """Return the charts of daily items, then others related to `conditions`, then the rest."""
    daily_codes = list_daily_item_codes(conditions)
    related_codes = {
        item.code for item in CATALOG.items if not set(item.conditions).isdisjoint(conditions)
    }

    def get_sort_key(chart: Chart) -> tuple[int, bool]:
        indexes = [index for index, code in enumerate(daily_codes) if code in chart.item_codes]
        return min(indexes, default=len(daily_codes)), related_codes.isdisjoint(chart.item_codes)

    return sorted(CHARTS, key=get_sort_key)
