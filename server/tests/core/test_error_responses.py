import pytest


def test_invalid_body_returns_field_errors(anonymous_client):
    response = anonymous_client.post("/auth/verify", json={"email": "not an address", "code": "1"})

    assert response.status_code == 422
    assert response.json["fieldErrors"] == [
        {"field": "email", "code": "invalid", "params": {}},
        {"field": "code", "code": "invalid", "params": {}},
    ]


def test_form_body_on_json_route_returns_422(anonymous_client):
    assert anonymous_client.post("/auth/verify", data={"code": "1"}).status_code == 422


def test_oversized_body_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/verify", json={"email": "a" * 2_000_000})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_deeply_nested_body_returns_422(anonymous_client):
    body = "[" * 100_000

    response = anonymous_client.post("/auth/verify", data=body, content_type="application/json")

    assert response.status_code == 422


def test_unknown_route_returns_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json == {"code": "not_found", "params": {}, "fieldErrors": []}


@pytest.mark.parametrize("query", ["search=%00", "cursor=invalid", "cursor=WzFd"])
def test_unusable_query_value_returns_422(admin_client, query):
    assert admin_client.get(f"/dealers/search?{query}").status_code == 422
