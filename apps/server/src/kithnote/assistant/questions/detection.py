"""Separation of questions from reports, with or without punctuation."""

import re

_AUXILIARY = r"(?:did|does|do|is|was|are|were|has|have|should|could|would)(?:n't)?|can|will|shall"
_OTHER_SUBJECTS = r"they|i|we|you|there|any(?:one|body)|some(?:one|body)"
_NOUN_PHRASE = r"(?: (?!(?:she|he|they|it|i|we|her|his|the)\b)\w+){0,3}?"

# The inverted word order marks a question anywhere in a sentence.
_OPEN_QUESTION = (
    rf"(?:when|how|what|why|where)(?:'?s| (?:{_AUXILIARY}))|"
    rf"how (?:much|many|often|long|well|high|low|bad){_NOUN_PHRASE} (?:{_AUXILIARY})|"
    rf"(?:what|which) (?:time|day|dose|meds|medications?|medicines?|pills) (?:{_AUXILIARY})|"
    r"(?:did|has) any(?:one|body)|should i"
)
# These mark a question only where a clause starts.
_CLAUSE_OPENER = (
    r"what happened|(?:what|how) about|who (?:gave|logged|recorded|took)|"
    r"how (?:much|many|often|long since)|"
    r"(?:tell|show|remind|give) me|list (?:her|his|their|all)|compare|catch me up|"
    r"summari[sz]e|is (?:it|this|that)|"
    r"(?:any|latest|^highest|^lowest|^average) (?=\D*$)"
)
_CLAUSE_START = r"(?:^|(?<=[,;:] )|(?<=\band )|(?<=\bbut )|(?<=\balso ))"
_REPORTED_SPEECH = re.compile(r"\b(?:ask(?:s|ed|ing)|sa(?:ys|id|ying)|knows?|remember)\b( me)?\W*$")
# "She fell, I think?" and "BP 150/90?" report something.
_UNCERTAIN_REPORT = re.compile(r"\b(?:i think|i guess|maybe|probably)\b|\d[./]\d")
_SENTENCE_BOUNDARY = re.compile(r"(?<=[?!\n])|(?<=\.)(?<!\bdr\.)(?<!\bvs\.)(?!\d)")


def build_person_pattern(person_name: str) -> str:
    """Return a regular expression for the lower-case words that refer to the person."""
    relatives = "mom|mum|dad|mother|father|husband|wife|partner|grandma|grandpa|nan|nana"
    return f"she|he|(?:my )?(?:{relatives})|{re.escape(person_name.split()[0].lower())}"


def find_question_texts(text: str, person_name: str) -> list[str]:
    """Return each question in `text`, in lower case and without the report that precedes it."""
    subjects = f"{_OTHER_SUBJECTS}|{build_person_pattern(person_name)}"
    opener = re.compile(
        rf"\b(?:{_OPEN_QUESTION})\b|"
        rf"{_CLAUSE_START}(?:(?:{_AUXILIARY}) (?:{subjects})|{_CLAUSE_OPENER})\b"
    )
    return [
        question_text
        for sentence in _SENTENCE_BOUNDARY.split(text.lower().replace("’", "'"))
        for question_text in _split_questions(" ".join(sentence.split()), opener)
    ]


def _split_questions(sentence: str, opener: re.Pattern[str]) -> list[str]:
    start_indexes = [match.start() for match in opener.finditer(sentence)]
    if not start_indexes:
        last_clause = sentence.rpartition(", ")[2]
        return [last_clause] if _is_marked_as_question(last_clause) else []
    if _REPORTED_SPEECH.search(sentence[: start_indexes[0]]):
        return []
    end_indexes = [*start_indexes[1:], len(sentence)]
    return [sentence[start:end] for start, end in zip(start_indexes, end_indexes, strict=True)]


def _is_marked_as_question(clause: str) -> bool:
    is_report = _UNCERTAIN_REPORT.search(clause) and not re.match(rf"(?:{_AUXILIARY}|any) ", clause)
    return bool(re.search(r"[\w%] ?\?$", clause)) and not is_report
