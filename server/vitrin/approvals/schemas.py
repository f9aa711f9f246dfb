from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from vitrin.ads.summaries import Ad
from vitrin.approvals.models import ApprovalSubjectType, Decision
from vitrin.brand_rules.matching import BannedWordMatch
from vitrin.content.summaries import ContentSummary
from vitrin.core.errors import ErrorResponse
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Schema, VersionRequest
from vitrin.media.schemas import MediaFile
from vitrin.organizations.schemas import DealerSummary
from vitrin.organizations.scope import ScopeQuery

MAX_BULK_DECISION_COUNT = 100


class ApprovalQuery(ScopeQuery, PageQuery):
    # Pending approvals are ordered by due time, and decided ones by most recent decision.
    decided: bool = False
    subject_type: ApprovalSubjectType | None = None


class ContentReview(ContentSummary):
    caption: str
    media: list[MediaFile]


class ApprovalEntry(Schema):
    id: UUID
    dealer: DealerSummary
    subject_type: ApprovalSubjectType
    subject_id: UUID
    submitted_at: datetime
    decision: Decision
    reviewer_name: str | None
    comment: str | None
    decided_at: datetime | None
    # The subject as it is now. Only the field that subject_type names is set.
    content: ContentReview | None
    ad: Ad | None
    # Matches in the caption or ad text. Empty once decided.
    banned_words: list[BannedWordMatch]


class ApprovalPage(Schema):
    items: list[ApprovalEntry]
    next_cursor: str | None


class PendingApprovalCounts(Schema):
    content: int
    ad: int


class DecisionFields(Schema):
    decision: Literal[Decision.APPROVED, Decision.REJECTED]
    comment: Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)] = ""


class DecisionRequest(DecisionFields, VersionRequest):
    """`version` is the version of the content item or ad that the reviewer saw."""


class ApprovalReference(VersionRequest):
    approval_id: UUID


class BulkDecisionRequest(DecisionFields):
    items: list[ApprovalReference] = Field(min_length=1, max_length=MAX_BULK_DECISION_COUNT)


class DecisionResult(Schema):
    approval_id: UUID
    # Null if the decision was applied.
    error: ErrorResponse | None


class BulkDecisionResult(Schema):
    results: list[DecisionResult]
