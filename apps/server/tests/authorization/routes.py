"""Every route, with who may use it. `{name}` in a path or body stands for a record's id."""

from dataclasses import dataclass

from tests.factories.medications import build_medication
from tests.factories.members import build_circle
from tests.factories.messages import build_message
from tests.factories.observations import build_row, format_time_ago

ALLOWED = "allowed"

# The outcome for each kind of caller: `ALLOWED` or an error code.
ANYONE = dict.fromkeys(["signed_out", "non_member", "viewer", "contributor", "owner"], ALLOWED)
USERS = ANYONE | {"signed_out": "invalid_access_token"}
MEMBERS = USERS | {"non_member": "circle_not_found"}
CONTRIBUTORS = MEMBERS | {"viewer": "role_forbidden"}
OWNER = CONTRIBUTORS | {"contributor": "role_forbidden"}

CIRCLE = "/circles/{circle_id}"
OBSERVATION = CIRCLE + "/observations/{observation_id}"

NEW_ROW = build_row("heart_rate", 72, id="{new_id}")
EDITED_ROW = build_row("heart_rate", 80, id="{observation_id}")
CREDENTIALS = {"email": "nobody@example.com", "password": "not a password"}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    outcomes: dict
    body: dict | None = None
    query: dict | None = None
    photo_form: dict | None = None

    def __str__(self):
        return f"{self.method} {self.path}"


ROUTES = [
    Route("GET", "/catalog", ANYONE),
    Route("GET", "/health", ANYONE),
    Route("GET", "/ready", ANYONE),
    Route("POST", "/auth/verification-codes", ANYONE, {"email": "nobody@example.com"}),
    Route("POST", "/auth/session", dict.fromkeys(ANYONE, "invalid_credentials"), CREDENTIALS),
    Route(
        "POST",
        "/auth/refresh",
        dict.fromkeys(ANYONE, "invalid_refresh_token"),
        {"refreshToken": "unknown"},
    ),
    Route("DELETE", "/auth/session", USERS),
    Route("GET", "/me", USERS),
    Route("PATCH", "/me", USERS, {"displayName": "Lee"}),
    Route("DELETE", "/me", USERS),
    Route("PUT", "/me/device-token", USERS, {"token": "{new_id}", "platform": "ios"}),
    Route("GET", "/notifications", USERS),
    Route("POST", "/notifications/acknowledge", USERS, {"notificationIds": ["{new_id}"]}),
    Route("POST", "/support", USERS, {"message": "Hello"}),
    Route("POST", "/invites/accept", USERS, {"code": "{invite_code}"}),
    Route("GET", "/circles", USERS),
    Route("POST", "/circles", USERS, build_circle()),
    Route("GET", CIRCLE, MEMBERS),
    Route("PUT", CIRCLE, OWNER, build_circle()),
    Route("DELETE", CIRCLE, OWNER),
    Route("PUT", CIRCLE + "/vital-ranges", OWNER, {"vitalRanges": []}),
    Route("PUT", CIRCLE + "/care-contacts", OWNER, {"careContacts": []}),
    Route("GET", CIRCLE + "/invites", OWNER),
    Route("POST", CIRCLE + "/invites", OWNER, {"role": "viewer"}),
    Route("DELETE", CIRCLE + "/invites/{invite_id}", OWNER),
    Route("GET", CIRCLE + "/members", MEMBERS),
    Route("PATCH", CIRCLE + "/members/{user_id}", OWNER, {"sensitiveAccess": True}),
    Route("DELETE", CIRCLE + "/members/{user_id}", OWNER),
    Route("PUT", CIRCLE + "/owner", OWNER, {"userId": "{user_id}"}),
    Route("PATCH", CIRCLE + "/membership", MEMBERS, {"isMuted": True}),
    Route("DELETE", CIRCLE + "/membership", MEMBERS | {"owner": "ownership_transfer_required"}),
    Route("POST", CIRCLE + "/extract", CONTRIBUTORS, build_message("Hello") | {"id": "{new_id}"}),
    Route("GET", CIRCLE + "/messages", MEMBERS),
    Route("GET", CIRCLE + "/messages/{message_id}", MEMBERS),
    Route("POST", CIRCLE + "/messages/{message_id}/discard", CONTRIBUTORS),
    Route("GET", CIRCLE + "/observations", MEMBERS),
    Route("POST", CIRCLE + "/observations", CONTRIBUTORS, {"observations": [NEW_ROW]}),
    Route("PATCH", CIRCLE + "/observations", CONTRIBUTORS, {"observations": [EDITED_ROW]}),
    Route("POST", CIRCLE + "/observations/sync", MEMBERS, {"checksums": {}}),
    Route("GET", OBSERVATION, MEMBERS),
    Route("DELETE", OBSERVATION, CONTRIBUTORS),
    Route("GET", OBSERVATION + "/attachments", MEMBERS),
    Route("POST", OBSERVATION + "/attachments", CONTRIBUTORS, photo_form={"id": "{new_id}"}),
    Route("GET", OBSERVATION + "/attachments/{attachment_id}/{variant}", MEMBERS),
    Route("DELETE", OBSERVATION + "/attachments/{attachment_id}", CONTRIBUTORS),
    Route("GET", CIRCLE + "/concerns", MEMBERS),
    Route("GET", CIRCLE + "/concerns/{concern_id}", MEMBERS),
    Route("POST", CIRCLE + "/concerns/acknowledge", CONTRIBUTORS, {"concernIds": ["{concern_id}"]}),
    Route("POST", CIRCLE + "/concerns/resolve", CONTRIBUTORS, {"concernIds": ["{concern_id}"]}),
    Route("GET", CIRCLE + "/notes", MEMBERS, query={"observationId": "{observation_id}"}),
    Route(
        "POST",
        CIRCLE + "/notes",
        MEMBERS,
        {"id": "{new_id}", "concernId": "{concern_id}", "text": "Called the nurse"},
    ),
    # The viewer is refused because the note is the owner's.
    Route("DELETE", CIRCLE + "/notes/{note_id}", CONTRIBUTORS),
    Route("GET", CIRCLE + "/dashboard", MEMBERS),
    Route("GET", CIRCLE + "/activity", MEMBERS),
    Route("PUT", CIRCLE + "/activity/seen", MEMBERS, {"seenUntil": format_time_ago()}),
    Route("GET", CIRCLE + "/medications", MEMBERS),
    Route("POST", CIRCLE + "/medications", CONTRIBUTORS, build_medication(id="{new_id}")),
    Route("PUT", CIRCLE + "/medications/{medication_id}", CONTRIBUTORS, build_medication()),
    Route("DELETE", CIRCLE + "/medications/{medication_id}", CONTRIBUTORS),
    Route("GET", CIRCLE + "/allergies", MEMBERS),
    Route("POST", CIRCLE + "/allergies", CONTRIBUTORS, {"id": "{new_id}", "name": "Latex"}),
    Route("DELETE", CIRCLE + "/allergies/{allergy_id}", CONTRIBUTORS),
    Route("GET", CIRCLE + "/doses", MEMBERS),
    Route("GET", CIRCLE + "/export", MEMBERS, query={"format": "csv"}),
    Route("POST", CIRCLE + "/visit-summary", MEMBERS, {"rangeDays": 7}),
]
