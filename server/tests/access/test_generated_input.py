"""Schemathesis sends generated input to every operation, with ids that name real records."""

import os

import pytest
import schemathesis
from hypothesis import Phase, settings
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from tests.access.operations import RECORD_BY_FIELD
from tests.access.tenants import create_tenant
from vitrin.auth.sessions import start_session
from vitrin.core.database import db
from vitrin.core.settings import get_settings

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture
def tenant(region):
    return create_tenant(region, "Kadıköy Otomotiv")


@pytest.fixture
def tokens(tenant):
    tokens = [start_session(tenant.users[role]) for role in ("dealer", "admin")]
    db.session.commit()
    return tokens


def replace_ids(value, ids, name=""):
    record_id = ids.get(RECORD_BY_FIELD.get(to_snake(name)))
    if isinstance(value, dict):
        return {key: replace_ids(entry, ids, key) for key, entry in value.items()}
    if isinstance(value, list):
        return [replace_ids(entry, ids, name) for entry in value]
    return str(record_id) if record_id and isinstance(value, str) else value


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate])
def test_response_matches_the_contract(case, tenant, tokens):
    case.path_parameters = replace_ids(case.path_parameters, tenant.ids)
    case.query = replace_ids(case.query, tenant.ids)
    case.body = replace_ids(case.body, tenant.ids)

    for token in tokens:
        headers = {"Authorization": f"Bearer {token}"}
        case.call_and_validate(base_url=get_settings().public_url, headers=headers, checks=CHECKS)
