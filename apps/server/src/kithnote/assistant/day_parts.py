"""The parts of a day, as in "evening pills" and "morning sugars"."""

from dataclasses import dataclass


@dataclass(frozen=True)
class DayPart:
    pattern: str
    hours: range
    label: str
    label_for_today: str


# The first match wins: "lunchtime pills this afternoon" are the lunchtime ones.
DAY_PARTS = (
    DayPart("noon|midday|lunch ?time", range(11, 15), "around noon", "around noon today"),
    DayPart("bed ?time|night ?time|hs", range(20, 24), "at bedtime", "at bedtime today"),
    DayPart("mornings?|am(?! i)", range(12), "in the morning", "this morning"),
    DayPart("afternoons?", range(12, 18), "in the afternoon", "this afternoon"),
    DayPart("evenings?|tonight|night|pm", range(17, 24), "in the evening", "this evening"),
)
