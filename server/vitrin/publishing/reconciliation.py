"""Decides from Meta's evidence what became of a final request whose result is unknown."""

from datetime import datetime, timedelta

from sqlalchemy import or_, select

from vitrin.content.models import ContentItem
from vitrin.core.database import db
from vitrin.meta.publishing import Evidence, Publisher, Verdict
from vitrin.publishing.models import Publication
from vitrin.publishing.publishers import get_public_caption

# A publication sends within an hour of due_at, so an older one owns no candidate.
COMPETITOR_WINDOW = timedelta(hours=2)


def reconcile_publication(
    publication: Publication, publisher: Publisher, sent_at: datetime
) -> Evidence:
    """Return the verdict, with the post if exactly one can belong to `publication`."""
    evidence = publisher.collect_evidence(sent_at)
    if not evidence.candidates:
        return evidence

    # Read after Meta's list: the publication behind any listed post has committed sent_at by now.
    others = db.session.execute(
        select(Publication.external_post_id, ContentItem)
        .join(ContentItem)
        .where(
            Publication.external_account_id == publication.external_account_id,
            Publication.id != publication.id,
            or_(
                Publication.external_post_id.in_(post.id for post in evidence.candidates),
                Publication.external_post_id.is_(None)
                & Publication.sent_at.is_not(None)
                & (Publication.due_at > sent_at - COMPETITOR_WINDOW),
            ),
        )
    ).all()
    db.session.commit()
    owned_ids = {post_id for post_id, _ in others}
    candidates = [post for post in evidence.candidates if post.id not in owned_ids]
    if not candidates:
        return Evidence(evidence.verdict)

    has_competitor = any(
        post_id is None and publisher.matches_caption(get_public_caption(item))
        for post_id, item in others
    )
    is_published = evidence.verdict == Verdict.PUBLISHED
    # Without a caption, a match by time alone can be a post that the dealer made by hand.
    is_identifiable = is_published or bool(publisher.post.caption.strip())
    if len(candidates) == 1 and is_identifiable and not has_competitor:
        return Evidence(Verdict.PUBLISHED, candidates[0])
    return Evidence(Verdict.PUBLISHED if is_published else Verdict.UNKNOWN)
