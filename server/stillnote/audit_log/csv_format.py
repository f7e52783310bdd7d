import csv
import io
import re
from collections.abc import Iterable

from stillnote.audit_log.schemas import AuditLogEvent

# The byte-order mark makes Excel read the file as UTF-8.
CSV_HEADER = (
    "\ufeffSequence,Time (UTC),Recorded (UTC),Person,Person ID,Action,Record,Record ID,"
    "Client,Client ID,Device,Device ID\r\n"
)

# A spreadsheet set to another separator starts a cell after a semicolon, a tab or a line break
# too. The \uffxx characters are the full-width forms of = + - @, which some locales accept.
FORMULA_START = re.compile(r'(^|[;\t\r\n])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')


def escape_formulas(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could read `text` as starting a formula."""
    return FORMULA_START.sub(r"\1'", text)


def format_csv_events(events: Iterable[AuditLogEvent]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(
        (
            event.sequence,
            event.at.isoformat(timespec="seconds"),
            event.recorded_at.isoformat(timespec="seconds"),
            escape_formulas(event.user_name or ""),
            event.user_id,
            event.action,
            event.entity,
            event.entity_id,
            escape_formulas(event.client_name or ""),
            event.client_id,
            escape_formulas(event.device_name or ""),
            escape_formulas(event.device_id),
        )
        for event in events
    )
    return output.getvalue()
