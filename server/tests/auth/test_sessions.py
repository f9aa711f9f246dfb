import pytest


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_valid_token_returns_401(anonymous_client, headers):
    response = anonymous_client.get("/me", headers=headers)

    assert response.status_code == 401
    assert response.json == {"code": "unauthorized", "params": {}, "fieldErrors": []}


def test_sign_out_revokes_the_token(dealer_client):
    dealer_client.post("/auth/signout")

    assert dealer_client.get("/me").status_code == 401


def test_deactivated_user_gets_401_on_the_next_request(dealer_client, dealer_user):
    dealer_user.active = False

    assert dealer_client.get("/me").status_code == 401
