"""Open concerns, in the words that the Dashboard uses."""

from collections.abc import Sequence

from kithnote.assistant.lines import Line, Paragraph, build_link
from kithnote.assistant.wording import Reader, format_day
from kithnote.concerns.schemas import ConcernResponse

MAX_LISTED_CONCERN_COUNT = 8
NO_CONCERNS_TEXT = (
    "Open concerns: none recorded. If something seems wrong to you, ask the care team."
)


def describe_concerns(concerns: Sequence[ConcernResponse], reader: Reader) -> Paragraph:
    if not concerns:
        return [Line(NO_CONCERNS_TEXT)]
    lines = [Line("Needs attention:")]
    lines += [link_concern(concern, reader) for concern in concerns[:MAX_LISTED_CONCERN_COUNT]]
    if len(concerns) > MAX_LISTED_CONCERN_COUNT:
        lines.append(Line("There are more on the Dashboard."))
    return lines


def link_concern(concern: ConcernResponse, reader: Reader, heading: str | None = None) -> Line:
    label = f"{concern.title} {format_day(concern.local_date, reader.today)} · {concern.facts}"
    return build_link(label, concern.observation_ids, heading)
