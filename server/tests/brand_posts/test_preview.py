import pytest

from tests.factories.brand_posts import (
    build_date,
    build_local_time,
    build_offer_request,
    build_schedule_request,
    create_connected_dealer,
)
from tests.factories.organizations import create_dealer
from tests.factories.records import save_record
from vitrin.brand_rules.models import BrandRule


def request_preview(client, request):
    return client.post("/brand-posts/preview", json=request).json


def list_blockers(result):
    return {entry["name"]: entry["blocker"]["code"] for entry in result["blockedDealers"]}


def ban_word(organization, word):
    values = {"organization_id": organization.id, "text": "Kural", "banned_words": [word]}
    save_record(BrandRule, values, {})


def test_preview_renders_the_chosen_dealer(admin_client, dealer, other_dealer):
    request = build_offer_request(dealer, other_dealer, previewDealerId=other_dealer.id)

    result = request_preview(admin_client, request)

    assert result["dealerPreview"]["caption"] == "Kış bakımı için Spree Autohaus, Berlin"


def test_preview_names_each_blocked_dealer_and_its_reason(admin_client, dealer, region):
    create_dealer(region, name="Ilgaz")
    create_connected_dealer(region, name="Gebze", city=None)
    create_connected_dealer(region, name="U" * 120)
    caption = "x" * 2100 + " {name} {city}"

    result = request_preview(
        admin_client, build_offer_request(dealer, regionIds=[region.id], caption=caption)
    )

    assert result["eligibleCount"] == 1
    assert list_blockers(result) == {
        "Ilgaz": "no_connected_account",
        "Gebze": "missing_dealer_city",
        "U" * 120: "caption_too_long",
    }


def test_banned_word_in_a_dealer_value_blocks_that_dealer(admin_client, dealer, other_dealer):
    ban_word(dealer.organization, "spree")

    result = request_preview(admin_client, build_offer_request(dealer, other_dealer))

    assert list_blockers(result) == {"Spree Autohaus": "banned_words"}


def test_banned_word_in_the_template_is_an_error(admin_client, dealer):
    ban_word(dealer.organization, "bedava")

    result = request_preview(admin_client, build_offer_request(dealer, caption="{name} bedava"))

    assert [error["code"] for error in result["fieldErrors"]] == ["banned_words"]


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"caption": "{sehir}"}, "unknown_variable"),
        ({"mediaIds": []}, "media_required"),
        ({"dealerIds": []}, "audience_required"),
        ({"scheduledLocalTime": None}, "schedule_required"),
        ({"scheduledLocalTime": build_local_time(-1)}, "schedule_too_soon"),
        ({"distribution": "offer", "expiresOn": build_date(-2).isoformat()}, "offer_expired"),
        ({"caption": "x" * 2190 + "{name}"}, "no_eligible_dealers"),
    ],
)
def test_invalid_post_is_refused(admin_client, dealer, overrides, code):
    response = admin_client.post("/brand-posts", json=build_schedule_request(dealer, **overrides))

    assert [error["code"] for error in response.json["fieldErrors"]] == [code]


def test_manager_cannot_preview_a_dealer_out_of_scope(manager_client, dealer, other_dealer):
    request = build_offer_request(dealer, previewDealerId=other_dealer.id)

    assert request_preview(manager_client, request)["code"] == "forbidden"
