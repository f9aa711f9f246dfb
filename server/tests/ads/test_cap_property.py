"""Random sequences of actions, across month ends and with faults at Meta."""

import random
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from dev.fake_meta.faults import Fault, fault_random
from tests.factories.ads import decide_ad
from tests.factories.meta_ads import sum_meta_spend_by_month
from vitrin.ads.commitments import get_commitment
from vitrin.ads.models import OPEN_STATES, RUNNING_STATES, AdCampaign, AdState
from vitrin.ads.summaries import can_retry
from vitrin.approvals.models import Decision
from vitrin.core.database import db
from vitrin.core.errors import ApiError

MONTHS = [date(2027, month, 1) for month in (1, 2, 3, 4)]
STEP_COUNT = 40
ACTION_WEIGHTS = {"submit": 3, "edit": 4, "decide": 8, "spend": 4}
# The ads to which an action applies. Other actions need no ad.
AD_FILTERS = {
    "edit": lambda ad: ad.state in RUNNING_STATES,
    "decide": lambda ad: ad.state == AdState.PENDING or ad.requested_total_budget,
    "pause": lambda ad: ad.state == AdState.ACTIVE,
    "resume": lambda ad: ad.state == AdState.PAUSED,
    "end": lambda ad: ad.state in OPEN_STATES,
    "retry": can_retry,
}


def choose_action(generator, ads):
    candidates = {action: list(filter(accepts, ads)) for action, accepts in AD_FILTERS.items()}
    actions = ["submit", "spend", "fault", *filter(candidates.get, candidates)]
    [action] = generator.choices(actions, [ACTION_WEIGHTS.get(name, 1) for name in actions])
    return action, generator.choice(candidates.get(action, [None]))


def attempt_decision(ad, decision):
    try:
        decide_ad(ad, decision)
    except ApiError:
        db.session.rollback()


@pytest.mark.parametrize("seed", range(4))
def test_no_month_exceeds_an_unchanged_cap(
    seed, ad_clock, advertiser, dealer_user, sign_in, build_ad_body, sync_ads, fake_meta
):
    generator = random.Random(seed)
    fault_random.seed(seed)
    ad_clock.move_to(datetime(2027, 1, 24, 9, tzinfo=UTC))
    client = sign_in(dealer_user)
    client.post("/ads", json=build_ad_body(14, text="Reklam 000"))
    sync_ads()
    advertiser.requires_approval = seed % 2 == 0
    peak_committed = 0

    for _ in range(STEP_COUNT):
        ads = db.session.scalars(select(AdCampaign).order_by(AdCampaign.text)).all()
        action, ad = choose_action(generator, ads)
        daily_budget = f"{generator.uniform(50, 450):.2f}"
        if action == "submit":
            body = build_ad_body(generator.randint(1, 14), text=f"Reklam {len(ads):03d}")
            response = client.post("/ads", json=body | {"dailyBudget": daily_budget})
            assert response.status_code in (200, 422)
        elif action == "edit":
            body = {"version": ad.version, "dailyBudget": daily_budget}
            assert client.patch(f"/ads/{ad.id}", json=body).status_code in (200, 409, 422)
        elif action == "decide":
            attempt_decision(ad, generator.choice([Decision.APPROVED] * 3 + [Decision.REJECTED]))
        elif action == "spend":
            sync_ads(hours=generator.choice([0, 1, 20, 50]))
        elif action == "fault":
            error = generator.choice([None, {"code": 100}])
            fake_meta.faults.append(Fault(method="POST", error=error, after_effect=error is None))
        else:
            assert client.post(f"/ads/{ad.id}/{action}").status_code in (200, 409, 422)
        if generator.random() < 0.7:
            sync_ads()

        committed = max(get_commitment(advertiser, month).committed for month in MONTHS)
        peak_committed = max(peak_committed, committed)
        assert committed <= advertiser.monthly_ad_cap

    fake_meta.faults.clear()
    for _ in range(2):
        sync_ads(days=15)

    assert all(db.session.scalars(select(AdCampaign.settled_at)))
    assert peak_committed > advertiser.monthly_ad_cap / 2
    assert max(sum_meta_spend_by_month(fake_meta).values()) <= advertiser.monthly_ad_cap * 100
