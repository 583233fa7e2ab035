"""Expansion of "gave her morning pills" into one dose for each medication that was due then."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from kithnote.assistant.day_parts import DAY_PARTS, DayPart
from kithnote.catalog.service import DOSE_CODES
from kithnote.extraction.types import ExtractedObservation, ExtractionInput
from kithnote.medications.models import Medication

_GROUP_NOUN = "meds|medications?|medicines?|pills|tablets"
# With these words, the message is about only some medications of the group.
_EXCEPTION = re.compile(
    r"\b(?:except|apart from|other than|but not|all but|"
    rf"(?<!all )of (?:\w+ )?\w+ (?:{_GROUP_NOUN})|half (?:\w+ )?\w+ (?:{_GROUP_NOUN}))\b",
    re.IGNORECASE,
)


def expand_dose_groups(
    observations: Sequence[ExtractedObservation],
    medications: Sequence[Medication],
    extraction_input: ExtractionInput,
) -> list[ExtractedObservation]:
    """A medication that the message names keeps its own dose and is left out of every group."""
    if _EXCEPTION.search(extraction_input.text):
        return list(observations)
    stated_names = {observation.medication_name for observation in observations}
    expanded_observations = []
    for observation in observations:
        names = _list_group_names(observation, medications, extraction_input)
        doses = [
            replace(observation, medication_name=name, value_text=None)
            for name in names
            if name not in stated_names
        ]
        expanded_observations += doses or [observation]
    return expanded_observations


def _list_group_names(
    observation: ExtractedObservation,
    medications: Sequence[Medication],
    extraction_input: ExtractionInput,
) -> list[str]:
    """Only the nearest scheduled time counts, so "evening pills" at 6 PM omit a 9 PM insulin."""
    day_part = _find_group_day_part(observation, extraction_input.text)
    if day_part is None:
        return []
    local_time = observation.observed_at.astimezone(extraction_input.time_zone)
    day = local_time.date()
    nearest_time = min(
        (
            slot_time
            for medication in medications
            for slot_time in medication.list_times_on(day)
            if slot_time.hour in day_part.hours
        ),
        key=lambda slot_time: abs(datetime.combine(day, slot_time, local_time.tzinfo) - local_time),
        default=None,
    )
    return [
        medication.name
        for medication in medications
        if nearest_time in medication.list_times_on(day)
    ]


def _find_group_day_part(observation: ExtractedObservation, text: str) -> DayPart | None:
    if observation.item_code not in DOSE_CODES or observation.medication_name:
        return None
    # The quote of "AM meds given" can start at the noun.
    preceding_words = text.partition(observation.source_text)[0].split()[-1:]
    quote = " ".join([*preceding_words, observation.source_text]).lower()
    for day_part in DAY_PARTS:
        if re.search(rf"\b(?:{day_part.pattern}) (?:{_GROUP_NOUN})\b", quote):
            return day_part
    return None
