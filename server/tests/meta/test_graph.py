import json

import pytest

from dev.fake_meta.faults import Fault
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient


def read_error():
    with pytest.raises(MetaError) as error_info:
        GraphClient("page-token-101").get("101")
    return error_info.value


def test_get_returns_requested_fields(fake_meta):
    post = fake_meta.add_object("post", "101", {"message": "Merhaba", "hidden": True})

    result = GraphClient("page-token-101").get(post.id, fields="message")

    assert result == {"id": post.id, "message": "Merhaba"}


@pytest.mark.parametrize(
    ("error", "expected_kind"),
    [
        ({"code": 190, "error_subcode": 463}, MetaErrorKind.TOKEN_EXPIRED),
        ({"code": 190, "error_subcode": 460}, MetaErrorKind.TOKEN_REVOKED),
        ({"code": 4}, MetaErrorKind.RATE_LIMIT),
        ({"code": 4, "error_subcode": 2207051}, MetaErrorKind.UNCERTAIN),
        ({"code": 200}, MetaErrorKind.PERMISSION),
        ({"code": 36003, "error_subcode": 2207009}, MetaErrorKind.REFUSED),
        (None, MetaErrorKind.UNCERTAIN),
    ],
)
def test_error_is_classified(fake_meta, error, expected_kind):
    fake_meta.faults.append(Fault(error=error))

    assert read_error().kind == expected_kind


def test_rate_limit_carries_the_delay_from_usage_headers(fake_meta):
    usage = {"101": [{"call_count": 100, "estimated_time_to_regain_access": 7}]}
    headers = {"X-Business-Use-Case-Usage": json.dumps(usage)}
    fake_meta.faults.append(Fault(error={"code": 80001}, headers=headers))

    assert read_error().retry_after_seconds == 420


def test_error_message_does_not_repeat_the_token(fake_meta):
    error = {"code": 190, "message": "Malformed access token page-token-101"}
    fake_meta.faults.append(Fault(error=error))

    assert read_error().message == "Malformed access token [redacted]"
