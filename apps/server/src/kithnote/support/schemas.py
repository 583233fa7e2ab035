from enum import StrEnum

from pydantic import Field

from kithnote.schemas import ApiModel, Name, Text


class SupportTopic(StrEnum):
    QUESTION = "question"
    PROBLEM = "problem"
    FEEDBACK = "feedback"


class SupportRequest(ApiModel):
    topic: SupportTopic = SupportTopic.QUESTION
    message: Text = Field(min_length=1, max_length=5000)
    device: Name | None = Field(default=None, description="The operating system and version.")
