"""Valid requests in which one field at a time has an extreme value.

A generated request rarely has a known item code or id, so it seldom gets past validation.
"""

import json
from urllib.parse import quote, urlencode
from uuid import uuid4

from tests.authorization.route_requests import PLACEHOLDER_PATTERN
from tests.contract.routes import get_fields

# JSON source text, since Python's encoder cannot write all of these values.
EXTREME_NUMBERS = [
    "NaN",
    "-Infinity",
    "1e999",
    "1e-999",
    "-1",
    str(2**63),
    '"1e-99999999"',
    "9" * 400,
]
EXTREME_TIMES = [
    '"0001-01-01T00:00:00+23:59"',
    '"9999-12-31T23:59:59-23:59"',
    '"1900-01-01T00:00:00Z"',
    '"2200-01-01T00:00:00Z"',
    '"2020-01-01T00:00:00+23:59"',
    '"0001-01-01"',
    '"9999-12-31"',
    "1e18",
    "NaN",
]
EXTREME_TEXTS = [
    '" "',
    r'"a\u0000b"',
    r'"a\ud800b"',
    r'"a\r\n\u0001\u202e\uffff"',
    r'"%_\\ {0} <b>&"',
]
FIELD_MARKER = "extreme_value"


def mark_each_field(value):
    """For each scalar in `value`, yield a copy with `FIELD_MARKER` instead, and the scalar."""
    if not isinstance(value, dict | list):
        yield FIELD_MARKER, value
        return
    for key in value if isinstance(value, dict) else range(len(value)):
        for marked_child, scalar in mark_each_field(value[key]):
            marked_value = value.copy()
            marked_value[key] = marked_child
            yield marked_value, scalar


def get_extreme_values(valid_value):
    if not isinstance(valid_value, str):
        return EXTREME_NUMBERS
    return EXTREME_TIMES if valid_value[:4].isdigit() else EXTREME_TEXTS


def fill_placeholders(template, path_values):
    values = path_values | {"new_id": str(uuid4())}
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)


def generate_extreme_requests(route, path_values):
    """Yield the URL and body of each request."""
    path = fill_placeholders(route.path, path_values)
    for marked_fields, valid_value in mark_each_field(get_fields(route)):
        for value in get_extreme_values(valid_value):
            fields = fill_placeholders(json.dumps(marked_fields), path_values)
            if route.body:
                yield path, fields.replace(f'"{FIELD_MARKER}"', value)
            else:
                parameter = quote(str(json.loads(value)), errors="surrogatepass")
                query = urlencode(json.loads(fields)).replace(FIELD_MARKER, parameter)
                yield f"{path}?{query}", None
