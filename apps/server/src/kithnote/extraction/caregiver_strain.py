"""Detection of authors who say that they themselves are exhausted."""

import re


def detect_caregiver_strain(text: str) -> bool:
    pattern = r"\bI(['’]m| am) (so )?(exhausted|overwhelmed)"
    return bool(re.search(pattern, text, re.IGNORECASE))
