"""Schedules content in every format, and audits the result against the fake's records."""

import os
import random
import shutil
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dev.fake_meta.client import FakeMetaClient
from dev.seed.artwork import seed_image
from dev.seed.load import seed_scheduled_item
from dev.seed.network import SeededNetwork
from dev.videos import encode_video
from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.media.storage import get_media_directory
from vitrin.media.uploads import store_upload
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.models import Notification
from vitrin.publishing.failures import FailureCode
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform

POST_KINDS = {Platform.FACEBOOK: "facebook_post", Platform.INSTAGRAM: "instagram_media"}
NOTIFICATION_CODES = {
    ContentState.PUBLISHED: [NotificationCode.CONTENT_PUBLISHED],
    ContentState.FAILED: [NotificationCode.CONTENT_FAILED, NotificationCode.CONTENT_UNCONFIRMED],
}


def copy_media(source: Media) -> Media:
    values = {column.key: getattr(source, column.key) for column in Media.__table__.columns}
    media = Media(**values | {"id": uuid4()})
    shutil.copytree(
        get_media_directory(source.id), get_media_directory(media.id), copy_function=os.link
    )
    return media


def schedule_content(
    network: SeededNetwork, item_count: int, duration_seconds: float, generator: random.Random
) -> list[ContentItem]:
    image = seed_image("suv-launch-square", network.organization.id, None)
    video_file = BytesIO(encode_video(Image.new("RGB", (540, 960), "navy"), 4))
    video = store_upload(network.admin, uuid4(), video_file, None)
    layouts = [
        (ContentFormat.POST, [image]),
        (ContentFormat.POST, [image] * 3),
        (ContentFormat.POST, [video]),
        (ContentFormat.STORY, [image]),
        (ContentFormat.STORY, [video]),
        (ContentFormat.REEL, [video]),
    ]
    items = []
    start = get_current_time() + timedelta(seconds=2)
    for _ in range(item_count):
        content_format, sources = generator.choice(layouts)
        scheduled_at = start + timedelta(seconds=generator.uniform(0, duration_seconds))
        media = [copy_media(source) for source in sources]
        dealer = generator.choice(network.dealers)
        items.append(seed_scheduled_item(dealer, media, scheduled_at, content_format))
    db.session.commit()
    return items


def load_items(item_ids: list[UUID]) -> list[ContentItem]:
    statement = (
        select(ContentItem)
        .where(ContentItem.id.in_(item_ids))
        .options(selectinload(ContentItem.publications), selectinload(ContentItem.media_links))
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


@dataclass
class ContentAudit:
    """Each list names publications as "<item id> <platform>"."""

    published_count: int = 0
    duplicates: list[str] = field(default_factory=list)
    stuck: list[str] = field(default_factory=list)
    # The stored result contradicts the fake, or nobody was notified of it.
    lost: list[str] = field(default_factory=list)
    unconfirmed: list[str] = field(default_factory=list)
    failed: list[str] = field(default_factory=list)


def index_posts(meta: FakeMetaClient) -> dict[tuple[Platform, str], list[str]]:
    """Post ids by platform and by caption, or for a story by the id in its media URL."""
    post_ids = defaultdict(list)
    for platform, kind in POST_KINDS.items():
        for post in meta.list_objects(kind):
            caption = post.fields.get("message") or post.fields.get("caption")
            post_ids[platform, caption or post.fields["media_urls"][0].split("/")[4]].append(
                post.id
            )
    return post_ids


def is_consistent(publication: Publication, post_ids: list[str]) -> bool:
    if publication.state == PublicationState.PUBLISHED:
        return bool(post_ids) and publication.external_post_id in (*post_ids, None)
    return publication.failure_code == FailureCode.COULD_NOT_CONFIRM or not post_ids


def audit_content(meta: FakeMetaClient, item_ids: list[UUID]) -> ContentAudit:
    posts = index_posts(meta)
    notifications = set(db.session.execute(select(Notification.subject_id, Notification.code)))
    audit = ContentAudit()
    for item in load_items(item_ids):
        key = str(item.media[0].id) if item.format == ContentFormat.STORY else item.caption
        publications = {publication.platform: publication for publication in item.publications}
        for platform in item.platforms:
            label, post_ids = f"{item.id} {platform}", posts[platform, key]
            if len(post_ids) > 1:
                audit.duplicates.append(label)
            if item.state not in NOTIFICATION_CODES:
                audit.stuck.append(label)
                continue
            publication = publications[platform]
            is_notified = any(
                (item.id, code) in notifications for code in NOTIFICATION_CODES[item.state]
            )
            if not is_notified or not is_consistent(publication, post_ids):
                audit.lost.append(label)
            elif publication.state == PublicationState.PUBLISHED:
                audit.published_count += 1
            elif publication.failure_code == FailureCode.COULD_NOT_CONFIRM:
                audit.unconfirmed.append(label)
            else:
                audit.failed.append(label)
    db.session.commit()
    return audit
