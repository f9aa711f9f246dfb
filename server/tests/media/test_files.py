from datetime import timedelta
from urllib.robotparser import RobotFileParser

import time_machine

from tests.factories.media import create_image
from vitrin.core.clock import get_current_time
from vitrin.media.storage import build_media_url, get_media_path


def test_signed_url_serves_the_file_without_a_token(anonymous_client, dealer):
    media = create_image(dealer)

    response = anonymous_client.get(build_media_url(media))

    assert (response.mimetype, response.data) == ("image/jpeg", get_media_path(media).read_bytes())


def test_range_request_returns_part_of_the_file(anonymous_client, dealer):
    media = create_image(dealer)

    response = anonymous_client.get(build_media_url(media), headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, get_media_path(media).read_bytes()[10:20])


def test_signature_of_another_file_returns_403(anonymous_client, dealer):
    media, other_media = create_image(dealer), create_image(dealer)
    url = build_media_url(media).replace(str(media.id), str(other_media.id))

    assert anonymous_client.get(url).status_code == 403


def test_expired_url_returns_403(anonymous_client, dealer):
    url = build_media_url(create_image(dealer))

    with time_machine.travel(get_current_time() + timedelta(hours=49)):
        assert anonymous_client.get(url).status_code == 403


def test_robots_rules_admit_only_the_meta_crawler(anonymous_client):
    rules = RobotFileParser()
    rules.parse(anonymous_client.get("/robots.txt").text.splitlines())

    assert rules.can_fetch("facebookexternalhit/1.1", "/media/1/image.jpg")
    assert not rules.can_fetch("Googlebot", "/media/1/image.jpg")
