"""Stands in for rupload.facebook.com, which takes its parameters as headers."""

from flask import Blueprint, Response, request

from dev.fake_meta.graph import GraphCall, dispatch_call
from dev.fake_meta.graph_routes import build_response

blueprint = Blueprint("upload", __name__)


@blueprint.post("/video-upload/<video_id>")
def upload_video(video_id: str) -> Response:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    parameters = {"file_url": request.headers.get("file_url", "")}
    call = GraphCall("POST", video_id, "upload", parameters, token if scheme == "OAuth" else None)
    return build_response(dispatch_call(call))
