"""Ads in every state for the first dealer, and one running ad for most of the others."""

from decimal import Decimal
from itertools import cycle

from dev.seed.ads import AdSeed, seed_ads
from dev.seed.network import SeededNetwork
from dev.seed.step_10_content import CAPTIONS, UNCONNECTED_DEALER
from vitrin.ads.models import AdObjective, AdProblemCode, AdState
from vitrin.core.clock import get_current_time
from vitrin.organizations.models import Dealer

# Share of the cap that each dealer's ad commits.
CAP_SHARES = ("0.35", "0.94", "0.5", "0.62", "0.28")
DAY_COUNT, ELAPSED_DAY_COUNT = 20, 10


def plan_ad(artwork: str, state: AdState, daily_budget: int, **values: object) -> AdSeed:
    defaults = {"text": CAPTIONS[artwork], "artwork": artwork, "daily_budget": daily_budget}
    return AdSeed.model_validate(defaults | {"state": state} | values)


def plan_showcase() -> list[AdSeed]:
    leads, engagement = AdObjective.LEADS, AdObjective.ENGAGEMENT
    return [
        plan_ad(
            "suv-launch",
            AdState.ACTIVE,
            500,
            objective=leads,
            day_count=18,
            elapsed_day_count=8,
            spend=4350,
        ),
        plan_ad(
            "winter-service",
            AdState.PAUSED,
            200,
            radius_km=8,
            day_count=18,
            elapsed_day_count=9,
            spend=1800,
        ),
        plan_ad("test-drive", AdState.PENDING, 150, objective=engagement, day_count=7),
        plan_ad(
            "hybrid-range",
            AdState.FAILED,
            120,
            objective=leads,
            elapsed_day_count=1,
            problem_code=AdProblemCode.LEAD_TERMS_REQUIRED,
        ),
        plan_ad(
            "trade-in",
            AdState.DRAFT,
            400,
            radius_km=60,
            elapsed_day_count=3,
            problem_code=AdProblemCode.REJECTED,
            problem_message="Yarıçap komşu bayinin bölgesine giriyor, lütfen 20 km yapın.",
        ),
        plan_ad(
            "delivery-day",
            AdState.COMPLETED,
            250,
            objective=engagement,
            day_count=14,
            elapsed_day_count=45,
            spend=3480,
        ),
    ]


def plan_running_ad(dealer: Dealer, artwork: str, cap_share: str) -> AdSeed:
    daily_budget = int(dealer.monthly_ad_cap * Decimal(cap_share) / DAY_COUNT)
    # Spend from last month would not count, and no dealer would be near its cap.
    elapsed_day_count = min(ELAPSED_DAY_COUNT, get_current_time().day - 1)
    return plan_ad(
        artwork,
        AdState.ACTIVE,
        daily_budget,
        day_count=DAY_COUNT,
        elapsed_day_count=elapsed_day_count,
        spend=daily_budget * elapsed_day_count,
    )


def seed_step(network: SeededNetwork) -> None:
    showcase_dealer, *other_dealers = network.dealers
    plans = [(showcase_dealer, seed) for seed in plan_showcase()]
    plans += [
        (dealer, plan_running_ad(dealer, artwork, cap_share))
        for dealer, artwork, cap_share in zip(other_dealers, cycle(CAPTIONS), cycle(CAP_SHARES))
        if dealer.name != UNCONNECTED_DEALER
    ]
    seed_ads(plans)
