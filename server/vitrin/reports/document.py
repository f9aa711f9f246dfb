"""The data of an exported report. It is loaded first, so that rendering holds no transaction."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from vitrin.ads.models import AdCampaign, AdObjective
from vitrin.content.summaries import extract_title
from vitrin.core.clock import get_current_time, to_local_time
from vitrin.core.database import db
from vitrin.metrics.models import MetricSnapshot, SubjectType
from vitrin.metrics.sums import build_metric_sums
from vitrin.organizations.models import Dealer, Language
from vitrin.reports.models import ExportFormat, ReportExport
from vitrin.reports.periods import Bucket, Period
from vitrin.reports.ranking import list_full_ranking
from vitrin.reports.report import build_report, load_series
from vitrin.reports.schemas import RankingEntry, RankingGroup, Report, ReportQuery, ReportTotals
from vitrin.reports.selection import Selection, resolve_selection

TOP_POST_COUNTS = {ExportFormat.PDF: 10, ExportFormat.XLSX: 100}


@dataclass(frozen=True)
class AdResult:
    title: str
    dealer_name: str
    objective: AdObjective
    start_date: date
    end_date: date
    totals: ReportTotals


@dataclass(frozen=True)
class ReportDocument:
    language: Language
    organization_name: str
    currency: str
    # In the organization's timezone.
    generated_at: datetime
    is_consolidated: bool
    dealer_ids: list[UUID]
    report: Report
    regions: list[RankingEntry]
    dealers: list[RankingEntry]
    # Only the workbook lists days and ads.
    days: dict[Period, ReportTotals]
    ads: list[AdResult]


def load_document(export: ReportExport) -> ReportDocument:
    user, query = export.requester, ReportQuery.model_validate(export.scope)
    selection = resolve_selection(user, query)
    is_workbook = export.format == ExportFormat.XLSX
    return ReportDocument(
        language=export.language,
        organization_name=user.organization.name,
        currency=user.organization.currency,
        generated_at=to_local_time(get_current_time(), user.organization.timezone),
        is_consolidated=selection.is_consolidated,
        dealer_ids=list(db.session.scalars(select(Dealer.id).where(selection.dealer_condition))),
        report=build_report(selection, query.bucket, TOP_POST_COUNTS[export.format]),
        regions=list_full_ranking(selection, RankingGroup.REGION),
        dealers=list_full_ranking(selection, RankingGroup.DEALER),
        days=load_series(selection, selection.period, Bucket.DAY).buckets if is_workbook else {},
        ads=list_ad_results(selection) if is_workbook else [],
    )


def list_ad_results(selection: Selection) -> list[AdResult]:
    """Each ad with its figures on the days of the period, by spend."""
    totals = (
        select(MetricSnapshot.subject_id, *build_metric_sums(MetricSnapshot.__table__.c))
        .join(Dealer)
        .where(
            selection.dealer_condition,
            MetricSnapshot.subject_type == SubjectType.AD,
            MetricSnapshot.date.between(selection.period.start_date, selection.period.end_date),
        )
        .group_by(MetricSnapshot.subject_id)
        .subquery()
    )
    rows = db.session.execute(
        select(
            AdCampaign.text,
            Dealer.name,
            AdCampaign.objective,
            AdCampaign.start_date,
            AdCampaign.end_date,
            totals,
        )
        .select_from(AdCampaign)
        .join(Dealer)
        .join(totals, totals.c.subject_id == AdCampaign.id)
        .order_by(totals.c.spend.desc().nulls_last(), AdCampaign.id)
    )
    return [
        AdResult(
            title=extract_title(row.text),
            dealer_name=row.name,
            objective=row.objective,
            start_date=row.start_date,
            end_date=row.end_date,
            totals=ReportTotals.model_validate(row),
        )
        for row in rows
    ]
