"""Properties that hold after any sequence of saves, edits and deletions."""

from random import Random
from uuid import uuid4

import pytest

from kithnote.catalog.enums import AdlLevel
from kithnote.circles.models import Role
from tests.factories.concerns import apply_rules, build_dated_row
from tests.factories.observations import edit_observation, save_rows

WRITE_COUNT = 40
KEY_COUNT = 14


def generate_row(random, sensitive):
    fields = {"days_ago": random.uniform(0, 12), "sensitive": sensitive}
    return random.choice(
        [
            build_dated_row("fall", **fields),
            build_dated_row("weight", random.randint(68, 74), **fields),
            build_dated_row("bathing", adlLevel=random.choice(list(AdlLevel)), **fields),
        ]
    )


def generate_writes(random, is_sensitive):
    """Return `(key, row)` pairs. A repeated key is an edit, and a row of None is a deletion."""
    keys = [random.randrange(KEY_COUNT) for _ in range(WRITE_COUNT)]
    return [
        (key, generate_row(random, is_sensitive(key)) if random.random() > 0.2 else None)
        for key in keys
    ]


async def apply_writes(member, writes):
    """Return the rows that remain."""
    rows_by_key = {}
    for key, row in writes:
        previous_row = rows_by_key.pop(key, None)
        if row and previous_row:
            rows_by_key[key] = row | {"id": previous_row["id"]}
            (await edit_observation(member, rows_by_key[key])).raise_for_status()
        elif row:
            rows_by_key[key] = row | {"id": str(uuid4())}
            await save_rows(member, rows_by_key[key])
        elif previous_row:
            (await member.delete(f"observations/{previous_row['id']}")).raise_for_status()
    return list(rows_by_key.values())


async def read_without_access(members, writes):
    """Apply `writes` to a new circle, and return a viewer's concerns and notification count."""
    owner = await members.create_owner(conditions=["heart_failure"])
    viewer = await members.add_member(owner.circle_id, Role.VIEWER)
    await apply_writes(owner, writes)
    concerns = sorted(
        [str(concern[name]) for name in ("observedAt", "title", "facts", "resolutionReason")]
        for concern in await viewer.list_items("concerns", limit=200)
    )
    return concerns, len(await viewer.list_items("/notifications"))


@pytest.mark.parametrize("seed", range(3))
async def test_open_concerns_equal_a_recomputation_from_the_remaining_rows(owner, seed):
    random = Random(seed)
    rows = await apply_writes(owner, generate_writes(random, lambda _key: random.random() < 0.3))
    expected = sorted(
        (finding.rule, [str(row.id) for row in finding.observations], finding.audience.sensitive)
        for finding in apply_rules(*rows, conditions=["heart_failure"])
    )

    concerns = await owner.list_items("concerns", status="open", limit=200)

    actual = [(row["rule"], row["observationIds"], row["sensitive"]) for row in concerns]
    assert sorted(actual) == expected


@pytest.mark.parametrize("seed", range(3))
async def test_sensitive_writes_change_nothing_for_a_member_without_access(members, seed):
    sensitive_keys = range(0, KEY_COUNT, 3)
    writes = generate_writes(Random(seed), lambda key: key in sensitive_keys)
    public_writes = [(key, row) for key, row in writes if key not in sensitive_keys]
    expected = await read_without_access(members, public_writes)

    assert await read_without_access(members, writes) == expected
