"""Extraction without a model."""

import re
from decimal import Decimal

from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.units import find_unit, get_preferred_unit
from kithnote.extraction.types import ExtractedObservation, ExtractionInput


class RuleBasedExtractor:
    async def extract_observations(
        self, extraction_input: ExtractionInput
    ) -> list[ExtractedObservation]:
        return [
            observation
            for clause in re.split(r"[,.;!?]\s+", extraction_input.text)
            for item in extraction_input.catalog.items
            if (observation := _extract_item(clause, item, extraction_input))
        ]


def _extract_item(
    clause: str, item: CatalogItem, extraction_input: ExtractionInput
) -> ExtractedObservation | None:
    names = [item.label, *item.synonyms] if item.kind != ItemKind.MEAL else [item.label]
    if item.code == "breakfast":
        names.append("oatmeal")
    if not re.search(rf"\b({'|'.join(map(re.escape, names))})\b", clause, re.IGNORECASE):
        return None
    value = unit = None
    if item.kind == ItemKind.VITAL:
        number = re.search(r"(\d+(?:\.\d+)?)\s*(\w*)", clause)
        if not number:
            return None
        value = Decimal(number[1])
        unit = find_unit(item, number[2]) or get_preferred_unit(item, extraction_input.units)
    has_severity = item.kind in (ItemKind.SYMPTOM, ItemKind.EVENT)
    return ExtractedObservation(
        category=item.category,
        item_code=item.code,
        severity=Severity.MILD if has_severity else Severity.NONE,
        observed_at=extraction_input.sent_at,
        source_text=clause,
        value_number=value,
        unit=unit.symbol if unit else None,
    )
