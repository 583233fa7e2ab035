from uuid import UUID

from pydantic import Field

from kithnote.concerns.schemas import ConcernResponse
from kithnote.observations.schemas import (
    MAX_ROW_COUNT,
    ObservationCreate,
    ObservationFields,
    ObservationResponse,
)
from kithnote.schemas import ApiModel


class SaveRequest(ApiModel):
    source_message_id: UUID | None = Field(
        default=None, description="Defaults to the message of the drafts whose ids the rows have."
    )
    share_message: bool = Field(
        default=False,
        description="Share the source message, unless a row is sensitive or a draft was removed.",
    )
    observations: list[ObservationCreate] = Field(
        min_length=1,
        max_length=MAX_ROW_COUNT,
        description="A diastolic row directly follows the systolic row of its pair.",
    )


class EditRequest(ApiModel):
    observations: list[ObservationFields] = Field(
        min_length=1,
        max_length=MAX_ROW_COUNT,
        description="A blood pressure needs both of its rows.",
    )


class WriteResponse(ApiModel):
    observations: list[ObservationResponse]
    concerns: list[ConcernResponse] = Field(
        description="The unresolved concerns that cite these observations, most severe first."
    )
