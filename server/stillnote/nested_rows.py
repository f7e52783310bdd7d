"""Returns a row's children in one of its columns, which saves a round trip for each list."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.dialects.postgresql import JSON

from stillnote.encryption.fields import Ciphertext


def select_nested_rows(query: Select[*tuple[Any, ...]]) -> ColumnElement[list[dict[str, Any]]]:
    """Return a column that holds the rows of `query` in order, each as a dict of JSON values."""
    rows = select(query.subquery().table_valued()).scalar_subquery()
    return func.to_json(func.array(rows), type_=JSON)


def load_ciphertext(json_value: str) -> Ciphertext:
    """In JSON, PostgreSQL writes a bytea in hexadecimal after a two-character prefix."""
    return Ciphertext(bytes.fromhex(json_value.removeprefix("\\x")))
