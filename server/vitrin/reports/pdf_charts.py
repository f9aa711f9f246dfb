import math
from collections.abc import Callable, Sequence
from itertools import groupby
from typing import Literal

from reportlab.graphics.shapes import Circle, Drawing, Line, Polygon, PolyLine, String

from vitrin.reports import pdf_style as style
from vitrin.reports.periods import Bucket
from vitrin.reports.schemas import Report
from vitrin.reports.texts import Translator

HEIGHT = 152
PLOT_LEFT, PLOT_RIGHT = 58, style.CONTENT_WIDTH - 14
PLOT_BOTTOM, PLOT_TOP = 18, HEIGHT - 42
TITLE_Y = HEIGHT - 28
MAX_TICK_COUNT = 4
MAX_DATE_LABEL_COUNT = 8
DASH_PATTERN = [3, 2]

Point = tuple[float, float]


def list_ticks(maximum: float) -> list[float]:
    """Return round values from 0 to at least `maximum`."""
    minimum_step = max(maximum / MAX_TICK_COUNT, 1)
    magnitude = 10 ** math.floor(math.log10(minimum_step))
    step = next(m * magnitude for m in (1, 2, 5, 10) if m * magnitude >= minimum_step)
    return [index * step for index in range(max(math.ceil(maximum / step), 1) + 1)]


def build_label(x: float, y: float, text: str, anchor: Literal["start", "middle", "end"]) -> String:
    return String(
        x,
        y,
        text,
        fontName=style.REGULAR_FONT,
        fontSize=7.5,
        fillColor=style.SECONDARY_COLOR,
        textAnchor=anchor,
    )


def split_at_gaps(
    values: Sequence[float | None], calculate_point: Callable[[int, float], Point]
) -> list[list[Point]]:
    points = [
        None if value is None else calculate_point(i, float(value))
        for i, value in enumerate(values)
    ]
    return [
        [point for point in run if point] for is_drawn, run in groupby(points, bool) if is_drawn
    ]


def build_line(points: list[Point], *, is_previous: bool) -> PolyLine:
    return PolyLine(
        [coordinate for point in points for coordinate in point],
        strokeColor=style.SECONDARY_COLOR if is_previous else style.PRIMARY_COLOR,
        strokeWidth=0.7 if is_previous else 1.5,
        strokeDashArray=DASH_PATTERN if is_previous else [],
        strokeLineJoin=1,
    )


def add_heading(drawing: Drawing, title: str, translator: Translator) -> None:
    heading = build_label(0, TITLE_Y, title, "start")
    heading.fontName, heading.fontSize, heading.fillColor = style.STRONG_FONT, 11, style.TEXT_COLOR
    drawing.add(heading)
    for x, key in ((PLOT_RIGHT - 150, "period"), (PLOT_RIGHT - 70, "previous_period")):
        sample = [(x, TITLE_Y + 2.5), (x + 14, TITLE_Y + 2.5)]
        drawing.add(build_line(sample, is_previous=key == "previous_period"))
        drawing.add(build_label(x + 18, TITLE_Y, translator.get_text(key), "start"))


def format_tick(translator: Translator, metric_name: str, value: float) -> str:
    if metric_name == "spend":
        return translator.currency_symbol + translator.format_number(value)
    return translator.format_metric(metric_name, value)


def build_chart(report: Report, metric_name: str, translator: Translator) -> Drawing:
    current = [getattr(point.current, metric_name) for point in report.points]
    previous = [getattr(point.previous, metric_name) for point in report.points]
    ticks = list_ticks(float(max(value or 0 for value in current + previous)))

    def calculate_point(index: int, value: float) -> Point:
        fraction = index / (len(current) - 1) if len(current) > 1 else 0.5
        return (
            PLOT_LEFT + fraction * (PLOT_RIGHT - PLOT_LEFT),
            PLOT_BOTTOM + value / ticks[-1] * (PLOT_TOP - PLOT_BOTTOM),
        )

    drawing = Drawing(style.CONTENT_WIDTH, HEIGHT, initialFontName=style.REGULAR_FONT)
    title = f"{translator.get_text(metric_name)}, {translator.get_text(f'by_{report.bucket}')}"
    add_heading(drawing, title, translator)
    runs = split_at_gaps(current, calculate_point)
    for run in runs:
        outline = [(run[0][0], PLOT_BOTTOM), *run, (run[-1][0], PLOT_BOTTOM)]
        coordinates = [coordinate for point in outline for coordinate in point]
        drawing.add(Polygon(coordinates, fillColor=style.TINT_COLOR, strokeColor=None))
    for tick in ticks:
        _, y = calculate_point(0, tick)
        drawing.add(
            Line(PLOT_LEFT, y, PLOT_RIGHT, y, strokeColor=style.BORDER_COLOR, strokeWidth=0.5)
        )
        label = format_tick(translator, metric_name, tick)
        drawing.add(build_label(PLOT_LEFT - 6, y - 2.5, label, "end"))
    date_pattern = "MMM y" if report.bucket == Bucket.MONTH else "d MMM"
    for index in range(0, len(current), math.ceil(len(current) / MAX_DATE_LABEL_COUNT)):
        label = translator.format_date(report.points[index].start_date, date_pattern)
        drawing.add(build_label(calculate_point(index, 0)[0], PLOT_BOTTOM - 13, label, "middle"))
    for run in split_at_gaps(previous, calculate_point):
        drawing.add(build_line(run, is_previous=True))
    for run in runs:
        if len(run) == 1:
            drawing.add(Circle(*run[0], 2, fillColor=style.PRIMARY_COLOR, strokeColor=None))
        else:
            drawing.add(build_line(run, is_previous=False))
    return drawing
