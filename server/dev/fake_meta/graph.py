"""Routes Graph API calls to the handlers that the `*_edges` modules register."""

import json
import re
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any

from dev.fake_meta.state import GraphObject, RecordedCall, state

Json = dict[str, Any]

DEFAULT_PAGE_SIZE = 25


class GraphError(Exception):
    def __init__(self, code: int, message: str, subcode: int | None = None, **details: Any) -> None:
        super().__init__(message)
        self.body = {"message": message, "type": "OAuthException", "code": code, **details}
        if subcode is not None:
            self.body["error_subcode"] = subcode


@dataclass(frozen=True)
class GraphCall:
    method: str
    node_id: str
    edge: str
    parameters: Mapping[str, str]
    token: str | None
    headers: Mapping[str, str] = field(default_factory=dict)

    def require_parameter(self, name: str) -> str:
        if not self.parameters.get(name):
            raise GraphError(100, f"(#100) The parameter {name} is required")
        return self.parameters[name]

    def require_json(self, name: str) -> Any:
        return json.loads(self.require_parameter(name))

    def get_node(self) -> GraphObject:
        return state.objects[self.node_id]


@dataclass(frozen=True)
class GraphReply:
    status_code: int
    # None is sent as a body that is not JSON.
    body: Any
    headers: Mapping[str, str] = field(default_factory=dict)


Handler = Callable[[GraphCall], Any]

handlers: dict[tuple[str, str, str], Handler] = {}


def register_edge(
    method: str, kinds: str | list[str], edge: str = ""
) -> Callable[[Handler], Handler]:
    """Handle `method /{node}/{edge}` for nodes of `kinds`. Handlers run concurrently."""

    def register_handler(handler: Handler) -> Handler:
        for kind in [kinds] if isinstance(kinds, str) else kinds:
            handlers[method, kind, edge] = handler
        return handler

    return register_handler


def select_fields(call: GraphCall, object_id: str, values: Mapping[str, Any]) -> Json:
    """Return the id and the values that the `fields` parameter names."""
    names = re.sub(r"\{[^}]*\}|\.\w+\([^)]*\)", "", call.parameters.get("fields", "")).split(",")
    return {"id": object_id} | {name: values[name] for name in names if name in values}


def build_page(call: GraphCall, entries: list[Json]) -> Json:
    start = int(call.parameters.get("after", 0))
    end = start + min(int(call.parameters.get("limit", DEFAULT_PAGE_SIZE)), DEFAULT_PAGE_SIZE)
    paging: Json = {"cursors": {"after": str(end)}}
    if end < len(entries):
        paging["next"] = f"/{call.node_id}/{call.edge}?after={end}"
    return {"data": entries[start:end], "paging": paging}


def check_token(token: str | None) -> None:
    if token is None or not token.startswith(("page-token-", "user-token-")):
        raise GraphError(190, "Invalid OAuth access token.")
    if token in state.invalid_tokens:
        raise GraphError(190, "Error validating access token.", state.invalid_tokens[token])


def run_handler(call: GraphCall) -> GraphReply:
    try:
        check_token(call.token)
        handler = handlers.get((call.method, state.get_kind(call.node_id) or "", call.edge))
        if handler is not None:
            return GraphReply(200, handler(call))
        if call.method == "GET" and not call.edge and call.node_id in state.objects:
            return GraphReply(200, select_fields(call, call.node_id, call.get_node().fields))
        raise GraphError(100, f"Unsupported {call.method.lower()} request.", 33)
    except GraphError as error:
        return GraphReply(400, {"error": error.body})


def dispatch_call(call: GraphCall) -> GraphReply:
    target = (call.method, call.node_id, call.edge)
    with state.lock:
        state.calls.append(RecordedCall(*target, received_at=time.time()))
        fault = next((fault for fault in state.faults if fault.consume_if_matching(*target)), None)
    if fault is None:
        return run_handler(call)
    if fault.after_effect:
        run_handler(call)
    time.sleep(fault.delay_seconds)
    return GraphReply(fault.status_code, fault.error and {"error": fault.error}, fault.headers)
