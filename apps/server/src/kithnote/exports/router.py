from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from kithnote.circles.dependencies import MemberAccess
from kithnote.exports import service
from kithnote.exports.schemas import ExportFormat, ExportQuery, VisitSummaryRequest
from kithnote.http.dependencies import DatabaseSession

router = APIRouter(prefix="/circles/{circle_id}", tags=["exports"])

_MEDIA_TYPES = {
    ExportFormat.PDF: "application/pdf",
    ExportFormat.CSV: "text/csv",
    ExportFormat.FHIR: "application/fhir+json",
}
_FILE_NAMES = {
    ExportFormat.PDF: "visit-summary.pdf",
    ExportFormat.CSV: "care-record.csv",
    ExportFormat.FHIR: "care-record.json",
}


@router.get(
    "/export",
    response_class=Response,
    responses={HTTPStatus.OK: {"content": {name: {} for name in _MEDIA_TYPES.values()}}},
)
async def export_record(
    query: Annotated[ExportQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Response:
    return _build_download(await service.export_record(session, access, query), query.format)


@router.post(
    "/visit-summary",
    response_class=Response,
    responses={HTTPStatus.OK: {"content": {_MEDIA_TYPES[ExportFormat.PDF]: {}}}},
)
async def create_visit_summary(
    body: VisitSummaryRequest, access: MemberAccess, session: DatabaseSession
) -> Response:
    """The PDF export with questions, which are health text and must stay out of URLs."""
    content = await service.create_visit_summary(session, access, body)
    return _build_download(content, ExportFormat.PDF)


def _build_download(content: bytes, export_format: ExportFormat) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{_FILE_NAMES[export_format]}"'}
    return Response(content, headers=headers, media_type=_MEDIA_TYPES[export_format])
