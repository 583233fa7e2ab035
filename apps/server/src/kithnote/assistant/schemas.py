from datetime import date, datetime
from uuid import UUID

from pydantic import Field, computed_field

from kithnote.extraction.emergency import EmergencyKind
from kithnote.messages.models import InputMode, ReviewStatus, Sender, SyncState
from kithnote.messages.service import MAX_MESSAGE_LENGTH
from kithnote.observations.schemas import ObservationResponse
from kithnote.schemas import ApiModel, Text, Timestamp


class ExtractRequest(ApiModel):
    id: UUID
    text: Text = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    input_mode: InputMode
    sent_at: Timestamp = Field(description="A future time is replaced by the time of delivery.")


class EntryLink(ApiModel):
    observation_id: UUID
    label: str = Field(description="The words of the reply that describe the observation.")


class MessageReview(ApiModel):
    status: ReviewStatus
    drafts: list[ObservationResponse] = Field(
        description="In extraction order. Empty once they expire or the message is closed."
    )
    captured_count: int = Field(description="A blood pressure counts once.")
    has_expired_drafts: bool = Field(description="Send the message again to get new drafts.")
    is_shared_by_default: bool = Field(description="The initial value of the share switch.")


class MessageResponse(ApiModel):
    id: UUID
    circle_id: UUID
    author_id: UUID = Field(description="For a reply, the user whom it answers.")
    author_name: str
    sender: Sender
    text: str = Field(description="A reply's last paragraph, after a blank line, is its footer.")
    input_mode: InputMode
    sync_state: SyncState = Field(description="queued: stored, and the first extraction is due.")
    is_shared: bool
    sent_at: datetime
    local_date: date = Field(description="The day of sentAt in the circle's time zone.")
    created_at: datetime
    review: MessageReview | None = Field(description="Set on the reader's own user messages.")
    reply_to_id: UUID | None
    emergency_kind: EmergencyKind | None = Field(description="Set on replies only.")
    links: list[EntryLink]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_emergency(self) -> bool:
        return self.emergency_kind is not None


class ExchangeResponse(ApiModel):
    """A user message with its reply."""

    message: MessageResponse
    reply: MessageResponse | None = Field(
        description="Null for another member's message, and before the first attempt has ended."
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def observations(self) -> list[ObservationResponse]:
        """The drafts that await review."""
        return self.message.review.drafts if self.message.review else []

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_emergency(self) -> bool:
        return self.reply is not None and self.reply.is_emergency
