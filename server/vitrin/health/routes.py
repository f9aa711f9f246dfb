from flask import Blueprint
from sqlalchemy import select

from vitrin.auth.endpoint import endpoint
from vitrin.core.database import db
from vitrin.core.resources import Resource
from vitrin.core.schemas import Schema

blueprint = Blueprint("health", __name__)


class Health(Schema):
    database: bool


@blueprint.get("/health")
@endpoint(Resource.SYSTEM, public=True)
def get_health() -> Health:
    return Health(database=db.session.scalar(select(1)) == 1)
