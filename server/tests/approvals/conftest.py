import pytest

from tests.factories.content_requests import submit_content
from tests.factories.social_accounts import connect_accounts


@pytest.fixture
def submit_item(dealer_client, dealer):
    """Return a function that submits a valid item and returns its detail."""
    connect_accounts(dealer)
    return lambda **overrides: submit_content(dealer_client, dealer, **overrides)
