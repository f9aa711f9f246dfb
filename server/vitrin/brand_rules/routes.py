from uuid import UUID

from flask import Blueprint

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.brand_rules import service
from vitrin.brand_rules.schemas import (
    BrandRuleCreation,
    BrandRuleDetail,
    BrandRuleList,
    BrandRuleUpdate,
)
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES

blueprint = Blueprint("brand_rules", __name__)


@blueprint.get("/brand-rules")
@endpoint(Resource.BRAND_RULES)
def list_brand_rules() -> BrandRuleList:
    rules = service.list_brand_rules(get_current_user().organization_id)
    return BrandRuleList(items=[BrandRuleDetail.model_validate(rule) for rule in rules])


@blueprint.post("/brand-rules")
@endpoint(Resource.BRAND_RULES, roles=HQ_ROLES)
def create_brand_rule(json: BrandRuleCreation) -> BrandRuleDetail:
    return BrandRuleDetail.model_validate(service.create_brand_rule(get_current_user(), json))


@blueprint.patch("/brand-rules/<uuid:rule_id>")
@endpoint(Resource.BRAND_RULES, roles=HQ_ROLES)
def update_brand_rule(rule_id: UUID, json: BrandRuleUpdate) -> BrandRuleDetail:
    rule = service.update_brand_rule(get_current_user(), rule_id, json)
    return BrandRuleDetail.model_validate(rule)


@blueprint.delete("/brand-rules/<uuid:rule_id>")
@endpoint(Resource.BRAND_RULES, roles=HQ_ROLES)
def delete_brand_rule(rule_id: UUID) -> None:
    service.delete_brand_rule(get_current_user(), rule_id)
