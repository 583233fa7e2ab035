import pytest

from kithnote.extraction.rule_based.parsing.gaps import find_gap_limits
from kithnote.extraction.rule_based.parsing.patterns import PatternMatcher


def has_match(pattern, text):
    matcher = PatternMatcher({"joint": frozenset({"knee", "hip"})})
    matcher.add_pattern("statement", "joint_pain", pattern)
    words = text.split()
    return bool(matcher.find_matches(words, find_gap_limits(words)))


@pytest.mark.parametrize(
    ("pattern", "text"),
    [
        ("sore|bad $joint", "bad hip"),
        ("short (of) breath", "short of breath"),
        ("short (of) breath", "short breath"),
        ("ache*", "aching"),
        ("throb*", "throbbed"),
        ("cry*", "cries"),
        ("knee ... sore", "knee has been very sore"),
        ("knee + sore", "sore left knee"),
        ("had ~ lunch", "had most of her lunch"),
    ],
)
def test_pattern_matches(pattern, text):
    assert has_match(pattern, text)


@pytest.mark.parametrize(
    ("pattern", "text"),
    [
        ("knee ... sore", "sore knee"),
        ("knee ... sore", "knee fine , sore"),
        ("knee ... sore", "knee fine but sore"),
        ("knee ... sore", "knee brace strap buckle clip sore"),
        ("had ~ lunch", "had a fall at lunch"),
    ],
)
def test_gap_has_limits(pattern, text):
    assert not has_match(pattern, text)


def test_pattern_cannot_start_with_an_optional_word():
    with pytest.raises(ValueError, match="starts with an optional word"):
        has_match("(very) sore", "sore")
