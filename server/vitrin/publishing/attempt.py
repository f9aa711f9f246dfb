"""One attempt at a leased publication. It ends with a result, or with the time of the next one."""

from datetime import datetime, timedelta

import structlog

from vitrin.brand_rules.matching import find_banned_words
from vitrin.brand_rules.service import list_banned_words
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.leases import LeaseLostError
from vitrin.meta.errors import TOKEN_ERROR_KINDS, MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient, get_meta_timeout
from vitrin.meta.publishing import (
    Publisher,
    UploadFailedError,
    Verdict,
    is_possibly_live,
    is_retryable,
)
from vitrin.publishing.dispatch import MAX_DELAY
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, ResendPolicy
from vitrin.publishing.progress import Progress, get_lease_duration
from vitrin.publishing.publishers import build_post, select_publisher_class
from vitrin.publishing.queries import load_publishing_context
from vitrin.publishing.reconciliation import reconcile_publication
from vitrin.social_accounts.models import SocialAccount
from vitrin.social_accounts.status import record_token_error
from vitrin.suspensions.status import is_dealer_suspended

logger = structlog.get_logger()

MAX_ERROR_COUNT = 6
MIN_WAIT = timedelta(seconds=2)
MAX_POLL_INTERVAL = timedelta(minutes=1)
MAX_BACKOFF = timedelta(minutes=5)


class PublicationAttempt:
    def __init__(self, publication: Publication) -> None:
        """Read everything that the Meta calls need, so that they run outside a transaction."""
        self.publication = publication
        self.progress = Progress(publication)
        self.item, self.account, self.was_suspended = load_publishing_context(publication)
        self.banned_words = list_banned_words(self.item.dealer.organization_id)

    def run(self) -> None:
        if self.account is None:
            self.wait_or_fail(FailureCode.ACCOUNT_NOT_CONNECTED)
            return
        try:
            sent_at = self.progress.sent_at
            if sent_at is None or self.check_resend(self.account, sent_at):
                self.publish_post(self.account)
        except MetaError as error:
            self.handle_meta_error(error)
        except LeaseLostError:
            raise
        except Exception:
            # Counts as an error, so that a missing file or a malformed reply cannot loop forever.
            logger.exception("publication_attempt_crashed")
            db.session.rollback()
            self.retry_or_fail(None)

    def build_publisher(self, account: SocialAccount) -> Publisher:
        return select_publisher_class(self.item, account.platform)(
            GraphClient(account.access_token),
            build_post(self.item, account.external_id),
            self.progress.upload,
            self.progress.renew_lease,
        )

    def check_resend(self, account: SocialAccount, sent_at: datetime) -> bool:
        """Reconcile the earlier final request, and return whether another may be sent."""
        policy = self.progress.resend_policy
        verdict, post = Verdict.UNKNOWN, None
        # The token of a newly connected account cannot read the previous account's objects.
        if account.external_id == self.progress.external_account_id:
            try:
                publisher = self.build_publisher(account)
                evidence = reconcile_publication(self.publication, publisher, sent_at)
                verdict, post = evidence.verdict, evidence.post
            except MetaError as error:
                # Meta refuses to read an upload that it has deleted.
                is_refusal = error.kind in (MetaErrorKind.REFUSED, MetaErrorKind.PERMISSION)
                if isinstance(error, UploadFailedError) or not is_refusal:
                    raise

        # Meta's lists can lag behind a new post.
        is_settled = get_current_time() >= sent_at + get_lease_duration()
        # An upload that Meta is still processing is not on the account yet, but will be.
        is_found = verdict in (Verdict.PUBLISHED, Verdict.PROCESSING)
        if verdict == Verdict.PUBLISHED and (post or is_settled):
            self.progress.record_success(post)
        elif policy == ResendPolicy.UNLESS_FOUND and not is_found:
            self.progress.discard_upload()
            return True
        elif verdict == Verdict.NOT_PUBLISHED and policy == ResendPolicy.IF_NOT_PUBLISHED:
            return True
        elif verdict == Verdict.PROCESSING or not is_settled:
            self.wait_or_fail(FailureCode.PROCESSING_TIMEOUT)
        else:
            self.fail_publication(
                FailureCode.COULD_NOT_CONFIRM, self.publication.last_error_message
            )
        return False

    def publish_post(self, account: SocialAccount) -> None:
        progress = self.progress
        if self.publication.is_cancelled:
            self.fail_publication(FailureCode.CANCELLED)
            return
        if self.was_suspended:
            self.wait_or_fail(FailureCode.SUSPENDED)
            return
        if progress.is_overdue():
            self.fail_publication(self.publication.wait_reason or FailureCode.OVERDUE)
            return
        if matches := find_banned_words(self.item.caption, self.banned_words):
            words = ", ".join(dict.fromkeys(match.banned_word for match in matches))
            self.fail_publication(FailureCode.BANNED_WORDS, words)
            return
        if account.external_id != progress.external_account_id:
            progress.discard_upload()
            progress.external_account_id = account.external_id

        publisher = self.build_publisher(account)
        if not publisher.prepare_upload():
            self.wait_or_fail(FailureCode.PROCESSING_TIMEOUT)
        elif is_dealer_suspended(self.item.dealer_id):
            self.wait_or_fail(FailureCode.SUSPENDED)
        else:
            self.send_final_request(publisher)

    def send_final_request(self, publisher: Publisher) -> None:
        progress = self.progress
        is_first_request = progress.sent_at is None
        progress.sent_at = progress.sent_at or get_current_time()
        progress.renew_lease()
        try:
            post = publisher.send_final_request()
        except MetaError as error:
            if is_possibly_live(error):
                progress.resend_policy = ResendPolicy.NEVER
            elif is_first_request and error.kind != MetaErrorKind.UNCERTAIN:
                progress.forget_final_request()
            raise
        if post is not None:
            progress.record_success(post)
        else:
            progress.resend_policy = ResendPolicy.NEVER
            progress.postpone_attempt(MIN_WAIT)

    def handle_meta_error(self, error: MetaError) -> None:
        logger.info("meta_call_failed", kind=error.kind, code=error.code, subcode=error.subcode)
        if isinstance(error, UploadFailedError):
            self.progress.discard_upload()
        if error.kind in TOKEN_ERROR_KINDS:
            record_token_error(self.item.dealer, error)
            # Releases the dealer's locks before the content item is locked.
            db.session.commit()
            self.wait_or_fail(FailureCode.ACCOUNT_NOT_CONNECTED)
        elif error.kind == MetaErrorKind.RATE_LIMIT:
            delay = timedelta(seconds=error.retry_after_seconds or 0)
            self.wait_or_fail(FailureCode.RATE_LIMITED, delay or self.calculate_backoff())
        elif is_retryable(error) or self.progress.sent_at is not None:
            self.retry_or_fail(error.message)
        else:
            self.fail_publication(FailureCode.META_REFUSED, error.message)

    def calculate_backoff(self) -> timedelta:
        elapsed = get_current_time() - self.publication.due_at
        return min(max(elapsed / 4, MIN_WAIT), MAX_BACKOFF)

    def retry_or_fail(self, message: str | None) -> None:
        error_count = self.publication.error_count + 1
        if error_count >= MAX_ERROR_COUNT:
            self.fail_publication(FailureCode.META_UNAVAILABLE, message)
            return
        delay = MIN_WAIT * 2 ** (error_count - 1)
        if self.progress.sent_at is not None:
            # Meta can still be working on a request that has timed out here.
            delay = max(delay, get_meta_timeout())
        self.progress.postpone_attempt(delay, error_count=error_count, last_error_message=message)

    def wait_or_fail(self, reason: FailureCode, delay: timedelta | None = None) -> None:
        """Try again later. `reason` becomes the failure if the publication gets overdue first."""
        if self.progress.is_overdue():
            self.fail_publication(reason)
            return
        delay = delay or min(self.calculate_backoff(), MAX_POLL_INTERVAL)
        remaining_time = self.publication.due_at + MAX_DELAY - get_current_time()
        self.progress.postpone_attempt(min(delay, remaining_time + MIN_WAIT), wait_reason=reason)

    def fail_publication(self, code: FailureCode, message: str | None = None) -> None:
        is_unconfirmed = self.progress.sent_at is not None
        self.progress.record_failure(
            FailureCode.COULD_NOT_CONFIRM if is_unconfirmed else code, message
        )
