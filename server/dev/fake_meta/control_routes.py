"""Lets another process inspect the fake's records and inject faults."""

from flask import Blueprint, Response, jsonify, request

from dev.fake_meta.faults import Fault
from dev.fake_meta.state import state

blueprint = Blueprint("control", __name__, url_prefix="/control")


@blueprint.get("/objects")
def list_objects() -> Response:
    return jsonify(state.find_objects(request.args["kind"], request.args.get("parent_id")))


@blueprint.post("/objects")
def add_objects() -> Response:
    """The body is a list of `FakeMetaState.add_object` keyword arguments."""
    return jsonify([state.add_object(**arguments) for arguments in request.get_json()])


@blueprint.get("/calls")
def list_calls() -> Response:
    return jsonify(list(state.calls))


@blueprint.post("/faults")
def add_fault() -> Response:
    state.faults.append(Fault.model_validate(request.get_json()))
    return Response(status=204)


@blueprint.delete("/faults")
def clear_faults() -> Response:
    state.faults.clear()
    return Response(status=204)


@blueprint.put("/latency")
def set_latency() -> Response:
    state.latency_seconds = request.get_json()["seconds"]
    return Response(status=204)
