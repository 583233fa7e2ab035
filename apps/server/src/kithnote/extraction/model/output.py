"""The JSON that the model must produce, and the API response that wraps it."""

from pydantic import BaseModel, ConfigDict, Field, FiniteFloat, ValidationError

from kithnote.catalog.enums import AdlLevel, Category, Severity
from kithnote.extraction.types import ExtractionError


class ModelRow(BaseModel):
    model_config = ConfigDict(extra="forbid")

    source_text: str
    item_code: str
    category: Category
    value_number: FiniteFloat | None
    unit: str | None
    value_text: str | None
    adl_level: AdlLevel | None
    severity: Severity
    observed_at: str | None
    medication_name: str | None


class ModelOutput(BaseModel):
    model_config = ConfigDict(extra="forbid")

    observations: list[ModelRow]


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


def parse_completion(response_body: bytes) -> list[ModelRow]:
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
        if choice.message.refusal:
            raise ExtractionError("The model refused the request.")
        if choice.finish_reason in ("length", "content_filter"):
            raise ExtractionError(f"The output was cut off: finish_reason {choice.finish_reason}.")
        return ModelOutput.model_validate_json(choice.message.content or "").observations
    except ValidationError:
        # The cause quotes the output, which contains health text.
        raise ExtractionError("The response does not match the JSON schema.") from None
