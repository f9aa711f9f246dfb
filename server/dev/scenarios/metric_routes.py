import base64
from io import BytesIO

from flask import Blueprint, Response, jsonify, request
from openpyxl import load_workbook

from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.metrics.models import SubjectType
from vitrin.metrics.snapshots import build_snapshot, record_snapshots
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication, PublicationState
from vitrin.social_accounts.models import Platform

blueprint = Blueprint("metric_scenarios", __name__)


@blueprint.post("/metrics/posts")
def create_measured_post() -> Response:
    """The body has `dealerId`, `caption` and `counts`, such as {"reach": 0}."""
    body = request.get_json()
    dealer, now = db.session.get_one(Dealer, body["dealerId"]), get_current_time()
    publication = Publication(
        platform=Platform.INSTAGRAM, state=PublicationState.PUBLISHED, published_at=now
    )
    item = ContentItem(
        dealer=dealer,
        format=ContentFormat.POST,
        platforms=[Platform.INSTAGRAM],
        caption=body["caption"],
        state=ContentState.PUBLISHED,
        scheduled_at=now,
        published_at=now,
        publications=[publication],
    )
    db.session.add(item)
    db.session.flush()
    snapshot = build_snapshot(publication.id, get_local_date(dealer.timezone), body["counts"])
    record_snapshots(dealer, SubjectType.CONTENT, [snapshot])
    db.session.commit()
    return jsonify(id=item.id)


@blueprint.post("/metrics/workbook-summary")
def read_workbook_summary() -> Response:
    """Open the base64 workbook in `file`, and return its first sheet's values by label."""
    workbook = load_workbook(BytesIO(base64.b64decode(request.get_json()["file"])))
    rows = workbook.worksheets[0].iter_rows(values_only=True)
    return jsonify({row[0]: row[1] for row in rows if row[0]})
