"""The route table's requests, extended with their optional fields."""

from dataclasses import replace

from tests.authorization.routes import CIRCLE, EDITED_ROW, NEW_ROW, ROUTES
from tests.factories.observations import build_row, format_time_ago

CIRCLE_FIELDS = {"conditions": ["gout"], "birthYear": 1940, "baselineNotes": "Walks daily"}
ROW_FIELDS = {"unit": "bpm", "valueText": "resting"}
DOSE_ROW = build_row(
    "medication_taken", id="{new_id}", medicationId="{medication_id}", scheduledAt=format_time_ago()
)
MEDICATION_FIELDS = {"weekdays": [1], "startDate": "2020-01-01", "stopDate": "2099-01-01"}
DATE_RANGE = {"firstDate": "2020-01-01", "lastDate": "2099-01-01"}
PAGE = {"cursor": "", "limit": 1}

OPTIONAL_FIELDS = [
    ("POST /auth/session", {"verificationCode": "abc"}),
    ("POST /support", {"device": "Android 16"}),
    ("POST /circles", CIRCLE_FIELDS),
    (f"PUT {CIRCLE}", CIRCLE_FIELDS),
    (
        f"PUT {CIRCLE}/vital-ranges",
        {"vitalRanges": [{"itemCode": "heart_rate", "unit": "bpm", "min": 50, "max": 90}]},
    ),
    (
        f"PUT {CIRCLE}/care-contacts",
        {"careContacts": [{"name": "Lee", "relationship": "Nurse", "phone": "111"}]},
    ),
    (f"POST {CIRCLE}/invites", {"email": "lee@example.com"}),
    (f"GET {CIRCLE}/observations", PAGE | DATE_RANGE | {"search": "pulse"}),
    (
        f"POST {CIRCLE}/observations",
        {
            "sourceMessageId": "{message_id}",
            "observations": [NEW_ROW | ROW_FIELDS | {"sourceText": "pulse"}],
        },
    ),
    (f"POST {CIRCLE}/observations", {"observations": [build_row("lunch", 0, id="{new_id}")]}),
    (f"POST {CIRCLE}/observations", {"observations": [DOSE_ROW]}),
    (f"PATCH {CIRCLE}/observations", {"observations": [EDITED_ROW | ROW_FIELDS]}),
    (f"POST {CIRCLE}/observations/sync", {"checksums": {"2020-01-01": "abc"}}),
    (f"POST {CIRCLE}/concerns/resolve", {"note": "Called the nurse"}),
    (f"GET {CIRCLE}/dashboard", {"rangeDays": 7}),
    (f"POST {CIRCLE}/medications", MEDICATION_FIELDS),
    (f"POST {CIRCLE}/allergies", {"reaction": "Rash"}),
    (f"GET {CIRCLE}/export", {"rangeDays": 7}),
    (f"POST {CIRCLE}/visit-summary", {"questions": ["Why?"]}),
]


def get_fields(route):
    return route.body or route.query or {}


def build_route(name, extra_fields=None):
    [route] = [route for route in ROUTES if str(route) == name]
    if not extra_fields:
        return route
    location = "query" if route.method == "GET" else "body"
    return replace(route, **{location: get_fields(route) | extra_fields})


def list_routes_with_input():
    extended_routes = [build_route(name, fields) for name, fields in OPTIONAL_FIELDS]
    other_routes = [route for route in ROUTES if str(route) not in dict(OPTIONAL_FIELDS)]
    return extended_routes + [route for route in other_routes if get_fields(route)]
