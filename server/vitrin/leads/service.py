from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from vitrin.ads.lifecycle import notify_dealer
from vitrin.ads.models import AdCampaign
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.resources import Resource
from vitrin.leads.models import Lead
from vitrin.leads.schemas import AdLead, AdLeadPage, LeadUpdate
from vitrin.meta.lead_forms import SubmittedLead
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import User
from vitrin.organizations.scope import get_dealer_record

RETENTION_PERIOD = timedelta(days=90)


def store_leads(ad: AdCampaign, leads: Iterable[SubmittedLead]) -> None:
    """Add and announce the leads that are new. The caller holds the ad's row lock."""
    oldest_time = get_current_time() - RETENTION_PERIOD
    rows = [
        vars(lead) | {"ad_id": ad.id, "dealer_id": ad.dealer_id}
        for lead in leads
        if lead.submitted_at > oldest_time
    ]
    if not rows:
        return
    new_ids = db.session.scalars(
        insert(Lead).on_conflict_do_nothing().returning(Lead.id), rows
    ).all()
    ad.lead_count += len(new_ids)
    for lead_id in new_ids:
        notify_dealer(ad, NotificationCode.LEAD_RECEIVED, deduplication_key=str(lead_id))
    if new_ids:
        emit_change(User.dealer_id == ad.dealer_id, Resource.LEADS, Resource.ADS)


def list_leads(user: User, ad_id: UUID, query: PageQuery) -> AdLeadPage:
    statement = select(Lead).where(Lead.ad_id == get_dealer_record(user, AdCampaign, ad_id).id)
    leads, next_cursor = paginate(statement, query, [Lead.submitted_at, Lead.id], descending=True)
    return AdLeadPage(
        items=[AdLead.model_validate(lead) for lead in leads],
        next_cursor=next_cursor,
        retention_day_count=RETENTION_PERIOD.days,
    )


def update_lead(user: User, lead_id: UUID, update: LeadUpdate) -> AdLead:
    lead = get_dealer_record(user, Lead, lead_id, lock=True)
    lead.contacted_at = (lead.contacted_at or get_current_time()) if update.is_contacted else None
    emit_change(User.dealer_id == lead.dealer_id, Resource.LEADS)
    return AdLead.model_validate(lead)


def delete_expired_leads() -> None:
    oldest_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Lead).where(Lead.submitted_at <= oldest_time))
