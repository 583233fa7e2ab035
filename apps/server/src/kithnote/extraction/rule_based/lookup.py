"""The vocabulary and the number reader, for callers that need no observations."""

from decimal import Decimal

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.parsing.parser import parse_message
from kithnote.extraction.rule_based.parsing.tokenization import tokenize_text
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD


def find_mentioned_item_codes(text: str) -> list[str]:
    """Return the items that `text` names, in order, even if it denies or asks about them."""
    codes = [mention.label for clause in parse_message(text).clauses for mention in clause.mentions]
    return [code for code in dict.fromkeys(codes) if code != OTHER_CODE]


def find_stated_numbers(text: str) -> list[Decimal]:
    """Return every typed or spoken number in `text`, including a 0 that is read as "no"."""
    tokens = tokenize_text(text)
    return [token.number for token in tokens if token.word == NUMBER_WORD or token.text == "0"]
