from datetime import timedelta

from flask import Blueprint, Response, jsonify, request
from sqlalchemy import select, update

from vitrin.content.actions import SUBMITTED_STATES
from vitrin.content.models import ContentItem
from vitrin.core.database import db
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication, PublicationState

blueprint = Blueprint("publishing_scenarios", __name__)


@blueprint.post("/content/advance")
def advance_content() -> Response:
    """Act as if `minutes` had passed for `contentId`, or for all content of `organizationId`."""
    body = request.get_json()
    offset = timedelta(minutes=body["minutes"])
    if "contentId" in body:
        is_selected = ContentItem.id == body["contentId"]
    else:
        dealer_ids = select(Dealer.id).where(Dealer.organization_id == body["organizationId"])
        is_selected = ContentItem.dealer_id.in_(dealer_ids)
    db.session.execute(
        update(ContentItem)
        .where(is_selected, ContentItem.state.in_(SUBMITTED_STATES))
        .values(scheduled_at=ContentItem.scheduled_at - offset)
    )
    db.session.execute(
        update(Publication)
        .where(
            Publication.content_item_id.in_(select(ContentItem.id).where(is_selected)),
            Publication.state == PublicationState.PUBLISHING,
        )
        .values(
            due_at=Publication.due_at - offset,
            sent_at=Publication.sent_at - offset,
            next_attempt_at=Publication.next_attempt_at - offset,
        )
    )
    db.session.commit()
    return jsonify({})
