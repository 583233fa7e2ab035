"""Checks of the model's rows against the message. A model can invent words, codes and numbers."""

import re
from datetime import datetime, timedelta
from decimal import Decimal

from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem, Unit
from kithnote.catalog.service import ITEMS_BY_CODE, OTHER_CODE
from kithnote.catalog.units import find_unit, infer_unit
from kithnote.extraction.model.output import ModelRow
from kithnote.extraction.rule_based.lookup import find_stated_numbers, match_drug_names
from kithnote.extraction.types import ExtractedObservation, ExtractionInput

MAX_OBSERVATION_AGE = timedelta(days=366)

_NEGATION = re.compile(r"\b(?:no|not|never|without|denies)\b|n['’]t\b", re.IGNORECASE)
_DURATION_WORD = re.compile(r"\b(?:hour|minute)s?\b", re.IGNORECASE)


def verify_row(row: ModelRow, extraction_input: ExtractionInput) -> ExtractedObservation | None:
    """Return the part of `row` that the message supports, or None if it supports nothing."""
    source_text = _find_quote(row.source_text, extraction_input.text)
    if source_text is None:
        return None
    item = ITEMS_BY_CODE.get(row.item_code, ITEMS_BY_CODE[OTHER_CODE])
    is_denied = row.severity == Severity.NONE and _NEGATION.search(source_text)
    if item.kind == ItemKind.EVENT and is_denied:
        return None  # Only a symptom can be stored as absent: "no falls" would be saved as a fall.
    is_other = item.code == OTHER_CODE
    value_number, unit = _verify_quantity(row, item, source_text, extraction_input)
    return ExtractedObservation(
        category=row.category if is_other else item.category,
        item_code=item.code,
        severity=row.severity,
        observed_at=_verify_time(row.observed_at, extraction_input),
        source_text=source_text,
        value_number=value_number,
        unit=unit,
        value_text=source_text if is_other else _find_quote(row.value_text, extraction_input.text),
        adl_level=row.adl_level if item.kind == ItemKind.ADL else None,
        medication_name=_verify_medication_name(row.medication_name, extraction_input),
    )


def _find_quote(quote: str | None, text: str) -> str | None:
    """Return the words of `text` that equal `quote` apart from case, spacing and apostrophes.

    A match cannot split a word or a number, so "weight 71" is not a quote of "weight 71.4".
    """
    words = (quote or "").replace("’", "'").split()
    if not words:
        return None
    pattern = r"\s+".join(map(re.escape, words)).replace("'", "['’]")
    match = re.search(rf"(?<!\w)(?!(?<=\d[.,])\d){pattern}(?!\w|(?<=\d)[.,]\d)", text, re.I)
    return match[0] if match else None


def _verify_medication_name(name: str | None, extraction_input: ExtractionInput) -> str | None:
    """A guess for "her pill" would mark one medication's scheduled dose as given."""
    if name is None or name not in extraction_input.medication_names:
        return None
    names_by_drug = match_drug_names(extraction_input.text, extraction_input.medication_names)
    is_stated = [name] in names_by_drug.values() or _find_quote(name, extraction_input.text)
    return name if is_stated else None


def _verify_quantity(
    row: ModelRow, item: CatalogItem, source_text: str, extraction_input: ExtractionInput
) -> tuple[Decimal | None, str | None]:
    """Return the number and unit symbol. An unsupported number is left for Review to ask for."""
    if row.value_number is None or not item.units:
        return None, None
    value = Decimal(str(row.value_number))
    model_unit = find_unit(item, row.unit or item.units[0].symbol)
    if model_unit is None:
        return None, None
    if _may_be_estimated(item, source_text):
        return value, model_unit.symbol
    if value not in find_stated_numbers(source_text):
        return None, None
    # The quote can end just before its unit. A unit further away belongs to another number.
    following_words = extraction_input.text.partition(source_text)[2].split()[:1]
    for unit in [model_unit, *item.units]:
        if _is_named_in(unit, " ".join([source_text, *following_words])):
            return value, unit.symbol
    return value, infer_unit(item, value, extraction_input.units).symbol


def _may_be_estimated(item: CatalogItem, source_text: str) -> bool:
    """A portion or a duration can be derived from words. A vital or a pain score is stated."""
    if item.kind == ItemKind.WELLNESS:
        return bool(find_stated_numbers(source_text) or _DURATION_WORD.search(source_text))
    return item.kind == ItemKind.MEAL


def _is_named_in(unit: Unit, text: str) -> bool:
    names = "|".join(map(re.escape, [unit.symbol, *unit.aliases]))
    return bool(re.search(rf"(?<![a-z])(?:{names})(?![a-z/])", text, re.IGNORECASE))


def _verify_time(local_time: str | None, extraction_input: ExtractionInput) -> datetime:
    """Return the stated time, or the time of sending if it is missing or impossible."""
    sent_at = extraction_input.sent_at
    try:
        observed_at = datetime.fromisoformat(local_time or "")
    except ValueError:
        return sent_at
    observed_at = observed_at.replace(tzinfo=extraction_input.time_zone)
    return observed_at if sent_at - MAX_OBSERVATION_AGE <= observed_at <= sent_at else sent_at
