"""Builds a well-formed request for any operation in openapi.json."""

import json
from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image
from pydantic.alias_generators import to_snake

from dev.settings import SERVER_DIRECTORY
from vitrin.core.clock import get_local_date

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

# A UUID field with any other name raises KeyError, so that a new one cannot skip the tests.
RECORD_BY_FIELD = {
    "ad_id": "ad",
    "source_ad_id": "ad",
    "approval_id": "approval",
    "brand_post_id": "brand_post",
    "content_id": "content",
    "content_item_id": "content",
    "dealer_id": "dealer",
    "dealer_ids": "dealer",
    "preview_dealer_id": "dealer",
    "export_id": "export",
    "lead_id": "lead",
    "login_id": "login",
    "media_id": "media",
    "media_ids": "media",
    "notification_id": "notification",
    "passkey_id": "passkey",
    "region_id": "region",
    "region_ids": "region",
    "rule_id": "rule",
    "suspension_id": "suspension",
    "user_id": "user",
}
# The kind of record that an operation creates under the client-generated `id`.
RECORD_BY_CREATION = {
    "createAd": "ad",
    "createBrandRule": "rule",
    "createContent": "content",
    "createDealer": "dealer",
    "createOrganization": "organization",
    "createRegion": "region",
    "createReportExport": "export",
    "createUser": "user",
    "duplicateContent": "content",
    "sendBrandPost": "brand_post",
    "suspendPublishing": "suspension",
    "uploadMedia": "media",
}


def build_sample_values():
    date = (get_local_date("Europe/Istanbul") + timedelta(days=2)).isoformat()
    return {
        "adAccountId": "301",
        "adminEmail": "new-admin@example.com",
        "ageMax": 54,
        "ageMin": 25,
        "amount": "100.00",
        "currency": "TRY",
        "dailyBudget": "50.00",
        "email": "new-user@example.com",
        "endDate": date,
        "monthlyAdCap": "100.00",
        "pageId": "101",
        "phone": "+90 216 555 01 01",
        "scheduledLocalTime": f"{date}T09:00:00",
        "startDate": date,
        "timezone": "Europe/Istanbul",
        "website": "https://example.com",
    }


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def contains_id(schema):
    schema = resolve_schema(schema)
    return schema.get("format") == "uuid" or ("items" in schema and contains_id(schema["items"]))


def build_image_upload():
    stream = BytesIO()
    Image.new("RGB", (640, 640)).save(stream, "JPEG")
    return BytesIO(stream.getvalue()), "photo.jpg"


def build_value(name, schema, choose_id, is_included):
    schema = resolve_schema(schema)
    if schema.get("format") == "uuid":
        return str(choose_id(name))
    if schema.get("format") == "binary":
        return build_image_upload()
    if "properties" in schema:
        return {
            field: build_value(field, field_schema, choose_id, is_included)
            for field, field_schema in schema["properties"].items()
            if field in schema.get("required", ())
            or (contains_id(field_schema) and is_included(field))
        }
    if "items" in schema:
        return [build_value(name, schema["items"], choose_id, is_included)]
    if "enum" in schema:
        return schema["enum"][0]
    defaults = {"string": "Örnek", "integer": 1, "number": 1, "boolean": True, "object": {}}
    return build_sample_values().get(name, defaults[schema["type"]])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    def build_request(self, choose_id, is_included=lambda _: False):
        """Return keyword arguments for the test client.

        `choose_id(field)` supplies each UUID. `is_included(field)` selects the optional id fields.
        """
        values = {"path": {}, "query": {}}
        for parameter in self.definition["parameters"]:
            name, schema = parameter["name"], parameter["schema"]
            if parameter.get("required") or (contains_id(schema) and is_included(name)):
                values[parameter["in"]][name] = build_value(name, schema, choose_id, is_included)
        request = {
            "method": self.method,
            "path": self.path.format(**values["path"]),
            "query_string": values["query"],
        }
        for media_type, body in self.definition.get("requestBody", {}).get("content", {}).items():
            key = "json" if media_type == "application/json" else "data"
            request[key] = build_value("body", body["schema"], choose_id, is_included)
        return request

    def list_id_fields(self):
        fields = []
        self.build_request(lambda field: fields.append(field) or uuid4(), lambda _: True)
        return fields

    def get_record_kind(self, field):
        return RECORD_BY_CREATION[self.name] if field == "id" else RECORD_BY_FIELD[to_snake(field)]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
