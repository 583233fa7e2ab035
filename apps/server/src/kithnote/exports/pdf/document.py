from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, HRFlowable, PageTemplate

from kithnote.catalog.enums import UnitSystem
from kithnote.exports.pdf import text
from kithnote.exports.pdf.sections import (
    build_charts,
    build_questions,
    build_table,
    build_text_section,
)
from kithnote.exports.pdf.text import build_paragraph, shorten_text
from kithnote.exports.summary.types import VisitSummary

_MAX_PAGE_COUNT = 2
_ROW_LIMITS = (20, 12, 8, 5, 3, 2)
_BASELINE_LENGTH_PER_ROW = 250
_MARGIN = 40
_FOOTER_HEIGHT = 14

# reportlab subsets a registered font through one read position that all documents share.
_RENDER_LOCK = Lock()


def render_pdf(summary: VisitSummary, unit_system: UnitSystem) -> bytes:
    """Lay out `summary` with as many rows per table as fit on `_MAX_PAGE_COUNT` pages.

    Medications, allergies and severe rows are never dropped, even if they need another page.
    """
    for row_limit in _ROW_LIMITS:
        output = BytesIO()
        document = _create_document(output, summary, LETTER if unit_system == UnitSystem.US else A4)
        with _RENDER_LOCK:
            document.build(_build_flowables(summary, document.width, row_limit))
        if document.page <= _MAX_PAGE_COUNT:
            break
    return output.getvalue()


def _create_document(
    output: BytesIO, summary: VisitSummary, page_size: tuple[float, float]
) -> BaseDocTemplate:
    width, height = page_size[0] - 2 * _MARGIN, page_size[1] - 2 * _MARGIN - _FOOTER_HEIGHT
    frame = Frame(_MARGIN, _MARGIN + _FOOTER_HEIGHT, width, height, 0, 0, 0, 0)

    def draw_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
        top: float = _MARGIN + _FOOTER_HEIGHT / 2
        for line in (summary.disclaimer, f"Page {document.page} · {summary.person_name}"):
            paragraph = build_paragraph(line, text.CAPTION)
            top -= paragraph.wrap(width, _MARGIN)[1]
            paragraph.drawOn(canvas, _MARGIN, top)

    return BaseDocTemplate(
        output,
        pagesize=page_size,
        leftMargin=_MARGIN,
        rightMargin=_MARGIN,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_footer)],
        title=f"Visit summary for {summary.person_name}",
        author="Kithnote",
        lang="en",
        initialFontName=text.REGULAR_FONT,
    )


def _build_flowables(summary: VisitSummary, width: float, row_limit: int) -> list[Flowable]:
    baseline_notes = shorten_text(summary.baseline_notes, _BASELINE_LENGTH_PER_ROW * row_limit)
    return [
        build_paragraph("Visit summary · caregiver-reported", text.HEADING),
        build_paragraph(summary.person_name, text.TITLE),
        build_paragraph(summary.profile, text.LEAD),
        build_paragraph(summary.allergies, text.LEAD),
        build_paragraph(summary.coverage, text.SECONDARY),
        HRFlowable(width="100%", thickness=1.5, color=text.PRIMARY_COLOR, spaceBefore=8),
        *build_questions(summary.questions, width),
        *build_table(summary.changes, [0.27, 0.27, 0.46], width, row_limit),
        *build_table(summary.concerns, [0.27, 0.54, 0.19], width, row_limit),
        *build_charts(summary.charts, width),
        *build_table(summary.symptoms, [0.27, 0.27, 0.27, 0.19], width, row_limit),
        *build_table(summary.adl_levels, [0.27, 0.27, 0.46], width, row_limit),
        *build_table(summary.medications, [0.27, 0.43, 0.3], width, len(summary.medications.rows)),
        *build_text_section("Baseline and goals", baseline_notes),
    ]
