from tests.factories.organizations import create_dealer, create_dealer_user


def test_dealer_profile_has_the_utc_offset_of_the_dealer(sign_in, region):
    user = create_dealer_user(create_dealer(region, timezone="America/Bogota"))

    assert sign_in(user).get("/me").json["utcOffsetMinutes"] == -300


def test_manager_profile_has_the_utc_offset_of_the_organization(manager_client):
    assert manager_client.get("/me").json["utcOffsetMinutes"] == 180
