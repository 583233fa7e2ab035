import pytest

from tests.factories.extraction import extract_rows

MEDICATION_NAMES = ["Furosemide 40 mg", "Lantus", "Humalog", "Vitamin D", "Zorblax", "Eliquis"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Gave her the Lasix", [("medication_taken", "Furosemide 40 mg")]),
        ("took her water pill", [("medication_taken", "Furosemide 40 mg")]),
        ("apixaban given", [("medication_taken", "Eliquis")]),
        ("forgot the vitamin d", [("medication_missed", "Vitamin D")]),
        ("wouldn't take the zorblax", [("medication_refused", "Zorblax")]),
        ("gave Lantus, Humalog", [("medication_taken", "Lantus"), ("medication_taken", "Humalog")]),
        ("took her pills", [("medication_taken", None)]),
        (
            "Lantus, Eliquis given",
            [("medication_taken", "Lantus"), ("medication_taken", "Eliquis")],
        ),
    ],
)
async def test_dose_names_the_listed_medication(text, expected):
    rows = await extract_rows(text, medication_names=MEDICATION_NAMES)

    assert [(row.item_code, row.medication_name) for row in rows] == expected


@pytest.mark.parametrize("drug", ["Tylenol", "insulin", "Novolog"])
async def test_unlisted_or_ambiguous_drug_keeps_the_authors_word(drug):
    [row] = await extract_rows(f"gave her {drug}", medication_names=MEDICATION_NAMES)

    assert (row.medication_name, row.value_text) == (None, drug)
