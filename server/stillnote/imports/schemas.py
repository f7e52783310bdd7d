from enum import StrEnum
from typing import Annotated

from pydantic import Field

from stillnote.clients.models import ClientStatus
from stillnote.clients.profile import ClientProfile
from stillnote.imports.columns import ColumnMapping, ImportField
from stillnote.imports.dates import DateOrder
from stillnote.schemas import ApiModel, NonNegativeInteger


class ImportOptions(ApiModel):
    """An omitted option is detected from the file."""

    header_row_number: Annotated[
        NonNegativeInteger | None, Field(description="0 for a file with no header row.")
    ] = None
    mapping: dict[ImportField, NonNegativeInteger] | None = None
    date_order: DateOrder | None = None


class RowOutcome(StrEnum):
    READY = "ready"
    DUPLICATE = "duplicate"
    PROBLEM = "problem"


class ImportRow(ClientProfile):
    number: int
    outcome: RowOutcome
    messages: list[str] = Field(description="Why the row is left out, or what to check in it.")
    status: ClientStatus


class RowExcerpt(ApiModel):
    number: int
    text: str


class ImportColumn(ApiModel):
    header: str
    sample: str


class ImportPreview(ApiModel):
    leading_rows: list[RowExcerpt]
    header_row_number: int
    columns: list[ImportColumn]
    mapping: ColumnMapping
    date_order: DateOrder | None
    ambiguous_date: RowExcerpt | None = Field(description="The first date with two readings.")
    rows: list[ImportRow] = Field(description="Empty until a name column is mapped.")


class ImportResult(ApiModel):
    imported_count: int
    skipped_count: int
