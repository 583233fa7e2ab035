import pytest

from kithnote.extraction.coverage import is_fully_captured
from tests.factories.extraction import extract_rows


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg", True),
        ("Mom fell in the bathroom this morning.", True),
        ("She ate half her lunch. My brother is useless.", False),
        ("she ate half her lunch and my brother is useless", False),
        ("she ate half her lunch and Tom is useless", False),
        ("She ate half her lunch. I give up.", False),
    ],
)
async def test_message_is_captured_only_without_other_remarks(text, expected):
    source_texts = [row.source_text for row in await extract_rows(text)]

    assert is_fully_captured(text, source_texts) is expected
