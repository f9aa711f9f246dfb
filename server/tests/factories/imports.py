import io

from openpyxl import Workbook

HEADER = ["Dealer", "Region", "Latitude", "Longitude", "Monthly ad cap", "User name", "Email"]
ROW = ["Bornova Oto", "Ege", 38.46, 27.21, 5000, "Elif Şahin", "elif@example.com"]


def build_csv(*rows, delimiter=";"):
    return "\r\n".join(delimiter.join(map(str, row)) for row in rows).encode()


def build_workbook(*rows, other_sheet_rows=()):
    workbook = Workbook()
    for sheet, sheet_rows in ((workbook.active, rows), (workbook.create_sheet(), other_sheet_rows)):
        for row in sheet_rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()
