"""Turns a file into validated rows. It reads no database, so it can run in another thread."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import lru_cache, partial
from typing import Any

from openpyxl.utils import get_column_letter

from vitrin.core.errors import InvalidFileError
from vitrin.core.schemas import Params
from vitrin.imports.cells import convert_to_text, is_empty, parse_cell
from vitrin.imports.columns import ImportColumn, build_column_lookup, normalize_title
from vitrin.imports.errors import InvalidCellError
from vitrin.imports.schemas import ImportCellError
from vitrin.imports.tables import ColumnLookup, Table, TableRow, read_table

MAX_QUOTED_LENGTH = 80
CELL_CACHE_SIZE = 4096

CellReader = Callable[[ImportColumn, object], tuple[str, object] | None]


@dataclass
class ParsedRow:
    number: int
    # Of every cell that is not empty.
    texts: dict[ImportColumn, str] = field(default_factory=dict)
    # Of every cell that is valid.
    values: dict[ImportColumn, Any] = field(default_factory=dict)


@dataclass
class ParsedFile:
    titles: list[str]
    column_indexes: dict[ImportColumn, int]
    rows: list[ParsedRow] = field(default_factory=list)
    errors: list[ImportCellError] = field(default_factory=list)

    def add_error(
        self, row: ParsedRow, column: ImportColumn | None, code: str, params: Params | None = None
    ) -> None:
        index = self.column_indexes.get(column) if column else None
        self.errors.append(
            ImportCellError(
                row=row.number,
                column=column,
                column_title=None if index is None else self.titles[index],
                column_letter=None if index is None else get_column_letter(index + 1),
                value=row.texts.get(column, "")[:MAX_QUOTED_LENGTH] if column else "",
                code=code,
                params=params or {},
            )
        )

    def list_ignored_titles(self) -> list[str]:
        known_indexes = set(self.column_indexes.values())
        return [
            title[:MAX_QUOTED_LENGTH]
            for index, title in enumerate(self.titles)
            if title and index not in known_indexes
        ]


def locate_columns(titles: list[str], lookup: ColumnLookup) -> dict[ImportColumn, int]:
    indexes: dict[ImportColumn, int] = {}
    for index, title in enumerate(titles):
        column = lookup.get(normalize_title(title))
        if column in indexes:
            params: Params = {"first": titles[indexes[column]], "second": title}
            raise InvalidFileError("import_duplicate_column", params)
        if column:
            indexes[column] = index
    return indexes


def has_shifted_cells(table: Table, row: TableRow) -> bool:
    """An unquoted delimiter, such as the decimal comma of 40,99, shifts the cells after it."""
    return table.is_delimited and len(row.cells) > len(table.titles)


def read_cell(currency: str, column: ImportColumn, cell: object) -> tuple[str, object] | None:
    """Return the cell's text with its value or its InvalidCellError, or None if it is empty."""
    text = convert_to_text(cell)
    if is_empty(column, text):
        return None
    try:
        return text, parse_cell(column, cell, text, currency)
    except InvalidCellError as error:
        return text, error


def parse_row(parsed_file: ParsedFile, table_row: TableRow, cell_reader: CellReader) -> ParsedRow:
    row = ParsedRow(table_row.number)
    for column, index in parsed_file.column_indexes.items():
        result = (
            cell_reader(column, table_row.cells[index]) if index < len(table_row.cells) else None
        )
        if result is None:
            continue
        row.texts[column], value = result
        if isinstance(value, InvalidCellError):
            parsed_file.add_error(row, column, value.code, value.params)
        else:
            row.values[column] = value
    return row


def parse_file(content: bytes, currency: str) -> ParsedFile:
    lookup = build_column_lookup(currency)
    table = read_table(content, lookup)
    if not table.rows:
        raise InvalidFileError("import_no_rows")
    parsed_file = ParsedFile(table.titles, locate_columns(table.titles, lookup))
    # Most columns repeat a few values.
    cell_reader = lru_cache(CELL_CACHE_SIZE, typed=True)(partial(read_cell, currency))
    for table_row in table.rows:
        if has_shifted_cells(table, table_row):
            parsed_file.add_error(ParsedRow(table_row.number), None, "import_extra_cells")
        elif (row := parse_row(parsed_file, table_row, cell_reader)).texts:
            parsed_file.rows.append(row)
    return parsed_file
