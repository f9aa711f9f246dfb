"""Ad media, creatives and lead forms."""

import base64
import hashlib
import json

from dev.fake_meta.ad_delivery import get_settings
from dev.fake_meta.ad_edges import (
    copy_parameters,
    get_object,
    require_condition,
    require_user_token,
)
from dev.fake_meta.downloads import download_media, measure_image, measure_video
from dev.fake_meta.graph import (
    GraphCall,
    GraphError,
    Json,
    build_page,
    register_edge,
    select_fields,
)
from dev.fake_meta.state import build_page_token, state


@register_edge("POST", "ad_account", "adimages")
def upload_image(call: GraphCall) -> Json:
    require_user_token(call)
    content = base64.b64decode(call.require_parameter("bytes"))
    measure_image(content)
    image_hash = hashlib.sha256(content).hexdigest()[:32]
    state.add_object("ad_image", call.node_id, {"hash": image_hash})
    return {"images": {"bytes": {"hash": image_hash}}}


@register_edge("POST", "ad_account", "advideos")
def upload_video(call: GraphCall) -> Json:
    require_user_token(call)
    measure_video(download_media(call.require_parameter("file_url")))
    return {"id": state.add_object("ad_video", call.node_id, {"read_count": 0}).id}


@register_edge("GET", "ad_video")
def read_video(call: GraphCall) -> Json:
    """A video is processing at the first read, and ready from the second."""
    video = call.get_node()
    if not get_settings(video.parent_id)["is_video_processing_stalled"]:
        video.fields["read_count"] += 1
    status = "ready" if video.fields["read_count"] > 1 else "processing"
    return select_fields(call, call.node_id, {"status": {"video_status": status}})


def check_story(account_id: str, story: Json) -> Json:
    """Return the value of the call to action."""
    require_condition(
        state.get_kind(story.get("page_id", "")) == "page", "The creative needs a Page."
    )
    data = story.get("link_data") or story.get("video_data") or story.get("photo_data") or {}
    hashes = {image.fields["hash"] for image in state.find_objects("ad_image", account_id)}
    require_condition(
        data.get("image_hash") in hashes, "The image was not found in this ad account."
    )
    if "link_data" in story:
        require_condition(data.get("link"), "The link is required.")
    if "video_data" in story:
        video = get_object(data["video_id"], "ad_video")
        require_condition(video.fields["read_count"] > 1, "The video is still being processed.")
    value: Json = data.get("call_to_action", {}).get("value", {})
    if "lead_gen_form_id" in value:
        get_object(value["lead_gen_form_id"], "lead_form")
        require_condition(
            data.get("link", value.get("link")) == "https://fb.me/", "The link is invalid."
        )
    return value


@register_edge("POST", "ad_account", "adcreatives")
def create_creative(call: GraphCall) -> Json:
    value = {}
    if "object_story_spec" in call.parameters:
        value = check_story(call.node_id, json.loads(call.parameters["object_story_spec"]))
    elif "source_instagram_media_id" in call.parameters:
        call.require_parameter("object_id")
        call.require_parameter("instagram_user_id")
    else:
        # Seeded posts have no object here, so only the form of the id is checked.
        page_id, _, post_number = call.require_parameter("object_story_id").partition("_")
        require_condition(
            state.get_kind(page_id) == "page" and post_number, "The post does not exist."
        )
    fields = copy_parameters(call) | {"call_to_action_value": value}
    return {"id": state.add_object("ad_creative", call.node_id, fields).id}


def require_page_token(call: GraphCall, page_id: str) -> None:
    if call.token != build_page_token(page_id):
        raise GraphError(200, "(#200) This call requires the Page's access token.")


@register_edge("POST", "page", "leadgen_forms")
def create_lead_form(call: GraphCall) -> Json:
    require_page_token(call, call.node_id)
    require_condition(call.require_json("questions"), "A form needs a question.")
    require_condition(
        call.require_json("privacy_policy").get("url"), "A form needs a privacy policy."
    )
    names = {form.fields["name"] for form in state.find_objects("lead_form", call.node_id)}
    require_condition(
        call.require_parameter("name") not in names, "A form with this name already exists."
    )
    return {"id": state.add_object("lead_form", call.node_id, dict(call.parameters)).id}


@register_edge("GET", "page", "leadgen_forms")
@register_edge("GET", "lead_form", "leads")
def list_forms_or_leads(call: GraphCall) -> Json:
    is_form = call.edge == "leads"
    require_page_token(call, call.get_node().parent_id if is_form else call.node_id)
    children = state.find_objects("lead" if is_form else "lead_form", call.node_id)
    return build_page(call, [select_fields(call, child.id, child.fields) for child in children])
