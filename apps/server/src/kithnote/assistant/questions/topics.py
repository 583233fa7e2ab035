"""The items that a question is about."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from kithnote.assistant.questions.types import FEVER_CODE, Topic
from kithnote.catalog.enums import Category, ItemKind
from kithnote.catalog.service import (
    CATALOG,
    DOSE_CODES,
    DOSE_MISSED_CODE,
    DOSE_REFUSED_CODE,
    FLUID_CODE,
    ITEMS_BY_CODE,
    SYSTOLIC_CODE,
)
from kithnote.extraction.rule_based.lookup import find_item_words, match_drug_names
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES


def _build_item_topic(item_code: str, *related_codes: str) -> Topic:
    return Topic(ITEMS_BY_CODE[item_code].label, (item_code, *related_codes))


def _build_category_topic(label: str, category: Category) -> Topic:
    return Topic(label, tuple(item.code for item in CATALOG.items if item.category == category))


def _build_kind_topic(label: str, kind: ItemKind) -> Topic:
    return Topic(label, tuple(item.code for item in CATALOG.items if item.kind == kind))


SLEEP = _build_item_topic("sleep", "insomnia", "nightmares")
VITAL_SIGNS = _build_kind_topic("Vital signs", ItemKind.VITAL)
_BLOOD_PRESSURE = Topic("Blood pressure", BLOOD_PRESSURE_CODES)
_BLOOD_SUGAR = _build_item_topic("blood_glucose")
_NAMED_MEAL_CODES = ("breakfast", "lunch", "dinner", "snack")
_MEALS = Topic("Meals", ("unspecified_meal", *_NAMED_MEAL_CODES, "poor_appetite"))
_WALKING = Topic("Walking", ("ambulation", "walking_exercise", "unsteady_gait"))
_PAIN = Topic(
    "Pain", tuple(item.code for item in CATALOG.items if item.units == ITEMS_BY_CODE["pain"].units)
)

# A general word covers its specific items: "none recorded" must not overlook them.
_TOPICS_BY_ITEM_CODE = {
    SYSTOLIC_CODE: _BLOOD_PRESSURE,
    "unspecified_meal": _MEALS,
    "eating": _MEALS,
    "poor_appetite": _MEALS,
    "pain": _PAIN,
    "swelling": _build_item_topic("swelling", "leg_swelling", "abdominal_swelling"),
    FEVER_CODE: Topic("Fever or temperature", (FEVER_CODE, "temperature")),
    "bowel_movement": _build_item_topic("bowel_movement", "diarrhea", "bowel_incontinence"),
    "toileting": _build_item_topic("toileting", "bowel_movement", "urinary_incontinence"),
    "wound": _build_item_topic("wound", "pressure_sore"),
    "vomiting": _build_item_topic("vomiting", "hematemesis"),
    "bleeding": _build_item_topic(
        "bleeding", "blood_in_stool", "blood_in_urine", "hematemesis", "hemoptysis"
    ),
    "ambulation": _WALKING,
    "weight_gain": _build_item_topic("weight"),
    "weight_loss": _build_item_topic("weight"),
}

# Words that name a topic in a question but report nothing, so the extraction vocabulary lacks them.
_TOPICS_BY_PATTERN = {
    "mood|behaviou?r|spirits": _build_category_topic("Mood", Category.MOOD),
    "incidents?": _build_category_topic("Incidents", Category.INCIDENT),
    "vitals|vital signs": VITAL_SIGNS,
    "symptoms": _build_kind_topic("Symptoms", ItemKind.SYMPTOM),
    "(?:more|less|much) help(?! with)": _build_kind_topic("Help needed", ItemKind.ADL),
    "meals|appetite|food|eat(?:en|ing)?": _MEALS,
    "drink(?:s|ing)?|fluids?|water|hydration": _build_item_topic(FLUID_CODE),
    "sleep(?:ing)?": SLEEP,
    "weighs?|weighed|weights": _build_item_topic("weight"),
    "sugars": _BLOOD_SUGAR,
    "(?<!near )falls?(?! asleep)": _build_item_topic("fall"),
    "breathing": Topic("Breathing", ("shortness_of_breath", "wheezing", "respiratory_rate")),
    "mobility": _WALKING,
    "skin": Topic("Skin", ("pressure_sore", "wound", "rash", "skin_redness", "bruising")),
    "doctor|gp": _build_item_topic("medical_appointment"),
    "hospital": Topic("Hospital", ("hospital_admission", "hospital_discharge", "emergency_visit")),
}
# An entry does not always say where on the body it is.
_ITEM_CODES_BY_BODY_PART = {
    "feet|foot|heels?|toes?": ("foot_pain", "pressure_sore", "wound", "leg_swelling"),
    "legs?|ankles?|calf": ("leg_pain", "leg_swelling"),
    "hips?|knees?|shoulders?|wrists?": ("joint_pain", "injury", "bruising"),
    "stomach|belly|tummy": ("abdominal_pain", "nausea", "vomiting", "diarrhea", "constipation"),
    "bottom|tailbone": ("pressure_sore", "skin_redness"),
    "back": ("back_pain",),
}
_DOSE_NOUN = re.compile(r"\b(?:meds?|medications?|medicines?|pills?|tablets?|doses?)\b")
# A hint implies a topic and stays in the text, because it also narrows the question.
_DOSE_HINT = re.compile(
    r"\b(?:(?:what'?s|what is|anything) (?:still )?due|miss(?:ed)? anything|"
    r"(?:antibiotic|inhaler|injection|eye drop|vitamin|laxative|painkiller|statin)s?)\b"
)
_BLOOD_SUGAR_HINT = re.compile(r"\b(?:lows|highs|hypos?|(?:last|a) low)\b")
_MISSED = re.compile(r"\b(?:miss|skip|refus|forg[eo]t)\w*")
_NON_DOSE_CODES = {"medication_change", "medication_error"}


def find_topics(text: str, medication_names: Sequence[str]) -> tuple[list[Topic], str]:
    """Return the topics that the lower-case `text` names, and `text` without their words."""
    words_by_item_code = find_item_words(text)
    # In "blood pressure pills", the other item only describes the medication.
    if _NON_DOSE_CODES.isdisjoint(words_by_item_code):
        dose_topics, remaining_text = _find_dose_topics(text, medication_names)
        if dose_topics:
            return dose_topics, remaining_text

    topics = [
        _TOPICS_BY_ITEM_CODE.get(item_code) or _build_item_topic(item_code)
        for item_code in words_by_item_code
    ]
    words = [word for item_words in words_by_item_code.values() for word in item_words]
    for pattern, topic in _TOPICS_BY_PATTERN.items():
        if matched_words := re.findall(rf"\b(?:{pattern})\b", text):
            topics.append(topic)
            words += matched_words
    if not topics and _BLOOD_SUGAR_HINT.search(text):
        topics = [_BLOOD_SUGAR]
    if not words_by_item_code.keys().isdisjoint(_NAMED_MEAL_CODES):
        # In "did she eat dinner", the verb does not ask about the other meals.
        topics = [topic for topic in topics if topic != _MEALS]
    topics = [topic for topic in dict.fromkeys(topics) if not _has_broader_topic(topic, topics)]
    return topics, _remove_words(text, words)


def build_search_topic(words: tuple[str, ...]) -> Topic:
    related_item_codes = tuple(
        item_code
        for pattern, item_codes in _ITEM_CODES_BY_BODY_PART.items()
        if re.fullmatch(f"(?:left |right )?(?:{pattern})", " ".join(words))
        for item_code in item_codes
    )
    label = f"Possibly about “{' '.join(words)}”"
    return Topic(label, search_words=words, related_item_codes=related_item_codes)


def _find_dose_topics(text: str, medication_names: Sequence[str]) -> tuple[list[Topic], str]:
    names_by_drug = {
        name.lower(): [name] for name in medication_names if _build_word_pattern(name).search(text)
    }
    names_by_drug |= match_drug_names(text, medication_names)
    topics = [
        Topic(" and ".join(names), DOSE_CODES, medication_names=tuple(names))
        if names
        else Topic(drug.capitalize(), DOSE_CODES, search_words=tuple(re.findall(r"\w+", drug)))
        for drug, names in names_by_drug.items()
    ]
    if not topics and (_DOSE_NOUN.search(text) or _DOSE_HINT.search(text)):
        topics = [Topic("Medication", DOSE_CODES)]
    if _MISSED.search(text):
        topics = [_restrict_to_missed_doses(topic) for topic in topics]
    return topics, _MISSED.sub("", _DOSE_NOUN.sub("", _remove_words(text, names_by_drug)))


def _restrict_to_missed_doses(topic: Topic) -> Topic:
    item_codes = (DOSE_MISSED_CODE, DOSE_REFUSED_CODE)
    return replace(topic, label=f"{topic.label} missed or refused", item_codes=item_codes)


def _has_broader_topic(topic: Topic, topics: list[Topic]) -> bool:
    return any(set(other.item_codes) > set(topic.item_codes) for other in topics)


def _remove_words(text: str, words: Iterable[str]) -> str:
    for word in sorted(words, key=len, reverse=True):
        text = _build_word_pattern(word).sub("", text)
    return text


def _build_word_pattern(word: str) -> re.Pattern[str]:
    return re.compile(rf"(?<!\w){re.escape(word.lower())}(?!\w)")
