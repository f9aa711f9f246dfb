"""Uploads ad media and creates creatives."""

import base64
from dataclasses import dataclass

from vitrin.meta.ad_campaigns import create_object
from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient, Json

# Meta requires exactly this link on an ad that opens a lead form.
LEAD_FORM_LINK = "https://fb.me/"
FAILED_VIDEO_STATUSES = {"error", "expired", "upload_failed"}


@dataclass(frozen=True)
class CreativeContent:
    page_id: str
    instagram_id: str | None
    text: str
    # The picture of an image ad, or the cover of a video ad.
    image_hash: str
    video_id: str | None
    destination_url: str | None
    lead_form_id: str | None


def upload_image(client: GraphClient, account_id: str, content: bytes) -> str:
    reply = client.post(f"act_{account_id}/adimages", bytes=base64.b64encode(content).decode())
    return str(next(iter(reply["images"].values()))["hash"])


def upload_video(client: GraphClient, account_id: str, file_url: str) -> str:
    return str(client.post(f"act_{account_id}/advideos", file_url=file_url)["id"])


def is_video_ready(client: GraphClient, video_id: str) -> bool:
    status = client.get(video_id, fields="status")["status"]["video_status"]
    if status in FAILED_VIDEO_STATUSES:
        raise MetaError(MetaErrorKind.REFUSED, f"Video processing ended with status {status}")
    return bool(status == "ready")


def build_call_to_action(content: CreativeContent) -> Json | None:
    if content.lead_form_id:
        value = {"link": LEAD_FORM_LINK, "lead_gen_form_id": content.lead_form_id}
        return {"type": "SIGN_UP", "value": value}
    if content.destination_url:
        return {"type": "LEARN_MORE", "value": {"link": content.destination_url}}
    return None


def build_media_creative(content: CreativeContent) -> Json:
    story: Json = {"page_id": content.page_id}
    if content.instagram_id:
        story["instagram_user_id"] = content.instagram_id
    call_to_action = build_call_to_action(content)
    data: Json = {"message": content.text, "image_hash": content.image_hash}
    if call_to_action:
        data["call_to_action"] = call_to_action
    if content.video_id:
        story["video_data"] = data | {"video_id": content.video_id}
    elif call_to_action:
        story["link_data"] = data | {"link": call_to_action["value"]["link"]}
    else:
        story["photo_data"] = {"caption": content.text, "image_hash": content.image_hash}
    return {"object_story_spec": story}


def build_facebook_post_creative(post_id: str) -> Json:
    return {"object_story_id": post_id}


def build_instagram_post_creative(page_id: str, instagram_id: str, media_id: str) -> Json:
    return {
        "object_id": page_id,
        "instagram_user_id": instagram_id,
        "source_instagram_media_id": media_id,
    }


def create_creative(client: GraphClient, account_id: str, name: str, creative: Json) -> str:
    return create_object(client, account_id, "adcreatives", name=name, **creative)
