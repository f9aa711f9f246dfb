from datetime import timedelta
from uuid import UUID

from flask import Blueprint, Response, request
from sqlalchemy import update

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.social_accounts.models import MetaConnection, SocialAccount

blueprint = Blueprint("account_scenarios", __name__)


@blueprint.post("/accounts/expiry")
def set_token_expiry() -> Response:
    body = request.get_json()
    expires_at = get_current_time() + timedelta(days=body["dayCount"])
    for model in (MetaConnection, SocialAccount):
        statement = update(model).filter_by(dealer_id=UUID(body["dealerId"]))
        db.session.execute(statement.values(token_expires_at=expires_at))
    db.session.commit()
    return Response(status=204)
