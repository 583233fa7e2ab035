"""The words that narrow a question. Each `find_` function also returns the text without them."""

import re
from decimal import Decimal

from kithnote.assistant.questions.detection import build_person_pattern
from kithnote.assistant.questions.period_phrases import COUNT_PATTERN, read_count
from kithnote.assistant.questions.types import FEVER_CODE, QuestionKind, Threshold, Topic
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.units import (
    UnitPreferences,
    convert_to_canonical,
    find_unit,
    format_quantity,
    infer_unit,
)

_FIRST = r"first(?! thing)|start(?:ed)?|beg[aiu]n|how long(?= ha(?:s|ve) )(?!.* since)"
_AVERAGE = "average|usual(?:ly)?|typical(?:ly)?|normally"
_SCALE_PATTERNS_BY_KIND = {
    QuestionKind.SUMMARY: "highest and lowest|lowest and highest",
    QuestionKind.HIGHEST: "highest|max(?:imum)?|peak|heaviest|how high",
    QuestionKind.LOWEST: "lowest|min(?:imum)?|lightest|how low",
}
_READING_COUNT = re.compile(rf"\b(?:last|latest|recent) {COUNT_PATTERN}\b")
_NUMERIC_THRESHOLD = re.compile(
    r"\b(?:(?P<upper>over|above|(?:more|higher) than)|under|below|(?:less|lower) than) "
    r"(?P<number>\d{1,4}(?:\.\d{1,2})?)(?![\d,.]*\d) ?(?P<unit>[a-z/°%]+)?"
)
_RANGE_THRESHOLD = re.compile(r"\b(?:(?P<upper>highs?|elevated)|lows?|hypos?)\b")
_UPPER_LIMIT = Threshold("above the upper limit", is_upper=True)
_LOWER_LIMIT = Threshold("below the lower limit", is_upper=False)

# The words that do not change which entries answer a question. Any other word is reported.
_NEUTRAL_WORDS = re.compile(
    r"""a|an|the|any|some|all|each|every|this|that|these|it|there|so|far|yet|already|still|just
    |and|or|also|of|in|on|at|for|to|with|about|over|during|like|please|again|s|re|ve|ll|d|if
    |i|me|we|us|you|they|them|her|him|his|their|our|my|(?:any|some)(?:one|body|thing)|everything
    |(?:what|when|where|who|how)s?|which|much|many|often|long|well|since|ago|ever|now|time|times
    |is|are|was|were|be|been|do|does|did|done|doing|has|have|had|having|can|could|would|will
    |get|gets|got|gotten|getting|go|goes|gone|going|went|take|takes|took|taken|taking|see|seen
    |give|gave|given|need|needs|needed|seem|seems|seemed|feel|feeling|look|looking|running
    |tell|show|list|remind|know|compare|happen|happened|complain(?:ed|ing)?|measured|catch
    |(?:check|record|report)(?:ed)?|log|logged|noted|summary|summari[sz]e|updates?|news?|things
    |last|latest|most|recent|current(?:ly)?|readings?|levels?|numbers?|entries|total|days?|next|due
    |trend(?:ing)?|change[sd]?|gain(?:ed|ing)?|los[te]|losing|better|worse|improving|healing
    |higher|lower|more|less|up|down|drop(?:ped)?|stable|ok|okay|bad|help|hours|minutes|intake""",
    re.VERBOSE,
)
_NEUTRAL_PHRASES = re.compile(r"^\w+n't|\b(?:(?:than )?before\W*$|right now|left to|good day)")


def find_statistic(text: str, topic: Topic) -> tuple[QuestionKind | None, str]:
    patterns_by_kind = {QuestionKind.FIRST: _FIRST}
    if topic.measured_item:
        patterns_by_kind[QuestionKind.AVERAGE] = _AVERAGE
    if topic.measured_item and not topic.is_cumulative:
        patterns_by_kind |= _SCALE_PATTERNS_BY_KIND
    for kind, pattern in patterns_by_kind.items():
        remaining_text, match_count = re.subn(rf"\b(?:{pattern})\b", "", text)
        if match_count:
            return kind, remaining_text
    return None, text


def find_reading_count(text: str) -> tuple[int | None, str]:
    match = _READING_COUNT.search(text)
    return (read_count(match), text.replace(match[0], "")) if match else (None, text)


def find_threshold(text: str, topic: Topic, units: UnitPreferences) -> tuple[Threshold | None, str]:
    item = topic.measured_item
    if item is None or topic.is_cumulative:
        return None, text
    if match := _NUMERIC_THRESHOLD.search(text):
        return _read_numeric_threshold(match, item, units)
    if item.normal_min is not None and (match := _RANGE_THRESHOLD.search(text)):
        threshold = _UPPER_LIMIT if match["upper"] else _LOWER_LIMIT
        return threshold, _RANGE_THRESHOLD.sub("", text, count=1)
    return (_UPPER_LIMIT if topic.item_codes[0] == FEVER_CODE else None), text


def list_content_words(text: str, person_name: str) -> tuple[str, ...]:
    text = re.sub(rf"\b(?:{build_person_pattern(person_name)})s?\b", "", text)
    words = re.findall(r"\w+(?:[.:/]\d+|'t)?", _NEUTRAL_PHRASES.sub("", text))
    return tuple(word for word in words if not _NEUTRAL_WORDS.fullmatch(word))


def _read_numeric_threshold(
    match: re.Match[str], item: CatalogItem, units: UnitPreferences
) -> tuple[Threshold | None, str]:
    """A number without a unit has the first one in which it is plausible."""
    number = Decimal(match["number"])
    stated_unit = find_unit(item, match["unit"] or "")
    unit = stated_unit or infer_unit(item, number, units)
    if not unit.min <= number <= unit.max:
        return None, match.string
    label = f"{'above' if match['upper'] else 'below'} {format_quantity(number, unit)}"
    threshold = Threshold(label, bool(match["upper"]), convert_to_canonical(number, unit))
    end = match.end("unit" if stated_unit else "number")
    return threshold, match.string[: match.start()] + match.string[end:]
