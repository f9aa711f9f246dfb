import pytest
from sqlalchemy import func, select

from tests.factories.organizations import create_dealer, create_dealer_user
from vitrin.core.database import db
from vitrin.leads.models import Lead
from vitrin.notifications.models import Notification


@pytest.fixture
def lead_ad(launch_ad, sync_ads):
    """An ad that has received two leads."""
    ad = launch_ad(objective="leads")
    sync_ads(days=4)
    return ad


def get_first_lead():
    return db.session.scalars(select(Lead)).first()


def test_dealer_sees_the_contact_details(lead_ad, dealer_client):
    lead = dealer_client.get(f"/ads/{lead_ad.id}/leads").json["items"][-1]

    assert (lead["fullName"], lead["phone"]) == ("Ayşe Yılmaz", "+905550100001")
    assert lead["email"] == "musteri1@example.com"


def test_each_lead_is_announced_once(lead_ad, sync_ads):
    sync_ads(minutes=15)

    count = db.session.scalar(select(func.count()).where(Notification.code == "lead_received"))
    assert count == lead_ad.lead_count == 2


def test_lead_can_be_marked_contacted(lead_ad, dealer_client):
    lead = get_first_lead()

    dealer_client.patch(f"/leads/{lead.id}", json={"isContacted": True})

    assert lead.contacted_at is not None


def test_headquarters_sees_the_count_and_cost_per_lead(lead_ad, manager_client):
    ad = manager_client.get(f"/ads/{lead_ad.id}").json

    assert ad["leadCount"] == 2
    assert float(ad["costPerLead"]) == pytest.approx(float(ad["spend"]) / 2, abs=0.01)


def test_headquarters_cannot_read_leads(lead_ad, admin_client):
    assert admin_client.get(f"/ads/{lead_ad.id}/leads").status_code == 403


def test_another_dealer_cannot_read_or_change_leads(lead_ad, region, sign_in):
    client = sign_in(create_dealer_user(create_dealer(region)))

    responses = [
        client.get(f"/ads/{lead_ad.id}/leads"),
        client.patch(f"/leads/{get_first_lead().id}", json={"isContacted": True}),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_expired_leads_are_deleted_and_not_pulled_again(launch_ad, sync_ads, run_tasks):
    ad = launch_ad(objective="leads", day_count=1)
    sync_ads(hours=1)

    sync_ads(days=91)
    run_tasks("leads.delete_expired_leads")
    sync_ads(hours=1)

    assert (get_first_lead(), ad.lead_count) == (None, 1)
