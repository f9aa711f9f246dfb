"""Shows that the run detects the defect that it exists to detect."""

from dataclasses import replace

import pytest

from faults.cluster import Cluster
from faults.scenario import SHORT_RUN, run_scenario

WORKER_MODULE = "faults.unreconciled_worker"


@pytest.mark.skipif("not config.getoption('full')", reason="Part of the full run")
def test_audit_finds_duplicate_posts(cluster: Cluster, pytestconfig: pytest.Config) -> None:
    result = run_scenario(cluster, replace(SHORT_RUN, ad_count=0), pytestconfig.getoption("seed"))

    assert result.content.duplicates != []
