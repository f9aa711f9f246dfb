"""Finds banned words in a text. Runs no query."""

import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import regex

from vitrin.core.schemas import Schema

WILDCARD = "*"
WORD_CHARACTER = r"[\p{L}\p{N}\p{Mn}]"
# Text after "letter + apostrophe" is a Turkish suffix, not a word.
WORD_START = rf"(?<!{WORD_CHARACTER}'?)"
GRAPHEME = regex.compile(r"\X")
INVISIBLE_CHARACTERS = regex.compile(r"[\p{Cf}\p{Variation_Selector}]")
# Upper-case "I" survives folding: it is "ı" on a Turkish keyboard and "i" on an English one.
LETTER_PATTERNS = {"I": "[Iiı]", "i": "[Ii]", "ı": "[Iı]"}


class BannedWordMatch(Schema):
    banned_word: str
    # UTF-16 offsets, as JavaScript indexes a string. `end` is exclusive.
    start: int
    end: int


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le", "surrogatepass")) // 2


@lru_cache(maxsize=4096)
def fold_grapheme(grapheme: str) -> str:
    """Remove case, composition differences, invisible characters and letter styles such as bold."""
    visible = INVISIBLE_CHARACTERS.sub("", grapheme)
    composed = unicodedata.normalize("NFKC" if visible[:1].isalpha() else "NFC", visible)
    if composed == "I":
        return composed
    return composed.casefold().replace("i\N{COMBINING DOT ABOVE}", "i").replace("’", "'")


def fold_graphemes(graphemes: list[str]) -> str:
    return "".join(map(fold_grapheme, graphemes))


def list_source_spans(graphemes: list[str]) -> list[tuple[int, int]]:
    """For each character of the folded text, the UTF-16 span of its grapheme."""
    spans: list[tuple[int, int]] = []
    start = 0
    for grapheme in graphemes:
        end = start + count_utf16_units(grapheme)
        spans += [(start, end)] * len(fold_grapheme(grapheme))
        start = end
    return spans


@lru_cache(maxsize=4096)
def compile_banned_word(banned_word: str) -> regex.Pattern[str] | None:
    """Return None if `banned_word` has no visible text."""
    folded = fold_graphemes(GRAPHEME.findall(banned_word.strip()))
    words = [
        "".join(LETTER_PATTERNS.get(character) or regex.escape(character) for character in word)
        for word in folded.rstrip(WILDCARD).split()
    ]
    if not words:
        return None
    phrase = r"[\s_]+".join(words)
    hashtag = "(?<=#)" + "".join(words)
    ending = f"{WORD_CHARACTER}*" if folded.endswith(WILDCARD) else f"(?!{WORD_CHARACTER})"
    return regex.compile(f"{WORD_START}(?:{phrase}|{hashtag}){ending}")


def find_banned_words(caption: str, banned_words: Iterable[str]) -> list[BannedWordMatch]:
    """Return every whole-word occurrence of `banned_words` in `caption`, in text order."""
    graphemes = GRAPHEME.findall(caption)
    folded = fold_graphemes(graphemes)
    occurrences = [
        (banned_word, *match.span())
        for banned_word in dict.fromkeys(banned_words)
        if (pattern := compile_banned_word(banned_word))
        for match in pattern.finditer(folded)
    ]
    # Most captions have no match, and their spans would cost more than the search.
    spans = list_source_spans(graphemes) if occurrences else []
    matches = [
        BannedWordMatch(banned_word=banned_word, start=spans[start][0], end=spans[end - 1][1])
        for banned_word, start, end in occurrences
    ]
    return sorted(matches, key=lambda match: (match.start, match.end))
