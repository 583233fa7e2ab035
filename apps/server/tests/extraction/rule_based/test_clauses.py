import pytest

from kithnote.extraction.rule_based.parsing.clauses import MAX_CLAUSE_LENGTH
from kithnote.extraction.rule_based.parsing.parser import parse_message


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tired, but happy", ["tired,", "but happy"]),
        ("she is tired her pulse was 80", ["she is tired", "her pulse was 80"]),
        ("Yesterday, she fell", ["Yesterday, she fell"]),
        ("it burns when she pees", ["it burns when she pees"]),
        ("the pain in her back is worse", ["the pain in her back is worse"]),
    ],
)
def test_message_is_split_into_clauses(text, expected):
    message = parse_message(text)

    assert [message.get_text(clause.start, clause.end) for clause in message.clauses] == expected


def test_clause_length_is_bounded():
    clauses = parse_message("pain " * 200).clauses

    assert max(clause.end - clause.start for clause in clauses) == MAX_CLAUSE_LENGTH
