from datetime import UTC, datetime, timedelta
from uuid import uuid4

from kithnote.circles.care_plan import get_normal_ranges
from kithnote.circles.models import Circle
from kithnote.concerns.history import take_snapshots
from kithnote.concerns.rules.findings import collect_findings
from kithnote.concerns.rules.types import CarePlan
from kithnote.observations.models import Observation
from kithnote.observations.normalization import build_column_values
from kithnote.observations.schemas import ObservationFields
from tests.factories.observations import build_row, save_rows

# Noon in New York, and weeks from a clock change.
REFERENCE_TIME = datetime(2026, 6, 17, 16, tzinfo=UTC)


def build_dated_row(item_code, value_number=None, *, days_ago=0, **overrides):
    observed_at = REFERENCE_TIME - timedelta(days=days_ago)
    return build_row(item_code, value_number, observedAt=observed_at.isoformat(), **overrides)


def build_vital_range(item_code, unit, minimum, maximum):
    return {"itemCode": item_code, "unit": unit, "min": minimum, "max": maximum}


def apply_rules(*rows, conditions=(), vital_ranges=()):
    """Return the findings for one author's `rows`, without a database."""
    circle = Circle(time_zone="America/New_York", vital_ranges=vital_ranges)
    columns = {"author_id": uuid4(), "created_at": REFERENCE_TIME}
    fields = map(ObservationFields.model_validate, rows)
    observations = [Observation(**build_column_values(row), **columns) for row in fields]
    snapshots = take_snapshots(observations, circle)
    return collect_findings(snapshots, snapshots, CarePlan(conditions, get_normal_ranges(circle)))


def list_rules(*rows, **plan):
    return [finding.rule for finding in apply_rules(*rows, **plan)]


def list_severities(*rows, **plan):
    return [finding.severity for finding in apply_rules(*rows, **plan)]


async def open_concern(member, row=None):
    """Save `row`, by default a high heart rate, and return the one concern that it opens."""
    [concern] = (await save_rows(member, row or build_row("heart_rate", 110)))["concerns"]
    return concern


async def acknowledge_concerns(member, *concerns):
    body = {"concernIds": [concern["id"] for concern in concerns]}
    return await member.post("concerns/acknowledge", json=body)


async def resolve_concerns(member, *concerns, note=None):
    body = {"concernIds": [concern["id"] for concern in concerns], "note": note}
    return await member.post("concerns/resolve", json=body)


async def reload_concern(member, concern):
    return await member.get_json(f"concerns/{concern['id']}")


async def list_open_rules(member):
    return sorted(concern["rule"] for concern in await member.list_items("concerns", status="open"))
