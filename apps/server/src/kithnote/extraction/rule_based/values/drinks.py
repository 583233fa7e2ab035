"""The volume of a drink: the part that was drunk, in the author's unit."""

from collections.abc import Sequence

from kithnote.catalog.service import FLUID_CODE
from kithnote.catalog.units import UnitPreferences, get_preferred_unit, round_number
from kithnote.extraction.rule_based.findings import Finding, Quantity
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Message
from kithnote.extraction.rule_based.values.quantities import read_quantity

OUNCE_UNIT = "fl oz"
# The factor of US food labels, by which a cup of 240 ml is exactly 8 fl oz.
MILLILITERS_PER_OUNCE = 30


def adjust_drinks(message: Message, findings: Sequence[Finding], units: UnitPreferences) -> None:
    for finding in findings:
        if finding.item.code == FLUID_CODE:
            next_index = message.get_clause(finding.anchor).index + 1
            for clause in message.clauses[next_index : next_index + 1]:
                _scale_drink(message, finding, clause)
            if get_preferred_unit(finding.item, units).symbol == OUNCE_UNIT:
                _convert_vessels_to_ounces(message, finding)


def _scale_drink(message: Message, drink: Finding, next_clause: Clause) -> None:
    """In "gave her a glass of milk and she drank half", half a glass was drunk."""
    if not drink.quantity:
        return
    drunk_indexes = {index for cue in next_clause.get_cues("drunk_part") for index in cue.indexes}
    for cue in next_clause.get_cues("quantity"):
        portion = read_quantity(message, cue) if cue.end - 1 in drunk_indexes else None
        if portion and portion.unit == "%":
            volume = round_number(drink.quantity.value * portion.value / 100, 0)
            drink.quantity = Quantity(volume, drink.quantity.unit)
            drink.evidence.append(cue)
            return


def _convert_vessels_to_ounces(message: Message, drink: Finding) -> None:
    if not drink.quantity or drink.quantity.unit == OUNCE_UNIT:
        return
    if WORD_CLASSES["metric_volume"].isdisjoint(message.get_words(drink.anchor)):
        ounces = round_number(drink.quantity.value / MILLILITERS_PER_OUNCE, 0)
        drink.quantity = Quantity(ounces, OUNCE_UNIT)
