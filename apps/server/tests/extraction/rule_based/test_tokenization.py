from decimal import Decimal

import pytest

from kithnote.extraction.rule_based.lookup import find_stated_numbers
from kithnote.extraction.rule_based.parsing.spelling import correct_spelling
from kithnote.extraction.rule_based.parsing.tokenization import tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("She WOULDN’T eat", "she would not eat ."),
        ("didnt eat", "did not eat ."),
        ("she'll rest", "she will rest ."),
        ("Mum's light-headed", "mom light headed ."),
        ("c/o SOB", "complains of short of breath ."),
        ("98.6F", "<number> f ."),
        ("250mls @ 0600", "<number> ml at <clock> ."),
        ("pulse is, uh, 72", "pulse is <number> ."),
        ("tired\nweak", "tired . weak ."),
        ("saw Fallon", "saw fallon ."),
    ],
)
def test_text_is_normalized(text, expected):
    assert [token.word for token in tokenize_text(text)] == expected.split()


def test_rewritten_token_keeps_the_offsets_of_the_original_words():
    text = "her Blood  Pressure"

    token = tokenize_text(text)[1]

    assert text[token.start_offset : token.end_offset] == "Blood  Pressure"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("71,4", "71.4"),
        ("71,45", "71.45"),
        ("1,200", "1200"),
        ("1,234", "1234"),
        ("120/80,72", "120 80 72"),
        ("98,99,97", "98 99 97"),
        ("110,145", "110 145"),
        ("98,145", "98 145"),
        (".5", "0.5"),
        ("1 1/2", "1.5"),
        ("seven and a half", "7.5"),
        ("ninety eight point six", "98.6"),
        ("seventy-one point zero", "71"),
        ("one forty over ninety", "140 90"),
        ("one oh two point four", "102.4"),
        ("a hundred and four", "104"),
        ("twelve hundred", "1200"),
        ("one thousand two hundred and fifty", "1250"),
    ],
)
def test_numbers_are_read(text, expected):
    assert find_stated_numbers(text) == [Decimal(number) for number in expected.split()]


@pytest.mark.parametrize(
    ("word", "expected"),
    [("nausia", "nausea"), ("confsued", "confused"), ("stufy", "stuffy"), ("dizy", "dizzy")],
)
def test_typing_mistake_is_corrected(word, expected):
    assert correct_spelling(word) == expected


@pytest.mark.parametrize("word", ["cooking", "couch", "fewer", "paint", "blending", "fizzy"])
def test_real_word_is_never_corrected(word):
    assert correct_spelling(word) == word


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("very week this week", "very weak this week ."),
        ("her wait is 150, no wait", "her weight is <number> , no wait ."),
        ("B 75%, vitamin B", "breakfast <number> % , vitamin b ."),
        ("sat down on Sat", "sat down on saturday ."),
        ("0 falls, pain down to 0", "no falls , pain down to <number> ."),
    ],
)
def test_ambiguous_word_is_replaced_only_in_its_context(text, expected):
    assert [token.word for token in tokenize_text(text)] == expected.split()
