from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.brand_rules.models import BrandRule
from vitrin.brand_rules.schemas import BrandRuleCreation, BrandRuleFields, BrandRuleUpdate
from vitrin.core.database import db
from vitrin.core.errors import check_version
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_in_scope


def list_brand_rules(organization_id: UUID) -> Sequence[BrandRule]:
    return db.session.scalars(
        select(BrandRule)
        .where(BrandRule.organization_id == organization_id)
        .order_by(BrandRule.created_at, BrandRule.id)
    ).all()


def list_banned_words(organization_id: UUID) -> list[str]:
    rules = list_brand_rules(organization_id)
    return list(dict.fromkeys(word for rule in rules for word in rule.banned_words))


def lock_brand_rule(user: User, rule_id: UUID) -> BrandRule:
    statement = select(BrandRule).where(BrandRule.organization_id == user.organization_id)
    return get_in_scope(BrandRule, rule_id, statement, lock=True)


def list_distinct_words(fields: BrandRuleFields) -> list[str]:
    return list(dict.fromkeys(fields.banned_words))


def record_rule_change(
    actor: User, action: AuditAction, rule: BrandRule, changes: dict[str, tuple[object, object]]
) -> None:
    differences = {name: values for name, values in changes.items() if values[0] != values[1]}
    record_audit_entry(actor, action, rule.id, rule.text, differences)
    emit_change(User.organization_id == actor.organization_id, Resource.BRAND_RULES, Resource.AUDIT)


def create_brand_rule(actor: User, creation: BrandRuleCreation) -> BrandRule:
    rule = db.session.scalar(
        insert(BrandRule)
        .values(
            id=creation.id,
            organization_id=actor.organization_id,
            text=creation.text,
            banned_words=list_distinct_words(creation),
        )
        .on_conflict_do_nothing()
        .returning(BrandRule)
    )
    if rule is None:
        return lock_brand_rule(actor, creation.id)
    record_rule_change(
        actor, AuditAction.BRAND_RULE_CREATED, rule, {"bannedWords": ([], rule.banned_words)}
    )
    return rule


def update_brand_rule(actor: User, rule_id: UUID, update: BrandRuleUpdate) -> BrandRule:
    rule = lock_brand_rule(actor, rule_id)
    check_version(rule.version, update.version)
    old_text, old_words = rule.text, rule.banned_words
    rule.text, rule.banned_words = update.text, list_distinct_words(update)
    rule.version += 1
    record_rule_change(
        actor,
        AuditAction.BRAND_RULE_UPDATED,
        rule,
        {"text": (old_text, rule.text), "bannedWords": (old_words, rule.banned_words)},
    )
    return rule


def delete_brand_rule(actor: User, rule_id: UUID) -> None:
    rule = lock_brand_rule(actor, rule_id)
    record_rule_change(
        actor, AuditAction.BRAND_RULE_DELETED, rule, {"bannedWords": (rule.banned_words, [])}
    )
    db.session.delete(rule)
