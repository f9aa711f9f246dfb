"""Writes a plan. New records are inserted in bulk, and updates follow the forms' code."""

from typing import Any
from uuid import uuid4

from sqlalchemy import insert

from vitrin.admin.changes import apply_changes, emit_access_change, emit_admin_change
from vitrin.admin.dealers import apply_dealer_changes
from vitrin.admin.invitations import queue_invitations
from vitrin.ads.suspension import sync_suspended_ads
from vitrin.audit.models import AuditAction
from vitrin.core.database import db
from vitrin.core.search import fold_text
from vitrin.imports.planning import ExistingRecords, ImportPlan, load_dealers_by_name
from vitrin.organizations.models import Dealer, Region, Role, User

# Rows with equal keys are inserted in one batch.
EMPTY_CONTACT_DETAILS = dict.fromkeys(("city", "phone", "website"))


def insert_rows(model: type[Dealer | User], rows: list[dict[str, Any]]) -> None:
    if rows:
        db.session.execute(insert(model).execution_options(render_nulls=True), rows)


def insert_records(actor: User, plan: ImportPlan, records: ExistingRecords) -> None:
    ownership: dict[str, Any] = {"organization_id": actor.organization_id}
    for key, change in plan.new_regions.items():
        records.regions[key] = Region(**ownership, **change.values)
        db.session.add(records.regions[key])
    db.session.flush()

    dealer_ids = {key: dealer.id for key, dealer in records.dealers.items()}
    dealer_rows = []
    for key, change in plan.new_dealers.items():
        row: dict[str, Any] = EMPTY_CONTACT_DETAILS | ownership | change.values
        row["id"] = dealer_ids[key] = uuid4()
        row["region_id"] = records.regions[fold_text(row.pop("region"))].id
        dealer_rows.append(row)
    insert_rows(Dealer, dealer_rows)

    user_rows: list[dict[str, Any]] = []
    for change in plan.new_users:
        row = {"id": uuid4(), "role": Role.DEALER, **ownership, **change.values}
        row["dealer_id"] = dealer_ids[fold_text(row.pop("dealer"))]
        user_rows.append(row)
    insert_rows(User, user_rows)
    queue_invitations([row["id"] for row in user_rows])


def update_dealers(actor: User, plan: ImportPlan, records: ExistingRecords) -> None:
    for dealer, change in plan.dealer_updates.items():
        values = dict(change.values)
        if "region" in values:
            values["region"] = records.regions[fold_text(values["region"])]
        apply_dealer_changes(actor, dealer, values)
    if any("region" in change.values for change in plan.dealer_updates.values()):
        sync_suspended_ads(actor.organization_id)


def update_users(actor: User, plan: ImportPlan) -> None:
    dealers = load_dealers_by_name(actor) if plan.user_updates else {}
    for user, change in plan.user_updates.items():
        values = dict(change.values)
        if "dealer" in values:
            values["dealer"] = dealers[fold_text(values["dealer"])]
        apply_changes(actor, AuditAction.USER_UPDATED, user, values)


def write_plan(actor: User, plan: ImportPlan, records: ExistingRecords) -> None:
    insert_records(actor, plan, records)
    update_dealers(actor, plan, records)
    update_users(actor, plan)
    if plan.dealer_updates or plan.user_updates:
        emit_access_change(User.organization_id == actor.organization_id)
    emit_admin_change(actor)
