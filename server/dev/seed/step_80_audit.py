from datetime import timedelta
from uuid import uuid4

from dev.seed.network import SeededNetwork
from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.core.clock import get_current_time
from vitrin.core.database import db


def seed_step(network: SeededNetwork) -> None:
    admin, manager, dealer = network.admin, network.manager, network.dealers[0]
    import_counts = {
        "createdRegionCount": [None, len(network.regions)],
        "createdDealerCount": [None, len(network.dealers)],
        "createdUserCount": [None, len(network.dealer_users)],
    }
    manager_values = {
        "email": [None, manager.email],
        "role": [None, manager.role],
        "regions": [None, [region.name for region in manager.regions]],
    }
    dealer_changes = {"requiresApproval": [False, True], "phone": [None, dealer.phone]}
    cap_changes = {"monthlyAdCap": ["15000.00", f"{dealer.monthly_ad_cap:.2f}"]}
    # Age in hours, actor, action, subject id, subject name, changes.
    rows = [
        (980, admin, AuditAction.IMPORT_APPLIED, uuid4(), "Bayi listesi.xlsx", import_counts),
        (979, admin, AuditAction.USER_CREATED, manager.id, manager.name, manager_values),
        (27, admin, AuditAction.DEALER_UPDATED, dealer.id, dealer.name, dealer_changes),
        (3, manager, AuditAction.CAP_CHANGED, dealer.id, dealer.name, cap_changes),
    ]
    db.session.add_all(
        AuditEntry(
            created_at=get_current_time() - timedelta(hours=age_hours),
            organization_id=network.organization.id,
            actor_id=actor.id,
            actor_name=actor.name,
            action=action,
            subject_id=subject_id,
            subject_name=subject_name,
            changes=changes,
        )
        for age_hours, actor, action, subject_id, subject_name, changes in rows
    )
