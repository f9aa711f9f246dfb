from flask import Blueprint, Response, send_file
from pydantic import Field

from vitrin.auth.endpoint import authenticate_request, endpoint, get_current_user
from vitrin.core.resources import Resource
from vitrin.core.schemas import Schema, UploadedFile
from vitrin.imports import service
from vitrin.imports.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from vitrin.imports.schemas import ImportCounts, ImportLimits, ImportPreview
from vitrin.imports.template import build_template
from vitrin.organizations.models import Role

blueprint = Blueprint("imports", __name__, url_prefix="/imports")

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

# The margin lets a file just above the limit receive the error that names the limit.
import_endpoint = endpoint(
    Resource.ORGANIZATION, roles=[Role.HQ_ADMIN], max_body_bytes=2 * service.MAX_FILE_BYTES
)


class ImportUpload(Schema):
    file: UploadedFile


class ImportConfirmation(ImportUpload):
    digest: str = Field(max_length=64)


@blueprint.get("/limits")
@import_endpoint
def get_import_limits() -> ImportLimits:
    return ImportLimits(max_file_megabytes=MAX_FILE_MEGABYTES, max_row_count=MAX_ROW_COUNT)


@blueprint.get("/template")
def download_import_template() -> Response:
    user = authenticate_request([Role.HQ_ADMIN])
    return send_file(
        build_template(user.language),
        XLSX_MIME_TYPE,
        as_attachment=True,
        download_name="vitrin-import.xlsx",
    )


@blueprint.post("/preview")
@import_endpoint
def preview_import(form: ImportUpload) -> ImportPreview:
    return service.preview_import(get_current_user(), form.file)


@blueprint.post("")
@import_endpoint
def confirm_import(form: ImportConfirmation) -> ImportCounts:
    return service.confirm_import(get_current_user(), form.file, form.digest)
