"""The vital sign that each reading belongs to."""

from collections.abc import Iterator
from dataclasses import replace

from kithnote.catalog.service import (
    DIASTOLIC_CODE,
    ITEMS_BY_CODE,
    list_daily_item_codes,
)
from kithnote.catalog.units import get_preferred_unit
from kithnote.extraction.rule_based.context.history import Conversation
from kithnote.extraction.rule_based.findings import TOPIC, Finding, Quantity, is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.values.labels import (
    can_label_reading,
    find_first_listed_label,
    is_trailing_label,
)
from kithnote.extraction.rule_based.values.readings import (
    MAX_TYPICAL_COUNT,
    Reading,
    has_vital_context,
    is_age,
    is_plausible,
    is_portion_or_score,
    is_unnamed,
    is_worded_as_reading,
    list_readings,
    select_unit,
)
from kithnote.extraction.rule_based.values.split_readings import join_readings
from kithnote.extraction.rule_based.values.vital_sets import infer_code_in_set
from kithnote.extraction.types import ExtractionInput

MAX_LABEL_DISTANCE = 14


class VitalReader:
    """Reads a message from left to right. A label is the name of a vital, such as "pulse"."""

    def __init__(
        self, message: Message, conversation: Conversation, extraction_input: ExtractionInput
    ) -> None:
        self._message = message
        self._conversation = conversation
        self._input = extraction_input
        self._open_labels: list[Match] = []
        self._read_codes: list[str] = []
        self._weight_unit_word: str | None = None

    def read_findings(self) -> Iterator[Finding]:
        for clause in self._message.clauses:
            mentions = [mention for mention in clause.mentions if is_vital(mention.label)]
            self._open_labels = [
                label
                for label in [*self._open_labels, *mentions]
                if label.group == TOPIC and clause.start - label.end <= MAX_LABEL_DISTANCE
            ]
            yield from self._read_clause(clause)
            yield from (self._read_meter_text(match) for match in mentions if match.group != TOPIC)

    def _read_clause(self, clause: Clause) -> Iterator[Finding]:
        readings = list(list_readings(self._message, clause))
        while readings:
            reading = readings.pop(0)
            if readings and (joined_reading := self._join_readings(reading, readings[0])):
                reading = joined_reading
                readings.pop(0)
            if label := self._find_label(reading):
                self._close_labels(label, reading)
                yield from self._build_findings(reading, label.label, [reading.cue, label])
            elif code := self._infer_code(reading):
                yield from self._build_findings(reading, code, [reading.cue])

    def _join_readings(self, first: Reading, second: Reading) -> Reading | None:
        labels = self._list_preceding_labels(first)
        if find_first_listed_label(self._message, labels, first):
            return None
        unlabeled_code = second.implied_code or first.implied_code
        code = (
            labels[0].label if labels else unlabeled_code or next(self._list_recent_codes(), None)
        )
        return join_readings(self._message, first, second, code) if code else None

    def _list_preceding_labels(self, reading: Reading) -> list[Match]:
        return [
            label
            for label in reversed(self._open_labels)
            if label.start <= reading.cue.start <= label.end + MAX_LABEL_DISTANCE
        ]

    def _find_label(self, reading: Reading) -> Match | None:
        labels = self._list_preceding_labels(reading)
        first_label = find_first_listed_label(self._message, labels, reading)
        if first_label and self._is_typical(reading, first_label.label):
            return first_label
        if labels and self._is_directly_after(labels[0], reading):
            return labels[0]
        candidates = [
            *(
                label
                for label in self._open_labels
                if is_trailing_label(self._message, label, reading)
            ),
            *(label for label in labels if can_label_reading(self._message, label, reading)),
        ]
        return next((label for label in candidates if self._is_typical(reading, label.label)), None)

    def _is_directly_after(self, label: Match, reading: Reading) -> bool:
        words_between = self._message.words[label.end : reading.cue.start]
        # Nursing notes also write breaths per minute as "bpm".
        is_compatible = reading.implied_code in (None, label.label) or (
            (label.label, reading.unit_word) == ("respiratory_rate", "bpm")
        )
        if not is_compatible or not WORD_CLASSES["after_label"].issuperset(words_between):
            return False
        # "Pulse 720" is kept for Review to flag, but "T 12" and "oxygen at 2" are not readings.
        unit = select_unit(reading, ITEMS_BY_CODE[label.label], self._input.units)
        is_unambiguous = self._message.words[label.end - 1] in WORD_CLASSES["unambiguous_label"]
        return is_unambiguous or unit.min <= reading.value <= unit.max

    def _close_labels(self, used_label: Match, reading: Reading) -> None:
        self._open_labels = [
            label
            for label in self._open_labels
            if label.start > used_label.start
            and (label.label != used_label.label or label.start > reading.cue.start)
        ]

    def _infer_code(self, reading: Reading) -> str | None:
        if reading.implied_code and reading.unit_word != "%":
            code = reading.implied_code
            is_vital_sign = code in self._list_recent_codes() or has_vital_context(
                self._message, reading
            )
            return (
                code if is_vital_sign and is_plausible(reading, code, self._input.units) else None
            )
        if not is_unnamed(self._message, reading) or is_portion_or_score(self._message, reading):
            return None
        asked_code = self._conversation.asked_code
        if asked_code and is_vital(asked_code) and not self._read_codes:
            return asked_code if reading.implied_code in (None, asked_code) else None
        if is_age(self._message, reading):
            return None
        if set_code := infer_code_in_set(self._message, reading):
            codes = [set_code]
        else:
            # Only the latest vital continues: in "sugar 131, 132/80, 72" the 72 is no glucose.
            recent_codes = self._read_codes[:1] or self._list_recent_codes()
            codes = [*recent_codes, *self._list_routine_codes(reading)]
        return next((code for code in codes if self._is_typical(reading, code)), None)

    def _list_recent_codes(self) -> Iterator[str]:
        yield from self._read_codes
        yield from filter(is_vital, filter(None, [self._conversation.asked_code]))
        yield from filter(is_vital, self._conversation.recent_codes)
        yield from self._conversation.asked_vital_codes

    def _list_routine_codes(self, reading: Reading) -> list[str]:
        """With heart failure, "he was 198 this morning" is a weight, if nothing else fits."""
        if not is_worded_as_reading(self._message, reading):
            return []
        codes = set(list_daily_item_codes(self._input.conditions))
        if reading.value % 1:
            codes.add("temperature")
        fitting_codes = [
            code for code in codes if is_vital(code) and self._is_typical(reading, code)
        ]
        return fitting_codes if len(fitting_codes) == 1 else []

    def _is_typical(self, reading: Reading, code: str) -> bool:
        item, preferences = ITEMS_BY_CODE[code], self._input.units
        unit = select_unit(reading, item, preferences)
        # For an author who uses mg/dL, a stray 6 is a count, and only 6.2 can be in mmol/L.
        is_stray_count = reading.value in range(MAX_TYPICAL_COUNT) and not reading.unit_word
        if is_stray_count and unit != get_preferred_unit(item, preferences):
            return False
        return is_plausible(reading, code, preferences)

    def _build_findings(
        self, reading: Reading, code: str, evidence: list[Match]
    ) -> Iterator[Finding]:
        self._read_codes = list(dict.fromkeys([code, *self._read_codes]))
        if code == "weight":
            # Both units fit the 82.9 of "84.2 kg, 82.9 yesterday", so the stated one continues.
            self._weight_unit_word = reading.unit_word or self._weight_unit_word
            reading = replace(reading, unit_word=self._weight_unit_word)
        unit = select_unit(reading, ITEMS_BY_CODE[code], self._input.units)
        for item_code, value in [(code, reading.value), (DIASTOLIC_CODE, reading.diastolic_value)]:
            if value is not None:
                mention = Match(TOPIC, item_code, reading.cue.indexes)
                quantity = Quantity(value, unit.symbol)
                yield Finding(mention, self._input.sent_at, quantity=quantity, evidence=[*evidence])

    def _read_meter_text(self, mention: Match) -> Finding:
        is_high = not {"hi", "high"}.isdisjoint(self._message.get_words(mention))
        return Finding(mention, self._input.sent_at, value_text="HI" if is_high else "LO")
