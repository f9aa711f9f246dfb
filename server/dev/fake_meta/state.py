"""Everything that the fake Meta server remembers."""

import itertools
import threading
import time
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

from dev.fake_meta.faults import Fault

# Accounts need no record: the first digits of an id give its kind.
PAGE_ID_PREFIX = "10"
INSTAGRAM_ID_PREFIX = "17"
ACCOUNT_KIND_BY_PREFIX = {
    PAGE_ID_PREFIX: "page",
    INSTAGRAM_ID_PREFIX: "instagram_account",
    "act_": "ad_account",
    "me": "user",
}


def build_instagram_id(page_id: str) -> str:
    return INSTAGRAM_ID_PREFIX + page_id.removeprefix(PAGE_ID_PREFIX)


def build_page_token(page_id: str) -> str:
    return f"page-token-{page_id}"


def build_user_token(user_id: str) -> str:
    return f"user-token-{user_id}"


@dataclass
class GraphObject:
    id: str
    kind: str
    parent_id: str
    fields: dict[str, Any]
    created_at: float = field(default_factory=time.time)


@dataclass(frozen=True)
class RecordedCall:
    method: str
    node_id: str
    edge: str
    received_at: float


class FakeMetaState:
    def __init__(self) -> None:
        self.lock = threading.RLock()
        self.reset()

    def reset(self) -> None:
        self.objects: dict[str, GraphObject] = {}
        self.children: dict[str, list[GraphObject]] = defaultdict(list)
        self.calls: list[RecordedCall] = []
        self.faults: list[Fault] = []
        self.latency_seconds = 0.0
        # Access token -> subcode of error 190.
        self.invalid_tokens: dict[str, int] = {}
        # Starting from the clock keeps ids unique across restarts.
        self.id_counter = itertools.count(time.time_ns() // 1000)

    def generate_id(self) -> str:
        return f"9{next(self.id_counter)}"

    def add_object(
        self, kind: str, parent_id: str, fields: dict[str, Any], object_id: str | None = None
    ) -> GraphObject:
        graph_object = GraphObject(object_id or self.generate_id(), kind, parent_id, fields)
        self.objects[graph_object.id] = graph_object
        self.children[parent_id].append(graph_object)
        return graph_object

    def find_objects(self, kind: str, parent_id: str | None = None) -> list[GraphObject]:
        candidates = self.objects.values() if parent_id is None else self.children[parent_id]
        return [candidate for candidate in list(candidates) if candidate.kind == kind]

    def get_kind(self, node_id: str) -> str | None:
        if node_id in self.objects:
            return self.objects[node_id].kind
        # A post id starts with its Page's id, followed by an underscore.
        if "_" in node_id.removeprefix("act_"):
            return None
        prefixes = ACCOUNT_KIND_BY_PREFIX.items()
        return next((kind for prefix, kind in prefixes if node_id.startswith(prefix)), None)


state = FakeMetaState()
