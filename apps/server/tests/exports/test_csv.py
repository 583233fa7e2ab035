from codecs import BOM_UTF8

import pytest

from tests.factories.exports import download_export, get_csv_rows
from tests.factories.observations import save_observation


async def test_file_starts_with_the_byte_order_mark_that_excel_needs(owner):
    response = await download_export(owner, "csv")

    assert response.content.startswith(BOM_UTF8)


async def test_row_has_the_entered_value_and_the_value_in_the_readers_unit(owner):
    await save_observation(owner, "weight", 160, unit="lb")

    [row] = await get_csv_rows(owner)

    assert (row["Value"], row["Unit"]) == ("160", "lb")
    assert (row["Converted value"], row["Converted unit"]) == ("72.6", "kg")


async def test_value_in_the_readers_unit_is_not_rounded(owner):
    await save_observation(owner, "sleep", 7.5)

    [row] = await get_csv_rows(owner)

    assert row["Converted value"] == "7.5"


async def test_category_has_the_apps_label(owner):
    await save_observation(owner, "lunch")

    [row] = await get_csv_rows(owner)

    assert row["Category"] == "Meals"


async def test_included_sensitive_entry_is_marked(owner):
    await save_observation(owner, "lunch", sensitive=True)

    [row] = await get_csv_rows(owner, includeSensitive=True)

    assert row["Sensitive"] == "Yes"


async def test_absent_symptom_is_marked_not_present(owner):
    await save_observation(owner, "chest_pain", severity="none")

    [row] = await get_csv_rows(owner)

    assert row["Severity as logged"] == "Not present"


@pytest.mark.parametrize("text", ['said "no", twice', "line one\nline two", "café 咖啡", "2 eggs"])
async def test_ordinary_text_is_unchanged(owner, text):
    await save_observation(owner, "lunch", valueText=text)

    [row] = await get_csv_rows(owner)

    assert row["Details"] == text


@pytest.mark.parametrize(
    "text", ["=1+1", "+1 helper", "-ish", "@home", "007", "1/2", "May 5", "8 pm", "1e5", "TRUE"]
)
async def test_text_that_excel_would_evaluate_or_convert_is_escaped(owner, text):
    await save_observation(owner, "lunch", valueText=text)

    [row] = await get_csv_rows(owner)

    assert row["Details"] == f"'{text}"


async def test_author_name_is_escaped(members):
    author = await members.create_owner("=Anna")
    await save_observation(author, "lunch")

    [row] = await get_csv_rows(author)

    assert row["Logged by"] == "'=Anna"
