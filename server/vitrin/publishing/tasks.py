from datetime import timedelta

import structlog

from vitrin.core.database import db
from vitrin.core.jobs import Queue, register_task
from vitrin.core.leases import LeaseLostError, claim_due_records
from vitrin.health.service import record_dispatch
from vitrin.publishing.attempt import PublicationAttempt
from vitrin.publishing.dispatch import PUBLISH_TASK, dispatch_due_content
from vitrin.publishing.models import Publication
from vitrin.publishing.progress import get_lease_duration

logger = structlog.get_logger()


@register_task("publishing.dispatch", interval=timedelta(seconds=1), queue=Queue.DISPATCH)
def dispatch_content() -> None:
    dispatch_due_content()
    record_dispatch()


@register_task(PUBLISH_TASK)
def publish_due_publications() -> None:
    """The message names no row, so a lost, late or duplicate message does no harm."""
    while publications := claim_due_records(Publication, get_lease_duration()):
        try:
            attempt = PublicationAttempt(publications[0])
        finally:
            # Without its lease, a row that cannot be loaded would be claimed first every time.
            db.session.commit()
        with structlog.contextvars.bound_contextvars(publication_id=str(publications[0].id)):
            try:
                attempt.run()
            except LeaseLostError:
                logger.warning("publication_lease_lost")
        db.session.close()
