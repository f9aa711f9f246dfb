from uuid import uuid4

from flask import Blueprint, Response, request

from vitrin.core.database import db
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import notify_users
from vitrin.organizations.models import User

blueprint = Blueprint("notification_scenarios", __name__)


@blueprint.post("/notifications")
def send_notifications() -> Response:
    """Notify a user about subjects that do not exist."""
    body = request.get_json()
    for code in body.get("codes", NotificationCode):
        notify_users(User.email == body["email"], NotificationCode(code), uuid4(), body["params"])
    db.session.commit()
    return Response(status=204)
