from uuid import UUID

from kithnote.schemas import ApiModel


class Handshake(ApiModel):
    token: str


class JoinRequest(ApiModel):
    circle_id: UUID


class EventPayload(ApiModel):
    circle_id: UUID | None
    ids: list[UUID]
