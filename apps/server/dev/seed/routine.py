"""What Maria logs each morning, Anna at lunch and Daniel in the evening. None opens a concern."""

from datetime import time
from random import Random

from dev.seed.circle import ACETAMINOPHEN, DONEPEZIL, FUROSEMIDE, METOPROLOL
from dev.seed.episodes import EPISODES
from dev.seed.logins import Login
from dev.seed.saves import SampleRow, SampleSave, build_row

DAY_COUNT = 90
MORNING_END_TIME = time(9, 10)

_GAP_DAYS_AGO = {10, 21, 22, 47, 68}
_EPISODE_KEYS = {(save.days_ago, row["item_code"]) for save in EPISODES for row in save.rows}
_MISSED_DOSE_KEYS = {
    (save.days_ago, row["medication_id"])
    for save in EPISODES
    for row in save.rows
    if "medication_id" in row
}


def build_routine_saves() -> list[SampleSave]:
    random = Random(1943)
    schedule = [
        (time(8), Login.MARIA, _build_breakfast_rows),
        (time(8, 30), Login.MARIA, _build_personal_care_rows),
        (MORNING_END_TIME, Login.MARIA, _build_vital_rows),
        (time(12, 45), Login.ANNA, _build_lunch_rows),
        (time(18, 15), Login.DANIEL, _build_dinner_rows),
        (time(20, 5), Login.DANIEL, _build_bedtime_rows),
    ]
    return [
        SampleSave(days_ago, local_time, author, rows)
        for days_ago in range(DAY_COUNT)
        if days_ago not in _GAP_DAYS_AGO
        for local_time, author, build_rows in schedule
        if (rows := [row for row in build_rows(random) if not _is_in_episode(days_ago, row)])
    ]


def _is_in_episode(days_ago: int, row: SampleRow) -> bool:
    is_missed_dose = (days_ago, row.get("medication_id")) in _MISSED_DOSE_KEYS
    return is_missed_dose or (days_ago, row["item_code"]) in _EPISODE_KEYS


def _build_breakfast_rows(random: Random) -> list[SampleRow]:
    food = random.choice(["Oatmeal", "Toast and an egg", "Yogurt and berries"])
    return [
        build_row("breakfast", random.choice([50, 75, 75, 100]), value_text=food),
        build_row("fluid_intake", random.choice([240, 360, 480, 480])),
        build_row("medication_taken", medication_id=FUROSEMIDE.id),
        build_row("medication_taken", medication_id=METOPROLOL.id),
        build_row("sleep", random.choice([6, 6.5, 7, 7.5, 8])),
    ]


def _build_personal_care_rows(random: Random) -> list[SampleRow]:
    rows = [
        build_row("dressing", adl_level=random.choice(["supervision", "limited", "limited"])),
        build_row("ambulation", adl_level=random.choice(["supervision", "supervision", "limited"])),
        build_row(random.choice(["good_mood", "normal_alertness"])),
    ]
    if random.random() < 0.4:
        rows.append(build_row("bathing", adl_level=random.choice(["limited", "extensive"])))
    return rows


def _build_vital_rows(random: Random) -> list[SampleRow]:
    return [
        build_row("weight", random.randint(701, 706) / 10),
        build_row("heart_rate", random.randint(68, 86)),
        build_row("blood_pressure_systolic", random.randint(120, 142)),
        build_row("blood_pressure_diastolic", random.randint(70, 84)),
    ]


def _build_lunch_rows(random: Random) -> list[SampleRow]:
    food = random.choice(["Chicken soup", "Tuna sandwich", "Leftover pasta"])
    activity_code = random.choice(["walking_exercise", "music", "time_outdoors", "hobby"])
    rows = [
        build_row("lunch", random.choice([25, 50, 75, 100]), value_text=food),
        build_row("fluid_intake", random.choice([240, 390, 480, 600])),
        build_row(activity_code, random.choice([10, 15, 20, 30])),
    ]
    if random.random() < 0.3:
        rows.append(build_row("confusion", severity="mild"))
    return rows


def _build_dinner_rows(random: Random) -> list[SampleRow]:
    food = random.choice(["Salmon and rice", "Meatloaf", "Vegetable stew", "Roast chicken"])
    return [
        build_row("dinner", random.choice([50, 75, 100, 100]), value_text=food),
        build_row("fluid_intake", random.choice([150, 240, 390, 480])),
        build_row("shortness_of_breath", severity="mild" if random.random() < 0.1 else "none"),
        build_row("leg_swelling", severity="mild" if random.random() < 0.2 else "none"),
    ]


def _build_bedtime_rows(random: Random) -> list[SampleRow]:
    rows = [build_row("medication_taken", medication_id=DONEPEZIL.id)]
    if random.random() < 0.12:
        rows.append(build_row("joint_pain", random.randint(2, 4), value_text="Left knee"))
        rows.append(build_row("medication_taken", medication_id=ACETAMINOPHEN.id))
    return rows
