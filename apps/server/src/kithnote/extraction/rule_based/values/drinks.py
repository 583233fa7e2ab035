"""The part of a served drink that was drunk: "gave her a glass of milk and she drank half"."""

from collections.abc import Sequence

from kithnote.catalog.units import round_number
from kithnote.extraction.rule_based.findings import Finding, Quantity
from kithnote.extraction.rule_based.parsing.types import Clause, Message
from kithnote.extraction.rule_based.values.quantities import read_quantity

FLUID_CODE = "fluid_intake"


def scale_drinks(message: Message, findings: Sequence[Finding]) -> None:
    for finding in findings:
        if finding.item.code == FLUID_CODE:
            next_index = message.get_clause(finding.anchor).index + 1
            for clause in message.clauses[next_index : next_index + 1]:
                _scale_drink(message, finding, clause)


def _scale_drink(message: Message, drink: Finding, next_clause: Clause) -> None:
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
