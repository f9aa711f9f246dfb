from uuid import uuid4

from tests.factories.organizations import create_dealer, create_region
from vitrin.core.clock import get_current_time


def test_created_region_is_listed_in_turkish_order(admin_client, dealer):
    admin_client.post("/regions", json={"id": str(uuid4()), "name": " İç  Anadolu "})

    items = admin_client.get("/regions").json["items"]

    assert [(item["name"], item["dealerCount"]) for item in items] == [
        ("İç Anadolu", 0),
        ("Marmara", 1),
    ]


def test_repeated_request_returns_the_same_region(admin_client):
    body = {"id": str(uuid4()), "name": "Ege"}

    first, second = (admin_client.post("/regions", json=body).json for _ in range(2))

    assert first == second


def test_name_that_differs_only_in_case_is_refused(admin_client, region):
    response = admin_client.post("/regions", json={"id": str(uuid4()), "name": "MARMARA"})

    assert response.json["fieldErrors"][0]["code"] == "name_in_use"


def test_rename_with_a_stale_version_returns_409(admin_client, region):
    admin_client.patch(f"/regions/{region.id}", json={"name": "Trakya", "version": 1})

    response = admin_client.patch(f"/regions/{region.id}", json={"name": "Ege", "version": 1})

    assert (response.status_code, region.name) == (409, "Trakya")


def test_region_with_dealers_is_refused_with_the_reason(admin_client, region, dealer):
    response = admin_client.delete(f"/regions/{region.id}")

    assert (response.json["code"], response.json["params"]) == (
        "region_has_dealers",
        {"dealerCount": 1},
    )


def test_deleted_region_leaves_its_managers_scope(admin_client, manager_client, region):
    admin_client.delete(f"/regions/{region.id}")

    assert manager_client.get("/me").json["regions"] == []


def test_region_of_archived_dealers_is_hidden_and_keeps_its_name(admin_client, region):
    archived_dealer = create_dealer(region, archived_at=get_current_time())

    admin_client.delete(f"/regions/{region.id}")

    assert admin_client.get("/me").json["regions"] == []
    assert archived_dealer.region.name == "Marmara"


def test_name_of_an_archived_region_is_available(admin_client, organization):
    create_region(organization, name="Ege", archived_at=get_current_time())

    response = admin_client.post("/regions", json={"id": str(uuid4()), "name": "Ege"})

    assert response.status_code == 200


def test_region_of_another_organization_returns_403(admin_client, foreign_dealer):
    assert admin_client.delete(f"/regions/{foreign_dealer.region_id}").status_code == 403
