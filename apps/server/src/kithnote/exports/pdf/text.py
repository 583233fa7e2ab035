"""Fonts, colors and the conversion of users' text to paragraphs."""

import unicodedata
from importlib.resources import files
from io import BytesIO
from itertools import groupby
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

TEXT_COLOR = HexColor("#0F172A")
SECONDARY_COLOR = HexColor("#475569")
BORDER_COLOR = HexColor("#E2E8F0")
PRIMARY_COLOR = HexColor("#0F766E")
TINT_COLOR = HexColor("#E3FAF4")
WARNING_COLOR = HexColor("#B91C1C")

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
# PDF viewers supply these fonts, for the characters of the encoding beside each.
_ENCODINGS_BY_CJK_FONT = {"STSong-Light": "gbk", "HYGothic-Medium": "cp949"}


def _register_fonts() -> frozenset[int]:
    """Register all fonts and return the code points that Inter covers."""
    for font_name in _ENCODINGS_BY_CJK_FONT:
        registerFont(UnicodeCIDFont(font_name))
    for font_name in (BOLD_FONT, REGULAR_FONT):
        font_file = files("kithnote.exports.pdf") / "fonts" / f"{font_name}.ttf"
        font = TTFont(font_name, BytesIO(font_file.read_bytes()))
        registerFont(font)
    return frozenset(font.face.charToGlyph)


_INTER_CODE_POINTS = _register_fonts()

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
WARNING = ParagraphStyle("warning", STRONG, textColor=WARNING_COLOR)
SECONDARY = ParagraphStyle("secondary", BODY, textColor=SECONDARY_COLOR)
CAPTION = ParagraphStyle("caption", SECONDARY, fontSize=7.5, leading=10)
FOOTNOTE = ParagraphStyle("footnote", CAPTION, spaceBefore=3)
LEAD = ParagraphStyle("lead", BODY, fontSize=10.5, leading=15)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=25)
HEADING = ParagraphStyle(
    "heading",
    STRONG,
    fontSize=11,
    leading=14,
    textColor=PRIMARY_COLOR,
    spaceBefore=14,
    spaceAfter=3,
)


def shorten_text(text: str, max_length: int) -> str:
    # textwrap.shorten drops all of a text without spaces, as Chinese is.
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return `text` as literal text on one logical line."""
    visible_text = "".join(
        character
        for character in " ".join(unicodedata.normalize("NFC", text).split())
        if character.isprintable() and not _get_name(character).startswith("VARIATION SELECTOR")
    )
    runs = groupby(visible_text, _find_font)
    return Paragraph("".join(_format_run("".join(run), font) for font, run in runs), style)


def _find_font(character: str) -> str | None:
    if ord(character) in _INTER_CODE_POINTS:
        return REGULAR_FONT
    for font_name, encoding in _ENCODINGS_BY_CJK_FONT.items():
        if character.encode(encoding, errors="ignore"):
            return font_name
    return None


def _format_run(run: str, font_name: str | None) -> str:
    if font_name is None:
        # "[Arabic text]" and "[Thumbs Up Sign]" tell the reader more than a row of empty boxes.
        name = _get_name(run[0]).title()
        return f"[{name.split()[0]} text]" if run[0].isalpha() else f"[{name}]"
    return escape(run) if font_name == REGULAR_FONT else f'<font name="{font_name}">{run}</font>'


def _get_name(character: str) -> str:
    return unicodedata.name(character, "UNKNOWN")
