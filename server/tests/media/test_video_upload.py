from io import BytesIO
from uuid import uuid4

import av
import pytest
from PIL import Image

from dev.videos import encode_video

LANDSCAPE = Image.new("RGB", (128, 64), "navy")


def test_video_is_stored_with_moov_first_and_no_edit_list(upload_file, dealer_client):
    content = encode_video(LANDSCAPE, 1, audio_codec="aac")
    assert content.index(b"mdat") < content.index(b"moov")

    stored = dealer_client.get(upload_file(content).json["url"]).data

    assert stored.index(b"moov") < stored.index(b"mdat")
    assert b"elst" not in stored


def test_audio_is_kept(upload_file, dealer_client):
    media = upload_file(encode_video(LANDSCAPE, 1, audio_codec="aac")).json

    with av.open(BytesIO(dealer_client.get(media["url"]).data)) as container:
        assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]


def test_rotated_landscape_video_is_measured_as_portrait(upload_file, dealer_client):
    media = upload_file(encode_video(LANDSCAPE, 1, rotation=-90)).json

    thumbnail = Image.open(BytesIO(dealer_client.get(media["thumbnailUrl"]).data))
    assert (media["width"], media["height"]) == thumbnail.size == (64, 128)


@pytest.mark.parametrize("duration_seconds", [3, 90])
def test_duration_comes_from_the_file(upload_file, duration_seconds):
    media = upload_file(encode_video(LANDSCAPE, duration_seconds)).json

    assert (media["kind"], media["durationSeconds"]) == ("video", duration_seconds)


def test_declared_duration_does_not_bypass_the_reel_limit(upload_file, dealer_client):
    media = upload_file(encode_video(LANDSCAPE, 120), durationSeconds="30").json
    reel = {"format": "reel", "platforms": ["instagram"], "caption": "", "mediaIds": [media["id"]]}
    item = dealer_client.post("/content", json=reel | {"id": str(uuid4())}).json

    response = dealer_client.post(f"/content/{item['id']}/submit", json={"version": 1})

    params_by_code = {error["code"]: error["params"] for error in response.json["fieldErrors"]}
    assert response.status_code == 422
    assert params_by_code["reel_too_long"] == {"limit": 90, "seconds": 120}


def test_location_is_removed(upload_file, dealer_client):
    content = encode_video(LANDSCAPE, 1, metadata={"location": "+40.9900+029.0300/"})
    assert b"loci" in content

    assert b"loci" not in dealer_client.get(upload_file(content).json["url"]).data


def test_hevc_is_tagged_for_apple_players(upload_file, dealer_client):
    media = upload_file(encode_video(LANDSCAPE, 1, codec="libx265")).json

    assert b"hvc1" in dealer_client.get(media["url"]).data


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"codec": "mpeg4"}, "unsupported_video_codec"),
        ({"audio_codec": "ac3"}, "unsupported_audio_codec"),
    ],
)
def test_unsupported_codec_returns_422(upload_file, options, expected_code):
    response = upload_file(encode_video(LANDSCAPE, 1, **options))

    assert (response.status_code, response.json["fieldErrors"][0]["code"]) == (422, expected_code)


def test_truncated_video_returns_422(upload_file):
    content = encode_video(LANDSCAPE, 1)

    assert upload_file(content[: len(content) // 2]).status_code == 422
