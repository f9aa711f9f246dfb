from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.ads import create_ad
from tests.factories.content import create_content_item
from tests.factories.social_accounts import connect_accounts
from vitrin.ads.models import AdState
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import celery
from vitrin.organizations.models import Dealer, User
from vitrin.social_accounts.status import list_tokens


def run_removal_task():
    """Leaves the ads' own tasks queued, as if Meta had not answered yet."""
    db.session.commit()
    celery.tasks["admin.finish_dealer_removals"]()
    db.session.expire_all()


def create_scheduled_item(dealer):
    tomorrow = get_current_time() + timedelta(days=1)
    return create_content_item(dealer, state=ContentState.SCHEDULED, scheduled_at=tomorrow)


def test_dealer_without_history_is_deleted_with_its_users(admin_client, dealer, dealer_user):
    dealer_id, email = dealer.id, dealer_user.email

    admin_client.delete(f"/dealers/{dealer_id}")

    assert db.session.scalar(select(Dealer.id).where(Dealer.id == dealer_id)) is None
    assert db.session.scalar(select(User.id).where(User.email == email)) is None


def test_dealer_with_history_is_archived(admin_client, dealer):
    create_content_item(dealer, state=ContentState.PUBLISHED)

    admin_client.delete(f"/dealers/{dealer.id}")

    assert dealer.archived_at is not None
    assert admin_client.get("/dealers").json["items"] == []


def test_schedule_is_withdrawn(admin_client, dealer):
    item = create_scheduled_item(dealer)

    admin_client.delete(f"/dealers/{dealer.id}")

    assert item.state == ContentState.DRAFT


def test_users_are_deactivated_and_signed_out(admin_client, dealer_client, dealer, dealer_user):
    create_content_item(dealer)

    admin_client.delete(f"/dealers/{dealer.id}")

    assert (dealer_user.active, dealer_client.get("/me").status_code) == (False, 401)


def test_running_ad_is_ended(admin_client, dealer):
    ad = create_ad(dealer)

    admin_client.delete(f"/dealers/{dealer.id}")

    assert ad.state == AdState.COMPLETED


def test_dealer_stays_visible_until_meta_confirms_the_end(admin_client, dealer):
    create_ad(dealer)
    admin_client.delete(f"/dealers/{dealer.id}")

    run_removal_task()

    assert admin_client.get(f"/dealers/{dealer.id}").json["isBeingRemoved"] is True


def test_dealer_is_archived_once_its_ads_have_stopped(admin_client, dealer):
    ad = create_ad(dealer)
    admin_client.delete(f"/dealers/{dealer.id}")
    ad.stopped_at = get_current_time()

    run_removal_task()

    assert dealer.archived_at is not None


def test_tokens_of_an_archived_dealer_are_deleted(admin_client, dealer, foreign_dealer):
    connect_accounts(dealer)
    connect_accounts(foreign_dealer)
    admin_client.delete(f"/dealers/{dealer.id}")

    run_removal_task()

    assert (len(list_tokens(dealer)), len(list_tokens(foreign_dealer))) == (0, 3)


@pytest.mark.parametrize(("is_settled", "expected_token_count"), [(False, 3), (True, 0)])
def test_tokens_are_kept_until_the_final_spend_is_read(
    is_settled, expected_token_count, admin_client, dealer
):
    connect_accounts(dealer)
    ad = create_ad(dealer)
    admin_client.delete(f"/dealers/{dealer.id}")
    ad.stopped_at = get_current_time()
    ad.settled_at = get_current_time() if is_settled else None

    run_removal_task()

    assert len(list_tokens(dealer)) == expected_token_count


def test_item_scheduled_during_the_removal_is_withdrawn(admin_client, dealer):
    create_ad(dealer)
    admin_client.delete(f"/dealers/{dealer.id}")
    item = create_scheduled_item(dealer)

    run_removal_task()

    assert item.state == ContentState.DRAFT


def test_dealer_of_another_organization_returns_403(admin_client, foreign_dealer):
    assert admin_client.delete(f"/dealers/{foreign_dealer.id}").status_code == 403
