import random
from typing import Any

from pydantic import Field

from vitrin.core.schemas import Schema

fault_random = random.Random(0)


class Fault(Schema):
    """Replaces the response of matching calls. A filter that is None matches every call."""

    method: str | None = None
    node_id: str | None = None
    # "" matches calls on a node itself.
    edge: str | None = None
    skip_count: int = 0
    # None repeats the fault without limit.
    remaining_count: int | None = 1
    probability: float = 1
    # Whether the call takes effect before the fault occurs.
    after_effect: bool = False
    delay_seconds: float = 0
    status_code: int = 400
    # Meta's error object. None sends a body that is not JSON, as a broken connection leaves it.
    error: dict[str, Any] | None = None
    headers: dict[str, str] = Field(default_factory=dict)

    def consume_if_matching(self, method: str, node_id: str, edge: str) -> bool:
        filters = ((self.method, method), (self.node_id, node_id), (self.edge, edge))
        if self.remaining_count == 0 or any(
            expected not in (None, actual) for expected, actual in filters
        ):
            return False
        if self.skip_count > 0:
            self.skip_count -= 1
            return False
        if fault_random.random() >= self.probability:
            return False
        if self.remaining_count is not None:
            self.remaining_count -= 1
        return True
