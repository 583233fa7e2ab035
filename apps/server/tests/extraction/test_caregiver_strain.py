import pytest

from kithnote.extraction.caregiver_strain import detect_caregiver_strain


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I’m so exhausted", True),
        ("im burnt out", True),
        ("I can't do this anymore", True),
        ("at the end of my rope", True),
        ("this is wearing me down", True),
        ("I've got nothing left", True),
        ("I cried in the car", True),
        ("I can't do it on Tuesday", False),
        ('he said "I am so tired"', False),
        ("she is exhausted", False),
        ("I'm not tired", False),
    ],
)
def test_only_the_authors_own_strain_is_detected(text, expected):
    assert detect_caregiver_strain(text) is expected
