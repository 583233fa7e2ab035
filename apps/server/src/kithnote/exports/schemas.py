from enum import StrEnum
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from kithnote.schemas import ApiModel, Text

DEFAULT_SUMMARY_DAYS = 30
MAX_SUMMARY_DAYS = 366


class ExportFormat(StrEnum):
    PDF = "pdf"
    CSV = "csv"
    FHIR = "fhir"


IncludeSensitive = Annotated[
    bool, Field(description="Has no effect for a member without sensitive access.")
]


class ExportQuery(ApiModel):
    format: ExportFormat
    range_days: int | None = Field(
        default=None,
        ge=1,
        le=36_600,
        description="Whole days, ending with today. "
        f"Defaults to the whole record, or {DEFAULT_SUMMARY_DAYS} days for a PDF.",
    )
    include_sensitive: IncludeSensitive = False

    @field_validator("range_days")
    @classmethod
    def validate_pdf_range(cls, range_days: int | None, info: ValidationInfo) -> int | None:
        if info.data.get("format") == ExportFormat.PDF and (range_days or 0) > MAX_SUMMARY_DAYS:
            raise ValueError(f"rangeDays must be at most {MAX_SUMMARY_DAYS} for format pdf")
        return range_days


class VisitSummaryRequest(ApiModel):
    range_days: int = Field(ge=1, le=MAX_SUMMARY_DAYS, description="Whole days, ending with today.")
    include_sensitive: IncludeSensitive = False
    questions: list[Annotated[Text, Field(max_length=300)]] = Field(
        default=[], max_length=3, description="Blank questions are ignored."
    )
