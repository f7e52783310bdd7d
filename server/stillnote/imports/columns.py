"""Recognize column headers and map them to client fields."""

import re
from enum import StrEnum


class ImportField(StrEnum):
    FULL_NAME = "fullName"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    DATE_OF_BIRTH = "dateOfBirth"
    PRONOUNS = "pronouns"
    EMAIL = "email"
    PHONE = "phone"
    EMERGENCY_CONTACT = "emergencyContact"
    EMERGENCY_PHONE = "emergencyPhone"
    STATUS = "status"


ColumnMapping = dict[ImportField, int]

NAME_PARTS = (ImportField.FIRST_NAME, ImportField.MIDDLE_NAME, ImportField.LAST_NAME)

# Normalized headers for each field, most preferred first.
HEADER_ALIASES = {
    ImportField.FULL_NAME: ("fullname", "name", "client", "patient"),
    ImportField.FIRST_NAME: ("firstname", "firstnames", "givenname", "givennames", "first"),
    ImportField.MIDDLE_NAME: ("middlename", "middlenames", "middle"),
    ImportField.LAST_NAME: ("lastname", "surname", "familyname", "last"),
    ImportField.DATE_OF_BIRTH: ("dateofbirth", "dob", "birthdate", "birthday", "born"),
    ImportField.PRONOUNS: ("pronouns", "pronoun", "preferredpronouns"),
    ImportField.EMAIL: ("email", "emailaddress"),
    ImportField.PHONE: (
        "mobile",
        "mobilephone",
        "mobilenumber",
        "phone",
        "phonenumber",
        "phoneno",
        "telephone",
        "contactnumber",
        "homephone",
    ),
    ImportField.EMERGENCY_CONTACT: ("emergencycontact", "emergencycontactname", "nextofkin"),
    ImportField.EMERGENCY_PHONE: (
        "emergencyphone",
        "emergencycontactphone",
        "emergencycontactnumber",
        "nextofkinphone",
    ),
    ImportField.STATUS: ("status",),
}


def suggest_mapping(headers: list[str]) -> ColumnMapping:
    """Return the column index of each field whose header is recognized."""
    normalized_headers = [_normalize_header(header) for header in headers]
    mapping: ColumnMapping = {}
    for field, aliases in HEADER_ALIASES.items():
        alias = next((alias for alias in aliases if alias in normalized_headers), None)
        if alias is not None:
            mapping[field] = normalized_headers.index(alias)

    if ImportField.FULL_NAME in mapping:
        if ImportField.LAST_NAME in mapping and ImportField.FIRST_NAME not in mapping:
            # Beside "Surname", "Name" holds the first name.
            mapping[ImportField.FIRST_NAME] = mapping.pop(ImportField.FULL_NAME)
        elif ImportField.LAST_NAME in mapping:
            del mapping[ImportField.FULL_NAME]
        else:
            mapping = {field: index for field, index in mapping.items() if field not in NAME_PARTS}
    return mapping


def has_name_column(mapping: ColumnMapping) -> bool:
    name_fields = {ImportField.FULL_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME}
    return not name_fields.isdisjoint(mapping)


def _normalize_header(header: str) -> str:
    """Reduce "Client's Date of Birth (DD/MM/YYYY)" to "dateofbirth"."""
    letters = re.sub(r"\([^()]*\)|['’]s\b|[^a-z]", "", header.lower())
    return re.sub(r"^(client|patient)(?=.)", "", letters)
