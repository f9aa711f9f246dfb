from datetime import timedelta
from uuid import UUID

from vitrin.core.jobs import Queue, register_task
from vitrin.reports import export_jobs, exports


@register_task("reports.generate_export")
def generate_export(export_id: UUID) -> None:
    export_jobs.generate_export(export_id)


@register_task("reports.dispatch_exports", interval=timedelta(seconds=20), queue=Queue.DISPATCH)
def dispatch_exports() -> None:
    export_jobs.enqueue_due_exports()


@register_task("reports.delete_expired_exports", interval=timedelta(hours=1))
def delete_expired_exports() -> None:
    exports.delete_expired_exports()
