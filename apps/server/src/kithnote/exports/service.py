from asyncio import to_thread
from collections.abc import AsyncIterator

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.exports.csv_table import render_csv
from kithnote.exports.fhir.bundle import render_bundle
from kithnote.exports.pdf.document import render_pdf
from kithnote.exports.record import ExportScope, stream_entries
from kithnote.exports.schemas import (
    DEFAULT_SUMMARY_DAYS,
    ExportFormat,
    ExportQuery,
    VisitSummaryRequest,
)
from kithnote.exports.summary.service import load_visit_summary
from kithnote.local_time import get_range_ending_today
from kithnote.medications.service import list_allergies, list_medications


def render_export(
    session: AsyncSession, access: CircleAccess, query: ExportQuery
) -> AsyncIterator[bytes]:
    if query.format != ExportFormat.PDF:
        return _render_record(session, access, query)
    request = VisitSummaryRequest(
        range_days=query.range_days or DEFAULT_SUMMARY_DAYS,
        include_sensitive=query.include_sensitive,
    )
    return render_visit_summary(session, access, request)


async def render_visit_summary(
    session: AsyncSession, access: CircleAccess, request: VisitSummaryRequest
) -> AsyncIterator[bytes]:
    scope = ExportScope(access, request.include_sensitive)
    summary = await load_visit_summary(session, scope, request.range_days, request.questions)
    yield await to_thread(render_pdf, summary, access.user.unit_system)


async def _render_record(
    session: AsyncSession, access: CircleAccess, query: ExportQuery
) -> AsyncIterator[bytes]:
    zone_info = access.circle.zone_info
    date_range = get_range_ending_today(query.range_days, zone_info) if query.range_days else None
    scope = ExportScope(access, query.include_sensitive)
    entry_batches = stream_entries(session, scope, date_range)
    if query.format == ExportFormat.CSV:
        chunks = render_csv(scope, entry_batches)
    else:
        medications = await list_medications(session, access.circle)
        allergies = await list_allergies(session, access.circle)
        chunks = render_bundle(scope, entry_batches, medications, allergies)
    async for chunk in chunks:
        yield chunk
