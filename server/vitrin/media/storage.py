"""File paths and signed URLs of media."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from vitrin.core.clock import get_current_time
from vitrin.core.settings import get_settings
from vitrin.core.signing import compute_signature, verify_signature
from vitrin.media.models import Media, MediaKind

SIGNATURE_PURPOSE = "media-url"
IMAGE_FILE_NAME = "image.jpg"
VIDEO_FILE_NAME = "video.mp4"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"
SECONDS_PER_DAY = int(timedelta(days=1).total_seconds())


def get_media_directory(media_id: UUID) -> Path:
    return get_settings().media_root / "media" / media_id.hex[:2] / media_id.hex


def get_staging_directory() -> Path:
    return get_settings().media_root / "staging"


def get_file_name(media: Media) -> str:
    return IMAGE_FILE_NAME if media.kind == MediaKind.IMAGE else VIDEO_FILE_NAME


def get_media_path(media: Media) -> Path:
    return get_media_directory(media.id) / get_file_name(media)


def build_signed_url(media_id: UUID, file_name: str) -> str:
    # The expiry is 24 to 48 hours ahead and changes once a day, so that clients can cache by URL.
    expires = (int(get_current_time().timestamp()) // SECONDS_PER_DAY + 2) * SECONDS_PER_DAY
    path = f"/media/{media_id}/{file_name}"
    signature = compute_signature(SIGNATURE_PURPOSE, f"{path}:{expires}")
    return f"{get_settings().public_url}{path}?expires={expires}&signature={signature}"


def is_signed_url_valid(path: str, expires: int, signature: str) -> bool:
    is_authentic = verify_signature(SIGNATURE_PURPOSE, f"{path}:{expires}", signature)
    return is_authentic and get_current_time().timestamp() < expires


def build_media_url(media: Media) -> str:
    return build_signed_url(media.id, get_file_name(media))


def build_thumbnail_url(media: Media) -> str:
    return build_signed_url(media.id, THUMBNAIL_FILE_NAME)
