from reportlab.platypus import CondPageBreak, Flowable, Table

from kithnote.exports.pdf import text
from kithnote.exports.pdf.chart import draw_chart
from kithnote.exports.pdf.text import build_paragraph, shorten_text
from kithnote.exports.summary.types import CaptionedChart, TableSection

_MAX_FOOTNOTE_LENGTH = 250
_CHART_COLUMN_COUNT = 3
_CHART_GAP = 14
_CHART_LEGEND = (
    "Dots are daily means, thin lines the day’s range, bars totals. "
    "Shading is within the limits; red is outside them. Gaps were not logged."
)


def _build_heading(title: str, min_height: float = 75) -> list[Flowable]:
    return [CondPageBreak(min_height), build_paragraph(title, text.HEADING)]


def build_text_section(title: str, content: str) -> list[Flowable]:
    if not content:
        return []
    return [*_build_heading(title, 45), build_paragraph(content)]


def build_questions(questions: list[str], width: float) -> list[Flowable]:
    if not questions:
        return []
    table = Table(
        [
            [build_paragraph(f"{number}.", text.LEAD), build_paragraph(question, text.LEAD)]
            for number, question in enumerate(questions, start=1)
        ],
        colWidths=[26, width - 26],
        splitInRow=1,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), text.TINT_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (1, 0), (1, -1), 0),
        ],
        cornerRadii=[6, 6, 6, 6],
    )
    return [*_build_heading("Questions for this visit"), table]


def build_table(
    section: TableSection, column_fractions: list[float], width: float, row_limit: int
) -> list[Flowable]:
    if not section.rows:
        return build_text_section(section.title, section.empty_text)
    row_count = max(row_limit, sum(row.is_severe for row in section.rows))
    cells = [[build_paragraph(header, text.CAPTION) for header in section.headers]]
    for row in section.rows[:row_count]:
        label = build_paragraph(row.label, text.WARNING if row.is_severe else text.STRONG)
        cells.append([label, *map(build_paragraph, row.values)])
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
    if omitted_rows := section.rows[row_count:]:
        labels = shorten_text("; ".join(row.label for row in omitted_rows), _MAX_FOOTNOTE_LENGTH)
        flowables.append(build_paragraph(f"And {len(omitted_rows)} more: {labels}", text.FOOTNOTE))
    return flowables


def build_charts(charts: list[CaptionedChart], width: float) -> list[Flowable]:
    if not charts:
        return []
    column_width = (width + _CHART_GAP) / _CHART_COLUMN_COUNT
    cells = [
        [
            build_paragraph(chart.headline, text.STRONG),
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
    legend = build_paragraph(_CHART_LEGEND, text.CAPTION)
    return [*_build_heading("Vitals and intake", min_height=160), legend, table]
