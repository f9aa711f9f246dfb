"""Worker entry point with a deliberate defect: it starts over instead of reconciling."""

from vitrin.publishing.attempt import PublicationAttempt
from vitrin.worker import celery

__all__ = ["celery"]


def start_over(attempt: PublicationAttempt, *_: object) -> bool:
    attempt.progress.discard_upload()
    return True


PublicationAttempt.check_resend = start_over  # type: ignore[method-assign,assignment]
