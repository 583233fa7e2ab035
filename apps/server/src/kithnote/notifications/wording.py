"""Text for a lock screen or an inbox. It names no symptom, value or medication."""

from kithnote.notifications.models import NotificationKind

_TITLES = {
    NotificationKind.CONCERN: "{person_name} needs attention",
    NotificationKind.OBSERVATION: "New in {person_name}’s record",
    NotificationKind.NOTE: "New note about {person_name}",
}

_BODIES = {
    NotificationKind.CONCERN: "An update from {actor_name} raised a concern.",
    NotificationKind.OBSERVATION: "{actor_name} logged an update.",
    NotificationKind.NOTE: "{actor_name} added a note.",
}


def format_title(kind: NotificationKind, person_name: str) -> str:
    return _TITLES[kind].format(person_name=person_name)


def format_body(kind: NotificationKind, actor_name: str) -> str:
    return _BODIES[kind].format(actor_name=actor_name)
