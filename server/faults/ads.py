"""Submits more ads than the caps allow, and audits the result against the fake's records."""

import time
from collections import Counter
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select

from dev.fake_meta.client import FakeMetaClient
from dev.processes import wait_until
from dev.seed.artwork import seed_image
from dev.seed.network import SeededNetwork, get_ad_account_id
from faults.cluster import Cluster
from vitrin.ads.models import AdCampaign, AdObjective, AdState
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.organizations.models import Dealer

# Each dealer submits three ads at once, and two fit the cap.
FITTING_AD_COUNT = 2
DAY_COUNT = 2
CAP_FRACTION_PERCENTAGE = 45
MINOR_UNITS_PER_UNIT = 100


def build_ad_request(dealer: Dealer, media_id: UUID, objective: AdObjective) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "mediaId": str(media_id),
        "text": "Yeni model showroomda",
        "objective": objective,
        "destinationUrl": dealer.website,
        "privacyPolicyUrl": dealer.website,
        "radiusKm": 20,
        "ageMin": 25,
        "ageMax": 55,
        "dailyBudget": f"{dealer.monthly_ad_cap * CAP_FRACTION_PERCENTAGE / 100 / DAY_COUNT:.2f}",
        "endDate": str(get_local_date(dealer.timezone) + timedelta(days=DAY_COUNT - 1)),
    }


@contextmanager
def submit_ads(
    cluster: Cluster,
    network: SeededNetwork,
    tokens: dict[UUID, str],
    ad_count: int,
    duration_seconds: float,
) -> Iterator[list[UUID]]:
    """Submit in the background during the block. Yields the ids that the API has accepted."""
    image = seed_image("suv-launch-square", network.organization.id, None)
    db.session.commit()
    dealers = network.dealers[: ad_count // FITTING_AD_COUNT]
    accepted_ids: list[UUID] = []
    start = time.monotonic()

    def submit_ad(offset_seconds: float, token: str, body: dict[str, Any]) -> None:
        def is_answered() -> bool:
            response = cluster.post_request(token, "/ads", body)
            if response.ok:
                accepted_ids.append(UUID(body["id"]))
            return response.status_code < 500

        time.sleep(max(start + offset_seconds - time.monotonic(), 0))
        wait_until(is_answered, f"an answer for ad {body['id']}")

    with ThreadPoolExecutor(4 * len(AdObjective)) as executor:
        futures = [
            executor.submit(
                submit_ad,
                duration_seconds * index / len(dealers),
                tokens[dealer.id],
                build_ad_request(dealer, image.id, objective),
            )
            for index, dealer in enumerate(dealers)
            for objective in AdObjective
        ]
        yield accepted_ids
    for future in futures:
        future.result()


def count_unfinished_ads() -> int:
    count = db.session.scalars(select(func.count()).where(AdCampaign.state == AdState.SUBMITTING))
    unfinished_count = count.one()
    db.session.commit()
    return unfinished_count


def retry_failed_ads(cluster: Cluster, tokens: dict[UUID, str]) -> None:
    statement = select(AdCampaign.id, AdCampaign.dealer_id).filter_by(state=AdState.FAILED)
    failed_ads = db.session.execute(statement).all()
    db.session.commit()
    for ad_id, dealer_id in failed_ads:
        cluster.post_request(tokens[dealer_id], f"/ads/{ad_id}/retry", {})


@dataclass
class AdAudit:
    running_count: int = 0
    # Ads with more than one campaign, ad set or ad at Meta.
    duplicates: list[UUID] = field(default_factory=list)
    # Accepted ads that do not run both here and at Meta.
    not_running: list[UUID] = field(default_factory=list)
    # Ad accounts whose active campaigns can spend more than the monthly cap.
    over_cap: list[str] = field(default_factory=list)


def audit_ads(meta: FakeMetaClient, accepted_ids: list[UUID]) -> AdAudit:
    campaigns, ad_sets, meta_ads = map(meta.list_objects, ("campaign", "ad_set", "ad"))
    active_ids = set(db.session.scalars(select(AdCampaign.id).filter_by(state=AdState.ACTIVE)))
    audit = AdAudit()
    for ad_id in accepted_ids:
        levels = [[entry for entry in campaigns if str(ad_id) in entry.fields["name"]]]
        for children in (ad_sets, meta_ads):
            parent_ids = {parent.id for parent in levels[-1]}
            levels.append([child for child in children if child.parent_id in parent_ids])
        if any(len(level) > 1 for level in levels):
            audit.duplicates.append(ad_id)
        if ad_id in active_ids and all(
            level and level[0].fields["status"] == "ACTIVE" for level in levels
        ):
            audit.running_count += 1
        else:
            audit.not_running.append(ad_id)

    account_ids = {
        entry.id: entry.parent_id for entry in campaigns if entry.fields["status"] == "ACTIVE"
    }
    budgets: Counter[str | None] = Counter()
    for ad_set in ad_sets:
        budgets[account_ids.get(ad_set.parent_id)] += int(ad_set.fields["lifetime_budget"])
    for dealer in db.session.scalars(select(Dealer)):
        account_id = f"act_{get_ad_account_id(dealer)}"
        if budgets[account_id] > dealer.monthly_ad_cap * MINOR_UNITS_PER_UNIT:
            audit.over_cap.append(account_id)
    db.session.commit()
    return audit
