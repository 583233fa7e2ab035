from datetime import datetime
from uuid import UUID

from pydantic import Field

from kithnote.notifications.models import DevicePlatform, NotificationKind
from kithnote.schemas import ApiModel, Text


class NotificationResponse(ApiModel):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    circle_id: UUID
    observation_id: UUID = Field(description="The observation that a tap opens.")
    created_at: datetime


class NotificationAcknowledgement(ApiModel):
    notification_ids: list[UUID] = Field(min_length=1, max_length=200)


class DeviceTokenRegistration(ApiModel):
    token: Text = Field(min_length=1, max_length=512, description="Identifies one installation.")
    platform: DevicePlatform
