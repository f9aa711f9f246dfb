from decimal import ROUND_HALF_UP, Decimal

ONE_DECIMAL = Decimal("0.1")


def calculate_percentage(part: int | Decimal, whole: int | Decimal) -> Decimal:
    return (Decimal(part) * 100 / whole).quantize(ONE_DECIMAL, ROUND_HALF_UP)


def calculate_engagement_rate(engagements: int | None, reach: int | None) -> Decimal | None:
    """Return a percentage with one decimal, or None if `reach` is 0 or a value is missing."""
    if engagements is None or not reach:
        return None
    return calculate_percentage(engagements, reach)


def calculate_change(
    current: int | Decimal | None, previous: int | Decimal | None
) -> Decimal | None:
    """Return the growth from `previous` to `current` in percent, or None without a baseline."""
    if current is None or not previous:
        return None
    return calculate_percentage(current - previous, previous)
