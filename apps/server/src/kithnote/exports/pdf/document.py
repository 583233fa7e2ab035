from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    PageTemplate,
    Table,
)

from kithnote.catalog.enums import UnitSystem
from kithnote.exports.pdf import text
from kithnote.exports.pdf.chart import draw_chart
from kithnote.exports.pdf.text import build_paragraph
from kithnote.exports.summary.types import CaptionedChart, TableSection, VisitSummary

MAX_PAGE_COUNT = 2

_ROW_LIMITS = (12, 8, 6, 4, 3, 2, 1)
_MARGIN = 40
_FOOTER_HEIGHT = 14
_CHART_COLUMN_COUNT = 3
_CHART_GAP = 14
_MAX_CELL_LENGTH = 250
_CHART_LEGEND = (
    "Dots are daily means, thin lines span the day’s lowest and highest, and bars are totals. "
    "Shading is the usual range; red is outside it. Gaps were not logged."
)

# reportlab subsets a registered font through one read position that all documents share.
_RENDER_LOCK = Lock()


def render_pdf(summary: VisitSummary, unit_system: UnitSystem) -> bytes:
    """Lay out `summary` with as many rows per table as fit on `MAX_PAGE_COUNT` pages."""
    for row_limit in _ROW_LIMITS:
        output = BytesIO()
        document = _create_document(output, summary, LETTER if unit_system == UnitSystem.US else A4)
        with _RENDER_LOCK:
            document.build(_build_flowables(summary, document.width, row_limit))
        if document.page <= MAX_PAGE_COUNT:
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
    return [
        build_paragraph("Visit summary · caregiver-reported", text.HEADING),
        build_paragraph(summary.person_name, text.TITLE),
        build_paragraph(summary.profile, text.LEAD),
        build_paragraph(summary.coverage, text.SECONDARY),
        HRFlowable(width="100%", thickness=1.5, color=text.PRIMARY_COLOR, spaceBefore=8),
        *_build_questions(summary.questions, width),
        *_build_table(summary.changes, [0.27, 0.27, 0.46], width, row_limit),
        *_build_table(summary.concerns, [0.27, 0.41, 0.13, 0.19], width, row_limit),
        *_build_charts(summary.charts, width),
        *_build_table(summary.symptoms, [0.27, 0.27, 0.27, 0.19], width, row_limit),
        *_build_table(summary.adl_levels, [0.27, 0.27, 0.46], width, row_limit),
        # A clinician needs the complete medication list more than any other table's last rows.
        *_build_table(summary.medications, [0.27, 0.41, 0.32], width, row_limit**2 * 2),
        *_build_text_section("Allergies", summary.allergies, row_limit),
        *_build_text_section("Baseline and goals", summary.baseline_notes, row_limit),
    ]


def _build_heading(title: str, min_height: float = 75) -> list[Flowable]:
    return [CondPageBreak(min_height), build_paragraph(title, text.HEADING)]


def _build_text_section(title: str, content: str, row_limit: int) -> list[Flowable]:
    if not content:
        return []
    return [*_build_heading(title, 45), build_paragraph(content, max_length=150 * row_limit)]


def _build_questions(questions: list[str], width: float) -> list[Flowable]:
    if not questions:
        return []
    table = Table(
        [
            [build_paragraph(f"{number}.", text.LEAD), build_paragraph(question, text.LEAD)]
            for number, question in enumerate(questions, start=1)
        ],
        colWidths=[26, width - 26],
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), text.TINT_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (1, 0), (1, -1), 0),
        ],
        cornerRadii=[6, 6, 6, 6],
    )
    return [*_build_heading("Questions for this visit"), table]


def _build_table(
    section: TableSection, column_fractions: list[float], width: float, row_limit: int
) -> list[Flowable]:
    if not section.rows:
        return _build_text_section(section.title, section.empty_text, row_limit)
    cells = [[build_paragraph(header, text.CAPTION) for header in section.headers]]
    for row in section.rows[:row_limit]:
        label = build_paragraph(row.label, text.WARNING if row.is_severe else text.STRONG)
        values = [build_paragraph(value, max_length=_MAX_CELL_LENGTH) for value in row.values]
        cells.append([label, *values])
    table = Table(
        cells,
        colWidths=[fraction * width for fraction in column_fractions],
        repeatRows=1,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 2),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 2),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, text.BORDER_COLOR),
        ],
    )
    flowables = [*_build_heading(section.title), table]
    if omitted_rows := section.rows[row_limit:]:
        labels = "; ".join(row.label for row in omitted_rows)
        flowables.append(build_paragraph(f"And {len(omitted_rows)} more: {labels}", text.FOOTNOTE))
    return flowables


def _build_charts(charts: list[CaptionedChart], width: float) -> list[Flowable]:
    if not charts:
        return []
    column_width = (width + _CHART_GAP) / _CHART_COLUMN_COUNT
    cells = [
        [
            build_paragraph(f"{chart.trend.title} · {chart.trend.latest_text}", text.STRONG),
            *[build_paragraph(caption, text.CAPTION) for caption in chart.captions],
            draw_chart(chart.trend, column_width - _CHART_GAP),
        ]
        for chart in charts
    ]
    table = Table(
        [
            cells[index : index + _CHART_COLUMN_COUNT]
            for index in range(0, len(cells), _CHART_COLUMN_COUNT)
        ],
        colWidths=column_width,
        hAlign="LEFT",
        style=[("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
    )
    legend = build_paragraph(_CHART_LEGEND, text.FOOTNOTE)
    return [*_build_heading("Vitals and intake", min_height=150), table, legend]
