"""Whom each clause is about: the person who is cared for, the author or a third party."""

from collections.abc import Sequence
from enum import StrEnum

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.extraction.rule_based.findings import TOPIC
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message

# Somebody else is the usual grammatical subject of these: "the doctor raised the dose".
_CODES_WITH_ANY_SUBJECT = {
    "equipment_failure",
    "home_hazard",
    "medical_appointment",
    "medication_change",
    "social_visit",
    "therapy_session",
}
_CODES_WITH_OBJECT = {"aggression", "anxiety", "irritability", "loneliness", "memory_lapse"}


class Subject(StrEnum):
    PERSON = "person"
    AUTHOR = "author"
    THIRD_PARTY = "third_party"
    THING = "thing"


def resolve_subjects(message: Message) -> list[Subject]:
    """Return the subject of each clause."""
    names_person = not WORD_CLASSES["person"].isdisjoint(message.words)
    subjects: list[Subject] = []
    for clause in message.clauses:
        match _find_subject_label(message, clause):
            case "spouse":
                subjects.append(Subject.THIRD_PARTY if names_person else Subject.PERSON)
            case "relative_pronoun":
                antecedent_words = message.words[max(clause.start - 2, 0) : clause.start]
                is_person = WORD_CLASSES["relative"].isdisjoint(antecedent_words)
                subjects.append(Subject.PERSON if is_person else Subject.THIRD_PARTY)
            case "pronoun" | None as label:
                subjects.append(_inherit_subject(message, clause, subjects, label == "pronoun"))
            case label:
                subjects.append(Subject(label))
    return subjects


def is_about_person(message: Message, mention: Match, subjects: Sequence[Subject]) -> bool:
    clause = message.get_clause(mention)
    subject = subjects[clause.index]
    if subject == Subject.PERSON or mention.label in _CODES_WITH_ANY_SUBJECT:
        return True
    # Nobody reports how much help they themselves needed: "I did the whole shower".
    if mention.group == TOPIC and ITEMS_BY_CODE[mention.label].kind == ItemKind.ADL:
        return True
    if _is_subjects_own_symptom(message, mention):
        return False
    # Only a third party can be the "her" of "hurt her back".
    words = message.words[clause.start + 1 : min(mention.end + 1, clause.end)]
    if subject != Subject.THIRD_PARTY and not WORD_CLASSES["person_reference"].isdisjoint(words):
        return True
    is_authors_own = "my" in message.words[max(mention.start - 1, 0) : mention.end]
    return not is_authors_own and any(cue.start < mention.end for cue in clause.get_cues("care"))


def _is_subjects_own_symptom(message: Message, mention: Match) -> bool:
    """In "I snapped at her", the symptom is the subject's verb, whatever its object is."""
    subject_cues = message.get_clause(mention).get_cues("subject", "author", "third_party")
    follows_subject = any(cue.start <= mention.start <= cue.end for cue in subject_cues)
    return follows_subject and mention.label in _CODES_WITH_OBJECT


def _find_subject_label(message: Message, clause: Clause) -> str | None:
    time_indexes = {index for cue in clause.get_cues("time") for index in cue.indexes}
    labels_by_start = {cue.start: cue.label for cue in clause.get_cues("subject")}
    for index in range(clause.start, clause.end):
        if index in labels_by_start:
            return labels_by_start[index]
        if index not in time_indexes and message.words[index] not in WORD_CLASSES["before_subject"]:
            break
    return None


def _inherit_subject(
    message: Message, clause: Clause, subjects: Sequence[Subject], has_pronoun: bool
) -> Subject:
    """In doubt the subject is the person: Review can remove a row, but cannot show a lost one."""
    previous = message.clauses[clause.index - 1]
    if not subjects or previous.sentence_index != clause.sentence_index:
        return Subject.PERSON
    if previous.get_cues("care"):
        return Subject.PERSON
    if has_pronoun:
        return Subject.THIRD_PARTY if subjects[-1] == Subject.THIRD_PARTY else Subject.PERSON
    continues_complaint = any(
        mention.group != TOPIC and not is_about_person(message, mention, subjects)
        for mention in previous.mentions
    )
    has_reading = bool(clause.get_cues("quantity", "reading", "percent"))
    return subjects[-1] if continues_complaint and not has_reading else Subject.PERSON
