from collections.abc import Sequence
from importlib.resources import files

import yaml

from kithnote.catalog.schemas import Catalog, CatalogItem, Condition

OTHER_CODE = "other"
SYSTOLIC_CODE = "blood_pressure_systolic"
DIASTOLIC_CODE = "blood_pressure_diastolic"
GLUCOSE_CODE = "blood_glucose"
FLUID_CODE = "fluid_intake"
DOSE_GIVEN_CODE = "medication_taken"
DOSE_MISSED_CODE = "medication_missed"
DOSE_REFUSED_CODE = "medication_refused"
DOSE_CODES = (DOSE_GIVEN_CODE, DOSE_MISSED_CODE, DOSE_REFUSED_CODE)

CATALOG = Catalog.model_validate(
    yaml.safe_load(files("kithnote.catalog").joinpath("catalog.yaml").read_text(encoding="utf-8"))
)
ITEMS_BY_CODE: dict[str, CatalogItem] = {item.code: item for item in CATALOG.items}
CONDITIONS_BY_CODE: dict[str, Condition] = {
    condition.code: condition for condition in CATALOG.conditions
}


def get_condition_label(condition: str) -> str:
    """Return the label of a condition code, or `condition` itself if it is free text."""
    known_condition = CONDITIONS_BY_CODE.get(condition)
    return known_condition.label if known_condition else condition


def normalize_condition(condition: str) -> str:
    """Return the code that `condition` names, so that a typed "CHF" enables the same rules."""
    name = condition.lower().replace("’", "'")
    for known_condition in CATALOG.conditions:
        if name in [known_condition.label.lower(), *known_condition.aliases]:
            return known_condition.code
    return condition


def list_daily_item_codes(conditions: Sequence[str]) -> list[str]:
    """Return the items that `conditions` call for each day, most important first."""
    return list(
        dict.fromkeys(
            item_code
            for condition in conditions
            if condition in CONDITIONS_BY_CODE
            for item_code in CONDITIONS_BY_CODE[condition].daily_item_codes
        )
    )


def search_item_codes(term: str) -> list[str]:
    """Return the codes of items whose label or a synonym contains `term`, ignoring case."""
    return [
        item.code
        for item in CATALOG.items
        if any(term.lower() in name.lower() for name in [item.label, *item.synonyms])
    ]
