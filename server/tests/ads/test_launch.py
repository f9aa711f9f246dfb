import json

import pytest
from sqlalchemy import select

from dev.fake_meta.ad_delivery import get_effective_status
from dev.fake_meta.faults import Fault
from dev.seed.network import get_page_id
from tests.factories.content import create_content_item
from tests.factories.media import create_video
from tests.factories.records import save_record
from vitrin.ads.commitments import get_commitment
from vitrin.ads.lease import claim_ad
from vitrin.ads.models import AdProblemCode, AdState
from vitrin.content.models import ContentState
from vitrin.core.database import db
from vitrin.core.leases import LeaseLostError
from vitrin.media.storage import get_media_path
from vitrin.meta.graph import GraphClient
from vitrin.notifications.models import Notification
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import MetaConnection, Platform

OBJECT_KINDS = ("campaign", "ad_set", "ad", "lead_form")
CREATION_CALL_COUNT = 13


class WorkerKilledError(BaseException):
    pass


def count_objects(fake_meta):
    return [len(fake_meta.find_objects(kind)) for kind in OBJECT_KINDS]


def get_meta_status(fake_meta):
    [meta_ad] = fake_meta.find_objects("ad")
    return get_effective_status(meta_ad)


def refuse_ad_set(fake_meta):
    error = {"code": 100, "error_subcode": 1885272, "error_user_msg": "The budget is too low."}
    fake_meta.faults.append(Fault(method="POST", edge="adsets", error=error))


@pytest.mark.parametrize("objective", ["traffic", "engagement", "leads"])
def test_each_objective_becomes_an_active_ad(objective, launch_ad, fake_meta):
    ad = launch_ad(objective=objective)

    [campaign] = fake_meta.find_objects("campaign")
    assert campaign.fields["objective"] == f"OUTCOME_{objective.upper()}"
    assert (ad.state, ad.is_in_meta_review) == (AdState.ACTIVE, False)
    assert get_meta_status(fake_meta) == "ACTIVE"


@pytest.mark.parametrize(
    ("currency", "daily_budget", "expected"),
    [("TRY", "1250.50", "125050"), ("JPY", "5000", "5000")],
)
def test_total_reaches_meta_as_a_lifetime_budget_in_minor_units(
    currency, daily_budget, expected, organization, launch_ad, fake_meta
):
    organization.currency = currency

    launch_ad(dailyBudget=daily_budget, day_count=1)

    [ad_set] = fake_meta.find_objects("ad_set")
    assert ad_set.fields["lifetime_budget"] == expected
    assert ad_set.fields["end_time"] == "2027-01-10T23:59:59+03:00"


def test_financing_offer_declares_the_special_category(launch_ad, fake_meta):
    launch_ad(isFinancingOffer=True, ageMin=18, ageMax=65)

    [campaign] = fake_meta.find_objects("campaign")
    assert json.loads(campaign.fields["special_ad_categories"]) == ["FINANCIAL_PRODUCTS_SERVICES"]
    assert json.loads(campaign.fields["special_ad_category_country"]) == ["TR"]


def test_video_ad_starts_after_meta_has_processed_it(advertiser, launch_ad, sync_ads, fake_meta):
    launch_ad(mediaId=str(create_video(advertiser).id), objective="leads")
    sync_ads(minutes=1)

    assert (get_meta_status(fake_meta), len(fake_meta.find_objects("ad_video"))) == ("ACTIVE", 1)


@pytest.mark.parametrize(
    ("platform", "kind", "parameter"),
    [
        (Platform.FACEBOOK, "facebook_post", "object_story_id"),
        (Platform.INSTAGRAM, "instagram_media", "source_instagram_media_id"),
    ],
)
def test_engagement_ad_runs_the_published_post(
    platform, kind, parameter, advertiser, launch_ad, fake_meta
):
    page_id = get_page_id(advertiser)
    post = fake_meta.add_object(kind, page_id, {}, f"{page_id}_1")
    item = create_content_item(advertiser, state=ContentState.PUBLISHED)
    values = {"content_item": item, "platform": platform, "external_post_id": post.id}
    save_record(Publication, values, {"state": PublicationState.PUBLISHED})

    launch_ad(objective="engagement", contentItemId=str(item.id))

    assert fake_meta.find_objects("ad_creative")[0].fields[parameter] == post.id


@pytest.mark.parametrize("edge", ["campaigns", "adsets", "leadgen_forms", "adcreatives", "ads", ""])
def test_error_after_the_effect_creates_nothing_twice(edge, launch_ad, sync_ads, fake_meta):
    fake_meta.faults.append(Fault(method="POST", edge=edge, after_effect=True, status_code=500))

    ad = launch_ad(objective="leads")
    sync_ads(minutes=1)

    assert count_objects(fake_meta) == [1, 1, 1, 1]
    assert (ad.state, get_meta_status(fake_meta)) == (AdState.ACTIVE, "ACTIVE")


@pytest.mark.parametrize("call_number", range(1, CREATION_CALL_COUNT + 1))
def test_worker_killed_after_any_call_is_resumed(
    call_number, submit_ad, sync_ads, fake_meta, monkeypatch
):
    send = GraphClient.send

    def send_then_raise(*arguments, **options):
        reply = send(*arguments, **options)
        if len(fake_meta.calls) == call_number:
            raise WorkerKilledError
        return reply

    monkeypatch.setattr(GraphClient, "send", send_then_raise)
    ad = submit_ad(objective="leads")

    with pytest.raises(WorkerKilledError):
        sync_ads()
    sync_ads(minutes=3)
    sync_ads(minutes=1)

    assert count_objects(fake_meta) == [1, 1, 1, 1]
    assert (ad.state, get_meta_status(fake_meta)) == (AdState.ACTIVE, "ACTIVE")


def test_no_transaction_is_open_during_a_meta_call(launch_ad, monkeypatch):
    send, observed_values = GraphClient.send, set()

    def observe_and_send(*arguments, **options):
        observed_values.add(db.session().in_transaction())
        return send(*arguments, **options)

    monkeypatch.setattr(GraphClient, "send", observe_and_send)

    launch_ad(objective="leads")

    assert observed_values == {False}


def test_duplicate_task_does_nothing_while_the_ad_is_leased(submit_ad, sync_ads, fake_meta):
    claim_ad(submit_ad().id)

    sync_ads()

    assert fake_meta.calls == []


def test_worker_whose_lease_was_taken_over_cannot_write(submit_ad, sync_ads):
    stale_lease = claim_ad(submit_ad().id)

    sync_ads(minutes=3)

    with pytest.raises(LeaseLostError):
        stale_lease.save_progress(external_campaign_id="stale")


def test_refused_ad_set_shows_the_message_and_releases_the_budget(
    advertiser, launch_ad, dealer_client, fake_meta
):
    refuse_ad_set(fake_meta)

    ad = dealer_client.get(f"/ads/{launch_ad().id}").json

    assert ad["problem"] == {"code": "meta_refused", "message": "The budget is too low."}
    assert (ad["state"], get_commitment(advertiser).committed) == ("failed", 0)


def test_retry_after_a_refused_ad_set_keeps_one_campaign(
    launch_ad, sync_ads, dealer_client, fake_meta
):
    refuse_ad_set(fake_meta)
    ad = launch_ad()

    dealer_client.post(f"/ads/{ad.id}/retry")
    sync_ads()

    assert (ad.state, count_objects(fake_meta)) == (AdState.ACTIVE, [1, 1, 1, 0])


def test_retry_must_fit_the_cap_again(launch_ad, dealer_client, fake_meta):
    refuse_ad_set(fake_meta)
    failed_ad = launch_ad()
    launch_ad(dailyBudget="450")

    response = dealer_client.post(f"/ads/{failed_ad.id}/retry")

    assert response.json["fieldErrors"][0]["params"] == {"excess": "500.00"}


def test_late_retry_lowers_the_existing_ad_set_to_the_remaining_days(
    launch_ad, sync_ads, dealer_client, fake_meta
):
    fake_meta.faults.append(Fault(method="POST", edge="ads", error={"code": 100}))
    ad = launch_ad()
    sync_ads(days=3)

    dealer_client.post(f"/ads/{ad.id}/retry")
    sync_ads()

    [ad_set] = fake_meta.find_objects("ad_set")
    assert (ad.state, ad_set.fields["lifetime_budget"]) == (AdState.ACTIVE, "70000")


def test_lasting_outage_fails_the_ad_with_a_retry(launch_ad, sync_ads, dealer_client, fake_meta):
    fake_meta.faults.append(Fault(status_code=503, remaining_count=None))
    ad = launch_ad()

    for _ in range(10):
        sync_ads(minutes=15)

    reply = dealer_client.get(f"/ads/{ad.id}").json
    assert (reply["problem"]["code"], reply["canRetry"]) == ("meta_unavailable", True)


def test_unexpected_exception_fails_the_ad_and_releases_the_budget(advertiser, submit_ad, sync_ads):
    ad = submit_ad()
    get_media_path(ad.media).unlink()

    for _ in range(10):
        sync_ads(minutes=15)

    assert (ad.state, get_commitment(advertiser).committed) == (AdState.FAILED, 0)


@pytest.fixture
def processing_ad(advertiser, launch_ad, configure_ad_account):
    configure_ad_account(is_video_processing_stalled=True)
    return launch_ad(mediaId=str(create_video(advertiser).id))


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [(58, (AdState.SUBMITTING, None, 1000)), (60, (AdState.FAILED, "processing_timeout", 0))],
)
def test_video_processing_times_out_after_an_hour(
    minutes, expected, advertiser, processing_ad, sync_ads
):
    sync_ads(minutes=minutes)

    committed = get_commitment(advertiser).committed
    assert (processing_ad.state, processing_ad.problem_code, committed) == expected


def test_retry_after_a_processing_timeout_uploads_the_video_again(
    processing_ad, sync_ads, dealer_client, configure_ad_account, fake_meta
):
    sync_ads(minutes=60)
    configure_ad_account(is_video_processing_stalled=False)

    dealer_client.post(f"/ads/{processing_ad.id}/retry")
    sync_ads()
    sync_ads(minutes=1)

    assert (processing_ad.state, len(fake_meta.find_objects("ad_video"))) == (AdState.ACTIVE, 2)


def test_expired_token_asks_to_reconnect(launch_ad, fake_meta):
    fake_meta.invalid_tokens[db.session.scalar(select(MetaConnection.user_token))] = 463

    ad = launch_ad()

    assert (ad.state, ad.problem_code) == (AdState.FAILED, AdProblemCode.RECONNECT_REQUIRED)
    assert "reconnect_required" in db.session.scalars(select(Notification.code)).all()


def test_unaccepted_lead_terms_are_named(advertiser, launch_ad, fake_meta):
    fake_meta.add_object("ad_settings", get_page_id(advertiser), {"has_accepted_lead_terms": False})

    assert launch_ad(objective="leads").problem_code == AdProblemCode.LEAD_TERMS_REQUIRED


def test_ad_is_marked_while_meta_reviews_it(launch_ad, configure_ad_account):
    configure_ad_account(review_seconds=3600)

    assert launch_ad().is_in_meta_review


def test_disapproval_fails_the_ad_with_the_reason(launch_ad, configure_ad_account):
    configure_ad_account(disapproval_reason="Misleading claims.")

    ad = launch_ad()

    assert (ad.state, ad.problem_code) == (AdState.FAILED, AdProblemCode.DISAPPROVED)
    assert ad.problem_message == "Misleading claims."


def test_missing_payment_method_is_shown_until_one_is_added(
    launch_ad, sync_ads, configure_ad_account
):
    configure_ad_account(has_payment_method=False)
    ad = launch_ad()
    assert ad.problem_code == AdProblemCode.PAYMENT_METHOD_REQUIRED

    configure_ad_account(has_payment_method=True)
    sync_ads(minutes=15)

    assert ad.problem_code is None
