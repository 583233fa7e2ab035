from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from kithnote.circles.dependencies import MemberAccess
from kithnote.exports import service
from kithnote.exports.downloads import MEDIA_TYPES, DownloadFile, prepare_download
from kithnote.exports.schemas import ExportFormat, ExportQuery, VisitSummaryRequest
from kithnote.http.dependencies import DatabaseSession
from kithnote.rate_limits.dependencies import AppRateLimiter
from kithnote.rate_limits.service import RateLimit

EXPORTS_PER_USER = RateLimit("exports_per_user", 20, timedelta(minutes=15))

router = APIRouter(prefix="/circles/{circle_id}", tags=["exports"])


@router.get(
    "/export",
    response_class=Response,
    responses={HTTPStatus.OK: {"content": {name: {} for name in MEDIA_TYPES.values()}}},
)
async def export_record(
    query: Annotated[ExportQuery, Query()],
    access: MemberAccess,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    file: DownloadFile,
) -> Response:
    await rate_limiter.enforce_limit(EXPORTS_PER_USER, access.user.id)
    chunks = service.render_export(session, access, query)
    return await prepare_download(session, file, chunks, query.format)


@router.post(
    "/visit-summary",
    response_class=Response,
    responses={HTTPStatus.OK: {"content": {MEDIA_TYPES[ExportFormat.PDF]: {}}}},
)
async def create_visit_summary(
    body: VisitSummaryRequest,
    access: MemberAccess,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    file: DownloadFile,
) -> Response:
    """The PDF export with questions, which are health text and must stay out of URLs."""
    await rate_limiter.enforce_limit(EXPORTS_PER_USER, access.user.id)
    chunks = service.render_visit_summary(session, access, body)
    return await prepare_download(session, file, chunks, ExportFormat.PDF)
