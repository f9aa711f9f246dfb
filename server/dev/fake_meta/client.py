"""Controls a fake Meta server that runs in another process."""

from typing import Any

import requests

from dev.fake_meta.faults import Fault
from dev.fake_meta.state import GraphObject, RecordedCall

TIMEOUT_SECONDS = 60


class FakeMetaClient:
    def __init__(self, url: str) -> None:
        self.url = url

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        url = f"{self.url}/control/{path}"
        response = requests.request(method, url, timeout=TIMEOUT_SECONDS, **options)
        response.raise_for_status()
        return response

    def list_objects(self, kind: str) -> list[GraphObject]:
        response = self.send_request("GET", "objects", params={"kind": kind})
        return [GraphObject(**values) for values in response.json()]

    def add_objects(self, objects: list[dict[str, Any]]) -> None:
        """Each object holds the keyword arguments of `FakeMetaState.add_object`."""
        self.send_request("POST", "objects", json=objects)

    def list_calls(self) -> list[RecordedCall]:
        return [RecordedCall(**values) for values in self.send_request("GET", "calls").json()]

    def add_fault(self, fault: Fault) -> None:
        self.send_request("POST", "faults", json=fault.model_dump())

    def clear_faults(self) -> None:
        self.send_request("DELETE", "faults")

    def set_latency(self, seconds: float) -> None:
        self.send_request("PUT", "latency", json={"seconds": seconds})
