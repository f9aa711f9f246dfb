from uuid import UUID

from sqlalchemy import delete, select, update

from vitrin.admin.changes import emit_access_change, emit_admin_change, has_rows, lock_organization
from vitrin.admin.dealers import get_current_dealer, is_being_removed
from vitrin.admin.models import DealerRemoval
from vitrin.admin.users import sign_out_users
from vitrin.ads.lifecycle import end_dealer_ads, has_open_ads
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.content.service import withdraw_dealer_content
from vitrin.core.clock import get_current_time
from vitrin.core.database import db, list_referencing_columns
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_overseer_condition


def has_history(dealer: Dealer) -> bool:
    """Whether any record other than a user refers to `dealer`."""
    return any(
        has_rows(column == dealer.id)
        for column in list_referencing_columns(Dealer)
        if column.table is not User.__table__
    )


def delete_dealer(actor: User, dealer_id: UUID) -> None:
    lock_organization(actor)
    # FOR UPDATE also blocks inserts that refer to the dealer, so its history cannot begin now.
    dealer = get_current_dealer(actor, dealer_id)
    db.session.refresh(dealer, with_for_update=True)
    if is_being_removed(dealer):
        return
    sign_out_users(User.dealer_id == dealer.id)
    emit_access_change(build_overseer_condition(dealer))
    emit_admin_change(actor)
    if has_history(dealer):
        record_audit_entry(actor, AuditAction.DEALER_ARCHIVED, dealer.id, dealer.name)
        start_removal(actor, dealer)
    else:
        record_audit_entry(actor, AuditAction.DEALER_DELETED, dealer.id, dealer.name)
        db.session.execute(delete(User).where(User.dealer_id == dealer.id))
        db.session.delete(dealer)


def start_removal(actor: User, dealer: Dealer) -> None:
    db.session.execute(
        update(User)
        .where(User.dealer_id == dealer.id, User.active)
        .values(active=False, version=User.version + 1)
    )
    withdraw_dealer_content(dealer, actor)
    end_dealer_ads(dealer)
    if has_open_ads(dealer):
        db.session.add(DealerRemoval(dealer_id=dealer.id))
    else:
        archive_dealer(dealer)


def archive_dealer(dealer: Dealer) -> None:
    dealer.archived_at = get_current_time()
    dealer.version += 1


def finish_removals() -> None:
    for dealer_id in db.session.scalars(select(DealerRemoval.dealer_id)).all():
        dealer = db.session.get_one(Dealer, dealer_id, with_for_update={"key_share": True})
        # Headquarters can schedule a network post for the dealer while it is still visible.
        withdraw_dealer_content(dealer, None)
        if not dealer.archived_at and not has_open_ads(dealer):
            archive_dealer(dealer)
            db.session.execute(delete(DealerRemoval).where(DealerRemoval.dealer_id == dealer.id))
            emit_access_change(build_overseer_condition(dealer))
        db.session.commit()
