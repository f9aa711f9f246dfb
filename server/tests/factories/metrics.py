from uuid import uuid4

from tests.factories.content import create_content_item
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.metrics.models import SubjectType
from vitrin.metrics.snapshots import SnapshotValues, build_account_subject_id, record_snapshots
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform


def record_account_day(dealer, day, platform=Platform.INSTAGRAM, **values):
    subject_id = build_account_subject_id(dealer.id, platform)
    record_snapshots(dealer, SubjectType.ACCOUNT, [SnapshotValues(subject_id, day, **values)])
    db.session.commit()


def record_ad_day(dealer, day, campaign_id=None, **values):
    snapshot = SnapshotValues(campaign_id or uuid4(), day, **values)
    record_snapshots(dealer, SubjectType.AD, [snapshot])
    db.session.commit()


def record_post_metrics(publication, day=None, **values):
    snapshot = SnapshotValues(publication.id, day or get_current_time().date(), **values)
    record_snapshots(publication.content_item.dealer, SubjectType.CONTENT, [snapshot])
    db.session.commit()


def create_published_item(dealer, published_at=None, platforms=(Platform.INSTAGRAM,), **overrides):
    published_at = published_at or get_current_time()
    publications = [
        Publication(platform=platform, state=PublicationState.PUBLISHED, published_at=published_at)
        for platform in platforms
    ]
    defaults = {
        "media": [],
        "state": ContentState.PUBLISHED,
        "platforms": list(platforms),
        "scheduled_at": published_at,
        "published_at": published_at,
        "publications": publications,
    }
    return create_content_item(dealer, **defaults | overrides)
