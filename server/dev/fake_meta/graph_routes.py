import hmac
import json
import time
from urllib.parse import parse_qsl, urlsplit

from flask import Blueprint, Response, request

from dev.fake_meta.graph import GraphCall, GraphError, GraphReply, dispatch_call
from dev.fake_meta.state import state
from dev.settings import META_APP_SECRET

MAX_BATCH_SIZE = 50

blueprint = Blueprint("graph", __name__)


@blueprint.route("/v<version>/<node_id>", methods=["GET", "POST", "DELETE"])
@blueprint.route("/v<version>/<node_id>/<edge>", methods=["GET", "POST", "DELETE"])
def handle_call(version: str, node_id: str, edge: str = "") -> Response:
    parameters = request.values.to_dict()
    call = GraphCall(request.method, node_id, edge, parameters, read_token(), dict(request.headers))
    return build_response(dispatch_call(call))


@blueprint.post("/v<version>/")
def handle_batch(version: str) -> Response:
    token = read_token()
    entries = json.loads(request.form["batch"])
    if len(entries) > MAX_BATCH_SIZE:
        raise GraphError(1, f"Too many requests in batch message. Maximum is {MAX_BATCH_SIZE}")
    results = []
    for entry in entries:
        url = urlsplit(entry["relative_url"])
        node_id, _, edge = url.path.strip("/").partition("/")
        parameters = dict(parse_qsl(url.query) + parse_qsl(entry.get("body", "")))
        reply = dispatch_call(GraphCall(entry["method"], node_id, edge, parameters, token))
        headers = [{"name": name, "value": value} for name, value in reply.headers.items()]
        result = {"code": reply.status_code, "headers": headers, "body": json.dumps(reply.body)}
        results.append(None if reply.body is None else result)
    return build_response(GraphReply(200, results))


def read_token() -> str | None:
    token = request.authorization.token if request.authorization else None
    proof = hmac.new(META_APP_SECRET.encode(), (token or "").encode(), "sha256").hexdigest()
    if token and request.values.get("appsecret_proof") != proof:
        raise GraphError(100, "Invalid appsecret_proof provided in the API argument")
    return token


def build_response(reply: GraphReply) -> Response:
    time.sleep(state.latency_seconds)
    body = "upstream connection closed" if reply.body is None else json.dumps(reply.body)
    return Response(body, reply.status_code, dict(reply.headers), mimetype="application/json")


@blueprint.app_errorhandler(GraphError)
def handle_graph_error(error: GraphError) -> Response:
    return build_response(GraphReply(400, {"error": error.body}))
