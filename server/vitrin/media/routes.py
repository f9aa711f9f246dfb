from uuid import UUID

from flask import Blueprint, Response, request, send_from_directory

from vitrin.auth.endpoint import endpoint, get_current_user
from vitrin.core.errors import ForbiddenError
from vitrin.core.resources import Resource
from vitrin.media.schemas import MediaFile, MediaUploadForm, build_media_file
from vitrin.media.storage import SECONDS_PER_DAY, get_media_directory, is_signed_url_valid
from vitrin.media.uploads import MAX_FILE_BYTES, CooperativeStream, store_upload

blueprint = Blueprint("media", __name__)

MULTIPART_OVERHEAD_BYTES = 4096

# Meta refuses a media URL whose host does not admit its crawler.
ROBOTS_RULES = """\
User-agent: facebookexternalhit
Allow: /media/

User-agent: *
Disallow: /
"""


@blueprint.before_request
def wrap_request_body() -> None:
    request.environ["wsgi.input"] = CooperativeStream(request.environ["wsgi.input"])


@blueprint.post("/media")
@endpoint(Resource.MEDIA, max_body_bytes=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_media(form: MediaUploadForm) -> MediaFile:
    media = store_upload(get_current_user(), form.id, form.file.stream, form.pad_to_ratio)
    return build_media_file(media)


@blueprint.get("/media/<uuid:media_id>/<file_name>")
def download_media_file(media_id: UUID, file_name: str) -> Response:
    expires = request.args.get("expires", 0, type=int)
    if not is_signed_url_valid(request.path, expires, request.args.get("signature", "")):
        raise ForbiddenError
    directory = get_media_directory(media_id).absolute()
    response = send_from_directory(directory, file_name, max_age=SECONDS_PER_DAY)
    response.cache_control.public = False
    response.cache_control.private = True
    return response


@blueprint.get("/robots.txt")
def get_robots_rules() -> Response:
    return Response(ROBOTS_RULES, mimetype="text/plain")
