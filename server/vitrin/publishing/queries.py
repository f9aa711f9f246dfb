"""The queries that run for every publication.

Each statement is built once, because building it costs more CPU than running it.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Executable, Row, bindparam, select
from sqlalchemy.orm import contains_eager, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from vitrin.content.models import ContentItem
from vitrin.core.database import db
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication
from vitrin.social_accounts.models import AccountStatus, SocialAccount
from vitrin.suspensions.models import build_suspended_condition

ITEM_LOCK_QUERY = (
    select(ContentItem.state, ContentItem.version)
    .where(ContentItem.id == bindparam("item_id"))
    .with_for_update(key_share=True)
)
RESULT_QUERY = (
    select(
        Publication.platform, Publication.state, Publication.published_at, Publication.failure_code
    )
    .where(Publication.content_item_id == bindparam("item_id"))
    .order_by(Publication.platform)
)


@cache
def get_context_query() -> Executable:
    """Built on first use, since loader options need all models to be imported."""
    is_usable_account = (
        (SocialAccount.dealer_id == Dealer.id)
        & (SocialAccount.platform == bindparam("platform"))
        & (SocialAccount.status == AccountStatus.CONNECTED)
        & Dealer.archived_at.is_(None)
    )
    return (
        select(ContentItem, SocialAccount, build_suspended_condition())
        .join(ContentItem.dealer)
        .outerjoin(SocialAccount, is_usable_account)
        .where(ContentItem.id == bindparam("item_id"))
        .options(contains_eager(ContentItem.dealer), joinedload(ContentItem.media_links))
    )


def load_publishing_context(
    publication: Publication,
) -> tuple[ContentItem, SocialAccount | None, bool]:
    """Return the item, the account if it is connected, and whether the dealer is suspended."""
    parameters = {"item_id": publication.content_item_id, "platform": publication.platform}
    item, account, is_suspended = db.session.execute(get_context_query(), parameters).unique().one()
    return item, account, is_suspended


def lock_content_item(item: ContentItem) -> None:
    """Lock the row, and reload the attributes that can change while the item is publishing."""
    state, version = db.session.execute(ITEM_LOCK_QUERY, {"item_id": item.id}).one()
    set_committed_value(item, "state", state)
    set_committed_value(item, "version", version)


def list_publication_results(item: ContentItem) -> Sequence[Row[*tuple[Any, ...]]]:
    return db.session.execute(RESULT_QUERY, {"item_id": item.id}).all()
