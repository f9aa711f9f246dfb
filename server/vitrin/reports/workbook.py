import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet

from vitrin.metrics.schemas import EngagementMetrics
from vitrin.organizations.models import Language
from vitrin.reports.document import ReportDocument
from vitrin.reports.texts import MISSING_VALUE, NOTE_KEYS, TOTAL_NAMES, Translator

POST_METRIC_NAMES = ("reach", "impressions", "engagements", "engagement_rate")
AD_METRIC_NAMES = ("reach", "impressions", "clicks", "spend")
TEXT_COLUMNS = {"metric", "region", "dealer", "post", "format", "ad", "objective"}
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="CD0100")
RIGHT_ALIGNMENT = Alignment(horizontal="right")
LEFT_ALIGNMENT = Alignment(horizontal="left")
COLUMN_WIDTHS = {"post": 56, "ad": 56, "dealer": 32, "region": 22, "metric": 24}
DEFAULT_COLUMN_WIDTH = 20
DATE_FORMATS = {Language.TURKISH: "dd.mm.yyyy", Language.ENGLISH: "d mmm yyyy"}
# openpyxl's own pattern lacks the two noncharacters, which make the file unreadable.
NON_XML_CHARACTERS = re.compile(rf"{ILLEGAL_CHARACTERS_RE.pattern}|[\ufffe\uffff]")

# A value with its Excel number format, or a text, or a date.
CellValue = tuple[int | Decimal | None, str] | str | date


class WorkbookWriter:
    """Streams rows to disk, so that memory does not grow with the size of a sheet."""

    def __init__(self, translator: Translator) -> None:
        self.translator = translator
        self.workbook = Workbook(write_only=True)
        self.date_format = DATE_FORMATS[translator.language]
        self.number_formats = {
            "engagement_rate": "0.0%",
            "spend": f'"{translator.currency_symbol}"#,##0.00',
        }

    def list_metrics(
        self, totals: EngagementMetrics, names: Sequence[str] = TOTAL_NAMES
    ) -> list[CellValue]:
        values: list[CellValue] = []
        for name in names:
            value = getattr(totals, name)
            if name == "engagement_rate" and value is not None:
                value /= 100
            values.append((value, self.number_formats.get(name, "#,##0")))
        return values

    def build_cell(self, sheet: WriteOnlyWorksheet, content: CellValue) -> Cell:
        cell = WriteOnlyCell(sheet)
        if isinstance(content, str):
            cell.value = NON_XML_CHARACTERS.sub(" ", content)
            # openpyxl stores a text that starts with "=" as a formula.
            cell.data_type = "s"
        elif isinstance(content, date):
            cell.value = content
            has_time = isinstance(content, datetime)
            cell.number_format = f"{self.date_format} hh:mm" if has_time else self.date_format
        elif content[0] is None:
            cell.value = MISSING_VALUE
            cell.alignment = RIGHT_ALIGNMENT
        else:
            cell.value, cell.number_format = content
        return cell

    def add_sheet(
        self, title_key: str, column_keys: Sequence[str], rows: Iterable[Sequence[CellValue]]
    ) -> None:
        sheet = self.workbook.create_sheet(self.translator.get_text(title_key))
        sheet.freeze_panes = "B2"
        header = []
        for index, key in enumerate(column_keys, start=1):
            width = COLUMN_WIDTHS.get(key, DEFAULT_COLUMN_WIDTH)
            sheet.column_dimensions[get_column_letter(index)].width = width
            cell = self.build_cell(sheet, self.translator.get_text(key))
            cell.font, cell.fill = HEADER_FONT, HEADER_FILL
            cell.alignment = LEFT_ALIGNMENT if key in TEXT_COLUMNS else RIGHT_ALIGNMENT
            header.append(cell)
        sheet.append(header)
        for row in rows:
            sheet.append([self.build_cell(sheet, content) for content in row])


def list_summary_rows(writer: WorkbookWriter, document: ReportDocument) -> list[list[CellValue]]:
    get_text, report = writer.translator.get_text, document.report
    current, previous = map(writer.list_metrics, (report.totals, report.previous_totals))
    labels = [get_text(name) for name in TOTAL_NAMES]
    notes: list[list[CellValue]] = [[get_text(key)] for key in NOTE_KEYS]
    return [
        *(list(row) for row in zip(labels, current, previous, strict=True)),
        [],
        [get_text("start_date"), report.period.start_date, report.previous_period.start_date],
        [get_text("end_date"), report.period.end_date, report.previous_period.end_date],
        [get_text("generated"), document.generated_at],
        [get_text("scope"), report.scope_name],
        [],
        *notes,
    ]


def write_workbook(document: ReportDocument, path: Path) -> None:
    translator = Translator(document.language, document.currency)
    writer = WorkbookWriter(translator)
    list_metrics, get_text = writer.list_metrics, translator.get_text

    writer.add_sheet(
        "summary", ["metric", "period", "previous_period"], list_summary_rows(writer, document)
    )
    writer.add_sheet(
        "daily",
        ["date", *TOTAL_NAMES],
        ([day.start_date, *list_metrics(totals)] for day, totals in document.days.items()),
    )
    if document.is_consolidated:
        writer.add_sheet(
            "regions",
            ["region", *TOTAL_NAMES],
            ([entry.name, *list_metrics(entry.totals)] for entry in document.regions),
        )
    writer.add_sheet(
        "dealers",
        ["dealer", "region", *TOTAL_NAMES],
        (
            [translator.get_entry_name(entry), entry.region_name or "", *list_metrics(entry.totals)]
            for entry in document.dealers
        ),
    )
    writer.add_sheet(
        "top_posts",
        ["post", "dealer", "format", "date", *POST_METRIC_NAMES],
        (
            [
                translator.get_post_title(post),
                post.content.dealer.name,
                get_text(post.content.format),
                post.published_date,
                *list_metrics(post.metrics, POST_METRIC_NAMES),
            ]
            for post in document.report.top_posts
        ),
    )
    writer.add_sheet(
        "ads",
        ["ad", "dealer", "objective", "start_date", "end_date", *AD_METRIC_NAMES],
        (
            [
                ad.title or get_text("untitled"),
                ad.dealer_name,
                get_text(ad.objective),
                ad.start_date,
                ad.end_date,
                *list_metrics(ad.totals, AD_METRIC_NAMES),
            ]
            for ad in document.ads
        ),
    )
    writer.workbook.properties.title = get_text("title")
    writer.workbook.properties.creator = "Vitrin"
    writer.workbook.save(path)
