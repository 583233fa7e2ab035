import re
import secrets
import unicodedata

CODE_LENGTH = 8
# No two of these look alike: 0/O, 1/I/L, 2/Z, 5/S, 8/B, U/V and G (like 6) are absent.
CODE_ALPHABET = "34679ACDEFHJKMNPQRTWXY"
LINK_PREFIX = "kithnote://invite/"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(entered_code: str) -> str:
    """Return the stored form of a typed code, or of the link within a pasted text."""
    text = unicodedata.normalize("NFKC", entered_code).upper()
    link_match = re.search(rf"{LINK_PREFIX}(\S+)", text, re.IGNORECASE)
    return re.sub(r"[^A-Z0-9]", "", link_match[1] if link_match else text)
