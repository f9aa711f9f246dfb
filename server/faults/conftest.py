from collections.abc import Iterator

import pytest

from faults.cluster import Cluster, start_cluster


def pytest_addoption(parser: pytest.Parser) -> None:
    parser.addoption("--full", action="store_true", help="Run 2,000 publications and 200 ads.")
    parser.addoption("--seed", type=int, default=1, help="Seed of the workload and the faults.")


@pytest.fixture(scope="module")
def cluster(request: pytest.FixtureRequest) -> Iterator[Cluster]:
    """Runs the worker entry point that the test module names in WORKER_MODULE."""
    with start_cluster(request.module.WORKER_MODULE) as started_cluster:
        yield started_cluster
