import io
import re
import tracemalloc
import zipfile
from datetime import datetime
from decimal import Decimal

import pytest

from tests.factories.imports import HEADER, ROW, build_csv, build_workbook
from vitrin.core.errors import InvalidFileError
from vitrin.imports.parsing import parse_file

EXPECTED_VALUES = {
    "dealer": "Bornova Oto",
    "region": "Ege",
    "latitude": 38.46,
    "longitude": 27.21,
    "monthly_ad_cap": Decimal(5000),
    "user_name": "Elif Şahin",
    "email": "elif@example.com",
}
TURKISH_CSV = (
    "\ufeff2027 Bayi Listesi;;;;;;\r\n;;;;;;\r\n"
    "E-POSTA;BAYİ ADI;bölge;Enlem;Boylam;Aylık Limit (TL);Ad Soyad\r\n;;;;;;\r\n"
    "Elif@Example.com; Bornova\u00a0 Oto\u200b;Ege;38,46;27,21;5.000,00 ₺;Elif S\u0327ahin\r\n"
)


def get_refusal_code(content):
    with pytest.raises(InvalidFileError) as refusal:
        parse_file(content, "TRY")
    return refusal.value.response.field_errors[0].code


def replace_part(content, name, xml):
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for part_name in source.namelist():
            target.writestr(part_name, xml if part_name == name else source.read(part_name))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TURKISH_CSV.encode(), id="Turkish Excel"),
        pytest.param(build_csv(HEADER, ROW, delimiter=","), id="commas"),
        pytest.param(build_csv(HEADER, ROW, delimiter="\t"), id="tabs"),
        pytest.param(build_csv(["sep=;"], HEADER, ROW), id="separator line"),
        pytest.param(build_workbook(["Dealers"], [], HEADER, [], ROW), id="workbook title"),
        pytest.param(build_workbook([None, *HEADER], [None, *ROW]), id="empty first column"),
        pytest.param(build_workbook(["Notes"], other_sheet_rows=[HEADER, ROW]), id="cover sheet"),
    ],
)
def test_file_is_read_as_excel_saves_it(content):
    parsed_file = parse_file(content, "TRY")

    assert (parsed_file.errors, [row.values for row in parsed_file.rows]) == ([], [EXPECTED_VALUES])


def test_error_names_excels_row_and_column():
    content = TURKISH_CSV.replace("5.000,00 ₺", "5.000").encode()

    [error] = parse_file(content, "TRY").errors

    assert (error.row, error.column_letter, error.column_title, error.value, error.code) == (
        5,
        "F",
        "Aylık Limit (TL)",
        "5.000",
        "import_ambiguous_number",
    )


@pytest.mark.parametrize(
    ("title", "cell", "expected"),
    [
        ("Onay gerekli", "HAYIR", False),
        ("Requires approval", True, True),
        ("Sektör", "Perakende", "retail"),
        ("Şehir", "Van_xD800_", "Van"),
        ("Dil", "İngilizce", "en"),
        ("Saat dilimi", "Europe/İstanbul", "Europe/Istanbul"),
        ("Telefon", 2165550101, "2165550101"),
        ("Limit", 1100.0000000000002, Decimal(1100)),
    ],
)
def test_cell_is_converted(title, cell, expected):
    [row] = parse_file(build_workbook(["Bayi", title], ["Oto", cell]), "TRY").rows

    assert list(row.values.values()) == ["Oto", expected]


@pytest.mark.parametrize(
    ("title", "cell", "code"),
    [
        ("Boylam", datetime(2027, 3, 29), "import_date_cell"),  # noqa: DTZ001
        ("Enlem", 40990, "too_large"),
        ("Enlem", "40.990.123", "invalid_coordinate"),
        ("Bölge", "#YOK", "import_formula_error"),
        ("Limit", 1.234, "invalid_amount"),
        ("Limit", "-", "invalid_amount"),
        ("Limit", -5, "too_small"),
        ("Telefon", "9,05321E+11", "invalid_phone"),
        ("E-posta", "a@example.com, b@example.com", "invalid_email"),
        ("Onay", "belki", "import_invalid_approval"),
        ("Şehir", "a" * 121, "too_long"),
    ],
)
def test_invalid_cell_is_reported(title, cell, code):
    [error] = parse_file(build_workbook(["Bayi", title], ["Oto", cell]), "TRY").errors

    assert error.code == code


def build_workbook_with_cell(cell_xml):
    """The cap of the only dealer is `cell_xml`."""
    content = build_workbook(["Bayi", "Limit"], ["Oto", 1])
    name = "xl/worksheets/sheet1.xml"
    xml = zipfile.ZipFile(io.BytesIO(content)).read(name).decode()
    return replace_part(content, name, re.sub('<c r="B2".*?</c>', cell_xml, xml))


@pytest.mark.parametrize(
    "cell_xml",
    [
        '<c r="B2"><f>2*2500</f><v /></c>',
        '<c r="B2" t="str"><f>2*2500</f></c>',
        '<c s="0" r="B2"><f t="shared" si="0"/><v></v></c>',
    ],
)
def test_formula_without_a_cached_value_is_refused_with_its_cell(cell_xml):
    with pytest.raises(InvalidFileError) as refusal:
        parse_file(build_workbook_with_cell(cell_xml), "TRY")

    [error] = refusal.value.response.field_errors
    assert (error.code, error.params) == ("import_formula_not_calculated", {"cell": "B2"})


@pytest.mark.parametrize(
    ("cell_xml", "expected"),
    [
        ('<c r="B2"><f>2*2500</f><v>5000</v></c>', Decimal(5000)),
        ('<c r="B2" t="str"><f>IF(1,"",5)</f><v></v></c>', None),
        ('<c r="B2" s="0" t="str"><f aca="false">IF(1,"",5)</f><v/></c>', None),
        ('<c r="B2"><f t="shared" si="0"/><v>5000</v></c>', Decimal(5000)),
    ],
)
def test_formula_is_read_as_its_cached_value(cell_xml, expected):
    [row] = parse_file(build_workbook_with_cell(cell_xml), "TRY").rows

    assert row.values.get("monthly_ad_cap") == expected


@pytest.mark.parametrize(
    "content",
    [
        build_workbook([*HEADER, "Notes"], [*ROW, "=E2*12"]),
        build_workbook(["=TODAY()"], HEADER, ROW),
        build_workbook(HEADER, ROW, other_sheet_rows=[["Total"], ["=SUM(Sheet!E:E)"]]),
    ],
    ids=["ignored_column", "above_the_header", "other_sheet"],
)
def test_uncalculated_formula_outside_the_imported_cells_is_ignored(content):
    assert [row.values for row in parse_file(content, "TRY").rows] == [EXPECTED_VALUES]


def test_unquoted_decimal_comma_is_not_read_as_two_cells():
    [error] = parse_file(b"Dealer,Latitude,Longitude\nOto,40,99,29,03", "TRY").errors

    assert (error.row, error.code) == (2, "import_extra_cells")


def test_cap_in_another_currency_is_an_ignored_column():
    parsed_file = parse_file(build_csv(["Bayi", "İl", "Limit (USD)"], ["Oto", "Van", 5]), "TRY")

    assert parsed_file.list_ignored_titles() == ["Limit (USD)"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Bayi;Bölge\nŞişli Oto;Marmara".encode("cp1254"), "import_not_utf8"),
        ("Dealer;Region\nOto;Ege".encode("utf-16"), "import_not_utf8"),
        ("Dealer;Region\nOto;Ege".encode("utf-16-le"), "import_not_utf8"),
        (b"", "import_header_missing"),
        (build_csv(ROW), "import_header_missing"),
        (build_csv(HEADER), "import_no_rows"),
        (build_csv([*HEADER, "Bayi"], ROW), "import_duplicate_column"),
        (build_csv(HEADER, ['"Oto', *ROW[1:]], ROW), "import_unclosed_quote"),
        (build_csv(HEADER, *[ROW] * 10_001), "import_too_many_rows"),
        (build_workbook(HEADER, ROW, other_sheet_rows=[HEADER, ROW]), "import_multiple_sheets"),
        (build_workbook(HEADER, ROW)[:900], "import_unsupported_file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "import_unsupported_file"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unreadable_file_is_refused_with_its_cause(content, code):
    assert get_refusal_code(content) == code


def test_xml_entity_is_not_expanded():
    name = "xl/worksheets/sheet1.xml"
    content = build_workbook(HEADER, ROW)
    xml = b'<!DOCTYPE a [<!ENTITY e "Ege">]>' + zipfile.ZipFile(io.BytesIO(content)).read(name)

    assert get_refusal_code(replace_part(content, name, xml)) == "import_unsupported_file"


def test_long_sheet_is_refused_before_it_is_parsed():
    malformed_xml = b"<row><c><v>1</v></c></row>" * 15_000
    content = replace_part(build_workbook(HEADER), "xl/worksheets/sheet1.xml", malformed_xml)

    assert get_refusal_code(content) == "import_too_many_rows"


@pytest.mark.parametrize(
    ("name", "fragment", "count"),
    [
        ("xl/worksheets/sheet1.xml", b" ", 60_000_000),
        ("xl/worksheets/sheet1.xml", b"<c/>", 2_000_000),
        ("xl/styles.xml", b"<xf/>", 500_000),
    ],
)
def test_expanding_workbook_is_refused_in_bounded_memory(name, fragment, count):
    content = replace_part(build_workbook(HEADER, ROW), name, b"<a>" + fragment * count + b"</a>")
    tracemalloc.start()

    code = get_refusal_code(content)

    peak_bytes = tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()
    assert code == "import_workbook_too_large"
    assert peak_bytes < 30_000_000
