from collections.abc import Iterable
from datetime import date

from stillnote.errors import InvalidRequestError
from stillnote.imports.columns import ImportField, has_name_column, suggest_mapping
from stillnote.imports.dates import infer_date_order, is_ambiguous_date
from stillnote.imports.duplicates import ClientIdentity, mark_duplicates
from stillnote.imports.rows import RowParser, get_cell, shorten_text
from stillnote.imports.schemas import ImportColumn, ImportOptions, ImportPreview, RowExcerpt
from stillnote.imports.table import Table, read_table

SAMPLE_ROW_COUNT = 20


def build_preview(
    content: bytes,
    options: ImportOptions,
    existing_clients: Iterable[ClientIdentity],
    today: date,
) -> ImportPreview:
    """Return what importing `content` would do. Blocks: call it in a worker thread."""
    table = read_table(content, options.header_row_number)
    column_count = len(table.headers)
    mapping = suggest_mapping(table.headers) if options.mapping is None else options.mapping
    if any(index >= column_count for index in mapping.values()):
        raise InvalidRequestError(f"mapping has a column index above {column_count - 1}.")

    dates = {row.number: get_cell(row, mapping, ImportField.DATE_OF_BIRTH) for row in table.rows}
    date_order = options.date_order or infer_date_order(dates.values())
    ambiguous_dates = (
        RowExcerpt(number=number, text=text)
        for number, text in dates.items()
        if is_ambiguous_date(text)
    )

    parser = RowParser(mapping, column_count, date_order, today)
    rows = [parser.parse_row(row) for row in table.rows] if has_name_column(mapping) else []
    mark_duplicates(rows, existing_clients)
    return ImportPreview(
        leading_rows=[
            RowExcerpt(number=row.number, text=shorten_text(", ".join(filter(None, row.cells))))
            for row in table.leading_rows
        ],
        header_row_number=table.header_row_number,
        columns=[_describe_column(table, index) for index in range(column_count)],
        mapping=mapping,
        date_order=date_order,
        ambiguous_date=next(ambiguous_dates, None),
        rows=rows,
    )


def _describe_column(table: Table, index: int) -> ImportColumn:
    cells = (row.cells[index] for row in table.rows[:SAMPLE_ROW_COUNT] if index < len(row.cells))
    return ImportColumn(
        header=shorten_text(table.headers[index]),
        sample=shorten_text(next(filter(None, cells), "")),
    )
