from collections.abc import Iterable
from statistics import multimode

from kithnote.catalog.enums import AdlLevel


def find_usual_level(levels: Iterable[AdlLevel | None]) -> AdlLevel | None:
    """Return the most frequent of `levels`. A tie takes the more independent one."""
    return min(multimode(filter(None, levels)), key=lambda level: level.score, default=None)
