from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from kithnote.schemas import ApiModel


class ImageVariant(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class AttachmentUpload(ApiModel):
    id: UUID = Field(description="Repeating an id creates nothing new.")
    file: UploadFile = Field(description="A JPEG, PNG or WebP image of at most 15 MB.")


class AttachmentResponse(ApiModel):
    id: UUID
    observation_id: UUID
    width: int = Field(description="Of the full variant, upright, in pixels.")
    height: int
    created_at: datetime
