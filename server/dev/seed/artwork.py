import shutil
from uuid import UUID, uuid4

from PIL import Image

from dev.settings import SERVER_DIRECTORY
from vitrin.core.database import db
from vitrin.media.models import Media, MediaKind
from vitrin.media.storage import THUMBNAIL_FILE_NAME, get_media_path

ARTWORK_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "media"


def seed_image(name: str, organization_id: UUID, dealer_id: UUID | None) -> Media:
    """`name` is a file in dev/media without its extension, such as "suv-launch-square"."""
    source_path = ARTWORK_DIRECTORY / f"{name}.jpg"
    with Image.open(source_path) as image:
        width, height = image.size
    media = Media(
        id=uuid4(),
        organization_id=organization_id,
        dealer_id=dealer_id,
        kind=MediaKind.IMAGE,
        width=width,
        height=height,
        size_bytes=source_path.stat().st_size,
    )
    path = get_media_path(media)
    path.parent.mkdir(parents=True)
    shutil.copy(source_path, path)
    shutil.copy(source_path, path.with_name(THUMBNAIL_FILE_NAME))
    db.session.add(media)
    return media
