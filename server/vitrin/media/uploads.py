import time
from dataclasses import asdict
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError
from vitrin.core.threads import run_in_thread
from vitrin.media.images import AspectRatio, convert_image
from vitrin.media.measurements import Measurements
from vitrin.media.models import Media
from vitrin.media.storage import get_media_directory, get_staging_directory
from vitrin.media.videos import convert_video, is_video_file
from vitrin.organizations.models import User

MAX_FILE_BYTES = 100 * 1024 * 1024


class CooperativeStream:
    """Yields to other requests on each read. gevent does not, while the socket has data."""

    def __init__(self, stream: IO[bytes]) -> None:
        self.stream = stream

    def read(self, size: int = -1) -> bytes:
        time.sleep(0)
        return self.stream.read(size)


def store_upload(
    user: User, media_id: UUID, source: IO[bytes], pad_to_ratio: AspectRatio | None
) -> Media:
    """Convert and store `source`. A repeated `media_id` returns the first upload."""
    media = db.session.get(Media, media_id)
    if media is None:
        # Returns the connection to the pool for the duration of the conversion.
        db.session.commit()
        staging_directory = get_staging_directory()
        staging_directory.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=staging_directory) as directory:
            measurements = run_in_thread(convert_file, source, Path(directory), pad_to_ratio)
            if insert_media(user, media_id, measurements):
                move_files(Path(directory), get_media_directory(media_id))
        media = db.session.get_one(Media, media_id)
    if (media.organization_id, media.dealer_id) != (user.organization_id, user.dealer_id):
        raise ForbiddenError
    return media


def convert_file(
    source: IO[bytes], output_directory: Path, pad_to_ratio: AspectRatio | None
) -> Measurements:
    if is_video_file(source):
        return convert_video(source, output_directory)
    return convert_image(source, output_directory, pad_to_ratio)


def insert_media(user: User, media_id: UUID, measurements: Measurements) -> bool:
    """Return False if a concurrent request with the same `media_id` inserted it first."""
    owner = {"organization_id": user.organization_id, "dealer_id": user.dealer_id}
    statement = insert(Media).values(id=media_id, **owner, **asdict(measurements))
    return db.session.scalar(statement.on_conflict_do_nothing().returning(Media.id)) is not None


def move_files(source_directory: Path, target_directory: Path) -> None:
    target_directory.mkdir(parents=True, exist_ok=True)
    for path in source_directory.iterdir():
        path.replace(target_directory / path.name)
