from functools import cache
from pathlib import Path
from unicodedata import normalize
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

REGULAR_FONT = "Inter_400Regular"
STRONG_FONT = "Inter_600SemiBold"

PRIMARY_COLOR = HexColor("#CD0100")
TINT_COLOR = HexColor("#FAE6E6")
TEXT_COLOR = HexColor("#1F2023")
SECONDARY_COLOR = HexColor("#666A70")
BORDER_COLOR = HexColor("#E5E5E5")
BACKGROUND_COLOR = HexColor("#F7F7F8")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 44
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=8.5, leading=12, textColor=TEXT_COLOR)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=11, textColor=SECONDARY_COLOR)
RIGHT_CAPTION = ParagraphStyle("right_caption", CAPTION, alignment=TA_RIGHT)
SUBTITLE = ParagraphStyle("subtitle", CAPTION, fontSize=11, leading=16, spaceAfter=14)
STRONG = ParagraphStyle("strong", BODY, fontName=STRONG_FONT)
FIGURE = ParagraphStyle("figure", STRONG, fontSize=16, leading=22)
TITLE = ParagraphStyle("title", STRONG, fontSize=24, leading=30)
HEADING = ParagraphStyle("heading", STRONG, fontSize=13, leading=18, spaceBefore=18, spaceAfter=6)


@cache
def register_fonts() -> frozenset[int]:
    """Return the code points that Inter can draw."""
    directory = Path(__file__).with_name("fonts")
    fonts = [TTFont(name, directory / f"{name}.ttf") for name in (REGULAR_FONT, STRONG_FONT)]
    for font in fonts:
        registerFont(font)
    return frozenset(fonts[0].face.charToGlyph)


def remove_unprintable(text: str) -> str:
    """Inter has no emoji, which would print as boxes."""
    code_points = register_fonts()
    characters = (
        character if ord(character) in code_points and character.isprintable() else " "
        for character in normalize("NFC", text)
    )
    return " ".join("".join(characters).split())


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """A Paragraph parses markup, so `text` is escaped."""
    return Paragraph(escape(remove_unprintable(text)), style)
