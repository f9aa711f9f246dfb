from uuid import uuid4

import pytest

from dev.processes import wait_until
from dev.seed.artwork import seed_image
from dev.seed.load import seed_connected_dealers
from dev.seed.network import get_page_id
from dev.socket_clients import SocketClients
from faults.cluster import Cluster
from faults.scenario import FULL_RUN, SHORT_RUN, RunResult, RunSize, run_scenario
from vitrin.auth.sessions import start_session
from vitrin.core.database import db

WORKER_MODULE = "faults.duplicating_worker"


@pytest.fixture(scope="module")
def size(pytestconfig: pytest.Config) -> RunSize:
    return FULL_RUN if pytestconfig.getoption("full") else SHORT_RUN


@pytest.fixture(scope="module")
def result(cluster: Cluster, size: RunSize, pytestconfig: pytest.Config) -> RunResult:
    return run_scenario(cluster, size, pytestconfig.getoption("seed"))


def test_two_api_processes_and_two_workers_behave_as_one(cluster: Cluster) -> None:
    network = seed_connected_dealers(1)
    [dealer] = network.dealers
    token = start_session(network.dealer_users[dealer.id])
    image = seed_image("suv-launch-square", dealer.organization_id, dealer.id)
    db.session.commit()
    item_id = str(uuid4())
    fields = {"format": "post", "platforms": ["facebook"], "caption": "Yeni", "publishNow": True}
    draft = fields | {"id": item_id, "mediaIds": [str(image.id)]}

    with SocketClients() as clients:
        for api_url in cluster.api_urls:
            clients.connect_client(api_url, token)
        # Each request reaches both processes.
        for _ in cluster.api_urls:
            cluster.post_request(token, "/content", draft)
        for _ in cluster.api_urls:
            cluster.post_request(token, f"/content/{item_id}/submit", {"version": 1})
        wait_until(lambda: len(clients.list_notifications()) >= 2, "both notifications")

    posts = cluster.meta.list_objects("facebook_post")
    assert [post.parent_id for post in posts].count(get_page_id(dealer)) == 1
    assert sorted(
        (event.client_index, event.payload["code"]) for event in clients.list_notifications()
    ) == [(0, "content_published"), (1, "content_published")]


def test_no_post_is_published_twice(result: RunResult) -> None:
    assert result.content.duplicates == []


def test_no_item_is_stuck(result: RunResult) -> None:
    assert result.content.stuck == []


def test_no_item_is_silently_lost(result: RunResult) -> None:
    assert result.content.lost == []


def test_every_publication_is_live_or_awaits_the_users_check(
    cluster: Cluster, result: RunResult, size: RunSize, capsys: pytest.CaptureFixture[str]
) -> None:
    published_count = result.content.published_count
    unconfirmed_count = len(result.content.unconfirmed)
    with capsys.disabled():
        print(f"\nWorkers killed: {cluster.kill_count}")
        print(f"{published_count} published, {unconfirmed_count} could not be confirmed")

    assert published_count + unconfirmed_count == size.publication_count


def test_few_publications_need_the_users_check(result: RunResult, size: RunSize) -> None:
    assert len(result.content.unconfirmed) < 0.15 * size.publication_count


def test_no_campaign_is_created_twice(result: RunResult) -> None:
    assert result.ads.duplicates == []


def test_every_ad_that_fits_the_cap_runs(result: RunResult, size: RunSize) -> None:
    assert (result.ads.not_running, result.ads.running_count) == ([], size.ad_count)


def test_no_month_is_over_its_cap(result: RunResult) -> None:
    assert result.ads.over_cap == []
