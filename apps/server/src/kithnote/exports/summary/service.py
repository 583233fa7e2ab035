from dataclasses import replace
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.concerns.models import Concern
from kithnote.concerns.reads import VISIBLE_CONCERNS, fetch_concerns
from kithnote.concerns.schemas import ConcernResponse
from kithnote.database import get_current_time
from kithnote.exports.record import ExportScope, stream_entries
from kithnote.exports.summary import header, tables
from kithnote.exports.summary.changes import build_changes
from kithnote.exports.summary.measurements import build_captioned_chart
from kithnote.exports.summary.medications import build_medication_table
from kithnote.exports.summary.types import Period, VisitSummary
from kithnote.local_time import DateRange, get_range_ending_today
from kithnote.medications.service import list_allergies, list_medications
from kithnote.observations.models import Observation
from kithnote.trends.aggregates import load_daily_aggregates
from kithnote.trends.charts import ADL, SYMPTOMS
from kithnote.trends.series import build_chart_data

_DISCLAIMER = "Logged by caregivers in Kithnote and not checked by a clinician."


async def load_visit_summary(
    session: AsyncSession, scope: ExportScope, range_days: int, questions: list[str]
) -> VisitSummary:
    circle = scope.access.circle
    current_range = get_range_ending_today(range_days, circle.zone_info)
    combined_range = get_range_ending_today(2 * range_days, circle.zone_info)
    previous_range = replace(combined_range, last_date=current_range.first_date - timedelta(days=1))
    previous = await _load_period(session, scope, previous_range)
    current = await _load_period(session, scope, current_range)
    concerns = await _load_concerns(session, scope, current_range)
    medications = await list_medications(session, circle)
    return VisitSummary(
        person_name=circle.person_name,
        profile=header.describe_person(circle, current_range.last_date.year),
        allergies=header.describe_allergies(await list_allergies(session, circle)),
        coverage=header.describe_coverage(current),
        questions=[question for question in questions if question],
        changes=build_changes(previous, current),
        concerns=tables.build_concern_table(concerns, circle.zone_info),
        charts=[
            build_captioned_chart(data, current, circle.person_name)
            for data in current.measurements
        ],
        symptoms=tables.build_symptom_table(current),
        adl_levels=tables.build_adl_table(current),
        medications=build_medication_table(medications, current, get_current_time()),
        baseline_notes=circle.baseline_notes,
        disclaimer=f"{_DISCLAIMER} {scope.sensitive_notice}",
    )


async def _load_period(session: AsyncSession, scope: ExportScope, date_range: DateRange) -> Period:
    access = scope.access
    is_included = scope.is_included(Observation)
    aggregates = await load_daily_aggregates(session, access, date_range, is_included)
    return Period(
        date_range,
        entries=[
            entry async for batch in stream_entries(session, scope, date_range) for entry in batch
        ],
        measurements=[
            data
            for data in build_chart_data(access, aggregates)
            if data.chart not in (ADL, SYMPTOMS)
        ],
    )


async def _load_concerns(
    session: AsyncSession, scope: ExportScope, date_range: DateRange
) -> list[ConcernResponse]:
    statement = VISIBLE_CONCERNS.where(
        scope.is_included(Concern),
        Concern.observed_at >= date_range.start,
        Concern.observed_at < date_range.end,
        # A reason means that the entry behind the concern was corrected or deleted.
        Concern.resolution_reason.is_(None),
    )
    return await fetch_concerns(session, scope.access, statement)
