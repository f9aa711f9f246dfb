"""Checks the XML of an .xlsx file without parsing it, in bounded time and memory."""

import io
import re
import zipfile
from collections.abc import Collection

from vitrin.core.errors import InvalidFileError
from vitrin.core.schemas import Params
from vitrin.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT

# 10,000 rows of every column are about 8 MB and 400,000 elements of XML.
MAX_EXPANDED_BYTES = 40 * 1024 * 1024
MAX_ELEMENT_COUNT = 1_000_000
# openpyxl builds an object for each element of a part other than a sheet or the shared strings.
MAX_METADATA_ELEMENT_COUNT = 250_000

CELL_VALUE_PATTERN = re.compile(rb"<[vt]>[^<]")

CELL_REFERENCE_PATTERN = re.compile(rb'\br="([A-Z]{1,3})([0-9]{1,7})"')
# Some libraries write the prefix "x:". Possessive quantifiers keep the search linear.
EMPTY_FORMULA_PATTERN = re.compile(
    rb"""
    <(?:x:)?c (?P<attributes>\s[^<>]*+|) > \s*+
    <(?:x:)?f\b [^<]*+ (?:</(?:x:)?f>)? \s*+
    (?P<value> <(?:x:)?v\s*+/> | <(?:x:)?v></(?:x:)?v> )? \s*+
    </(?:x:)?c>
    """,
    re.VERBOSE,
)


def check_row_count(xml: bytes) -> None:
    """Refuse a long sheet in milliseconds. Parsing its first 10,000 rows would take seconds."""
    rows = xml.split(b"</row>", maxsplit=2 * MAX_ROW_COUNT)
    filled_row_count = sum(1 for row in rows if CELL_VALUE_PATTERN.search(row))
    if filled_row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise InvalidFileError("import_too_many_rows", {"limit": MAX_ROW_COUNT})


def check_formulas(xml: bytes, header_number: int, column_letters: Collection[str]) -> None:
    """Refuse a formula without a result in `column_letters` below the row `header_number`.

    A script can save such a formula, and openpyxl reads it as an empty cell.
    """
    for cell in EMPTY_FORMULA_PATTERN.finditer(xml):
        is_empty_text = cell["value"] and b't="str"' in cell["attributes"]
        if is_empty_text:
            continue
        reference = CELL_REFERENCE_PATTERN.search(cell["attributes"])
        if reference is None:
            raise InvalidFileError("import_formula_not_calculated", {"cell": "?"})
        letter, row_number = reference[1].decode(), int(reference[2])
        if letter in column_letters and row_number > header_number:
            params: Params = {"cell": f"{letter}{row_number}"}
            raise InvalidFileError("import_formula_not_calculated", params)


def check_workbook(content: bytes) -> None:
    """Raise InvalidFileError for a workbook that is too large."""
    error = InvalidFileError("import_workbook_too_large", {"limit": MAX_ROW_COUNT})
    element_count = metadata_element_count = 0
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise error
        for part in archive.infolist():
            # Only deflate expands in bounded steps, and Excel uses nothing else.
            if part.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
                raise InvalidFileError("import_unsupported_file")
            with archive.open(part) as stream:
                xml = stream.read(part.file_size)
                # Reading past the declared size verifies the checksum.
                stream.read(1)
            check_row_count(xml)
            count = xml.count(b"<") - xml.count(b"</")
            element_count += count
            if not part.filename.startswith(("xl/worksheets/", "xl/sharedStrings")):
                metadata_element_count += count
    if element_count > MAX_ELEMENT_COUNT or metadata_element_count > MAX_METADATA_ELEMENT_COUNT:
        raise error
