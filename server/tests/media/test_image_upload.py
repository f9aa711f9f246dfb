import random
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageFile

from tests.factories.organizations import create_dealer_user
from vitrin.core.database import db
from vitrin.media import uploads
from vitrin.media.models import Media
from vitrin.media.storage import get_staging_directory


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_photo(size=(400, 200)):
    return encode_image(Image.new("RGB", size, "navy"))


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_becomes_an_upright_jpeg_without_metadata(
    upload_file, dealer_client, image_format
):
    photo = Image.new("RGB", (400, 200), "blue")
    photo.paste("red", (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    media = upload_file(encode_image(photo, image_format, exif=exif.tobytes())).json

    stored = download_image(dealer_client, media["url"])
    assert (stored.format, stored.size, dict(stored.getexif())) == ("JPEG", (200, 400), {})
    assert stored.getpixel((100, 50)) == pytest.approx((255, 0, 0), abs=8)
    assert (media["width"], media["height"]) == (200, 400)


def test_transparency_is_flattened_onto_white(upload_file, dealer_client):
    logo = Image.new("RGBA", (200, 200), (0, 0, 0, 0))
    logo.paste((0, 0, 0, 255), (64, 64, 128, 128))

    stored = download_image(dealer_client, upload_file(encode_image(logo, "PNG")).json["url"])

    assert [stored.getpixel((5, 5)), stored.getpixel((96, 96))] == [(255, 255, 255), (0, 0, 0)]


def test_padding_keeps_the_whole_image(upload_file, dealer_client):
    stored = download_image(
        dealer_client, upload_file(encode_photo(), padToRatio="4:5").json["url"]
    )

    assert (stored.size, stored.getpixel((540, 10))) == ((1080, 1350), (255, 255, 255))
    assert stored.getpixel((2, 675)) == pytest.approx((0, 0, 128), abs=4)


def test_noise_is_stored_under_the_smallest_meta_size_limit(upload_file):
    noise = Image.frombytes("RGB", (1440, 2560), random.Random(1).randbytes(1440 * 2560 * 3))

    assert upload_file(encode_image(noise, "PNG")).json["sizeBytes"] < 4_000_000


def test_large_photo_is_scaled_down_with_a_thumbnail(upload_file, dealer_client):
    media = upload_file(encode_photo((4000, 3000))).json

    assert (media["width"], media["height"]) == (1440, 1080)
    assert download_image(dealer_client, media["thumbnailUrl"]).size == (480, 360)


@pytest.mark.parametrize(
    "content", [b"", b"price list", encode_photo()[:700], b"\0\0\0\x18ftypmp42"]
)
def test_unreadable_file_named_jpg_returns_422(upload_file, content):
    response = upload_file(content)

    assert response.status_code == 422
    assert response.json["fieldErrors"][0]["code"] == "unsupported_media"
    assert list(get_staging_directory().iterdir()) == []


@pytest.mark.parametrize("side", [8000, 14000])
def test_excessive_resolution_is_refused_before_decoding(upload_file, monkeypatch, side):
    content = encode_image(Image.new("1", (side, side)), "PNG")
    monkeypatch.delattr(ImageFile.ImageFile, "load")

    assert upload_file(content).json["fieldErrors"][0]["code"] == "image_resolution_too_high"


def test_text_in_place_of_the_file_returns_422(upload_file):
    assert upload_file(b"", file="photo.jpg").status_code == 422


def test_body_over_the_size_limit_returns_413(dealer_client):
    response = dealer_client.post(
        "/media",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(101 * 1024 * 1024)},
    )

    assert response.status_code == 413


def test_repeated_id_returns_the_first_upload(upload_file):
    first = upload_file(encode_photo()).json

    assert upload_file(encode_photo((50, 50)), id=first["id"]).json == first


def test_id_of_another_dealer_returns_403(upload_file, sign_in, foreign_dealer):
    media_id = upload_file(encode_photo()).json["id"]
    foreign_client = sign_in(create_dealer_user(foreign_dealer))

    assert upload_file(encode_photo(), foreign_client, id=media_id).status_code == 403


def test_headquarters_upload_belongs_to_no_dealer(upload_file, manager_client):
    media_id = uuid4()

    upload_file(encode_photo(), manager_client, id=str(media_id))

    assert db.session.get_one(Media, media_id).dealer_id is None


def test_conversion_holds_no_database_connection(upload_file, monkeypatch):
    pool, convert_image, connection_counts = db.engine.pool, uploads.convert_image, []

    def record_connection_count(*arguments):
        connection_counts.append(pool.checkedout())
        return convert_image(*arguments)

    monkeypatch.setattr(uploads, "convert_image", record_connection_count)

    upload_file(encode_photo())

    assert connection_counts == [0]
