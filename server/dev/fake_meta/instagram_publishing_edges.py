import re

from dev.fake_meta.downloads import MEGABYTE, download_media, measure_image, measure_video
from dev.fake_meta.graph import GraphCall, GraphError, Json, register_edge, select_fields
from dev.fake_meta.posts import (
    PROCESSING_READ_COUNT,
    build_post_page,
    check_page_token,
    consume_processing_read,
    get_upload,
    list_posts,
)
from dev.fake_meta.state import GraphObject, state

MAX_DURATION_SECONDS = {"REELS": 900, "STORIES": 60, "VIDEO": 60}
FORMAT_BY_MEDIA_TYPE = {"REELS": "reel", "STORIES": "story"}


def check_caption(caption: str) -> None:
    if len(caption) > 2200 or len(re.findall(r"#\w+", caption)) > 30:
        raise GraphError(36004, "The caption is too long or has too many hashtags.", 2207010)
    if len(re.findall(r"(?<!\w)@\w+", caption)) > 20:
        raise GraphError(100, "Cannot use more than 20 mentions.", 2207040)


def check_image(url: str, media_type: str) -> None:
    image = measure_image(download_media(url))
    if image.format != "JPEG":
        raise GraphError(36001, "The image format is not supported.", 2207005)
    if image.size_bytes > 8 * MEGABYTE:
        raise GraphError(36000, "The image is too large to download.", 2207004)
    if media_type != "STORIES" and not 0.8 <= round(image.width / image.height, 2) <= 1.91:
        raise GraphError(36003, "The aspect ratio is not supported.", 2207009)


def is_supported_video(url: str, media_type: str) -> bool:
    content = download_media(url)
    video = measure_video(content)
    return (
        content.find(b"moov") < content.find(b"mdat")
        and video.format in ("h264", "hevc")
        and video.width <= 1920
        and 23 <= round(video.frame_rate) <= 60
        and 3 <= round(video.duration_seconds) <= MAX_DURATION_SECONDS[media_type]
    )


def get_ready_container(call: GraphCall, container_id: str) -> GraphObject:
    missing_error = GraphError(24, "The media builder does not exist or has expired.", 2207008)
    container = get_upload(call, "instagram_container", container_id, missing_error)
    if container.fields["status_code"] == "PUBLISHED":
        raise GraphError(100, "The container has already been published.")
    if container.fields["status_code"] != "FINISHED":
        raise GraphError(9007, "The media is not ready for publishing.", 2207027)
    return container


def build_carousel_fields(call: GraphCall) -> Json:
    children = [
        get_ready_container(call, entry) for entry in call.require_parameter("children").split(",")
    ]
    if not 2 <= len(children) <= 10 or not all(child.fields["is_child"] for child in children):
        raise GraphError(100, "Carousels need 2 to 10 carousel items.", 2207028)
    return {"media_urls": [url for child in children for url in child.fields["media_urls"]]}


def build_video_fields(call: GraphCall, media_type: str, is_child: bool) -> Json:
    if media_type not in (("VIDEO",) if is_child else ("REELS", "STORIES")):
        raise GraphError(100, f"Unsupported media type {media_type} for a video.")
    url = call.require_parameter("video_url")
    return {
        "media_urls": [url],
        "status_code": "IN_PROGRESS",
        "processing_read_count": PROCESSING_READ_COUNT,
        "is_supported": is_supported_video(url, media_type),
    }


@register_edge("POST", "instagram_account", "media")
def create_container(call: GraphCall) -> Json:
    check_page_token(call)
    media_type = call.parameters.get("media_type", "IMAGE")
    is_child = call.parameters.get("is_carousel_item") == "true"
    fields: Json = {
        "format": FORMAT_BY_MEDIA_TYPE.get(media_type, "post"),
        "caption": "" if media_type == "STORIES" else call.parameters.get("caption", ""),
        "is_child": is_child,
        "status_code": "FINISHED",
    }
    check_caption(fields["caption"])
    if media_type == "CAROUSEL":
        fields |= build_carousel_fields(call)
    elif "video_url" in call.parameters or media_type in ("REELS", "VIDEO"):
        fields |= build_video_fields(call, media_type, is_child)
    else:
        check_image(call.require_parameter("image_url"), media_type)
        fields["media_urls"] = [call.parameters["image_url"]]
    return {"id": state.add_object("instagram_container", call.node_id, fields).id}


@register_edge("GET", "instagram_container")
def read_container(call: GraphCall) -> Json:
    container = call.get_node()
    fields = container.fields
    if fields["status_code"] == "IN_PROGRESS" and not consume_processing_read(container):
        fields["status_code"] = "FINISHED" if fields["is_supported"] else "ERROR"
    is_error = fields["status_code"] == "ERROR"
    status = "Error: Media upload has failed with error code 2207026" if is_error else ""
    return select_fields(call, container.id, fields | {"status": status})


@register_edge("POST", "instagram_account", "media_publish")
def publish_container(call: GraphCall) -> Json:
    check_page_token(call)
    with state.lock:
        container = get_ready_container(call, call.require_parameter("creation_id"))
        if container.fields["is_child"]:
            raise GraphError(100, "A carousel item cannot be published by itself.")
        fields = {name: container.fields[name] for name in ("format", "caption", "media_urls")}
        media = state.add_object("instagram_media", call.node_id, fields)
        fields["permalink"] = f"https://www.instagram.com/p/{media.id}/"
        container.fields["status_code"] = "PUBLISHED"
    return {"id": media.id}


@register_edge("GET", "instagram_account", "media")
@register_edge("GET", "instagram_account", "stories")
def list_media(call: GraphCall) -> Json:
    posts = list_posts(call, "instagram_media", is_story=call.edge == "stories")
    return build_post_page(call, posts, "timestamp")
