"""Dealer variables in the caption of a brand post, such as "{city}"."""

import re
from enum import StrEnum

from vitrin.organizations.models import Dealer


class DealerVariable(StrEnum):
    NAME = "name"
    CITY = "city"
    PHONE = "phone"
    WEBSITE = "website"


VARIABLE_PATTERN = re.compile(rf"\{{({'|'.join(DealerVariable)})\}}")
# Matches a complete "{word}", and otherwise an unbalanced brace with the word attached to it.
BRACE_PATTERN = re.compile(r"\{[^{}\n]{0,40}\}|\{\w{0,40}|\w{0,40}\}")


def get_variable_value(dealer: Dealer, variable: str) -> str:
    return (getattr(dealer, DealerVariable(variable)) or "").strip()


def find_invalid_variable(template: str) -> str | None:
    """Return the first use of a brace that is not a variable, such as "{cty}" or "{city"."""
    matches = BRACE_PATTERN.findall(template)
    return next((match for match in matches if not VARIABLE_PATTERN.fullmatch(match)), None)


def list_variables(template: str) -> list[str]:
    return list(dict.fromkeys(VARIABLE_PATTERN.findall(template)))


def mask_variables(template: str) -> str:
    """Replace each variable with one punctuation mark, which is as long as the shortest value."""
    return VARIABLE_PATTERN.sub("·", template)


def find_missing_variable(template: str, dealer: Dealer) -> str | None:
    variables = list_variables(template)
    return next((name for name in variables if not get_variable_value(dealer, name)), None)


def render_caption(template: str, dealer: Dealer) -> str:
    """Substitute in one pass, so that a dealer's value is never itself expanded."""
    return VARIABLE_PATTERN.sub(lambda match: get_variable_value(dealer, match[1]), template)
