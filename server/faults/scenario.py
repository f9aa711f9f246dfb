"""One run: schedule work, inject faults, let users press Retry, and audit the result."""

import random
from contextlib import suppress
from dataclasses import dataclass

from dev.processes import wait_until
from dev.seed.load import count_unfinished_items, seed_connected_dealers
from faults.ads import AdAudit, audit_ads, count_unfinished_ads, retry_failed_ads, submit_ads
from faults.cluster import Cluster
from faults.content import ContentAudit, audit_content, load_items, schedule_content
from faults.injection import inject_meta_faults, inject_process_faults
from vitrin.auth.sessions import start_session
from vitrin.content.models import ContentState
from vitrin.social_accounts.models import Platform

RECOVERY_TIMEOUT_SECONDS = 300


@dataclass(frozen=True)
class RunSize:
    publication_count: int
    ad_count: int
    dealer_count: int
    duration_seconds: float


SHORT_RUN = RunSize(publication_count=120, ad_count=12, dealer_count=6, duration_seconds=12)
FULL_RUN = RunSize(publication_count=2000, ad_count=200, dealer_count=100, duration_seconds=160)


@dataclass(frozen=True)
class RunResult:
    content: ContentAudit
    ads: AdAudit


def run_scenario(cluster: Cluster, size: RunSize, seed: int) -> RunResult:
    generator = random.Random(seed)
    network = seed_connected_dealers(size.dealer_count)
    tokens = {dealer_id: start_session(user) for dealer_id, user in network.dealer_users.items()}
    item_count = size.publication_count // len(Platform)
    items = schedule_content(network, item_count, size.duration_seconds, generator)
    item_ids = [item.id for item in items]

    def wait_for_recovery() -> None:
        # The audit reports what is still unfinished.
        with suppress(TimeoutError):
            wait_until(
                lambda: count_unfinished_items(items) + count_unfinished_ads() == 0,
                "recovery",
                RECOVERY_TIMEOUT_SECONDS,
            )

    inject_meta_faults(cluster)
    with submit_ads(cluster, network, tokens, size.ad_count, size.duration_seconds) as ad_ids:
        inject_process_faults(cluster, size.duration_seconds, generator)
    cluster.meta.clear_faults()
    wait_for_recovery()

    for item in load_items(item_ids):
        if item.state == ContentState.FAILED:
            path, body = f"/content/{item.id}/retry", {"version": item.version}
            cluster.post_request(tokens[item.dealer_id], path, body).raise_for_status()
    retry_failed_ads(cluster, tokens)
    wait_for_recovery()
    return RunResult(audit_content(cluster.meta, item_ids), audit_ads(cluster.meta, ad_ids))
