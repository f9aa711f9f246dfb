"""A worker's exclusive right to call Meta for one ad."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from vitrin.ads.lifecycle import request_sync
from vitrin.ads.models import AdCampaign
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.leases import claim_due_records, update_leased_record
from vitrin.meta.graph import get_meta_timeout


def get_lease_duration() -> timedelta:
    """Outlasts a call's connect and read timeouts, so a successor sees that call's effect."""
    return 4 * get_meta_timeout()


class AdLease:
    def __init__(self, ad: AdCampaign) -> None:
        self.ad = ad
        self.number = ad.lease_number
        # Loaded now, so that reading them opens no transaction during a Meta call.
        self.dealer = ad.dealer
        self.organization = ad.dealer.organization
        self.media = ad.media

    @contextmanager
    def lock_ad(self) -> Iterator[AdCampaign]:
        """Renew the lease, yield the current row under its lock, and commit."""
        expires_at = get_current_time() + get_lease_duration()
        update_leased_record(self.ad, self.number, next_attempt_at=expires_at)
        db.session.refresh(self.ad)
        yield self.ad
        db.session.commit()

    def save_progress(self, **values: object) -> None:
        with self.lock_ad() as ad:
            ad.sync_failure_count = 0
            for name, value in values.items():
                setattr(ad, name, value)

    def release(self, delay: timedelta | None) -> None:
        """Schedule the next sync after `delay`, or at once if the ad has changed meanwhile."""
        with self.lock_ad() as ad:
            ad.is_syncing = False
            ad.next_attempt_at = None if delay is None else get_current_time() + delay
            # After a failure, the backoff also lets a write that timed out take effect first.
            if ad.is_sync_requested and not ad.sync_failure_count:
                request_sync(ad)
            elif ad.is_sync_requested:
                ad.next_attempt_at = get_current_time() + get_meta_timeout()


def claim_ad(ad_id: UUID) -> AdLease | None:
    """Returns None if the ad is not due, which includes being leased by another worker."""
    # A user's request may hold the row lock, and the claim would skip a locked row.
    db.session.get(AdCampaign, ad_id, with_for_update={"key_share": True})
    ads = claim_due_records(AdCampaign, get_lease_duration(), AdCampaign.id == ad_id)
    if not ads:
        return None
    ads[0].is_syncing = True
    ads[0].is_sync_requested = False
    lease = AdLease(ads[0])
    db.session.commit()
    return lease
