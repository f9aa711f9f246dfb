from uuid import UUID

from vitrin.core.schemas import Schema, UploadedFile
from vitrin.media.images import AspectRatio
from vitrin.media.models import Media, MediaKind
from vitrin.media.storage import build_media_url, build_thumbnail_url


class MediaUploadForm(Schema):
    id: UUID
    file: UploadedFile
    # Adds white borders to an image until it has this ratio.
    pad_to_ratio: AspectRatio | None = None


class MediaFile(Schema):
    id: UUID
    kind: MediaKind
    url: str
    thumbnail_url: str
    width: int
    height: int
    duration_seconds: float | None
    size_bytes: int


def build_media_file(media: Media) -> MediaFile:
    return MediaFile(
        id=media.id,
        kind=media.kind,
        url=build_media_url(media),
        thumbnail_url=build_thumbnail_url(media),
        width=media.width,
        height=media.height,
        duration_seconds=media.duration_seconds,
        size_bytes=media.size_bytes,
    )
