"""The contents of the vocabulary directory, loaded once."""

from collections.abc import Iterable, Iterator
from importlib.resources import files
from importlib.resources.abc import Traversable
from typing import TypeVar

import yaml
from pydantic import TypeAdapter

from kithnote.extraction.rule_based.parsing.patterns import ADVERB_GAP, PatternMatcher, expand_term

ContentT = TypeVar("ContentT")
LinesByKey = dict[str, list[str]]

VOCABULARY_DIRECTORY = files(__package__) / "vocabulary"


def load_file(path: Traversable, content_type: type[ContentT]) -> ContentT:
    # The base loader builds only strings, so the words "no" and "on" do not become booleans.
    content = yaml.load(path.read_text(encoding="utf-8"), yaml.CBaseLoader)  # noqa: S506
    return TypeAdapter(content_type).validate_python(content)


def load_patterns(directory_name: str) -> Iterator[tuple[str, str, str]]:
    """Yield the group, label and source of each pattern in a vocabulary subdirectory."""
    for path in sorted((VOCABULARY_DIRECTORY / directory_name).iterdir(), key=str):
        for group, lines_by_label in load_file(path, dict[str, LinesByKey]).items():
            for label, lines in lines_by_label.items():
                yield from ((group, label, source) for source in _split_entries(lines))


def _split_entries(lines: Iterable[str]) -> list[str]:
    return [entry for line in lines for entry in line.split(", ")]


def _load_table(file_name: str) -> dict[str, list[str]]:
    table = load_file(VOCABULARY_DIRECTORY / file_name, dict[str, str])
    return {key: _split_entries([line]) for key, line in table.items()}


def _load_word_classes() -> dict[str, frozenset[str]]:
    word_classes = {"drug": frozenset(" ".join(_NAMES_BY_DRUG).split())}
    for file_name in ("grammar_words.yaml", "care_words.yaml", "stage_words.yaml"):
        for name, terms in _load_table(file_name).items():
            word_classes[name] = expand_term("|".join(terms), word_classes)
    return word_classes


def _build_matcher(directory_name: str, default_gap: str | None = None) -> PatternMatcher:
    matcher = PatternMatcher(WORD_CLASSES, default_gap)
    for group, label, source in load_patterns(directory_name):
        matcher.add_pattern(group, label, source)
    return matcher


_NAMES_BY_DRUG = _load_table("drugs.yaml")

VARIANTS_BY_NORMAL_FORM = _load_table("variants.yaml") | _NAMES_BY_DRUG
SPECIFIC_CODES_BY_GENERAL_CODE = _load_table("general_items.yaml")
WORD_CLASSES = _load_word_classes()
ITEM_MATCHER = _build_matcher("items", ADVERB_GAP)
CUE_MATCHER = _build_matcher("cues")
AMBIGUITY_MATCHER = _build_matcher("ambiguities")
