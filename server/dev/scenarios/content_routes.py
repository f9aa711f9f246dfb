from datetime import timedelta
from uuid import UUID

from flask import Blueprint, Response, jsonify, request
from sqlalchemy import select

from dev.seed.artwork import seed_image
from dev.seed.content import STARTED_STATES, ContentSeed, seed_content_items
from vitrin.content.details import build_content_detail
from vitrin.content.models import ContentFormat, ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.organizations.models import HQ_ROLES, Dealer, User

blueprint = Blueprint("content_scenarios", __name__)


class ContentScenario(ContentSeed):
    dealer_id: UUID
    # Negative for the past, null for no date. Omitted, it is a value that suits the state.
    minutes_ahead: float | None = None
    # Names of files in dev/media, without the "-square" or "-story" suffix.
    artwork: list[str] = ["suv-launch"]  # noqa: RUF012 (Pydantic copies defaults)


@blueprint.post("/content")
def create_content_item() -> Response:
    """Create an item in any state. Returns its ContentDetail, as the dealer sees it."""
    scenario = ContentScenario.model_validate(request.get_json())
    if "minutes_ahead" not in scenario.model_fields_set:
        is_past = scenario.state in (ContentState.APPROVED, *STARTED_STATES)
        scenario.minutes_ahead = -30 if is_past else 24 * 60
    if scenario.scheduled_at is None and scenario.minutes_ahead is not None:
        scenario.scheduled_at = get_current_time() + timedelta(minutes=scenario.minutes_ahead)

    dealer = db.session.get_one(Dealer, scenario.dealer_id)
    users = select(User).where(User.organization_id == dealer.organization_id).limit(1)
    author = db.session.scalars(users.where(User.dealer_id == dealer.id)).one()
    reviewer = db.session.scalars(users.where(User.role.in_(HQ_ROLES))).one()
    shape = "square" if scenario.format == ContentFormat.POST else "story"
    media = [
        seed_image(f"{name}-{shape}", dealer.organization_id, dealer.id)
        for name in scenario.artwork
    ]
    [item] = seed_content_items(dealer, author, reviewer, [(scenario, media)])
    db.session.commit()
    return jsonify(build_content_detail(author, item).model_dump(mode="json"))
