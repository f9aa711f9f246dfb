from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager, joinedload

from vitrin.ads.review import load_ad_summaries
from vitrin.approvals.models import Approval, ApprovalSubjectType, Decision
from vitrin.approvals.schemas import (
    ApprovalEntry,
    ApprovalPage,
    ApprovalQuery,
    ContentReview,
    PendingApprovalCounts,
)
from vitrin.brand_rules.matching import find_banned_words
from vitrin.brand_rules.service import list_banned_words
from vitrin.content.models import ContentItem
from vitrin.content.summaries import build_content_summary, build_summary_load_options
from vitrin.core.database import db
from vitrin.core.pagination import paginate
from vitrin.media.schemas import build_media_file
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.schemas import DealerSummary
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope


def load_content_reviews(content_ids: Collection[UUID]) -> dict[UUID, ContentReview]:
    statement = select(ContentItem).where(ContentItem.id.in_(content_ids))
    return {
        item.id: ContentReview(
            **dict(build_content_summary(item)),
            caption=item.caption,
            media=[build_media_file(media) for media in item.media],
        )
        for item in db.session.scalars(statement.options(*build_summary_load_options()))
    }


def build_entries(user: User, approvals: Sequence[Approval]) -> list[ApprovalEntry]:
    subject_ids = {approval.subject_id for approval in approvals}
    reviews = load_content_reviews(subject_ids)
    ads = load_ad_summaries(subject_ids)
    text_by_id = {review.id: review.caption for review in reviews.values()}
    text_by_id |= {ad.id: ad.text for ad in ads.values()}
    banned_words = list_banned_words(user.organization_id)
    return [
        ApprovalEntry(
            id=approval.id,
            dealer=DealerSummary.model_validate(approval.dealer),
            subject_type=approval.subject_type,
            subject_id=approval.subject_id,
            submitted_at=approval.created_at,
            decision=approval.decision,
            reviewer_name=approval.reviewer.name if approval.reviewer else None,
            comment=approval.comment,
            decided_at=approval.decided_at,
            content=reviews.get(approval.subject_id),
            ad=ads.get(approval.subject_id),
            banned_words=(
                find_banned_words(text_by_id[approval.subject_id], banned_words)
                if approval.decision == Decision.PENDING
                else []
            ),
        )
        for approval in approvals
        # A concurrent request may have deleted the subject.
        if approval.subject_id in text_by_id
    ]


def list_approvals(user: User, query: ApprovalQuery) -> ApprovalPage:
    is_pending = Approval.decision == Decision.PENDING
    statement = (
        select(Approval)
        .join(Dealer)
        .where(
            build_dealer_scope(user, query),
            Approval.decided_at.is_not(None) if query.decided else is_pending,
        )
        .options(contains_eager(Approval.dealer), joinedload(Approval.reviewer))
    )
    if query.subject_type:
        statement = statement.where(Approval.subject_type == query.subject_type)
    sort_key = Approval.decided_at if query.decided else Approval.due_at
    approvals, next_cursor = paginate(
        statement, query, [sort_key, Approval.id], descending=query.decided
    )
    return ApprovalPage(items=build_entries(user, approvals), next_cursor=next_cursor)


def count_pending_approvals(user: User, query: ScopeQuery) -> PendingApprovalCounts:
    content_count, ad_count = db.session.execute(
        select(
            func.count().filter(Approval.subject_type == ApprovalSubjectType.CONTENT),
            func.count().filter(Approval.subject_type == ApprovalSubjectType.AD),
        )
        .select_from(Approval)
        .join(Dealer)
        .where(build_dealer_scope(user, query), Approval.decision == Decision.PENDING)
    ).one()
    return PendingApprovalCounts(content=content_count, ad=ad_count)
