from uuid import UUID

from kithnote.schemas import ApiModel, Text


class Handshake(ApiModel):
    token: Text


class JoinRequest(ApiModel):
    circle_id: UUID


class EventPayload(ApiModel):
    circle_id: UUID | None
    ids: list[UUID]
