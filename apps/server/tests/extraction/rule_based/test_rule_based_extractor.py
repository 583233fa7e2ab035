from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories.extraction import FRIDAY_EVENING, extract_rows

FRAGMENTS = (
    "she no fell pain gave lasix ate half lunch cup of tea slept from to at ago weeks hour bp temp "
    "sugar stone point hundred sorry yesterday 0 7 120 999999 71,4 25:61 0600 ½ ٣ / % , . ? ' \n"
)
odd_texts = st.text() | st.lists(st.sampled_from(FRAGMENTS.split(" "))).map(" ".join)


async def test_each_row_quotes_its_own_words():
    rows = await extract_rows(
        "She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg"
    )

    assert [(row.item_code, row.value_number, row.source_text) for row in rows] == [
        ("breakfast", 50, "half her oatmeal"),
        ("confusion", None, "seemed confused after lunch"),
        ("weight", Decimal("71.4"), "weight 71.4 kg"),
    ]


async def test_end_of_a_long_message_is_read():
    rows = await extract_rows("we sorted the mail and " * 340 + "she fell")

    assert [row.item_code for row in rows] == ["fall"]


@settings(deadline=None, derandomize=True, database=None, max_examples=300)
@given(odd_texts)
async def test_any_text_gives_only_quoted_rows_in_the_past(text):
    rows = await extract_rows(text)

    assert all(row.source_text and row.source_text in text for row in rows)
    assert all(row.observed_at <= FRIDAY_EVENING for row in rows)
