"""The workbook that an admin fills in: an empty table, and a sheet that explains its columns."""

import io

from openpyxl import Workbook
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from vitrin.imports.columns import COLUMNS, REQUIRED_DEALER_COLUMNS, ImportColumn
from vitrin.imports.limits import MAX_ROW_COUNT
from vitrin.organizations.models import Language

# Each pair is English, then Turkish.
TABLE_TITLE = ("Dealers", "Bayiler")
GUIDE_TITLE = ("Guide", "Açıklamalar")
GUIDE_HEADER = (("Column", "What to enter"), ("Sütun", "Ne yazılır"))
EXPLANATIONS = {
    ImportColumn.DEALER: (
        "A name that exists updates that dealer, and its empty cells keep their values. "
        "For another user, repeat the name on a new row.",
        "Bayi kayıtlıysa güncellenir; boş hücreler mevcut bilgiyi değiştirmez. "
        "Başka bir kullanıcı eklemek için bayi adını yeni bir satırda tekrarlayın.",
    ),
    ImportColumn.REGION: ("A new name creates a region.", "Kayıtlı olmayan bölge oluşturulur."),
    ImportColumn.CITY: ("Example: İstanbul", "Örnek: İstanbul"),
    ImportColumn.LATITUDE: ("The center of ad audiences: 40.99", "Reklam kitlesi merkezi: 40,99"),
    ImportColumn.LONGITUDE: ("The center of ad audiences: 29.03", "Reklam kitlesi merkezi: 29,03"),
    ImportColumn.MONTHLY_AD_CAP: (
        "Example: 20000. Enter 0 to allow no ads.",
        "Örnek: 20000. Reklam verilmeyecekse 0 yazın.",
    ),
    ImportColumn.REQUIRES_APPROVAL: ("Yes (default) or No", "Evet (varsayılan) veya Hayır"),
    ImportColumn.SECTOR: ("Automotive (default) or Retail", "Otomotiv (varsayılan) veya Perakende"),
    ImportColumn.TIMEZONE: (
        "Example: Europe/Istanbul. The default is your organization's.",
        "Örnek: Europe/Istanbul. Boşsa kuruluşunuzun saat dilimi kullanılır.",
    ),
    ImportColumn.PHONE: ("Example: +90 216 555 01 01", "Örnek: +90 216 555 01 01"),
    ImportColumn.WEBSITE: ("Example: www.example.com", "Örnek: www.example.com"),
    ImportColumn.USER_NAME: ("Required for a new user.", "Yeni kullanıcı için zorunludur."),
    ImportColumn.EMAIL: (
        "A new address receives an invitation.",
        "Yeni adreslere davet e-postası gönderilir.",
    ),
    ImportColumn.LANGUAGE: (
        "Türkçe or English. The default is your organization's.",
        "Türkçe veya English. Boşsa kuruluşunuzun dili kullanılır.",
    ),
}
REQUIRED_NOTE = ("Required for a new dealer.", "Yeni bayi için zorunludur.")
OPTIONS = {
    ImportColumn.REQUIRES_APPROVAL: ("Yes,No", "Evet,Hayır"),
    ImportColumn.SECTOR: ("Automotive,Retail", "Otomotiv,Perakende"),
    ImportColumn.LANGUAGE: ("Türkçe,English", "Türkçe,English"),
}
# Excel would turn a coordinate into a date, and drop the leading zero of a phone number.
TEXT_COLUMNS = (ImportColumn.LATITUDE, ImportColumn.LONGITUDE, ImportColumn.PHONE)
REQUIRED_COLUMNS = (ImportColumn.DEALER, *REQUIRED_DEALER_COLUMNS)


def get_pair_index(language: Language) -> int:
    return 1 if language == Language.TURKISH else 0


def get_marked_title(column: ImportColumn, language: Language) -> str:
    return COLUMNS[column].get_title(language) + (" *" if column in REQUIRED_COLUMNS else "")


def write_header(sheet: Worksheet, titles: list[str]) -> None:
    sheet.append(titles)
    sheet.freeze_panes = "B2"
    for cell in sheet[1]:
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor="CD0100")


def write_table(sheet: Worksheet, language: Language) -> None:
    write_header(sheet, [get_marked_title(column, language) for column in ImportColumn])
    for number, column in enumerate(ImportColumn, start=1):
        letter = get_column_letter(number)
        sheet.column_dimensions[letter].width = 22
        if column in TEXT_COLUMNS:
            sheet.column_dimensions[letter].number_format = "@"
        if column in OPTIONS:
            options = OPTIONS[column][get_pair_index(language)]
            validation = DataValidation(type="list", formula1=f'"{options}"', allow_blank=True)
            validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
            sheet.add_data_validation(validation)


def write_guide(sheet: Worksheet, language: Language) -> None:
    pair_index = get_pair_index(language)
    write_header(sheet, list(GUIDE_HEADER[pair_index]))
    for column in ImportColumn:
        note = f"{REQUIRED_NOTE[pair_index]} " if column in REQUIRED_COLUMNS else ""
        sheet.append([get_marked_title(column, language), note + EXPLANATIONS[column][pair_index]])
    sheet.column_dimensions["A"].width = 26
    sheet.column_dimensions["B"].width = 90
    for cell in sheet["B"]:
        cell.alignment = Alignment(wrap_text=True, vertical="top")


def build_template(language: Language) -> io.BytesIO:
    workbook = Workbook()
    table_sheet = workbook.worksheets[0]
    table_sheet.title = TABLE_TITLE[get_pair_index(language)]
    write_table(table_sheet, language)
    write_guide(workbook.create_sheet(GUIDE_TITLE[get_pair_index(language)]), language)
    content = io.BytesIO()
    workbook.save(content)
    content.seek(0)
    return content
