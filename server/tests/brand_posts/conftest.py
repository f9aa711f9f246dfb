import pytest

from tests.factories.brand_posts import create_connected_dealer
from tests.factories.organizations import create_region


@pytest.fixture
def dealer(region):
    return create_connected_dealer(region)


@pytest.fixture
def other_dealer(organization):
    """Outside the manager's region, and in another timezone."""
    region = create_region(organization, name="Avrupa")
    return create_connected_dealer(
        region, name="Spree Autohaus", city="Berlin", timezone="Europe/Berlin"
    )
