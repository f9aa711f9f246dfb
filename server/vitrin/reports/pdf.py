from collections.abc import Sequence
from decimal import Decimal
from functools import partial
from pathlib import Path
from threading import Lock
from typing import Any

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    KeepTogether,
    PageTemplate,
    Table,
)

from vitrin.metrics.schemas import EngagementMetrics
from vitrin.reports import pdf_style as style
from vitrin.reports.document import ReportDocument
from vitrin.reports.pdf_charts import build_chart
from vitrin.reports.pdf_style import build_paragraph
from vitrin.reports.schemas import RankingEntry, Report
from vitrin.reports.texts import NOTE_KEYS, Translator

HEADLINE_NAMES = ("reach", "engagement_rate", "spend")
DETAIL_NAMES = ("impressions", "engagements", "clicks")
RANKING_NAMES = ("reach", "engagements", "engagement_rate", "spend")
POST_NAMES = ("reach", "engagements", "engagement_rate")
RANK_WIDTH = 32
METRIC_WIDTH = 80
MIN_SECTION_HEIGHT = 130
HEADER_HEIGHT = 84
FOOTER_HEIGHT = 54

# ReportLab's registered fonts keep a read position, so threads cannot render concurrently.
render_lock = Lock()


def format_change(translator: Translator, name: str, change: Decimal) -> str:
    sign = "+" if change > 0 else "−" if change < 0 else ""
    if name == "engagement_rate":
        points = translator.format_number(abs(change), "0.0")
        return f"{sign}{points} {translator.get_text('points')}"
    return sign + translator.format_percent(abs(change))


def build_tile(report: Report, name: str, translator: Translator) -> list[Flowable]:
    previous = translator.format_metric(name, getattr(report.previous_totals, name))
    change = getattr(report.changes, name) if name in HEADLINE_NAMES else None
    label = translator.get_text(name)
    if change is not None:
        label += f" · {format_change(translator, name, change)}"
    return [
        build_paragraph(label),
        build_paragraph(translator.format_metric(name, getattr(report.totals, name)), style.FIGURE),
        build_paragraph(f"{translator.get_text('previous_period')}: {previous}", style.CAPTION),
    ]


def build_summary(report: Report, translator: Translator) -> Table:
    tiles = [
        [build_tile(report, name, translator) for name in names]
        for names in (HEADLINE_NAMES, DETAIL_NAMES)
    ]
    commands: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), style.REGULAR_FONT),
        ("BACKGROUND", (0, 0), (-1, -1), style.BACKGROUND_COLOR),
        ("INNERGRID", (0, 0), (-1, -1), 5, "white"),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 13),
        ("TOPPADDING", (0, 0), (-1, -1), 11),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 11),
    ]
    return Table(tiles, style.CONTENT_WIDTH / len(HEADLINE_NAMES), style=commands)


def list_cells(
    metrics: EngagementMetrics, names: Sequence[str], translator: Translator
) -> list[str]:
    return [translator.format_metric(name, getattr(metrics, name)) for name in names]


def build_section(
    keys: tuple[str, str],
    metric_names: Sequence[str],
    rows: list[list[Any]],
    translator: Translator,
    extra_commands: Sequence[Any] = (),
) -> list[Flowable]:
    """`keys` name the section and its first column. A row is a rank, a name and the metrics."""
    title, name_header = map(translator.get_text, keys)
    header = [
        "",
        build_paragraph(name_header, style.CAPTION),
        *(build_paragraph(translator.get_text(name), style.RIGHT_CAPTION) for name in metric_names),
    ]
    metric_widths = [METRIC_WIDTH + (12 if name == "spend" else 0) for name in metric_names]
    name_width = style.CONTENT_WIDTH - RANK_WIDTH - sum(metric_widths)
    commands: list[Any] = [
        ("FONT", (0, 0), (-1, -1), style.REGULAR_FONT, style.BODY.fontSize),
        ("TEXTCOLOR", (0, 0), (0, -1), style.SECONDARY_COLOR),
        ("BACKGROUND", (0, 0), (-1, 0), style.BACKGROUND_COLOR),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, style.BORDER_COLOR),
        ("ALIGN", (2, 0), (-1, -1), "RIGHT"),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        *extra_commands,
    ]
    widths = [RANK_WIDTH, name_width, *metric_widths]
    table = Table([header, *rows], widths, repeatRows=1, style=commands)
    return [CondPageBreak(MIN_SECTION_HEIGHT), build_paragraph(title, style.HEADING), table]


def build_ranking(
    keys: tuple[str, str], entries: list[RankingEntry], report: Report, translator: Translator
) -> list[Flowable]:
    rows: list[list[Any]] = [
        [
            entry.rank,
            build_paragraph(
                " · ".join(filter(None, (translator.get_entry_name(entry), entry.region_name)))
            ),
            *list_cells(entry.totals, RANKING_NAMES, translator),
        ]
        for entry in entries
    ]
    total_label = build_paragraph(translator.get_text("total"), style.STRONG)
    rows.append(["", total_label, *list_cells(report.totals, RANKING_NAMES, translator)])
    bold_total = ("FONTNAME", (0, len(rows)), (-1, len(rows)), style.STRONG_FONT)
    return build_section(keys, RANKING_NAMES, rows, translator, [bold_total])


def build_top_posts(document: ReportDocument, translator: Translator) -> list[Flowable]:
    rows = []
    for rank, post in enumerate(document.report.top_posts, start=1):
        details = [
            translator.get_text(post.content.format),
            translator.format_date(post.published_date),
        ]
        if document.is_consolidated:
            details.insert(0, post.content.dealer.name)
        name = [
            build_paragraph(translator.get_post_title(post)),
            build_paragraph(" · ".join(details), style.CAPTION),
        ]
        rows.append([rank, name, *list_cells(post.metrics, POST_NAMES, translator)])
    return build_section(("top_posts", "post"), POST_NAMES, rows, translator)


def build_story(document: ReportDocument, translator: Translator) -> list[Flowable]:
    report, get_text = document.report, translator.get_text
    periods = (
        f"{translator.format_period(report.period)} · "
        f"{get_text('previous_period')}: {translator.format_period(report.previous_period)}"
    )
    story: list[Flowable] = [
        build_paragraph(report.scope_name, style.TITLE),
        build_paragraph(periods, style.SUBTITLE),
        build_summary(report, translator),
    ]
    if not report.has_activity:
        return [*story, build_paragraph(get_text("no_activity"), style.HEADING)]
    story += [
        build_chart(report, name, translator)
        for name in HEADLINE_NAMES
        if getattr(report.totals, name) is not None
    ]
    if report.ends_with_partial_bucket:
        story.append(build_paragraph(get_text("partial_note"), style.RIGHT_CAPTION))
    if len(document.regions) > 1:
        story += build_ranking(("regions", "region"), document.regions, report, translator)
    if document.is_consolidated:
        story += build_ranking(("dealers", "dealer"), document.dealers, report, translator)
    if report.top_posts:
        story += build_top_posts(document, translator)
    notes = [build_paragraph(get_text(key), style.CAPTION) for key in NOTE_KEYS]
    return [*story, KeepTogether([build_paragraph(get_text("notes_title"), style.HEADING), *notes])]


def draw_page_frame(
    document: ReportDocument, translator: Translator, canvas: Canvas, _: BaseDocTemplate
) -> None:
    left, right = style.MARGIN, style.PAGE_WIDTH - style.MARGIN
    header_y, footer_y = style.PAGE_HEIGHT - 48, 30
    get_text, generated_at = translator.get_text, document.generated_at
    canvas.saveState()
    canvas.setFillColor(style.PRIMARY_COLOR)
    canvas.rect(0, style.PAGE_HEIGHT - 8, style.PAGE_WIDTH, 8, stroke=0, fill=1)
    canvas.setFont(style.STRONG_FONT, 12)
    canvas.drawString(left, header_y, get_text("title"))
    canvas.setFillColor(style.SECONDARY_COLOR)
    canvas.setFont(style.REGULAR_FONT, 8)
    canvas.drawRightString(right, header_y, style.remove_unprintable(document.organization_name))
    timestamp = f"{translator.format_date(generated_at.date())} {generated_at:%H:%M}"
    canvas.drawString(left, footer_y, f"Vitrin · {get_text('generated')}: {timestamp}")
    canvas.drawRightString(right, footer_y, f"{get_text('page')} {canvas.getPageNumber()}")
    canvas.setStrokeColor(style.BORDER_COLOR)
    canvas.setLineWidth(0.5)
    canvas.line(left, header_y - 12, right, header_y - 12)
    canvas.restoreState()


def write_pdf(document: ReportDocument, path: Path) -> None:
    translator = Translator(document.language, document.currency)
    content_height = style.PAGE_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT
    frame = Frame(style.MARGIN, FOOTER_HEIGHT, style.CONTENT_WIDTH, content_height, 0, 0, 0, 0)
    page = PageTemplate(frames=[frame], onPage=partial(draw_page_frame, document, translator))
    template = BaseDocTemplate(
        str(path),
        pagesize=A4,
        pageTemplates=[page],
        title=f"{translator.get_text('title')}: {document.report.scope_name}",
        author=document.organization_name,
        creator="Vitrin",
        lang=document.language,
        initialFontName=style.REGULAR_FONT,
    )
    with render_lock:
        style.register_fonts()
        template.build(build_story(document, translator))
