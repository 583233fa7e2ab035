from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from kithnote.auth.models import AuthSession
from kithnote.circles.access import is_visible_to
from kithnote.circles.models import Membership
from kithnote.events import Event, EventName


def select_active_sessions(auth_session_ids: Collection[UUID]) -> Select[UUID]:
    return select(AuthSession.id).where(AuthSession.id.in_(auth_session_ids))


def select_audience(event: Event, auth_session_ids: Collection[UUID]) -> Select[UUID]:
    """Select those of `auth_session_ids` that may receive `event` now.

    Nothing is cached on a socket, so a role change, removal or sign-out applies to the next event.
    """
    statement = select_active_sessions(auth_session_ids)
    is_removal_notice = event.name == EventName.MEMBER_CHANGED and event.user_id is not None
    if event.circle_id is None or is_removal_notice:
        return statement
    return statement.join(Membership, Membership.user_id == AuthSession.user_id).where(
        is_visible_to(event, Membership)
    )
