"""Feed videos, reels and video stories. A refused video shows its error in the status."""

from flask import request

from dev.fake_meta.downloads import MEGABYTE, download_media, measure_video
from dev.fake_meta.graph import GraphCall, GraphError, Json, register_edge, select_fields
from dev.fake_meta.posts import (
    PROCESSING_READ_COUNT,
    add_facebook_post,
    check_page_token,
    consume_processing_read,
    get_upload,
)
from dev.fake_meta.state import GraphObject, state

CHUNK_SIZE_BYTES = MEGABYTE
FORMAT_BY_EDGE = {"videos": "post", "video_reels": "reel", "video_stories": "story"}
MAX_DURATION_SECONDS = {"reel": 90, "story": 60}

# Upload session id -> bytes received so far.
received_chunks: dict[str, bytes] = {}


def find_video_error(post_format: str, content: bytes) -> Json | None:
    video = measure_video(content)
    if post_format == "post":
        return None
    if not 3 <= round(video.duration_seconds) <= MAX_DURATION_SECONDS[post_format]:
        return {"code": 1363128, "message": "The video duration is not supported."}
    if video.width < 540 or video.height < 960:
        return {"code": 1363127, "message": "The video resolution is too low."}
    if not 0.55 <= video.width / video.height <= 1.8:
        return {"code": 1363040, "message": "The video aspect ratio is not supported."}
    if not 24 <= round(video.frame_rate) <= 60:
        return {"code": 1363129, "message": "The video frame rate is not supported."}
    return None


def complete_upload(video: GraphObject, content: bytes) -> None:
    video.fields["error"] = find_video_error(video.fields["format"], content)
    video.fields["is_uploaded"] = True


def get_video(call: GraphCall, video_id: str) -> GraphObject:
    return get_upload(call, "facebook_video", video_id, GraphError(100, "Invalid video id"))


def get_session_video(call: GraphCall) -> GraphObject:
    return get_video(call, call.require_parameter("upload_session_id").removeprefix("session-"))


def build_offsets(video: GraphObject, offset: int) -> Json:
    end_offset = min(offset + CHUNK_SIZE_BYTES, video.fields["file_size"])
    return {"start_offset": str(offset), "end_offset": str(end_offset)}


def start_upload(call: GraphCall) -> Json:
    fields = {
        "format": FORMAT_BY_EDGE[call.edge],
        "is_uploaded": False,
        "is_finished": False,
        "processing_read_count": PROCESSING_READ_COUNT,
    }
    video = state.add_object("facebook_video", call.node_id, fields)
    if call.edge != "videos":
        return {"video_id": video.id, "upload_url": f"{request.host_url}video-upload/{video.id}"}
    video.fields["file_size"] = int(call.require_parameter("file_size"))
    session = {"video_id": video.id, "upload_session_id": f"session-{video.id}"}
    return session | build_offsets(video, 0)


def transfer_chunk(call: GraphCall) -> Json:
    video = get_session_video(call)
    content = received_chunks.pop(video.id, b"")
    if int(call.require_parameter("start_offset")) != len(content) or not request.files:
        raise GraphError(6001, "There was a problem uploading your video.", 1363037)
    content += request.files["video_file_chunk"].read()
    if len(content) == video.fields["file_size"]:
        complete_upload(video, content)
    else:
        received_chunks[video.id] = content
    return build_offsets(video, len(content))


def finish_upload(call: GraphCall) -> Json:
    is_chunked = call.edge == "videos"
    video = (
        get_session_video(call)
        if is_chunked
        else get_video(call, call.require_parameter("video_id"))
    )
    if call.edge == "video_reels" and call.require_parameter("video_state") != "PUBLISHED":
        raise GraphError(100, "Unsupported video_state")
    with state.lock:
        if not video.fields["is_uploaded"] or video.fields["is_finished"]:
            raise GraphError(6000, "The video has no upload that can be finished.")
        video.fields["is_finished"] = True
        if video.fields["error"] is None:
            description = call.parameters.get("description", "")
            add_facebook_post(video.fields["format"], [video], description)
    return {"success": True}


@register_edge("POST", "page", "videos")
@register_edge("POST", "page", "video_reels")
@register_edge("POST", "page", "video_stories")
def run_upload_phase(call: GraphCall) -> Json:
    check_page_token(call)
    phases = {"start": start_upload, "transfer": transfer_chunk, "finish": finish_upload}
    if call.require_parameter("upload_phase") not in phases:
        raise GraphError(100, "Unsupported upload_phase")
    return phases[call.parameters["upload_phase"]](call)


@register_edge("POST", "facebook_video", "upload")
def upload_hosted_file(call: GraphCall) -> Json:
    video = call.get_node()
    video.fields["url"] = call.require_parameter("file_url")
    complete_upload(video, download_media(video.fields["url"]))
    return {"success": True}


@register_edge("GET", "facebook_video")
def read_video(call: GraphCall) -> Json:
    video = call.get_node()
    status: Json = {
        "video_status": "upload_complete" if video.fields["is_uploaded"] else "uploading",
        "uploading_phase": {"status": "complete" if video.fields["is_uploaded"] else "in_progress"},
        "processing_phase": {"status": "not_started"},
        "publishing_phase": {"status": "not_started"},
    }
    values: Json = {"status": status}
    if not video.fields["is_finished"]:
        return select_fields(call, video.id, values)
    status["video_status"] = "processing"
    if consume_processing_read(video):
        status["processing_phase"] = {"status": "in_progress"}
    elif video.fields["error"]:
        status["processing_phase"] = {"status": "error", "errors": [video.fields["error"]]}
    else:
        status["video_status"] = "ready"
        status["processing_phase"] = status["publishing_phase"] = {"status": "complete"}
        values["post_id"] = video.fields["post_id"]
    return select_fields(call, video.id, values)
