"""Whether a message says anything beyond its observations."""

import re
from collections.abc import Iterable


def is_fully_captured(text: str, source_texts: Iterable[str]) -> bool:
    for source_text in source_texts:
        text = text.replace(source_text, "")
    return not re.search(r"\w", text)
