from datetime import datetime

from pydantic import Field

from kithnote.circles.schemas import CircleResponse


class CircleSummary(CircleResponse):
    member_count: int
    last_entry_at: datetime | None
    unreviewed_message_count: int = Field(
        description="The user's messages that were neither saved nor discarded."
    )
