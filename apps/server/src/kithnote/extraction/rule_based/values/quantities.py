"""The amount that a quantity cue states: a portion, a volume, a duration or a pain score."""

from collections.abc import Sequence
from decimal import Decimal
from math import prod

from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.units import find_unit, round_number
from kithnote.extraction.rule_based.context.clock import read_interval_minutes
from kithnote.extraction.rule_based.findings import MAX_PAIN_SCORE, PAIN_SCORE_UNIT, Quantity
from kithnote.extraction.rule_based.lexicon import VOCABULARY_DIRECTORY, load_file
from kithnote.extraction.rule_based.parsing.types import Match, Message

_MEASURES = load_file(VOCABULARY_DIRECTORY / "measures.yaml", dict[str, dict[str, Decimal]])


def read_quantity(message: Message, cue: Match) -> Quantity | None:
    words, numbers = message.get_words(cue), message.get_numbers(cue)
    match cue.label:
        case label if label in _MEASURES["percent"]:
            return Quantity(_MEASURES["percent"][label], "%")
        case "percent":
            return Quantity(numbers[0], "%")
        case "score" if numbers[-1] <= MAX_PAIN_SCORE:
            return Quantity(numbers[-1], PAIN_SCORE_UNIT)
        case "duration":
            return Quantity(_read_minutes(words, numbers), "min")
        case "interval" if minutes := read_interval_minutes(message, cue):
            return Quantity(Decimal(minutes), "min")
        case "volume":
            return _read_volume(words, numbers)
    return None


def convert_for_item(quantity: Quantity, item: CatalogItem) -> Quantity | None:
    """Return `quantity` in a unit of `item`, or None if `item` is not measured that way."""
    if quantity.unit == "min" and item.unit == "h":
        return Quantity(round_number(quantity.value / 60, 2), "h")
    return quantity if find_unit(item, quantity.unit) else None


def _read_minutes(words: Sequence[str], numbers: Sequence[Decimal]) -> Decimal:
    if "hour" not in words:
        return numbers[0]
    return numbers[0] * 60 + sum(numbers[1:]) + (30 if "half" in words else 0)


def _read_volume(words: Sequence[str], numbers: Sequence[Decimal]) -> Quantity:
    """Numbers and fractions multiply: "two 8 oz glasses", "half a 500 ml bottle"."""
    fractions = [_MEASURES["multiplier"][word] for word in words if word in _MEASURES["multiplier"]]
    if "and" in words:
        count = Decimal(prod(numbers)) + sum(fractions)
    else:
        count = Decimal(prod([*numbers, *fractions]))
    if "oz" in words:
        return Quantity(count, "fl oz")
    milliliters = _MEASURES["milliliters"]
    measure = next(measure for measure in milliliters if measure in words)
    if "small" in words and f"small {measure}" in milliliters:
        measure = f"small {measure}"
    return Quantity(round_number(count * milliliters[measure], 0), "ml")
