"""The items that a question is about."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from kithnote.catalog.enums import Category, ItemKind
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import CATALOG, DIASTOLIC_CODE, ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.extraction.rule_based.lookup import find_mentioned_item_codes
from kithnote.observations.normalization import (
    BLOOD_PRESSURE_CODES,
    DOSE_CODES,
    DOSE_GIVEN_CODE,
    DOSE_MISSED_CODE,
    DOSE_REFUSED_CODE,
)


@dataclass(frozen=True)
class Topic:
    label: str
    item_codes: tuple[str, ...]
    medication_name: str | None = None

    @property
    def main_item(self) -> CatalogItem:
        return ITEMS_BY_CODE[self.item_codes[0]]


def _build_item_topic(item_code: str, *related_codes: str) -> Topic:
    return Topic(ITEMS_BY_CODE[item_code].label, (item_code, *related_codes))


def _build_category_topic(label: str, category: Category) -> Topic:
    return Topic(label, tuple(item.code for item in CATALOG.items if item.category == category))


def _build_kind_topic(label: str, kind: ItemKind) -> Topic:
    return Topic(label, tuple(item.code for item in CATALOG.items if item.kind == kind))


DOSES = Topic("Medication", DOSE_CODES)
FLUIDS = _build_item_topic("fluid_intake")
SLEEP = _build_item_topic("sleep")
_MISSED_DOSES = Topic("Missed or refused doses", (DOSE_MISSED_CODE, DOSE_REFUSED_CODE))
_BLOOD_PRESSURE = Topic("Blood pressure", BLOOD_PRESSURE_CODES)
_MEALS = Topic(
    "Meals", ("unspecified_meal", "breakfast", "lunch", "dinner", "snack", "poor_appetite")
)
_PAIN = Topic(
    "Pain", tuple(item.code for item in CATALOG.items if item.units == ITEMS_BY_CODE["pain"].units)
)

# A general word covers its specific items: "none recorded" must not overlook them.
_TOPICS_BY_ITEM_CODE = {
    SYSTOLIC_CODE: _BLOOD_PRESSURE,
    DIASTOLIC_CODE: _BLOOD_PRESSURE,
    DOSE_GIVEN_CODE: DOSES,
    "unspecified_meal": _MEALS,
    "eating": _MEALS,
    "poor_appetite": _MEALS,
    "pain": _PAIN,
    "swelling": _build_item_topic("swelling", "leg_swelling", "abdominal_swelling"),
    "fever": Topic("Fever or temperature", ("fever", "temperature")),
    "ambulation": Topic("Walking", ("ambulation", "walking_exercise", "unsteady_gait")),
    "weight_gain": _build_item_topic("weight"),
    "weight_loss": _build_item_topic("weight"),
}

# Words that name a topic in a question but report nothing, so the extraction vocabulary lacks them.
_TOPICS_BY_PATTERN = {
    "mood|behaviou?r|spirits": _build_category_topic("Mood", Category.MOOD),
    "incidents?": _build_category_topic("Incidents", Category.INCIDENT),
    "vitals|vital signs": _build_kind_topic("Vital signs", ItemKind.VITAL),
    "symptoms": _build_kind_topic("Symptoms", ItemKind.SYMPTOM),
    "meals|appetite|food|eat(?:en|ing)?": _MEALS,
    "drink(?:s|ing)?|fluids?|water|hydration": FLUIDS,
    "sleep(?:ing)?": SLEEP,
    "meds|medications?|medicines?|pills?|tablets?|doses?": DOSES,
    "weigh": _build_item_topic("weight"),
    "(?<!near )falls?(?! asleep)": _build_item_topic("fall"),
    "breathing": Topic("Breathing", ("shortness_of_breath", "wheezing", "respiratory_rate")),
    "doctor|gp": _build_item_topic("medical_appointment"),
    "hospital": Topic("Hospital", ("hospital_admission", "hospital_discharge", "emergency_visit")),
}
_MISSED = re.compile(r"\b(?:miss|skip|refus|forg[eo]t)")


def find_topics(text: str, medication_names: Sequence[str]) -> list[Topic]:
    """Return the topics that the lower-case `text` names."""
    medication_topics = [
        Topic(f"{name} or unnamed doses", DOSE_CODES, name)
        for name in medication_names
        if re.search(rf"(?<!\w){re.escape(name.lower())}(?!\w)", text)
    ]
    if medication_topics:
        return medication_topics
    topics = [
        _TOPICS_BY_ITEM_CODE.get(item_code) or _build_item_topic(item_code)
        for item_code in find_mentioned_item_codes(text)
    ]
    topics += [
        topic
        for pattern, topic in _TOPICS_BY_PATTERN.items()
        if re.search(rf"\b(?:{pattern})\b", text)
    ]
    # In "blood pressure pills" and "water pill", the other item only names the medication.
    if DOSES in topics:
        return [_MISSED_DOSES if _MISSED.search(text) else DOSES]
    return [topic for topic in dict.fromkeys(topics) if not _has_broader_topic(topic, topics)]


def _has_broader_topic(topic: Topic, topics: list[Topic]) -> bool:
    return any(set(other.item_codes) > set(topic.item_codes) for other in topics)
