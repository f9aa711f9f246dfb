from sqlalchemy import select

from tests.factories.brand_rules import create_brand_rule
from tests.factories.content import create_content_item
from tests.factories.content_requests import format_local_time
from tests.factories.organizations import create_dealer, create_region
from vitrin.approvals.models import ApprovalSubjectType
from vitrin.approvals.queue import request_approval
from vitrin.content.models import ContentState
from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.notifications.models import Notification


def list_subject_ids(client, **query):
    items = client.get("/approvals", query_string=query).json["items"]
    return [item["subjectId"] for item in items]


def create_pending_item(dealer):
    item = create_content_item(dealer, state=ContentState.PENDING)
    request_approval(dealer, ApprovalSubjectType.CONTENT, item.id, get_current_time())


def list_reminded_ids():
    statement = select(Notification.subject_id).where(Notification.code == "content_due_soon")
    return [str(subject_id) for subject_id in db.session.scalars(statement)]


def test_queue_is_ordered_by_due_time(manager_client, dealer, submit_item):
    later = submit_item(scheduledLocalTime=format_local_time(dealer, days=5))
    sooner = submit_item(scheduledLocalTime=format_local_time(dealer, hours=3))
    immediate = submit_item(publishNow=True)

    assert list_subject_ids(manager_client) == [immediate["id"], sooner["id"], later["id"]]


def test_decided_list_pages_from_the_latest_decision(manager_client, submit_item):
    items = [submit_item() for _ in range(3)]
    for item in items[:2]:
        body = {"version": item["version"], "decision": "approved"}
        manager_client.patch(f"/approvals/{item['pendingApprovalId']}", json=body)

    first_page = manager_client.get("/approvals?decided=true&limit=1").json
    remaining_ids = list_subject_ids(manager_client, decided=True, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["subjectId"], *remaining_ids] == [items[1]["id"], items[0]["id"]]


def test_manager_sees_only_their_regions(manager_client, submit_item, organization):
    item = submit_item()
    create_pending_item(create_dealer(create_region(organization, name="Ege")))

    assert list_subject_ids(manager_client) == [item["id"]]
    assert manager_client.get("/approvals/counts").json == {"content": 1, "ad": 0}


def test_dealer_sees_only_its_submissions(dealer_client, submit_item, region):
    item = submit_item()
    create_pending_item(create_dealer(region))

    assert list_subject_ids(dealer_client) == [item["id"]]


def test_queue_marks_words_banned_after_submission(manager_client, submit_item, organization):
    submit_item(caption="Bedava kahve")
    create_brand_rule(organization.id, "bedava")

    [entry] = manager_client.get("/approvals").json["items"]

    assert entry["bannedWords"] == [{"bannedWord": "bedava", "start": 0, "end": 6}]


def test_item_due_within_two_hours_is_reminded_once(manager, dealer, submit_item, run_tasks):
    item = submit_item(scheduledLocalTime=format_local_time(dealer, minutes=119))
    submit_item(scheduledLocalTime=format_local_time(dealer, minutes=125))
    submit_item(publishNow=True)

    run_tasks("approvals.remind_reviewers", "approvals.remind_reviewers")

    assert list_reminded_ids() == [item["id"]]
