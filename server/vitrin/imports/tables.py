"""Finds the header and the data rows in a .csv or .xlsx file."""

import csv
import io
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import chain, islice

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import get_column_letter
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import MAX_ROW

from vitrin.core.errors import InvalidFileError
from vitrin.imports.cells import convert_to_text
from vitrin.imports.columns import ImportColumn, normalize_title
from vitrin.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from vitrin.imports.workbook_checks import check_formulas, check_workbook

CSV_DELIMITERS = ";,\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# Legacy or password-protected Excel, PDF, PNG and JPEG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")

ColumnLookup = Mapping[str, ImportColumn]


@dataclass(frozen=True)
class TableRow:
    # As Excel numbers it, from 1.
    number: int
    cells: Sequence[object]


@dataclass(frozen=True)
class Table:
    header_number: int
    titles: list[str]
    rows: list[TableRow]
    is_delimited: bool


def read_table(content: bytes, lookup: ColumnLookup) -> Table:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise InvalidFileError("import_unsupported_file")
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, lookup)
    return read_csv(content, lookup)


def skip_empty_rows(rows: Iterable[Sequence[object]]) -> Iterator[TableRow]:
    for number, cells in enumerate(rows, start=1):
        if cells.count(None) < len(cells) and any(map(convert_to_text, cells)):
            yield TableRow(number, cells)


def count_known_titles(row: TableRow, lookup: ColumnLookup) -> int:
    """Return 0 unless the row has the dealer column and at least one more."""
    columns = {lookup.get(normalize_title(convert_to_text(cell))) for cell in row.cells} - {None}
    return len(columns) if ImportColumn.DEALER in columns and len(columns) > 1 else 0


def extract_table(
    cell_rows: Iterable[Sequence[object]], lookup: ColumnLookup, *, is_delimited: bool
) -> Table | None:
    rows = skip_empty_rows(cell_rows)
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    header = max(first_rows, key=lambda row: count_known_titles(row, lookup), default=None)
    if header is None or not count_known_titles(header, lookup):
        return None
    remaining_rows = chain(first_rows[first_rows.index(header) + 1 :], rows)
    data_rows = list(islice(remaining_rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise InvalidFileError("import_too_many_rows", {"limit": MAX_ROW_COUNT})
    titles = [convert_to_text(cell) for cell in header.cells]
    return Table(header.number, titles, data_rows, is_delimited)


def split_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    for number, cells in enumerate(reader, start=1):
        # An unclosed quotation mark would silently absorb the rows that follow it.
        if any("\n" in cell and cell.count(delimiter) >= len(cells) for cell in cells):
            raise InvalidFileError("import_unclosed_quote", {"row": number})
        yield cells[:MAX_COLUMN_COUNT]


def read_csv(content: bytes, lookup: ColumnLookup) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidFileError("import_not_utf8") from None
    # UTF-16 without a byte order mark can be valid UTF-8.
    if "\0" in text:
        raise InvalidFileError("import_not_utf8")
    for delimiter in sorted(CSV_DELIMITERS, key=text.count, reverse=True):
        try:
            table = extract_table(split_csv(text, delimiter), lookup, is_delimited=True)
        except csv.Error:
            raise InvalidFileError("import_unsupported_file") from None
        if table:
            return table
    raise InvalidFileError("import_header_missing")


def unescape_cells(cells: Sequence[object]) -> list[object]:
    """Excel stores a carriage return as _x000D_."""
    return [unescape(cell) if isinstance(cell, str) else cell for cell in cells]


def get_known_column_letters(table: Table, lookup: ColumnLookup) -> set[str]:
    return {
        get_column_letter(number)
        for number, title in enumerate(table.titles, start=1)
        if normalize_title(title) in lookup
    }


def read_sheets(content: bytes, lookup: ColumnLookup) -> Iterator[tuple[str, Table]]:
    # Unlike load_workbook, its reader also names the archive part of each sheet.
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.read()
    part_names = {sheet.name: part.target for sheet, part in reader.parser.find_sheets()}
    with closing(reader.wb) as workbook:
        for sheet in workbook.worksheets:
            if sheet.sheet_state != "visible":
                continue
            # Some programs store dimensions that exclude rows.
            sheet.reset_dimensions()
            cell_rows = islice(sheet.iter_rows(values_only=True), MAX_ROW)
            rows = (unescape_cells(cells[:MAX_COLUMN_COUNT]) for cells in cell_rows)
            if table := extract_table(rows, lookup, is_delimited=False):
                xml = reader.archive.read(part_names[sheet.title])
                check_formulas(xml, table.header_number, get_known_column_letters(table, lookup))
                yield sheet.title, table


def read_workbook(content: bytes, lookup: ColumnLookup) -> Table:
    try:
        check_workbook(content)
        tables = dict(islice(read_sheets(content, lookup), 2))
    except InvalidFileError:
        raise
    except Exception as error:
        # zipfile, zlib and openpyxl raise many unrelated exception types for a damaged file.
        raise InvalidFileError("import_unsupported_file") from error
    if len(tables) > 1:
        raise InvalidFileError("import_multiple_sheets", {"names": ", ".join(tables)})
    if not tables:
        raise InvalidFileError("import_header_missing")
    return next(iter(tables.values()))
