import shutil
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, select

from vitrin.core.clock import get_current_time
from vitrin.core.database import Base, db
from vitrin.core.jobs import register_task
from vitrin.media.models import Media
from vitrin.media.storage import get_media_directory, get_staging_directory

RETENTION = timedelta(days=7)
BATCH_SIZE = 500


def build_unreferenced_conditions() -> list[ColumnElement[bool]]:
    """One condition per foreign key to `media`, so that a new table is covered automatically."""
    return [
        ~exists().where(foreign_key.parent == Media.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]


@register_task("media.delete_unreferenced_media", interval=timedelta(hours=6))
def delete_unreferenced_media() -> None:
    batch = (
        select(Media.id)
        .where(Media.created_at < get_current_time() - RETENTION, *build_unreferenced_conditions())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while media_ids := db.session.scalars(batch).all():
        db.session.execute(delete(Media).where(Media.id.in_(media_ids)))
        db.session.commit()
        for media_id in media_ids:
            shutil.rmtree(get_media_directory(media_id), ignore_errors=True)


@register_task("media.delete_interrupted_uploads", interval=timedelta(hours=6))
def delete_interrupted_uploads() -> None:
    """A process that is killed during a conversion leaves its staging directory behind."""
    cutoff = (get_current_time() - timedelta(days=1)).timestamp()
    for directory in get_staging_directory().glob("*"):
        if directory.stat().st_mtime < cutoff:
            shutil.rmtree(directory, ignore_errors=True)
