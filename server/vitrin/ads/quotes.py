"""Prices an ad and checks it against the cap. A caller that reserves holds the dealer's lock."""

from datetime import date
from decimal import Decimal

from vitrin.ads.budget import (
    MAX_DAY_COUNT,
    MIN_DAILY_BUDGET,
    calculate_end_date,
    calculate_total_budget,
    count_days,
    list_months,
)
from vitrin.ads.commitments import MONTH_END_MARGIN, get_commitment
from vitrin.ads.models import AdCampaign
from vitrin.ads.review import calculate_revised_total
from vitrin.ads.schemas import AdBudgetChoice, AdQuote
from vitrin.core.clock import get_local_date
from vitrin.core.errors import FieldError
from vitrin.meta.money import get_smallest_unit
from vitrin.organizations.models import Dealer


def calculate_available_budget(
    dealer: Dealer, start_date: date, end_date: date, ad: AdCampaign | None = None
) -> Decimal:
    """Return what every overlapped month can still reserve, ignoring the reservation of `ad`.

    The result is negative when a lowered cap is below the committed amount. A month that has
    ended sets no limit.
    """
    first_open_date = max(start_date, get_local_date(dealer.timezone) - MONTH_END_MARGIN)
    commitments = [
        get_commitment(dealer, month, excluded_ad_id=ad.id if ad else None)
        for month in list_months(first_open_date, end_date)
    ]
    return min(commitment.cap - commitment.committed for commitment in commitments)


def list_cap_errors(required: Decimal, available: Decimal) -> list[FieldError]:
    params = {"excess": f"{required - available:.2f}"}
    error = FieldError(field="dailyBudget", code="monthly_cap_exceeded", params=params)
    return [error] if required > available else []


def list_daily_budget_errors(dealer: Dealer, daily_budget: Decimal) -> list[FieldError]:
    if daily_budget < MIN_DAILY_BUDGET:
        params = {"limit": str(MIN_DAILY_BUDGET)}
        return [FieldError(field="dailyBudget", code="too_small", params=params)]
    if daily_budget % get_smallest_unit(dealer.organization.currency):
        return [FieldError(field="dailyBudget", code="whole_amount_required")]
    return []


def fit_daily_budget(dealer: Dealer, available: Decimal, day_count: int) -> Decimal | None:
    unit = get_smallest_unit(dealer.organization.currency)
    daily_budget = available // (unit * day_count) * unit
    return daily_budget if daily_budget >= MIN_DAILY_BUDGET else None


def find_largest_budget(
    dealer: Dealer, available: Decimal, start_date: date, end_date: date
) -> AdBudgetChoice | None:
    """Keep `end_date` if the minimum daily budget fits, and otherwise end earlier."""
    day_count = min(count_days(start_date, end_date), int(available // MIN_DAILY_BUDGET))
    daily_budget = fit_daily_budget(dealer, available, day_count) if day_count > 0 else None
    if daily_budget is None:
        return None
    end_date = calculate_end_date(start_date, day_count)
    return AdBudgetChoice(daily_budget=daily_budget, end_date=end_date)


def quote_new_ad(dealer: Dealer, daily_budget: Decimal, end_date: date) -> AdQuote:
    today = get_local_date(dealer.timezone)
    errors = list_daily_budget_errors(dealer, daily_budget)
    nearest_end_date = min(max(end_date, today), calculate_end_date(today, MAX_DAY_COUNT))
    if end_date != nearest_end_date:
        params = {"limit": MAX_DAY_COUNT}
        errors.append(FieldError(field="endDate", code="ad_end_date_invalid", params=params))
    total = calculate_total_budget(daily_budget, today, nearest_end_date)
    available = calculate_available_budget(dealer, today, nearest_end_date)
    cap_errors = list_cap_errors(total, available)
    return AdQuote(
        start_date=today,
        day_count=count_days(today, nearest_end_date),
        total_budget=total,
        left_after=max(available - total, Decimal(0)),
        requires_approval=dealer.requires_approval,
        field_errors=errors + cap_errors,
        largest_budget=(
            find_largest_budget(dealer, available, today, nearest_end_date) if cap_errors else None
        ),
    )


def quote_budget_change(ad: AdCampaign, daily_budget: Decimal) -> AdQuote:
    total = calculate_revised_total(ad, daily_budget)
    day_count = count_days(get_local_date(ad.dealer.timezone), ad.end_date)
    available = calculate_available_budget(ad.dealer, ad.start_date, ad.end_date, ad)
    is_increase = total > ad.total_budget
    cap_errors = list_cap_errors(total - ad.spend, available) if is_increase else []
    largest_amount = fit_daily_budget(ad.dealer, available, day_count) if cap_errors else None
    return AdQuote(
        start_date=ad.start_date,
        day_count=day_count,
        total_budget=total,
        left_after=max(available - (total - ad.spend), Decimal(0)),
        requires_approval=is_increase and ad.dealer.requires_approval,
        field_errors=list_daily_budget_errors(ad.dealer, daily_budget) + cap_errors,
        largest_budget=(
            AdBudgetChoice(daily_budget=largest_amount, end_date=ad.end_date)
            if largest_amount
            else None
        ),
    )
