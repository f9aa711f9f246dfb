from uuid import uuid4

import pytest

from tests.factories.ads import create_ad
from tests.factories.organizations import create_region
from tests.factories.records import save_record
from vitrin.ads.models import AdState
from vitrin.suspensions.models import Suspension


def post_dealer(client, region, **overrides):
    body = {
        "id": str(uuid4()),
        "name": "Bornova Oto",
        "regionId": str(region.id),
        "sector": "retail",
        "latitude": 38.46,
        "longitude": 27.21,
        "timezone": "Europe/Istanbul",
        "requiresApproval": False,
        "monthlyAdCap": "1250.50",
        "city": "İzmir",
        "phone": None,
        "website": None,
    }
    return client.post("/dealers", json=body | overrides)


def patch_dealer(client, dealer, **overrides):
    body = client.get(f"/dealers/{dealer.id}").json | {"regionId": str(dealer.region_id)}
    return client.patch(f"/dealers/{dealer.id}", json=body | overrides)


def test_created_dealer_is_found_by_city(admin_client, region, dealer):
    post_dealer(admin_client, region)

    items = admin_client.get("/dealers?search=izmir").json["items"]

    assert [(item["name"], item["monthlyAdCap"]) for item in items] == [("Bornova Oto", "1250.50")]


def test_website_without_a_scheme_gets_https(admin_client, region):
    response = post_dealer(admin_client, region, website="www.example.com/bornova")

    assert response.json["website"] == "https://www.example.com/bornova"


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "  ", "required"),
        ("name", "KADIKOY OTOMOTİV", "name_in_use"),
        ("latitude", 91, "too_large"),
        ("monthlyAdCap", "-1", "too_small"),
        ("phone", "call us", "invalid_phone"),
        ("website", "javascript:alert(1)", "invalid_website"),
        ("website", "info@example.com", "invalid_website"),
        ("timezone", "../etc", "invalid_timezone"),
    ],
)
def test_invalid_value_returns_a_field_error(admin_client, region, dealer, field, value, code):
    [error] = post_dealer(admin_client, region, **{field: value}).json["fieldErrors"]

    assert (error["field"], error["code"]) == (field, code)


def test_region_of_another_organization_returns_403(admin_client, foreign_dealer):
    assert post_dealer(admin_client, foreign_dealer.region).status_code == 403


def test_id_of_another_organizations_dealer_returns_403(admin_client, region, foreign_dealer):
    assert post_dealer(admin_client, region, id=str(foreign_dealer.id)).status_code == 403


def test_cap_change_appears_in_the_cap_history(admin_client, dealer):
    patch_dealer(admin_client, dealer, monthlyAdCap="7500")

    [entry] = admin_client.get("/audit-entries?category=caps").json["items"]

    assert (entry["previousValues"], entry["values"]) == (
        {"monthlyAdCap": "5000.00"},
        {"monthlyAdCap": "7500.00"},
    )


def test_cap_change_makes_the_previous_version_stale(admin_client, dealer):
    patch_dealer(admin_client, dealer, monthlyAdCap="7500")

    assert patch_dealer(admin_client, dealer, version=1).status_code == 409


def test_moved_dealer_leaves_the_previous_managers_scope(admin_client, manager_client, dealer):
    other_region = create_region(dealer.organization, name="Ege")

    patch_dealer(admin_client, dealer, regionId=str(other_region.id))

    assert manager_client.get("/dealers/search").json["items"] == []


@pytest.fixture
def suspended_region(organization):
    region = create_region(organization, name="Ege")
    values = {"organization_id": organization.id, "region_id": region.id, "reason": "Recall"}
    save_record(Suspension, values, {})
    return region


def test_move_into_a_suspended_region_pauses_ads(admin_client, dealer, suspended_region):
    ad = create_ad(dealer)

    patch_dealer(admin_client, dealer, regionId=str(suspended_region.id))

    assert ad.state == AdState.PAUSED


def test_move_out_of_a_suspended_region_restarts_ads(
    admin_client, dealer, region, suspended_region
):
    ad = create_ad(dealer)
    patch_dealer(admin_client, dealer, regionId=str(suspended_region.id))

    patch_dealer(admin_client, dealer, regionId=str(region.id))

    assert ad.state == AdState.ACTIVE
