import re
import unicodedata
from datetime import date, timedelta
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from stillnote.clients.models import ClientStatus, ConsentKind
from stillnote.clients.profile import ClientProfile
from stillnote.clock import get_current_time
from stillnote.notes.summary_schemas import Summary
from stillnote.schemas import ApiModel, Name, SafeText

EARLIEST_DATE = date(1900, 1, 1)
LATEST_DATE = date(2199, 12, 31)
MIN_PHONE_DIGIT_COUNT = 6
# Contacts apps and spreadsheets add these to copied text. The joiners, which scripts need, stay.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")


def normalize_line(text: str) -> str:
    """Compose accents, remove invisible characters and collapse whitespace."""
    return " ".join(INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text)).split())


def validate_date_of_birth(value: date) -> date:
    # East of Greenwich, today can be a day after the UTC date.
    if not EARLIEST_DATE <= value <= get_current_time().date() + timedelta(days=1):
        raise ValueError(f"must be from {EARLIEST_DATE.year} to today")
    return value


def validate_optional_email(value: str) -> str:
    try:
        return value and validate_email(value, check_deliverability=False).normalized
    except EmailNotValidError:
        raise ValueError("must be an email address or empty") from None


def validate_optional_phone(value: str) -> str:
    if value and sum(map(str.isdigit, value)) < MIN_PHONE_DIGIT_COUNT:
        raise ValueError(f"must have at least {MIN_PHONE_DIGIT_COUNT} digits or be empty")
    return value


def limit_length(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, max_length=max_length)


CalendarDate = Annotated[date, Field(ge=EARLIEST_DATE, le=LATEST_DATE)]
DateOfBirth = Annotated[date, AfterValidator(validate_date_of_birth)]
SingleLine = BeforeValidator(
    lambda value: normalize_line(value) if isinstance(value, str) else value
)
FullName = Annotated[Name, SingleLine]
Pronouns = Annotated[str, limit_length(50), SafeText, SingleLine]
EmergencyContact = Annotated[str, limit_length(500), SafeText, SingleLine]
OptionalEmail = Annotated[
    str, limit_length(254), SafeText, SingleLine, AfterValidator(validate_optional_email)
]
OptionalPhone = Annotated[
    str, limit_length(50), SafeText, SingleLine, AfterValidator(validate_optional_phone)
]


class ClientDetails(ClientProfile):
    """The rules for a profile, whether it comes from staff, an intake form or an import."""

    full_name: FullName
    date_of_birth: DateOfBirth | None = None
    pronouns: Pronouns = ""
    emergency_contact: EmergencyContact = ""
    email: OptionalEmail = ""
    phone: OptionalPhone = ""


class ClientUpdate(ClientDetails):
    """An omitted field keeps its stored value, not the default shown here."""

    full_name: FullName = ""
    status: ClientStatus = ClientStatus.ACTIVE


class CreatedClient(ApiModel):
    id: UUID


class ConsentGrant(ApiModel):
    kind: ConsentKind
    expires_on: CalendarDate | None = Field(
        default=None, description="The last valid day, in the practice's time zone."
    )


class SummaryPage(ApiModel):
    summaries: list[Summary]
    next_offset: int | None
