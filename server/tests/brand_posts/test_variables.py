import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from vitrin.brand_posts.variables import (
    find_invalid_variable,
    find_missing_variable,
    render_caption,
)
from vitrin.organizations.models import Dealer


def test_every_variable_is_substituted():
    dealer = Dealer(name="Gebze Plaza", city="Kocaeli", phone="444 0 444", website="gebze.example")

    caption = render_caption("{name}|{city}|{phone}|{website}|{name}", dealer)

    assert caption == "Gebze Plaza|Kocaeli|444 0 444|gebze.example|Gebze Plaza"


def test_dealer_value_is_not_expanded():
    dealer = Dealer(name=r"{city} \1 Oto", city="Bursa")

    assert render_caption("{name} {city}", dealer) == r"{city} \1 Oto Bursa"


@pytest.mark.parametrize("phone", [None, "", "  "])
def test_blank_value_is_missing(phone):
    assert find_missing_variable("{name} {phone}", Dealer(name="Oto", phone=phone)) == "phone"


@pytest.mark.parametrize("text", ["{cty}", "{City}", "{ city }", "{city", "city}", "{}", "{id}"])
def test_malformed_variable_is_reported(text):
    assert find_invalid_variable(f"{{name}} {text} bekliyor") == text


@settings(derandomize=True, max_examples=300)
@given(st.lists(st.sampled_from(["{", "}", "name", "{name}", "{city}", " ", "\n", "x" * 45])))
def test_valid_template_renders_without_braces(parts):
    template = "".join(parts)

    caption = render_caption(template, Dealer(name="Oto", city="Bursa"))

    assert (find_invalid_variable(template) is None) == set(caption).isdisjoint("{}")
