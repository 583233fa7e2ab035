"""What a reply says about the vital signs of a report."""

from collections import defaultdict
from collections.abc import Sequence

from kithnote.assistant.findings import collect_vital_findings
from kithnote.assistant.lines import Line, Paragraph
from kithnote.assistant.readings import Reading, pair_blood_pressures
from kithnote.assistant.wording import Reader, format_day
from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.circles.models import Circle
from kithnote.concerns.next_steps import get_next_step_template
from kithnote.concerns.rules.types import Finding
from kithnote.concerns.wording import describe_concern
from kithnote.database import get_current_time
from kithnote.errors import InvalidInputError
from kithnote.local_time import get_local_date
from kithnote.observations.normalization import build_column_values
from kithnote.observations.schemas import ObservationCreate
from kithnote.observations.validation import validate_rows

MAX_WARNING_COUNT = 5
MAX_ACTIONABLE_AGE_DAYS = 1
OLD_READING_STEP = "Make sure {name}’s care team knows."


def list_implausible_rows(rows: Sequence[ObservationCreate]) -> list[ObservationCreate]:
    """Return the rows whose number a save would reject."""
    numeric_rows = [row for row in rows if row.value_number is not None]
    try:
        validate_rows(numeric_rows, get_current_time())
    except InvalidInputError as error:
        return [
            numeric_rows[field_error.row]
            for field_error in error.field_errors
            if field_error.field == "valueNumber" and field_error.row is not None
        ]
    return []


def describe_implausible_row(row: ObservationCreate) -> str:
    return f"{ITEMS_BY_CODE[row.item_code].label} of {row.value_number} looks like a typo."


def build_vital_readings(
    rows: Sequence[ObservationCreate], implausible_rows: Sequence[ObservationCreate], reader: Reader
) -> list[Reading]:
    """Return the vitals among `rows` that have a plausible value, in the order of `rows`."""
    vital_rows = [row for row in rows if ITEMS_BY_CODE[row.item_code].kind == ItemKind.VITAL]
    implausible_ids = {row.id for row in implausible_rows}
    return [
        reading
        for reading in pair_blood_pressures([_build_reading(row, reader) for row in vital_rows])
        if reading.sort_value is not None and implausible_ids.isdisjoint(reading.observation_ids)
    ]


def describe_vital_findings(
    circle: Circle, readings: Sequence[Reading], earlier_readings: Sequence[Reading], reader: Reader
) -> list[Paragraph]:
    """Return the facts and next steps of the concerns that saving `readings` would open."""
    findings = collect_vital_findings(circle, readings, earlier_readings)
    findings.sort(key=lambda finding: finding.severity.rank, reverse=True)
    saved_ids = {reading.id for reading in earlier_readings}
    facts_by_next_step: defaultdict[str, list[Line]] = defaultdict(list)
    for finding in findings[:MAX_WARNING_COUNT]:
        item = ITEMS_BY_CODE[finding.trigger.item_code]
        description = describe_concern(finding.rule, item, finding.evidence, reader.units)
        cited_ids = [evidence.id for evidence in finding.observations if evidence.id in saved_ids]
        fact, next_step = f"{description.title}: {description.facts}", _get_next_step(finding)
        if (reader.today - finding.trigger.local_date).days > MAX_ACTIONABLE_AGE_DAYS:
            fact += f", {format_day(finding.trigger.local_date, reader.today)}"
            next_step = OLD_READING_STEP
        facts_by_next_step[next_step].append(Line(f"{fact}.", cited_ids))
    return [
        [*facts, Line(next_step.format(name=circle.person_name))]
        for next_step, facts in facts_by_next_step.items()
    ]


def _get_next_step(finding: Finding) -> str:
    item_code = finding.trigger.item_code
    return get_next_step_template(finding.rule, item_code, finding.severity, finding.evidence)


def _build_reading(row: ObservationCreate, reader: Reader) -> Reading:
    values = build_column_values(row)
    return Reading(
        id=row.id,
        item_code=row.item_code,
        canonical_value=values["canonical_value"],
        value_text=values["value_text"],
        adl_level=None,
        severity=Severity.NONE,
        medication_name=None,
        observed_at=row.observed_at,
        created_at=row.observed_at,
        local_date=get_local_date(row.observed_at, reader.time_zone),
        author_id=reader.user_id,
        author_name="",
    )
