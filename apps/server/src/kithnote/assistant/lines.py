"""The lines of a reply, each with the saved observations that it is derived from."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kithnote.assistant.readings import Reading
from kithnote.assistant.schemas import EntryLink
from kithnote.assistant.wording import Reader, describe_reading, format_author


@dataclass(frozen=True)
class Line:
    text: str
    cited_ids: Sequence[UUID] = ()
    """The reply is withdrawn when one of these observations is deleted or hidden."""
    link: EntryLink | None = None


Paragraph = list[Line]


def cite_readings(text: str, readings: Sequence[Reading]) -> Line:
    return Line(text, [cited_id for reading in readings for cited_id in reading.observation_ids])


def build_link(label: str, cited_ids: Sequence[UUID], heading: str | None = None) -> Line:
    """Return a line that opens `cited_ids[0]`: a list item, or a sentence after `heading`."""
    text = f"{heading}: {label}." if heading else f"• {label}"
    return Line(text, cited_ids, EntryLink(observation_id=cited_ids[0], label=label))


def link_reading(reading: Reading, reader: Reader, heading: str | None = None) -> Line:
    author = format_author(reading.author_id, reading.author_name, reader)
    label = f"{describe_reading(reading, reader)}, logged by {author}"
    return build_link(label, reading.observation_ids, heading)


def list_readings(readings: Sequence[Reading], reader: Reader) -> list[Line]:
    return [link_reading(reading, reader) for reading in readings]
