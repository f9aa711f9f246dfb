import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from dev.fake_meta.faults import Fault
from tests.factories.ads import create_ad
from tests.factories.content import create_content_item
from tests.factories.media import create_image
from tests.factories.records import save_record
from vitrin.ads.models import AdCampaign, AdObjective, AdState
from vitrin.approvals.models import Approval
from vitrin.brand_rules.models import BrandRule
from vitrin.content.models import ContentState
from vitrin.core.database import db
from vitrin.notifications.models import Notification


def list_errors(response):
    return [(error["field"], error["code"]) for error in response.json["fieldErrors"]]


@pytest.mark.parametrize("day", [1, 10, 21, 22, 31])
def test_acceptance_6_ad_over_the_cap_is_blocked_on_any_day(
    day, ad_clock, advertiser, build_ad_body, sign_in, dealer_user
):
    ad_clock.move_to(datetime(2027, 1, day, 9, tzinfo=UTC))
    create_ad(advertiser, total_budget=Decimal(4000))

    response = sign_in(dealer_user).post("/ads", json=build_ad_body(day_count=11))

    assert response.status_code == 422
    assert response.json["fieldErrors"] == [
        {"field": "dailyBudget", "code": "monthly_cap_exceeded", "params": {"excess": "100.00"}}
    ]


def test_total_must_also_fit_the_next_month(advertiser, build_ad_body, dealer_client):
    february = {"start_date": date(2027, 2, 1), "end_date": date(2027, 2, 10)}
    create_ad(advertiser, total_budget=Decimal(4000), **february)

    response = dealer_client.post("/ads", json=build_ad_body(day_count=23))

    assert list_errors(response) == [("dailyBudget", "monthly_cap_exceeded")]


@pytest.mark.parametrize(
    ("committed", "expected"),
    [
        (4000, {"dailyBudget": "90.90", "endDate": "2027-01-20"}),
        (4790, {"dailyBudget": "52.50", "endDate": "2027-01-13"}),
        (4951, None),
    ],
)
def test_quote_offers_the_largest_budget_that_fits(
    committed, expected, advertiser, build_ad_body, dealer_client
):
    create_ad(advertiser, total_budget=Decimal(committed))

    quote = dealer_client.post("/ads/quote", json=build_ad_body(day_count=11)).json

    assert quote["largestBudget"] == expected


def test_of_two_simultaneous_ads_that_do_not_fit_together_one_is_accepted(
    app, build_ad_body, dealer_client
):
    bodies = [build_ad_body(dailyBudget="300") for _ in range(2)]
    barrier = threading.Barrier(2)
    db.session.commit()

    def post_ad(body):
        with app.app_context():
            barrier.wait()
            return dealer_client.post("/ads", json=body).status_code

    with ThreadPoolExecutor(2) as pool:
        assert sorted(pool.map(post_ad, bodies)) == [200, 422]


def test_repeated_request_creates_one_ad(build_ad_body, dealer_client):
    body = build_ad_body(dailyBudget="500")

    statuses = [dealer_client.post("/ads", json=body).status_code for _ in range(2)]

    assert (statuses, db.session.scalar(select(func.count(AdCampaign.id)))) == ([200, 200], 1)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"dailyBudget": "49.99"}, ("dailyBudget", "too_small")),
        ({"radiusKm": 81}, ("radiusKm", "too_large")),
        ({"ageMin": 55}, ("ageMin", "too_large")),
        ({"endDate": "2027-01-09"}, ("endDate", "ad_end_date_invalid")),
        ({"destinationUrl": "showroom"}, ("destinationUrl", "ad_link_invalid")),
        ({"objective": "leads", "privacyPolicyUrl": ""}, ("privacyPolicyUrl", "required")),
        ({"text": " "}, ("text", "required")),
        ({"mediaId": None}, ("mediaId", "required")),
        ({"isFinancingOffer": True}, ("isFinancingOffer", "financing_audience_restricted")),
    ],
)
def test_invalid_setting_is_a_field_error(overrides, expected, build_ad_body, dealer_client):
    response = dealer_client.post("/ads", json=build_ad_body(**overrides))

    assert list_errors(response) == [expected]


def test_banned_word_blocks_the_ad(organization, build_ad_body, dealer_client):
    rule = {"organization_id": organization.id, "text": "Fiyat", "banned_words": ["indirim"]}
    save_record(BrandRule, rule, {})

    response = dealer_client.post("/ads", json=build_ad_body(text="🚗 İNDİRİM"))

    assert list_errors(response) == [("text", "banned_words")]


def test_unpublished_post_cannot_be_promoted(advertiser, build_ad_body, dealer_client):
    body = build_ad_body(contentItemId=str(create_content_item(advertiser).id))

    response = dealer_client.post("/ads", json=body)

    assert list_errors(response) == [("contentItemId", "ad_post_unpublished")]


def test_media_of_another_dealer_is_forbidden(foreign_dealer, build_ad_body, dealer_client):
    body = build_ad_body(mediaId=str(create_image(foreign_dealer).id))

    assert dealer_client.post("/ads", json=body).status_code == 403


def test_ad_of_another_dealer_is_forbidden(foreign_dealer, dealer_client):
    assert dealer_client.get(f"/ads/{create_ad(foreign_dealer).id}").status_code == 403


def test_ad_waits_in_the_approval_queue(advertiser, manager, submit_ad, sync_ads, fake_meta):
    advertiser.requires_approval = True

    ad = submit_ad()
    sync_ads()

    assert (ad.state, fake_meta.calls) == (AdState.PENDING, [])
    assert db.session.scalars(select(Approval.subject_id)).all() == [ad.id]
    assert db.session.scalars(select(Notification.user_id)).all() == [manager.id]


def test_defaults_repeat_the_last_ad_and_fit_the_cap(advertiser, dealer_client):
    budget = {"daily_budget": Decimal(400), "total_budget": Decimal(4000)}
    create_ad(advertiser, objective=AdObjective.ENGAGEMENT, radius_km=42, **budget)

    setup = dealer_client.get("/ads/setup").json

    assert (setup["objective"], setup["radiusKm"]) == ("engagement", 42)
    assert (setup["dailyBudget"], setup["endDate"]) == ("100.00", "2027-01-19")


def test_setup_names_a_missing_ad_account(dealer_client):
    assert dealer_client.get("/ads/setup").json["blocker"] == "ad_account_missing"


def test_only_published_posts_are_offered(advertiser, dealer_client):
    create_content_item(advertiser)
    post = create_content_item(
        advertiser, state=ContentState.PUBLISHED, published_at=datetime.now(UTC)
    )

    items = dealer_client.get("/ads/posts").json["items"]

    assert [item["id"] for item in items] == [str(post.id)]


ESTIMATE_PATH = "/ads/audience-estimate?objective=leads&radiusKm=15&ageMin=25&ageMax=54"


def test_audience_estimate_comes_from_meta(advertiser, dealer_client):
    estimate = dealer_client.get(ESTIMATE_PATH).json

    assert 0 < estimate["lowerBound"] < estimate["upperBound"]


def test_audience_estimate_is_empty_when_meta_fails(advertiser, dealer_client, fake_meta):
    fake_meta.faults.append(Fault(status_code=500))

    assert dealer_client.get(ESTIMATE_PATH).json == {"lowerBound": None, "upperBound": None}
