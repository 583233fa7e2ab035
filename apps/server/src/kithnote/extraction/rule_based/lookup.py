"""The vocabulary and the number reader, for callers that need no observations."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.parser import normalize_medication_name, parse_message
from kithnote.extraction.rule_based.parsing.tokenization import tokenize_text
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD


def find_mentioned_item_codes(text: str) -> list[str]:
    """Return the items that `text` names, in order, even if it denies or asks about them."""
    codes = [mention.label for clause in parse_message(text).clauses for mention in clause.mentions]
    return [code for code in dict.fromkeys(codes) if code != OTHER_CODE]


def find_item_words(text: str) -> dict[str, list[str]]:
    """Return by item code the words of `text` that name the item."""
    message = parse_message(text)
    mentions = [
        mention
        for clause in message.clauses
        for mention in clause.mentions
        if mention.label != OTHER_CODE
    ]
    return {
        mention.label: [message.get_text(index, index + 1) for index in mention.indexes]
        for mention in mentions
        # "Pressure" inside "pressure sore" is no blood pressure.
        if not any(set(mention.indexes) < set(other.indexes) for other in mentions)
    }


def match_drug_names(text: str, medication_names: Sequence[str]) -> dict[str, list[str]]:
    """Return for each drug in `text` the `medication_names` that it fits, by brand or class."""
    message = parse_message(text, medication_names)
    words_by_drug: defaultdict[str, set[str]] = defaultdict(set)
    for index, token in enumerate(message.tokens):
        if token.word in WORD_CLASSES["named_medication"]:
            words_by_drug[message.get_text(index, index + 1)].add(token.text)
    return {
        drug: [name for name in medication_names if words <= normalize_medication_name(name)]
        for drug, words in words_by_drug.items()
    }


def find_stated_numbers(text: str) -> list[Decimal]:
    """Return every typed or spoken number in `text`, including a 0 that is read as "no"."""
    tokens = tokenize_text(text)
    return [token.number for token in tokens if token.word == NUMBER_WORD or token.text == "0"]
