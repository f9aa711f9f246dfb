"""Arranges content through the API, as a dealer does."""

from datetime import timedelta
from uuid import uuid4

from tests.factories.media import create_image
from vitrin.core.clock import get_current_time, to_local_time


def format_local_time(dealer, **offset):
    return to_local_time(get_current_time() + timedelta(**offset), dealer.timezone).isoformat()


def build_content_body(dealer, **overrides):
    defaults = {
        "id": str(uuid4()),
        "format": "post",
        "platforms": ["facebook", "instagram"],
        "caption": "Yeni SUV showroomda",
        "mediaIds": [str(create_image(dealer).id)],
        "scheduledLocalTime": format_local_time(dealer, days=1),
    }
    return defaults | overrides


def create_draft(client, dealer, **overrides):
    response = client.post("/content", json=build_content_body(dealer, **overrides))
    assert response.status_code == 200, response.json
    return response.json


def post_action(client, item, action, **body):
    return client.post(f"/content/{item['id']}/{action}", json={"version": item["version"]} | body)


def patch_content(client, item, **body):
    return client.patch(f"/content/{item['id']}", json={"version": item["version"]} | body)


def submit_content(client, dealer, **overrides):
    response = post_action(client, create_draft(client, dealer, **overrides), "submit")
    assert response.status_code == 200, response.json
    return response.json


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json["fieldErrors"]]
