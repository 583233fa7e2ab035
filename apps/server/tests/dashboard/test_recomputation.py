"""The dashboard's figures equal a plain recomputation from randomly generated entries."""

from collections import Counter, defaultdict
from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from random import Random
from zoneinfo import ZoneInfo

import pytest

from tests.factories.observations import build_row, save_rows

# The range includes the clock changes of New York, London and Lord Howe Island.
NOW = datetime(2026, 4, 6, 2, 0, tzinfo=UTC)
TIME_ZONES = ["America/New_York", "Europe/London", "Australia/Lord_Howe", "Asia/Kathmandu"]
RANGE_DAYS = 30
ADL_LEVELS = ["independent", "supervision", "limited", "extensive", "total"]


def generate_row(random):
    item_code, fields = random.choice(
        [
            ("heart_rate", {"valueNumber": random.randint(45, 105)}),
            ("weight", {"valueNumber": random.randint(690, 720) / 10}),
            ("fluid_intake", {"valueNumber": random.randint(0, 500)}),
            (random.choice(["breakfast", "dinner"]), {"valueNumber": random.choice([None, 0, 75])}),
            (random.choice(["bathing", "stairs"]), {"adlLevel": random.choice(ADL_LEVELS)}),
            (random.choice(["cough", "anxiety"]), {"severity": random.choice(["none", "mild"])}),
            ("headache", {"valueNumber": random.randint(1, 6), "severity": "moderate"}),
            ("nap", {"valueNumber": 30}),
        ]
    )
    age = timedelta(minutes=random.randrange(random.choice([1, RANGE_DAYS + 2]) * 24 * 60))
    return build_row(
        item_code, observedAt=(NOW - age).isoformat(), sensitive=random.random() < 0.2, **fields
    )


def get_series_and_value(row):
    if "adlLevel" in row:
        return "adl", ADL_LEVELS.index(row["adlLevel"])
    if "severity" in row:
        return "symptoms", int(row["severity"] != "none")
    series_code = "meals" if row["itemCode"] in ("breakfast", "dinner") else row["itemCode"]
    return series_code, None if series_code == "nap" else row["valueNumber"]


def get_local_date(row, time_zone):
    return datetime.fromisoformat(row["observedAt"]).astimezone(time_zone).date()


def recompute_points(rows, time_zone):
    values_by_point = defaultdict(list)
    for row in rows:
        series_code, value = get_series_and_value(row)
        day = get_local_date(row, time_zone)
        if value is not None and (NOW.astimezone(time_zone).date() - day).days < RANGE_DAYS:
            values_by_point[series_code, day.isoformat()].append(Decimal(str(value)))
    return {key: recompute_point(key[0], values) for key, values in values_by_point.items()}


def recompute_point(series_code, values):
    if series_code in ("fluid_intake", "symptoms"):
        return float(sum(values)), None, None, False
    precision = Decimal("0.1" if series_code in ("weight", "adl") else "1")
    mean = (sum(values) / len(values)).quantize(precision, ROUND_HALF_UP)
    is_out_of_range = series_code == "heart_rate" and (min(values) < 50 or max(values) > 100)
    return float(mean), float(min(values)), float(max(values)), is_out_of_range


def extract_points(dashboard):
    return {
        (series["code"], point["date"]): tuple(
            point[name] for name in ("value", "low", "high", "isOutOfRange")
        )
        for trend in dashboard["trends"]
        for series in trend["series"]
        for point in series["points"]
        if point["value"] is not None
    }


@pytest.mark.parametrize("seed", range(8))
async def test_figures_equal_a_plain_recomputation(members, time_machine, seed):
    time_machine.move_to(NOW)
    random = Random(seed)
    time_zone = ZoneInfo(TIME_ZONES[seed % len(TIME_ZONES)])
    has_access = seed >= len(TIME_ZONES)
    owner = await members.create_owner(timeZone=time_zone.key)
    reader = await members.add_member(owner.circle_id, "viewer", sensitive_access=has_access)
    rows = [generate_row(random) for _ in range(400)]
    for index in range(0, len(rows), 100):
        await save_rows(owner, *rows[index : index + 100])

    dashboard = await reader.get_json("dashboard", rangeDays=RANGE_DAYS)

    visible_rows = [row for row in rows if has_access or not row["sensitive"]]
    today = NOW.astimezone(time_zone).date()
    counts = dashboard["today"]["categoryCounts"]
    assert extract_points(dashboard) == recompute_points(visible_rows, time_zone)
    assert Counter({count["category"]: count["entryCount"] for count in counts}) == Counter(
        row["category"] for row in visible_rows if get_local_date(row, time_zone) == today
    )
