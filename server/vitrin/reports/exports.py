"""Requests for report files, and access to them."""

import re
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from vitrin.core.clock import get_current_time
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, ForbiddenError, NotFoundError
from vitrin.core.jobs import enqueue_after_commit
from vitrin.core.search import fold_text
from vitrin.core.settings import get_settings
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_dealer_scope, get_in_scope
from vitrin.reports.models import ExportFormat, ExportStatus, ReportExport
from vitrin.reports.schemas import ExportDetail, ExportRequest
from vitrin.reports.selection import Selection, resolve_selection

EXPORT_LIFETIME = timedelta(hours=24)
MAX_QUEUED_EXPORT_COUNT = 3
MAX_SLUG_LENGTH = 40
MEDIA_TYPES = {
    ExportFormat.PDF: "application/pdf",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def get_export_directory() -> Path:
    return get_settings().media_root.absolute() / "exports"


def get_export_path(export: ReportExport) -> Path:
    return get_export_directory() / f"{export.id}.{export.format}"


def build_file_name(selection: Selection, export_format: ExportFormat) -> str:
    slug = "-".join(re.findall("[a-z0-9]+", fold_text(selection.name)))[:MAX_SLUG_LENGTH]
    period = selection.period
    return f"vitrin_{slug}_{period.start_date}_{period.end_date}.{export_format}"


def request_export(user: User, request: ExportRequest) -> ReportExport:
    selection = resolve_selection(user, request.report)
    # Serializes the user's requests, for the repeated id and for the limit.
    db.session.get(User, user.id, with_for_update={"key_share": True})
    if db.session.get(ReportExport, request.id) is not None:
        return get_export(user, request.id)
    queued_count = db.session.scalars(
        select(func.count()).where(
            ReportExport.requester_id == user.id, ReportExport.status == ExportStatus.QUEUED
        )
    ).one()
    if queued_count >= MAX_QUEUED_EXPORT_COUNT:
        raise ConflictError("too_many_exports")
    now = get_current_time()
    export = ReportExport(
        id=request.id,
        requester_id=user.id,
        scope=request.report.model_copy(update=vars(selection.period)).model_dump(mode="json"),
        format=request.format,
        language=user.language,
        file_name=build_file_name(selection, request.format),
        expires_at=now + EXPORT_LIFETIME,
        next_attempt_at=now,
    )
    db.session.add(export)
    db.session.flush()
    enqueue_after_commit("reports.generate_export", export.id)
    return export


def get_export(user: User, export_id: UUID) -> ReportExport:
    statement = select(ReportExport).filter_by(requester_id=user.id)
    export = get_in_scope(ReportExport, export_id, statement)
    if export.expires_at <= get_current_time():
        raise NotFoundError
    return export


def get_ready_export(user: User, export_id: UUID) -> ReportExport:
    export = get_export(user, export_id)
    if export.status != ExportStatus.READY:
        raise ConflictError("invalid_state")
    has_left_scope = exists().where(
        Dealer.id.in_(export.dealer_ids), ~build_dealer_scope(user, include_archived=True)
    )
    if db.session.scalar(select(has_left_scope)):
        raise ForbiddenError
    if not get_export_path(export).exists():
        raise NotFoundError
    return export


def build_export_detail(export: ReportExport) -> ExportDetail:
    is_ready = export.status == ExportStatus.READY
    return ExportDetail(
        id=export.id,
        format=export.format,
        status=export.status,
        progress_percentage=export.progress_percentage,
        file_name=export.file_name,
        file_url=f"/reports/exports/{export.id}/file" if is_ready else None,
        expires_at=export.expires_at,
    )


def delete_expired_exports() -> None:
    now = get_current_time()
    db.session.execute(delete(ReportExport).where(ReportExport.expires_at <= now))
    # Going by age also removes the files of deleted users and of interrupted jobs.
    for path in get_export_directory().glob("*"):
        if path.stat().st_mtime <= (now - EXPORT_LIFETIME).timestamp():
            path.unlink(missing_ok=True)
