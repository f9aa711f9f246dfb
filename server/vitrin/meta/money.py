"""Meta takes budgets as integers in the minor unit of the ad account's currency."""

from decimal import Decimal

# Meta's own list, which differs from ISO 4217.
WHOLE_UNIT_CURRENCIES = frozenset(
    {"CLP", "COP", "CRC", "HUF", "IDR", "ISK", "JPY", "KRW", "PYG", "TWD", "VND"}
)


def get_smallest_unit(currency: str) -> Decimal:
    return Decimal(1) if currency in WHOLE_UNIT_CURRENCIES else Decimal("0.01")


def to_minor_units(amount: Decimal, currency: str) -> int:
    """Round down, so that Meta never holds more than `amount`."""
    return int(amount // get_smallest_unit(currency))


def from_minor_units(unit_count: int, currency: str) -> Decimal:
    return unit_count * get_smallest_unit(currency)
