"""Worker entry point with a deliberate defect: it starts over instead of reconciling."""

from datetime import datetime

from vitrin.publishing.attempt import PublicationAttempt
from vitrin.publishing.models import ResendPolicy
from vitrin.social_accounts.models import SocialAccount
from vitrin.worker import celery

__all__ = ["celery"]

check_resend = PublicationAttempt.check_resend


def start_over(self: PublicationAttempt, account: SocialAccount, sent_at: datetime) -> bool:
    # An accepted Facebook video is polled through the same method, and would be resent forever.
    if self.progress.resend_policy == ResendPolicy.NEVER:
        return check_resend(self, account, sent_at)
    self.progress.discard_upload()
    return True


PublicationAttempt.check_resend = start_over  # type: ignore[method-assign]
