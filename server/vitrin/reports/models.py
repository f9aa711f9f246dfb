from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrin.core.leases import LeasedEntity
from vitrin.organizations.models import Language, User


class ExportFormat(StrEnum):
    PDF = "pdf"
    XLSX = "xlsx"


class ExportStatus(StrEnum):
    QUEUED = "queued"
    READY = "ready"
    FAILED = "failed"


class ReportExport(LeasedEntity):
    __tablename__ = "report_exports"

    requester_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # A serialized ReportQuery with explicit dates.
    scope: Mapped[dict[str, Any]]
    format: Mapped[ExportFormat]
    language: Mapped[Language]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.QUEUED)
    progress_percentage: Mapped[int] = mapped_column(default=0)
    # The dealers whose figures the file contains.
    dealer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    file_name: Mapped[str]
    expires_at: Mapped[datetime]

    requester: Mapped[User] = relationship()
