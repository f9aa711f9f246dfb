import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrin.brand_rules.matching import find_banned_words


def list_highlights(caption, *banned_words):
    """Slice by UTF-16 offsets, as the app does."""
    code_units = caption.encode("utf-16-le")
    return [
        code_units[match.start * 2 : match.end * 2].decode("utf-16-le")
        for match in find_banned_words(caption, banned_words)
    ]


def test_offsets_count_utf16_code_units():
    [match] = find_banned_words("🚗 İNDİRİM", ["indirim"])

    assert (match.banned_word, match.start, match.end) == ("indirim", 3, 10)


@pytest.mark.parametrize(
    ("banned_word", "caption", "expected"),
    [
        ("ucuz*", "Ucuzluk başladı", "Ucuzluk"),
        ("ucuz*", "Çok ucuz!", "ucuz"),
        ("bedava", "#BEDAVA", "BEDAVA"),
        ("bedava", "#bedava_kahve", "bedava"),
        ("bedava", "❤️bedava™", "bedava"),
        ("bedava", "be\u200bdava", "be\u200bdava"),
        ("bedava", "𝐛𝐞𝐝𝐚𝐯𝐚", "𝐛𝐞𝐝𝐚𝐯𝐚"),
        ("bedava", "'bedava'", "bedava"),
        ("rakip", "Rakip'ten iyi", "Rakip"),
        ("rakip", "Rakip’ten iyi", "Rakip"),
        ("garanti kredi", "Garanti\n  KREDİ", "Garanti\n  KREDİ"),
        ("garanti kredi", "#GarantiKredi", "GarantiKredi"),
        ("indirim", "INDIRIM", "INDIRIM"),
        ("sıfır", "SIFIR", "SIFIR"),
        ("SIFIR", "sıfır", "sıfır"),
        ("İNDİRİM", "indirim", "indirim"),
        ("%0 (faiz)", "Şimdi %0 (faiz)", "%0 (faiz)"),
    ],
)
def test_match_covers_exactly_the_word(banned_word, caption, expected):
    assert list_highlights(caption, banned_word) == [expected]


@pytest.mark.parametrize(
    ("banned_word", "caption"),
    [
        ("kar", "kart ve karar"),
        ("kar", "Ankara"),
        ("sık", "sik"),
        ("kir", "kır"),
        ("şok", "sok"),
        ("un", "Ford'un"),
        ("a.c", "abc"),
        ("*", "her şey"),
        (" ", "her şey"),
    ],
)
def test_different_word_does_not_match(banned_word, caption):
    assert list_highlights(caption, banned_word) == []


@pytest.mark.parametrize(("rule_form", "caption_form"), [("NFC", "NFD"), ("NFD", "NFC")])
def test_unicode_composition_is_ignored(rule_form, caption_form):
    word = unicodedata.normalize(caption_form, "ÇEKİLİŞ")

    assert list_highlights(f"Büyük {word}!", unicodedata.normalize(rule_form, "çekiliş")) == [word]


def test_matches_are_in_text_order():
    highlights = list_highlights("ucuz, bedava, UCUZ", "bedava", "ucuz", "ucuz")

    assert highlights == ["ucuz", "bedava", "UCUZ"]


@given(prefix=st.text(), suffix=st.text())
def test_surrounding_text_does_not_shift_the_highlight(prefix, suffix):
    assert "İNDİRİM" in list_highlights(f"{prefix}\nİNDİRİM\n{suffix}", "indirim")
