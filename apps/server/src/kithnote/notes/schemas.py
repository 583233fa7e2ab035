from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kithnote.pagination import PageQuery
from kithnote.schemas import ApiModel, Text


class NoteTarget(ApiModel):
    observation_id: UUID | None = None
    concern_id: UUID | None = None

    @model_validator(mode="after")
    def validate_single_target(self) -> Self:
        if (self.observation_id is None) == (self.concern_id is None):
            raise ValueError("exactly one of observationId and concernId is required")
        return self


class NoteCreate(NoteTarget):
    id: UUID = Field(description="Repeating an id creates nothing new.")
    text: Text = Field(min_length=1, max_length=2000)


class NoteQuery(NoteTarget, PageQuery):
    pass


class NoteResponse(ApiModel):
    id: UUID
    observation_id: UUID
    concern_id: UUID | None
    author_id: UUID
    author_name: str
    text: str
    created_at: datetime
