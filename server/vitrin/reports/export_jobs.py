"""Generates the file of a queued export."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.jobs import enqueue_after_commit
from vitrin.core.leases import LeaseLostError, claim_due_records, update_leased_record
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_change
from vitrin.organizations.models import User
from vitrin.reports.document import load_document
from vitrin.reports.exports import get_export_path
from vitrin.reports.models import ExportFormat, ExportStatus, ReportExport
from vitrin.reports.pdf import write_pdf
from vitrin.reports.workbook import write_workbook

logger = structlog.get_logger()

LEASE_DURATION = timedelta(minutes=3)
# An export that repeatedly kills its worker must not do so forever.
MAX_ATTEMPT_COUNT = 3
STARTED_PERCENTAGE = 20
LOADED_PERCENTAGE = 60
WRITERS = {ExportFormat.PDF: write_pdf, ExportFormat.XLSX: write_workbook}


def enqueue_due_exports() -> None:
    """Recovers exports whose message was lost or whose worker stopped."""
    is_due = ReportExport.next_attempt_at <= get_current_time()
    for export_id in db.session.scalars(select(ReportExport.id).where(is_due)).all():
        enqueue_after_commit("reports.generate_export", export_id)


def generate_export(export_id: UUID) -> None:
    exports = claim_due_records(ReportExport, LEASE_DURATION, ReportExport.id == export_id)
    db.session.commit()
    for export in exports:
        lease_number = export.lease_number
        try:
            status = attempt_export(export, lease_number)
            save_progress(export, lease_number, 100, status=status, next_attempt_at=None)
        except LeaseLostError:
            logger.warning("export_lease_lost", export_id=str(export_id))


def attempt_export(export: ReportExport, lease_number: int) -> ExportStatus:
    if lease_number > MAX_ATTEMPT_COUNT:
        return ExportStatus.FAILED
    try:
        write_export_file(export, lease_number)
    except Exception:
        db.session.rollback()
        logger.exception("export_failed", export_id=str(export.id))
        return ExportStatus.FAILED
    return ExportStatus.READY


def write_export_file(export: ReportExport, lease_number: int) -> None:
    save_progress(export, lease_number, STARTED_PERCENTAGE)
    # All queries read one snapshot, so that the tables add up to the totals during a pull.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    document = load_document(export)
    db.session.commit()
    save_progress(export, lease_number, LOADED_PERCENTAGE, dealer_ids=document.dealer_ids)
    path = get_export_path(export)
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_suffix(f".{lease_number}.partial")
    WRITERS[export.format](document, partial_path)
    partial_path.replace(path)


def save_progress(
    export: ReportExport, lease_number: int, percentage: int, **values: object
) -> None:
    update_leased_record(export, lease_number, progress_percentage=percentage, **values)
    emit_change(User.id == export.requester_id, Resource.EXPORTS)
    db.session.commit()
