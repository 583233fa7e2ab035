from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, and_, bindparam, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.circles.access import BoundMembership, CircleAccess, is_visible_to
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.evidence import Evidence
from kithnote.concerns.models import Concern
from kithnote.concerns.next_steps import get_next_step_template, has_emergency_advice
from kithnote.concerns.schemas import (
    MAX_CONCERN_COUNT,
    ConcernDetail,
    ConcernQuery,
    ConcernResponse,
)
from kithnote.concerns.wording import describe_concern
from kithnote.errors import NotFoundError
from kithnote.local_time import get_local_date
from kithnote.observations.reads import list_observations_by_id
from kithnote.pagination import Page, build_page, paginate_statement
from kithnote.users.service import select_display_name

ConcernSelect = Select[*tuple[Any, ...]]

_IS_ACKNOWLEDGED = Concern.acknowledged_at.is_not(None)
# Deleting an account clears resolved_by_id.
_IS_RESOLVED_BY_MEMBER = or_(
    Concern.resolved_by_id.is_not(None),
    and_(Concern.resolved_at.is_not(None), Concern.resolution_reason.is_(None)),
)
_ACKNOWLEDGED_BY_NAME = case((_IS_ACKNOWLEDGED, select_display_name(Concern.acknowledged_by_id)))
_RESOLVED_BY_NAME = case((_IS_RESOLVED_BY_MEMBER, select_display_name(Concern.resolved_by_id)))
VISIBLE_CONCERNS: ConcernSelect = select(
    *Concern.__table__.columns,
    _ACKNOWLEDGED_BY_NAME.label("acknowledged_by_name"),
    _RESOLVED_BY_NAME.label("resolved_by_name"),
).where(is_visible_to(Concern, BoundMembership))
_SEVERITY_RANK = case(*[(Concern.severity == severity, severity.rank) for severity in Severity])
_UNRESOLVED_CONCERNS = (
    VISIBLE_CONCERNS.where(Concern.status.in_([ConcernStatus.OPEN, ConcernStatus.ACKNOWLEDGED]))
    .order_by(_SEVERITY_RANK.desc(), Concern.observed_at.desc(), Concern.rule, Concern.id)
    .limit(MAX_CONCERN_COUNT)
)
_CITING_CONCERNS = _UNRESOLVED_CONCERNS.where(
    Concern.observation_ids.overlap(bindparam("cited_ids"))
)


async def fetch_concerns(
    session: AsyncSession, access: CircleAccess, statement: ConcernSelect, **parameters: object
) -> list[ConcernResponse]:
    result = await session.execute(statement, access.build_parameters(**parameters))
    return [_build_response(access, row) for row in result.mappings()]


async def list_unresolved_concerns(
    session: AsyncSession, access: CircleAccess, observation_ids: list[UUID] | None = None
) -> list[ConcernResponse]:
    """Return open and acknowledged concerns, the most severe first and then the newest."""
    if observation_ids is None:
        return await fetch_concerns(session, access, _UNRESOLVED_CONCERNS)
    return await fetch_concerns(session, access, _CITING_CONCERNS, cited_ids=observation_ids)


async def list_concerns(
    session: AsyncSession, access: CircleAccess, query: ConcernQuery
) -> Page[ConcernResponse]:
    statement = VISIBLE_CONCERNS
    if query.status:
        statement = statement.where(Concern.status.in_(query.status))
    if query.observation_id:
        statement = statement.where(Concern.observation_ids.overlap(query.observation_id))
    responses = await fetch_concerns(
        session, access, paginate_statement(statement, Concern.observed_at, Concern.id, query)
    )
    return build_page(responses, query, lambda response: (response.observed_at, response.id))


async def get_concerns(
    session: AsyncSession, access: CircleAccess, concern_ids: Collection[UUID]
) -> list[ConcernResponse]:
    """Return every one of `concern_ids`. A hidden one raises the same error as a missing one."""
    statement = VISIBLE_CONCERNS.where(Concern.id.in_(concern_ids)).order_by(
        Concern.observed_at.desc(), Concern.id.desc()
    )
    responses = await fetch_concerns(session, access, statement)
    if len(responses) < len(set(concern_ids)):
        raise NotFoundError("concern_not_found", "A concern id is not in this circle.")
    return responses


async def get_concern_detail(
    session: AsyncSession, access: CircleAccess, concern_id: UUID
) -> ConcernDetail:
    [concern] = await get_concerns(session, access, [concern_id])
    observations = await list_observations_by_id(session, access, concern.observation_ids)
    return ConcernDetail(**concern.model_dump(), observations=observations)


def _build_response(access: CircleAccess, row: RowMapping) -> ConcernResponse:
    evidence = Evidence.model_validate(row["evidence"])
    item = ITEMS_BY_CODE[row["item_code"]]
    description = describe_concern(row["rule"], item, evidence, access.user.unit_preferences)
    next_step = get_next_step_template(row["rule"], item.code, row["severity"], evidence)
    return ConcernResponse.model_validate(
        {
            **row,
            "title": description.title,
            "facts": description.facts,
            "next_step": next_step.format(name=access.circle.person_name),
            "has_emergency_advice": has_emergency_advice(next_step),
            "local_date": get_local_date(row["observed_at"], access.circle.zone_info),
        }
    )
