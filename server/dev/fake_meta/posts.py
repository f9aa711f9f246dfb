"""The record of what was published: objects of kinds `facebook_post` and `instagram_media`.

Each has the fields `format` (post, story or reel) and `media_urls`.
"""

from datetime import UTC, datetime

from dev.fake_meta.graph import GraphCall, GraphError, Json, build_page, select_fields
from dev.fake_meta.state import (
    INSTAGRAM_ID_PREFIX,
    PAGE_ID_PREFIX,
    GraphObject,
    build_page_token,
    state,
)

# How many status reads report a video as still being processed.
PROCESSING_READ_COUNT = 1


def check_page_token(call: GraphCall) -> None:
    account_number = call.node_id[len(INSTAGRAM_ID_PREFIX) :]
    if call.token != build_page_token(PAGE_ID_PREFIX + account_number):
        raise GraphError(200, "(#200) The access token does not belong to this Page.")


def get_upload(call: GraphCall, kind: str, object_id: str, error: GraphError) -> GraphObject:
    upload = state.objects.get(object_id)
    if upload is None or (upload.kind, upload.parent_id) != (kind, call.node_id):
        raise error
    return upload


def consume_processing_read(upload: GraphObject) -> bool:
    """Count one status read, and return whether the upload is still being processed."""
    upload.fields["processing_read_count"] -= 1
    return bool(upload.fields["processing_read_count"] >= 0)


def list_posts(call: GraphCall, kind: str, *, is_story: bool) -> list[GraphObject]:
    posts = state.find_objects(kind, call.node_id)
    return [post for post in reversed(posts) if (post.fields.get("format") == "story") == is_story]


def build_post_page(call: GraphCall, posts: list[GraphObject], time_field: str) -> Json:
    def describe_post(post: GraphObject) -> Json:
        created_time = datetime.fromtimestamp(post.created_at, UTC).strftime("%Y-%m-%dT%H:%M:%S%z")
        return select_fields(call, post.id, {time_field: created_time} | post.fields)

    return build_page(call, [describe_post(post) for post in posts])


def add_facebook_post(post_format: str, uploads: list[GraphObject], message: str) -> GraphObject:
    page_id = uploads[0].parent_id
    post_id = state.generate_id()
    fields = {
        "format": post_format,
        "message": message,
        "media_id": uploads[0].id,
        "media_urls": [upload.fields["url"] for upload in uploads if "url" in upload.fields],
    }
    for upload in uploads:
        upload.fields["post_id"] = post_id
    # Only feed posts and reels have ids that start with the Page's id.
    object_id = post_id if post_format == "story" else f"{page_id}_{post_id}"
    return state.add_object("facebook_post", page_id, fields, object_id)
