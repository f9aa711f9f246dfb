import pytest

from tests.factories.social_accounts import connect_accounts
from vitrin.meta.errors import MetaError
from vitrin.meta.graph import GraphClient
from vitrin.social_accounts.models import AccountStatus
from vitrin.social_accounts.status import record_token_error


def test_error_of_a_replaced_token_keeps_the_new_connection(dealer, fake_meta):
    accounts = connect_accounts(dealer)
    fake_meta.invalid_tokens["page-token-replaced"] = 460
    with pytest.raises(MetaError) as error_info:
        GraphClient("page-token-replaced").get("me")

    record_token_error(dealer, error_info.value)

    assert {account.status for account in accounts.values()} == {AccountStatus.CONNECTED}
