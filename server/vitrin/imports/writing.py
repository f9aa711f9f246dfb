"""Writes a plan in a fixed number of statements."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from vitrin.admin.changes import emit_access_change, emit_admin_change
from vitrin.admin.invitations import queue_invitations
from vitrin.ads.caps import describe_cap_change
from vitrin.ads.suspension import sync_suspended_ads
from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.audit.recording import build_audit_row
from vitrin.core.bulk import Rows, insert_rows, update_rows
from vitrin.core.search import fold_text
from vitrin.core.threads import run_in_thread
from vitrin.imports.planning import ImportPlan, PlannedChange, PlannedUpdate
from vitrin.imports.preview import convert_keys
from vitrin.imports.records import ExistingRecords
from vitrin.metrics.region_rollups import invalidate_region_rollups
from vitrin.organizations.models import Dealer, Region, Role, User, generate_auth_subject


@dataclass(frozen=True)
class ImportRows:
    # By folded name, including the new regions.
    region_ids: dict[str, UUID]
    new_regions: Rows
    new_dealers: Rows
    new_users: Rows
    dealer_updates: Rows
    user_updates: Rows
    audit_entries: Rows


def iterate_audit_rows(
    actor: User, action: AuditAction, updates: list[PlannedUpdate]
) -> Iterator[dict[str, Any]]:
    """As in the dealer form, a cap change has an audit entry of its own."""
    for update in updates:
        subject = (update.record_id, update.values.get("name", update.name))
        changes = {name: (update.previous_values[name], new) for name, new in update.values.items()}
        if caps := changes.pop("monthly_ad_cap", None):
            cap_changes = describe_cap_change(*caps)
            yield build_audit_row(actor, AuditAction.CAP_CHANGED, *subject, cap_changes)
        if changes:
            yield build_audit_row(actor, action, *subject, convert_keys(changes))


def build_rows(actor: User, plan: ImportPlan, records: ExistingRecords) -> ImportRows:
    region_ids = {key: region.id for key, region in records.regions.items()}
    region_ids |= {key: uuid4() for key in plan.new_regions}
    dealer_ids = {key: dealer.id for key, dealer in records.dealers.items()}
    dealer_ids |= {key: uuid4() for key in plan.new_dealers}
    ownership = {"organization_id": actor.organization_id}

    def build_row(change: PlannedChange, **values: Any) -> dict[str, Any]:
        row = change.values | values
        for name, ids in (("region", region_ids), ("dealer", dealer_ids)):
            if name in row:
                row[f"{name}_id"] = ids[fold_text(row.pop(name))]
        return row

    return ImportRows(
        region_ids=region_ids,
        new_regions=[
            build_row(change, id=region_ids[key], **ownership)
            for key, change in plan.new_regions.items()
        ],
        new_dealers=[
            build_row(change, id=dealer_ids[key], **ownership)
            for key, change in plan.new_dealers.items()
        ],
        new_users=[
            build_row(
                change,
                id=uuid4(),
                auth_subject=generate_auth_subject(),
                role=Role.DEALER,
                **ownership,
            )
            for change in plan.new_users
        ],
        dealer_updates=[build_row(update, id=update.record_id) for update in plan.dealer_updates],
        user_updates=[build_row(update, id=update.record_id) for update in plan.user_updates],
        audit_entries=[
            *iterate_audit_rows(actor, AuditAction.DEALER_UPDATED, plan.dealer_updates),
            *iterate_audit_rows(actor, AuditAction.USER_UPDATED, plan.user_updates),
        ],
    )


def write_plan(actor: User, plan: ImportPlan, records: ExistingRecords) -> None:
    rows = run_in_thread(build_rows, actor, plan, records)
    insert_rows(Region, rows.new_regions)
    insert_rows(Dealer, rows.new_dealers)
    insert_rows(User, rows.new_users)
    queue_invitations([row["id"] for row in rows.new_users])
    update_rows(Dealer, rows.dealer_updates)
    update_rows(User, rows.user_updates)
    insert_rows(AuditEntry, rows.audit_entries)
    moves = [update for update in plan.dealer_updates if "region" in update.values]
    for update in moves:
        for values in (update.previous_values, update.values):
            invalidate_region_rollups(rows.region_ids[fold_text(values["region"])])
    if moves:
        sync_suspended_ads(actor.organization_id)
    if plan.dealer_updates or plan.user_updates:
        emit_access_change(User.organization_id == actor.organization_id)
    emit_admin_change(actor)
