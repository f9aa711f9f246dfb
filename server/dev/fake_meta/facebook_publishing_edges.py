from dev.fake_meta.downloads import MEGABYTE, download_media, measure_image
from dev.fake_meta.graph import GraphCall, GraphError, Json, build_page, register_edge
from dev.fake_meta.posts import (
    add_facebook_post,
    build_post_page,
    check_page_token,
    get_upload,
    list_posts,
)
from dev.fake_meta.state import GraphObject, state


@register_edge("POST", "page", "photos")
def upload_photo(call: GraphCall) -> Json:
    check_page_token(call)
    url = call.require_parameter("url")
    if measure_image(download_media(url)).size_bytes > 10 * MEGABYTE:
        raise GraphError(324, "(#324) Missing or invalid image file")
    photo = state.add_object("facebook_photo", call.node_id, {"url": url})
    if call.parameters.get("published") == "false":
        return {"id": photo.id}
    post = add_facebook_post("post", [photo], call.parameters.get("caption", ""))
    return {"id": photo.id, "post_id": post.id}


def get_unpublished_photo(call: GraphCall, photo_id: str) -> GraphObject:
    photo = get_upload(call, "facebook_photo", photo_id, GraphError(100, "Invalid photo id"))
    if "post_id" in photo.fields:
        raise GraphError(100, "These photos were already posted.", 1366051)
    return photo


@register_edge("POST", "page", "feed")
def publish_photos(call: GraphCall) -> Json:
    check_page_token(call)
    with state.lock:
        attachments = call.require_json("attached_media")
        photos = [get_unpublished_photo(call, entry["media_fbid"]) for entry in attachments]
        return {"id": add_facebook_post("post", photos, call.parameters.get("message", "")).id}


@register_edge("POST", "page", "photo_stories")
def publish_photo_story(call: GraphCall) -> Json:
    check_page_token(call)
    with state.lock:
        photo = get_unpublished_photo(call, call.require_parameter("photo_id"))
        return {"success": True, "post_id": add_facebook_post("story", [photo], "").id}


@register_edge("GET", "page", "published_posts")
def list_published_posts(call: GraphCall) -> Json:
    return build_post_page(call, list_posts(call, "facebook_post", is_story=False), "created_time")


@register_edge("GET", "page", "stories")
def list_stories(call: GraphCall) -> Json:
    stories = [
        {
            "post_id": story.id,
            "media_id": story.fields.get("media_id"),
            "status": "PUBLISHED",
            "url": f"https://www.facebook.com/stories/{story.id}",
        }
        for story in list_posts(call, "facebook_post", is_story=True)
    ]
    return build_page(call, stories)
