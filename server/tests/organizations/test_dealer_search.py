import pytest

from tests.factories.organizations import create_dealer, create_region


@pytest.fixture
def dealers(region):
    return [create_dealer(region, name=name) for name in ("Zonguldak", "İzmir", "Çorlu", "Ilgaz")]


def get_names(response):
    return [item["name"] for item in response.json["items"]]


def test_dealers_are_in_turkish_order(admin_client, dealers):
    response = admin_client.get("/dealers/search")

    assert get_names(response) == ["Çorlu", "Ilgaz", "İzmir", "Zonguldak"]


@pytest.mark.parametrize(
    ("term", "expected_names"), [("izmir", ["İzmir"]), ("CORLU", ["Çorlu"]), ("%", [])]
)
def test_search_ignores_case_and_diacritics(admin_client, dealers, term, expected_names):
    response = admin_client.get("/dealers/search", query_string={"search": term})

    assert get_names(response) == expected_names


def test_cursor_continues_after_the_previous_page(admin_client, dealers):
    cursor = admin_client.get("/dealers/search?limit=2").json["nextCursor"]

    response = admin_client.get("/dealers/search", query_string={"limit": 2, "cursor": cursor})

    assert (get_names(response), response.json["nextCursor"]) == (["İzmir", "Zonguldak"], None)


def test_manager_sees_only_assigned_regions(manager_client, organization, dealer):
    create_dealer(create_region(organization, name="Ege"), name="Bornova Oto")

    assert get_names(manager_client.get("/dealers/search")) == [dealer.name]


def test_region_out_of_scope_returns_403(manager_client, organization):
    other_region = create_region(organization, name="Ege")

    assert manager_client.get(f"/dealers/search?regionId={other_region.id}").status_code == 403


def test_dealer_user_gets_403(dealer_client):
    assert dealer_client.get("/dealers/search").status_code == 403
