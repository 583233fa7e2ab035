"""The choice among matches that share a word."""

from collections import defaultdict
from collections.abc import Callable, Sequence

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.findings import TOPIC, is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Match

IGNORED = "ignored"


def select_cues(matches: Sequence[Match]) -> list[Match]:
    """Keep the longest cue of each group: "no help" over "help", "not only" over "not"."""
    return [cue for cue in _remove_matches(matches, _is_shorter_cue) if cue.label != IGNORED]


def select_mentions(matches: Sequence[Match], words: Sequence[str]) -> list[Match]:
    """Keep the most specific reading of each word: "chest pain" over "pain"."""
    mentions = _remove_matches(matches, _overlaps_idiom)
    mentions = _remove_matches(mentions, lambda match, rival: _is_looser(match, rival, words))
    mentions = _remove_matches(mentions, _is_less_specific)
    return [mention for mention in mentions if mention.group != IGNORED]


def is_list_separator(words: Sequence[str]) -> bool:
    """Return whether `words` only join two members of a list, as "and her left" does."""
    conjunctions = WORD_CLASSES["list_conjunction"]
    return not conjunctions.isdisjoint(words) and all(
        word in conjunctions or word in WORD_CLASSES["list_filler"] for word in words
    )


def _remove_matches(
    matches: Sequence[Match], loses_to: Callable[[Match, Match], bool]
) -> list[Match]:
    matches_by_index = defaultdict(list)
    for match in matches:
        for index in match.indexes:
            matches_by_index[index].append(match)
    return [
        match
        for match in matches
        if not any(
            rival is not match and loses_to(match, rival)
            for index in match.indexes
            for rival in matches_by_index[index]
        )
    ]


def _is_part_of(match: Match, rival: Match) -> bool:
    return len(match.indexes) < len(rival.indexes) and set(match.indexes) < set(rival.indexes)


def _is_shorter_cue(match: Match, rival: Match) -> bool:
    """A word has one quantity: "pain 3 days" has no score, and "half a can of" is one volume."""
    if match.group != rival.group:
        return False
    lacks_unit = match.label == "score" and rival.start == match.end - 1 < rival.end - 1
    continues_volume = match.label == rival.label == "volume" and rival.start < match.start
    return lacks_unit or continues_volume or _is_part_of(match, rival)


def _is_less_specific(match: Match, rival: Match) -> bool:
    """In "pulse racing at 110", "pulse" is part of a symptom and still names the number."""
    if is_vital(match.label) and not is_vital(rival.label):
        return False
    return _is_part_of(match, rival)


def _overlaps_idiom(match: Match, rival: Match) -> bool:
    is_idiom = rival.group == IGNORED and match.group != IGNORED
    return is_idiom and not set(rival.indexes) <= set(match.indexes)


def _is_looser(match: Match, rival: Match, words: Sequence[str]) -> bool:
    """In "knee is fine and back hurts", "hurts" goes with "back" only, unlike in a list."""
    if rival.gap_length >= match.gap_length or rival.label == match.label:
        return False
    if rival.label == OTHER_CODE or (rival.group == TOPIC and match.group != TOPIC):
        return False
    own_indexes = set(match.indexes) - set(rival.indexes)
    rival_indexes = set(rival.indexes) - set(match.indexes)
    if not own_indexes or not rival_indexes:
        return False
    first_indexes, second_indexes = sorted([own_indexes, rival_indexes], key=min)
    return not is_list_separator(words[max(first_indexes) + 1 : min(second_indexes)])
