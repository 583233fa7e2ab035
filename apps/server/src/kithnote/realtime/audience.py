"""Who may receive an event.

Nothing is cached on a socket, so a role change, removal or sign-out applies to the next event.
"""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, Select, Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.models import AuthSession
from kithnote.circles.access import is_visible_to
from kithnote.circles.models import Membership
from kithnote.events import Event, EventName

_DELIVERIES = (
    func.unnest(
        bindparam("auth_session_ids", type_=ARRAY(Uuid)),
        bindparam("circle_ids", type_=ARRAY(Uuid)),
        bindparam("author_ids", type_=ARRAY(Uuid)),
        bindparam("sensitive_flags", type_=ARRAY(Boolean)),
    )
    .table_valued(
        "auth_session_id", "circle_id", "author_id", "sensitive", with_ordinality="ordinal"
    )
    .render_derived()
)
_IS_VISIBLE_TO_USER = exists().where(
    Membership.user_id == AuthSession.user_id, is_visible_to(_DELIVERIES.c, Membership)
)
_PERMITTED_ORDINALS = (
    select(_DELIVERIES.c.ordinal)
    .join(AuthSession, AuthSession.id == _DELIVERIES.c.auth_session_id)
    .where(_DELIVERIES.c.circle_id.is_(None) | _IS_VISIBLE_TO_USER)
    .order_by(_DELIVERIES.c.ordinal)
)


class Delivery(NamedTuple):
    """An event addressed to one socket."""

    event: Event
    socket_id: str
    auth_session_id: UUID


def select_active_sessions(auth_session_ids: Collection[UUID]) -> Select[UUID]:
    return select(AuthSession.id).where(AuthSession.id.in_(auth_session_ids))


async def filter_permitted_deliveries(
    session: AsyncSession, deliveries: Sequence[Delivery]
) -> list[Delivery]:
    """Check all `deliveries` in one query. With a query per event, a busy process falls behind."""
    parameters = {
        "auth_session_ids": [delivery.auth_session_id for delivery in deliveries],
        "circle_ids": [_get_required_circle_id(delivery.event) for delivery in deliveries],
        "author_ids": [delivery.event.author_id for delivery in deliveries],
        "sensitive_flags": [delivery.event.sensitive for delivery in deliveries],
    }
    ordinals = await session.scalars(_PERMITTED_ORDINALS, parameters)
    return [deliveries[ordinal - 1] for ordinal in ordinals]


def _get_required_circle_id(event: Event) -> UUID | None:
    """Return the circle that a recipient of `event` must be a member of, if any."""
    is_removal_notice = event.name == EventName.MEMBER_CHANGED and event.user_id is not None
    return None if is_removal_notice else event.circle_id
