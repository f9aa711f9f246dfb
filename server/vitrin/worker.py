"""Entry point of the Celery worker and of beat: `celery -A vitrin.worker`."""

from vitrin.app import create_app
from vitrin.core.jobs import celery

__all__ = ["celery"]

create_app()
