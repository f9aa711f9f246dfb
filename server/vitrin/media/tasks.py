import shutil
from datetime import timedelta

from sqlalchemy import delete, exists, select

from vitrin.core.clock import get_current_time
from vitrin.core.database import db, list_referencing_columns
from vitrin.core.jobs import register_task
from vitrin.media.models import Media
from vitrin.media.storage import get_media_directory, get_staging_directory

RETENTION = timedelta(days=7)
BATCH_SIZE = 500


@register_task("media.delete_unreferenced_media", interval=timedelta(hours=6))
def delete_unreferenced_media() -> None:
    is_unreferenced = [~exists().where(key == Media.id) for key in list_referencing_columns(Media)]
    batch = (
        select(Media.id)
        .where(Media.created_at < get_current_time() - RETENTION, *is_unreferenced)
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
