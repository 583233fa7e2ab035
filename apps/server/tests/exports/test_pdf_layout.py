import pytest

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import CATALOG
from tests.factories.exports import download_export, get_summary_text, read_pdf_pages
from tests.factories.medications import create_medication
from tests.factories.observations import build_row, format_time_ago, save_observation, save_rows


def list_items(kind):
    return [item for item in CATALOG.items if item.kind == kind]


async def test_empty_circle_has_one_page_that_says_so(owner):
    [page] = read_pdf_pages(await download_export(owner, "pdf"))

    assert "Nothing was logged" in page


async def test_large_record_fits_on_two_pages(members):
    owner = await members.create_owner(baselineNotes="Walks with a frame. " * 100)
    await save_observation(owner, "lunch", 50, observedAt=format_time_ago(days=40))
    await save_rows(
        owner,
        *[build_row(item.code) for item in list_items(ItemKind.SYMPTOM)[-60:]],
        *[build_row(item.code, adlLevel="limited") for item in list_items(ItemKind.ADL)],
        *[build_row(item.code, int(item.normal_max or 70)) for item in list_items(ItemKind.VITAL)],
    )

    assert len(read_pdf_pages(await download_export(owner, "pdf"))) == 2


async def test_table_that_fits_is_not_shortened(owner):
    await save_rows(owner, *[build_row(item.code) for item in list_items(ItemKind.SYMPTOM)[:15]])

    assert (await get_summary_text(owner)).count("1 day Mild") == 15


async def test_no_medication_is_dropped_to_save_space(owner):
    for number in range(90):
        await create_medication(owner, name=f"Medicine {number}")

    assert (await get_summary_text(owner)).count("40 mg, daily") == 90


async def test_no_severe_concern_is_dropped_to_save_space(owner):
    symptoms = list_items(ItemKind.SYMPTOM)[:15]
    await save_rows(owner, *[build_row(item.code, severity="severe") for item in symptoms])

    assert (await get_summary_text(owner)).count("Severe, open") == 15


@pytest.mark.parametrize("name", ["Nguyễn Thị Wiśniewska", "Людмила", "王秀英", "<b>Ruth & Co"])
async def test_name_is_printed_as_typed(members, name):
    owner = await members.create_owner(personName=name)

    assert name in await get_summary_text(owner)


async def test_script_without_a_font_is_named(owner):
    assert "1. Is [Arabic text] safe?" in await get_summary_text(owner, questions=["Is شاي safe?"])


async def test_question_taller_than_a_page_continues_on_the_next(owner):
    text = await get_summary_text(owner, questions=["😅 " * 150])

    assert text.count("Cold") == 150


@pytest.mark.parametrize("range_days", [1, 366])
async def test_chart_without_a_number_is_drawn_for_any_range(owner, range_days):
    await save_observation(owner, "blood_glucose", valueText="HI")

    assert "Blood sugar · HI" in await get_summary_text(owner, rangeDays=range_days)
