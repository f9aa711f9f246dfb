from uuid import UUID

from flask import Blueprint, Response, send_file

from vitrin.auth.endpoint import authenticate_request, endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.organizations.models import HQ_ROLES
from vitrin.reports import exports
from vitrin.reports.ranking import get_ranking_page
from vitrin.reports.report import build_report
from vitrin.reports.schemas import (
    ExportDetail,
    ExportRequest,
    RankingPage,
    RankingQuery,
    Report,
    ReportQuery,
    TopPostPage,
    TopPostQuery,
)
from vitrin.reports.selection import resolve_selection
from vitrin.reports.top_posts import list_top_posts

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports")
@endpoint(Resource.METRICS, Resource.ORGANIZATION)
def get_report(query: ReportQuery) -> Report:
    return build_report(resolve_selection(get_current_user(), query), query.bucket)


@blueprint.get("/reports/top-posts")
@endpoint(Resource.METRICS, Resource.ORGANIZATION)
def list_report_posts(query: TopPostQuery) -> TopPostPage:
    return list_top_posts(resolve_selection(get_current_user(), query), query)


@blueprint.get("/reports/ranking")
@endpoint(Resource.METRICS, Resource.ORGANIZATION, roles=HQ_ROLES)
def list_report_ranking(query: RankingQuery) -> RankingPage:
    return get_ranking_page(resolve_selection(get_current_user(), query), query)


@blueprint.post("/reports/exports")
@endpoint(Resource.EXPORTS)
def create_report_export(json: ExportRequest) -> ExportDetail:
    return exports.build_export_detail(exports.request_export(get_current_user(), json))


@blueprint.get("/reports/exports/<uuid:export_id>")
@endpoint(Resource.EXPORTS)
def get_report_export(export_id: UUID) -> ExportDetail:
    return exports.build_export_detail(exports.get_export(get_current_user(), export_id))


@blueprint.get("/reports/exports/<uuid:export_id>/file")
def download_report_export(export_id: UUID) -> Response:
    export = exports.get_ready_export(authenticate_request(), export_id)
    response = send_file(
        exports.get_export_path(export),
        exports.MEDIA_TYPES[export.format],
        as_attachment=True,
        download_name=export.file_name,
    )
    response.cache_control.no_store = True
    return response
