"""Departures from the routine. A row here replaces the routine's row of that item on that day."""

from datetime import time

from dev.seed.circle import DONEPEZIL
from dev.seed.logins import Login
from dev.seed.saves import SampleSave, build_row

_RESOLVED_CONCERNS = [
    SampleSave(
        61,
        time(16, 20),
        Login.ANNA,
        [build_row("temperature", 38.1), build_row("cough"), build_row("fatigue")],
        resolution_note="A cold, says Dr. Patel. The fever was gone by morning.",
    ),
    SampleSave(60, time(7, 45), Login.MARIA, [build_row("temperature", 37.1), build_row("cough")]),
    SampleSave(
        40,
        time(17, 30),
        Login.DANIEL,
        [build_row("confusion", severity="moderate", value_text="Did not know what day it was")],
        resolution_note="She had barely slept. Back to herself after a good night.",
    ),
    SampleSave(
        27,
        time(8, 40),
        Login.MARIA,
        [build_row("fall", value_text="In the bathroom"), build_row("bruising")],
        resolution_note="Nothing broken. Daniel put up a grab bar by the shower.",
    ),
    SampleSave(
        7,
        time(9, 5),
        Login.MARIA,
        [build_row("heart_rate", 112)],
        resolution_note="Taken right after the stairs. It was 78 at rest.",
    ),
]

_SENSITIVE_ENTRIES = [
    SampleSave(33, time(7, 30), Login.ANNA, [build_row("urinary_incontinence", sensitive=True)]),
    SampleSave(
        12,
        time(19, 10),
        Login.DANIEL,
        [build_row("low_mood", value_text="Tearful, asking for Dad", sensitive=True)],
    ),
    SampleSave(0, time(7, 30), Login.ANNA, [build_row("urinary_incontinence", sensitive=True)]),
]

_UNRESOLVED_CONCERNS = [
    SampleSave(2, time(9, 5), Login.MARIA, [build_row("weight", 70.0)]),
    SampleSave(1, time(9, 5), Login.MARIA, [build_row("weight", 71.3)]),
    SampleSave(
        1,
        time(21, 30),
        Login.DANIEL,
        [build_row("medication_missed", medication_id=DONEPEZIL.id, value_text="Asleep early")],
        is_acknowledged=True,
    ),
    SampleSave(0, time(9, 5), Login.MARIA, [build_row("weight", 72.5)]),
]

EPISODES = [*_RESOLVED_CONCERNS, *_SENSITIVE_ENTRIES, *_UNRESOLVED_CONCERNS]
