from dataclasses import dataclass
from itertools import pairwise
from math import ceil, floor
from typing import Literal

from reportlab.graphics.shapes import Circle, Drawing, Line, Rect, String
from reportlab.lib.colors import Color, HexColor

from kithnote.exports.pdf.text import (
    BORDER_COLOR,
    PRIMARY_COLOR,
    REGULAR_FONT,
    SECONDARY_COLOR,
    TINT_COLOR,
    WARNING_COLOR,
)
from kithnote.trends.schemas import ChartType, Trend, TrendPoint, TrendSeries, ValueRange
from kithnote.trends.wording import format_short_date

_HEIGHT = 66
_PLOT_LEFT = 20
_PLOT_BOTTOM = 12
_PLOT_TOP = _HEIGHT - 7
_SMALL_DOT_RADIUS = 1.1
_LARGE_DOT_RADIUS = 1.9
_WARNING_DOT_RADIUS = 2.4
_SPREAD_COLOR = HexColor("#7FBDB6")


@dataclass(frozen=True)
class _Scale:
    step: float
    values: ValueRange

    def get_x(self, day_index: int) -> float:
        return _PLOT_LEFT + (day_index + 0.5) * self.step

    def get_y(self, value: float) -> float:
        fraction = (value - self.values.min) / (self.values.max - self.values.min)
        return _PLOT_BOTTOM + fraction * (_PLOT_TOP - _PLOT_BOTTOM)


def draw_chart(trend: Trend, width: float) -> Drawing:
    drawing = Drawing(width, _HEIGHT, initialFontName=REGULAR_FONT)
    points = trend.series[0].points
    scale = _Scale((width - _PLOT_LEFT) / len(points), trend.axis_range or _fit_axis(trend))
    for band in [series.normal_range for series in trend.series if series.normal_range]:
        bottom, top = scale.get_y(band.min), scale.get_y(band.max)
        drawing.add(_build_box(_PLOT_LEFT, bottom, width - _PLOT_LEFT, top - bottom, TINT_COLOR))
    for value in (scale.values.min, scale.values.max):
        y = scale.get_y(value)
        drawing.add(Line(_PLOT_LEFT, y, width, y, strokeColor=BORDER_COLOR, strokeWidth=0.5))
        drawing.add(_build_label(_PLOT_LEFT - 3, y - 2, f"{value:g}", "end"))
    drawing.add(_build_label(_PLOT_LEFT, 2, format_short_date(points[0].date), "start"))
    drawing.add(_build_label(width, 2, format_short_date(points[-1].date), "end"))
    draw_series = _draw_bars if trend.chart_type == ChartType.BAR else _draw_line
    for series in trend.series:
        draw_series(drawing, series, scale)
    return drawing


def _fit_axis(trend: Trend) -> ValueRange:
    values = [0.0] if trend.chart_type == ChartType.BAR else []
    for series in trend.series:
        if series.normal_range:
            values += [series.normal_range.min, series.normal_range.max]
        for point in series.points:
            values += [value for value in (point.value, point.low, point.high) if value is not None]
    axis_min = floor(min(values))
    return ValueRange(min=axis_min, max=max(ceil(max(values)), axis_min + 1))


def _draw_bars(drawing: Drawing, series: TrendSeries, scale: _Scale) -> None:
    bar_width = min(scale.step * 0.7, 10)
    for index, point in enumerate(series.points):
        if point.value is not None:
            # A logged zero keeps a sliver, which sets it apart from a day without entries.
            height = max(scale.get_y(point.value) - _PLOT_BOTTOM, 0.6)
            left = scale.get_x(index) - bar_width / 2
            drawing.add(_build_box(left, _PLOT_BOTTOM, bar_width, height, PRIMARY_COLOR))


def _draw_line(drawing: Drawing, series: TrendSeries, scale: _Scale) -> None:
    for index, (point, next_point) in enumerate(pairwise(series.points)):
        if point.value is not None and next_point.value is not None:
            start = scale.get_x(index), scale.get_y(point.value)
            end = scale.get_x(index + 1), scale.get_y(next_point.value)
            drawing.add(Line(*start, *end, strokeColor=PRIMARY_COLOR, strokeWidth=0.8))
    for index, point in enumerate(series.points):
        window = series.points[max(index - 1, 0) : index + 2]
        is_isolated = sum(neighbor.value is not None for neighbor in window) == 1
        _draw_point(drawing, point, scale.get_x(index), scale, is_isolated)


def _draw_point(
    drawing: Drawing, point: TrendPoint, x: float, scale: _Scale, is_isolated: bool
) -> None:
    if point.low is not None and point.high is not None and point.low < point.high:
        low, high = scale.get_y(point.low), scale.get_y(point.high)
        color = WARNING_COLOR if point.is_out_of_range else _SPREAD_COLOR
        drawing.add(Line(x, low, x, high, strokeColor=color, strokeWidth=0.4))
    if point.value is not None:
        radius, color = (_LARGE_DOT_RADIUS if is_isolated else _SMALL_DOT_RADIUS), PRIMARY_COLOR
        if point.is_out_of_range:
            radius, color = _WARNING_DOT_RADIUS, WARNING_COLOR
        drawing.add(Circle(x, scale.get_y(point.value), radius, fillColor=color, strokeColor=None))
    for text_reading in point.text_readings:
        y = _PLOT_TOP - 6 if text_reading == "HI" else _PLOT_BOTTOM + 1
        drawing.add(_build_label(x, y, text_reading, "middle", WARNING_COLOR))


def _build_box(left: float, bottom: float, width: float, height: float, color: Color) -> Rect:
    box = Rect(left, bottom, width, height)
    box.fillColor, box.strokeColor = color, None
    return box


def _build_label(
    x: float,
    y: float,
    text: str,
    anchor: Literal["start", "middle", "end"],
    color: Color = SECONDARY_COLOR,
) -> String:
    return String(
        x, y, text, fontName=REGULAR_FONT, fontSize=6.5, fillColor=color, textAnchor=anchor
    )
