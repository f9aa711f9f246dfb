from uuid import UUID

from flask import Blueprint, Response, jsonify, request

from dev.seed.ads import AdSeed, seed_ads
from vitrin.core.database import db
from vitrin.organizations.models import Dealer

blueprint = Blueprint("ad_scenarios", __name__)


@blueprint.post("/ads")
def create_ad() -> Response:
    """The body is an `AdSeed` with a `dealerId`. Returns the ad's id."""
    body = request.get_json()
    dealer = db.session.get_one(Dealer, UUID(body["dealerId"]))
    [ad] = seed_ads([(dealer, AdSeed.model_validate(body))])
    db.session.commit()
    return jsonify(id=ad.id)
