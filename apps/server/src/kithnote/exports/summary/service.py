from dataclasses import replace
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.concerns.models import Concern
from kithnote.concerns.reads import fetch_concerns, select_concerns
from kithnote.concerns.schemas import ConcernResponse
from kithnote.exports.record import CareRecord, ExportScope, load_care_record
from kithnote.exports.summary import header, tables
from kithnote.exports.summary.changes import build_changes
from kithnote.exports.summary.measurements import build_captioned_chart
from kithnote.exports.summary.types import Period, VisitSummary
from kithnote.local_time import DateRange, get_range_ending_today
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
    record = await load_care_record(session, scope, combined_range)
    previous = await _load_period(session, record, previous_range)
    current = await _load_period(session, record, current_range)
    return VisitSummary(
        person_name=circle.person_name,
        profile=header.describe_person(circle, current_range.last_date.year),
        allergies=header.describe_allergies(record.allergies),
        coverage=header.describe_coverage(current),
        questions=[question for question in questions if question],
        changes=build_changes(previous, current),
        concerns=tables.build_concern_table(await _load_concerns(session, scope, current_range)),
        charts=[
            build_captioned_chart(data, current, circle.person_name)
            for data in current.measurements
        ],
        symptoms=tables.build_symptom_table(current),
        adl_levels=tables.build_adl_table(current),
        medications=tables.build_medication_table(record.medications, current),
        baseline_notes=circle.baseline_notes,
        disclaimer=f"{_DISCLAIMER} {scope.sensitive_notice}",
    )


async def _load_period(session: AsyncSession, record: CareRecord, date_range: DateRange) -> Period:
    access = record.scope.access
    is_included = record.scope.is_included(Observation)
    aggregates = await load_daily_aggregates(session, access, date_range, is_included)
    return Period(
        date_range,
        entries=[
            entry
            for entry in record.entries
            if date_range.first_date <= entry.local_date <= date_range.last_date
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
    statement = select_concerns(scope.access).where(
        scope.is_included(Concern),
        Concern.observed_at >= date_range.start,
        Concern.observed_at < date_range.end,
        # A reason means that the entry behind the concern was corrected or deleted.
        Concern.resolution_reason.is_(None),
    )
    return await fetch_concerns(session, scope.access, statement)
