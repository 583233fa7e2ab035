from datetime import date
from enum import StrEnum

from pydantic import Field

from kithnote.catalog.enums import Category
from kithnote.schemas import ApiModel


class ChartType(StrEnum):
    LINE = "line"
    BAR = "bar"


class ValueRange(ApiModel):
    min: float
    max: float


class TrendPoint(ApiModel):
    date: date
    value: float | None = Field(
        default=None,
        description="The day's mean in a line chart and its total in a bar chart. Null is a gap.",
    )
    low: float | None = Field(default=None, description="The day's lowest. Null in a bar chart.")
    high: float | None = Field(default=None, description="The day's highest. Null in a bar chart.")
    text_readings: tuple[str, ...] = Field(
        default=(), description="The day's meter displays without a number, such as LO."
    )
    is_out_of_range: bool = Field(
        default=False, description="Whether any reading was outside the range, whatever the mean."
    )


class TrendSeries(ApiModel):
    code: str
    label: str
    normal_range: ValueRange | None = Field(description="The person's range, drawn as a band.")
    points: list[TrendPoint] = Field(description="One for every day of the range, oldest first.")


class Trend(ApiModel):
    code: str = Field(
        description="A vital's item code, blood_pressure, fluid_intake, meals, adl or symptoms."
    )
    title: str
    chart_type: ChartType
    category: Category = Field(description="The filter with which a tap opens Records.")
    unit: str | None = Field(description="The reader's unit, which every number here is in.")
    decimals: int = Field(description="Fraction digits to display.")
    axis_range: ValueRange | None = Field(description="Set if the scale is fixed, as 0–100% is.")
    latest_text: str = Field(
        description="A vital's last reading, or else the last logged day's value, with its unit."
    )
    latest_date: date
    summary: str = Field(description="One plain sentence without a final period.")
    series: list[TrendSeries] = Field(description="Two for blood pressure, otherwise one.")
