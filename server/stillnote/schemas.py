"""The base class and field types of every request and response body."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)
MAX_POSTGRES_INTEGER = 2**31 - 1


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def validate_text(value: str) -> str:
    """Reject what PostgreSQL or UTF-8 cannot represent."""
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    try:
        value.encode()
    except UnicodeEncodeError:
        raise ValueError("must not contain a lone surrogate") from None
    return value


def validate_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC)


SafeText = AfterValidator(validate_text)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), SafeText
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), SafeText]
LongText = Annotated[str, StringConstraints(max_length=20_000), SafeText]
Email = Annotated[EmailStr, SafeText, AfterValidator(str.lower)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_timestamp)]
# For a response field that is read from JSON, which PostgreSQL writes in its own time zone.
UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_POSTGRES_INTEGER)]


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any] | None = None
