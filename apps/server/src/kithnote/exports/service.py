"""Rendering runs in a thread, because a long record would stall the event loop for seconds."""

from asyncio import to_thread

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.exports.csv_table import render_csv
from kithnote.exports.fhir.bundle import render_bundle
from kithnote.exports.pdf.document import render_pdf
from kithnote.exports.record import ExportScope, load_care_record
from kithnote.exports.schemas import (
    DEFAULT_SUMMARY_DAYS,
    ExportFormat,
    ExportQuery,
    VisitSummaryRequest,
)
from kithnote.exports.summary.service import load_visit_summary
from kithnote.local_time import get_range_ending_today


async def export_record(session: AsyncSession, access: CircleAccess, query: ExportQuery) -> bytes:
    if query.format == ExportFormat.PDF:
        request = VisitSummaryRequest(
            range_days=query.range_days or DEFAULT_SUMMARY_DAYS,
            include_sensitive=query.include_sensitive,
        )
        return await create_visit_summary(session, access, request)
    zone_info = access.circle.zone_info
    date_range = get_range_ending_today(query.range_days, zone_info) if query.range_days else None
    scope = ExportScope(access, query.include_sensitive)
    record = await load_care_record(session, scope, date_range)
    render = render_csv if query.format == ExportFormat.CSV else render_bundle
    return await to_thread(render, record)


async def create_visit_summary(
    session: AsyncSession, access: CircleAccess, request: VisitSummaryRequest
) -> bytes:
    scope = ExportScope(access, request.include_sensitive)
    summary = await load_visit_summary(session, scope, request.range_days, request.questions)
    return await to_thread(render_pdf, summary, access.user.unit_system)
