"""The writes of the worker that holds a publication's lease. Each is fenced and committed."""

from datetime import timedelta

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.leases import update_leased_record
from vitrin.meta.graph import get_meta_timeout
from vitrin.meta.publishing import LivePost, Upload
from vitrin.publishing.dispatch import MAX_DELAY
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.lifecycle import finish_publishing
from vitrin.publishing.models import Publication, PublicationState, ResendPolicy
from vitrin.publishing.queries import lock_content_item


def get_lease_duration() -> timedelta:
    """Outlasts a final request, so that no worker reconciles one that is still in flight."""
    return 3 * get_meta_timeout()


class Progress:
    def __init__(self, publication: Publication) -> None:
        self.publication = publication
        self.lease_number = publication.lease_number
        self.upload = Upload.model_validate(publication.upload)
        self.external_account_id = publication.external_account_id
        self.sent_at = publication.sent_at
        self.resend_policy = publication.resend_policy

    def is_overdue(self) -> bool:
        return get_current_time() > self.publication.due_at + MAX_DELAY

    def discard_upload(self) -> None:
        self.upload = Upload()
        self.forget_final_request()

    def forget_final_request(self) -> None:
        self.sent_at = None
        self.resend_policy = ResendPolicy.IF_NOT_PUBLISHED

    def write_values(self, **values: object) -> None:
        update_leased_record(
            self.publication,
            self.lease_number,
            upload=self.upload.model_dump(),
            external_account_id=self.external_account_id,
            sent_at=self.sent_at,
            resend_policy=self.resend_policy,
            **values,
        )

    def postpone_attempt(self, delay: timedelta, **values: object) -> None:
        self.write_values(next_attempt_at=get_current_time() + delay, **values)
        db.session.commit()

    def renew_lease(self) -> None:
        self.postpone_attempt(get_lease_duration())

    def record_success(self, post: LivePost | None) -> None:
        self.record_result(
            state=PublicationState.PUBLISHED,
            external_post_id=post and post.id,
            permalink=post and post.permalink,
            published_at=get_current_time(),
        )

    def record_failure(self, code: FailureCode, message: str | None = None) -> None:
        self.record_result(
            state=PublicationState.FAILED, failure_code=code, failure_message=message
        )

    def record_result(self, **values: object) -> None:
        item = self.publication.content_item
        lock_content_item(item)
        # The increment ends the lease, so that no later write can reopen the publication.
        self.write_values(next_attempt_at=None, lease_number=self.lease_number + 1, **values)
        finish_publishing(item)
        db.session.commit()
