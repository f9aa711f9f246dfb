"""Socket.IO events. Each auth session has one room.

Recipients are read from the database when an event is sent, so sign-out, deactivation and
scope changes apply to sockets that are already open.
"""

from flask import Flask
from flask_socketio import SocketIO, join_room
from sqlalchemy import ColumnElement, or_

from vitrin.auth.models import AuthSession
from vitrin.auth.sessions import authenticate_token, select_valid_sessions
from vitrin.core.database import db, run_after_commit
from vitrin.core.errors import UnauthorizedError
from vitrin.core.resources import Resource
from vitrin.core.schemas import Schema
from vitrin.core.settings import Settings
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import build_overseer_condition

socketio = SocketIO()


class ChangeEvent(Schema):
    resources: list[Resource]


def configure_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        message_queue=settings.redis_url,
        channel=f"{settings.redis_prefix}:sockets",
        # A socket authenticates with a bearer token and no cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )


@socketio.on("connect")
def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token))
    except UnauthorizedError:
        return False
    join_room(str(session.id))
    return True


def emit_to_users(recipients: ColumnElement[bool], event_name: str, payload: Schema) -> None:
    """After the commit, send an event to the users that match the condition `recipients`."""
    statement = select_valid_sessions().with_only_columns(AuthSession.id).where(recipients)
    rooms = [str(session_id) for session_id in db.session.scalars(statement)]
    # An empty room list would broadcast to every socket.
    if rooms:
        data = payload.model_dump(mode="json")
        run_after_commit(lambda: socketio.emit(event_name, data, to=rooms))  # type: ignore[arg-type]


def emit_change(recipients: ColumnElement[bool], *resources: Resource) -> None:
    emit_to_users(recipients, "change", ChangeEvent(resources=list(resources)))


def emit_dealer_change(dealer: Dealer, *resources: Resource) -> None:
    emit_change(or_(User.dealer_id == dealer.id, build_overseer_condition(dealer)), *resources)
