"""Downloads and measures the media that a call refers to, as Meta does."""

import io
import os
from dataclasses import dataclass
from urllib.parse import urlsplit

import av
import requests
from PIL import Image, UnidentifiedImageError

from dev.fake_meta.graph import GraphError

DOWNLOAD_TIMEOUT_SECONDS = 30
MEGABYTE = 1024 * 1024

download_session = requests.Session()
download_session.trust_env = False


@dataclass(frozen=True)
class Measurements:
    format: str
    width: int
    height: int
    size_bytes: int
    duration_seconds: float = 0
    frame_rate: float = 0


def download_media(url: str) -> bytes:
    """Only loopback and this API are contacted, whatever the URL says."""
    allowed_hosts = {"127.0.0.1", "localhost", urlsplit(os.environ.get("PUBLIC_URL", "")).hostname}
    host = urlsplit(url).hostname
    if host is None or host not in allowed_hosts or not url.isascii():
        raise GraphError(9004, "The media could not be fetched from this URI.", 2207052)
    try:
        response = download_session.get(
            url, timeout=DOWNLOAD_TIMEOUT_SECONDS, allow_redirects=False
        )
    except requests.RequestException:
        raise GraphError(-2, "It takes too long to download the media.", 2207003) from None
    if response.status_code >= 500:
        raise GraphError(-2, "It takes too long to download the media.", 2207003)
    if response.status_code != 200:
        raise GraphError(9004, "The media could not be fetched from this URI.", 2207052)
    return response.content


def measure_image(content: bytes) -> Measurements:
    try:
        with Image.open(io.BytesIO(content)) as image:
            return Measurements(image.format or "", image.width, image.height, len(content))
    except UnidentifiedImageError:
        raise GraphError(36001, "The image format is not supported.", 2207005) from None


def measure_video(content: bytes) -> Measurements:
    try:
        with av.open(io.BytesIO(content), "r") as container:
            stream = container.streams.video[0]
            is_rotated = next(container.decode(stream)).rotation % 180 != 0
            width, height = (stream.cctx.width, stream.cctx.height)[:: -1 if is_rotated else 1]
            return Measurements(
                stream.cctx.name,
                width,
                height,
                len(content),
                (container.duration or 0) / av.time_base,
                float(stream.average_rate or 0),
            )
    except (av.FFmpegError, IndexError, StopIteration):
        raise GraphError(352, "The video format is not supported.", 2207026) from None
