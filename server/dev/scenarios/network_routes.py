from flask import Blueprint, Response, jsonify, request
from sqlalchemy import select

from dev.fake_meta.state import build_instagram_id
from dev.seed.demo import seed_demo
from dev.seed.network import (
    DealerSeed,
    SeededNetwork,
    generate_email_domain,
    get_ad_account_id,
    get_page_id,
    seed_network,
)
from vitrin.auth.schemas import SignInResult
from vitrin.auth.sessions import start_session
from vitrin.core.database import db
from vitrin.core.settings import get_settings
from vitrin.organizations.models import Language, User
from vitrin.organizations.service import build_profile

blueprint = Blueprint("network_scenarios", __name__)


def describe_network(network: SeededNetwork) -> Response:
    return jsonify(
        organizationId=network.organization.id,
        adminEmail=network.admin.email,
        managerEmail=network.manager.email,
        regionIds=[region.id for region in network.regions],
        dealers=[
            {
                "id": dealer.id,
                "name": dealer.name,
                "email": network.dealer_users[dealer.id].email,
                "pageId": get_page_id(dealer),
                "instagramId": build_instagram_id(get_page_id(dealer)),
                "adAccountId": get_ad_account_id(dealer),
            }
            for dealer in network.dealers
        ],
    )


@blueprint.get("/addresses")
def get_addresses() -> Response:
    return jsonify(apiUrl=get_settings().public_url, metaUrl=get_settings().meta_graph_url)


@blueprint.post("/networks")
def create_network() -> Response:
    seeds = [DealerSeed.model_validate(values) for values in request.get_json()["dealers"]]
    return describe_network(seed_network(seeds, generate_email_domain(), Language.ENGLISH))


@blueprint.post("/demo-networks")
def create_demo_network() -> Response:
    return describe_network(seed_demo(generate_email_domain()))


@blueprint.post("/sessions")
def create_session() -> Response:
    body = request.get_json()
    user = db.session.scalars(select(User).where(User.email == body["email"])).one()
    user.language = Language(body.get("language", user.language))
    result = SignInResult(token=start_session(user), profile=build_profile(user))
    db.session.commit()
    return jsonify(result.model_dump(mode="json"))
