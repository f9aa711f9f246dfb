import hashlib
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from vitrin.admin.changes import describe_value
from vitrin.imports.parsing import ParsedFile
from vitrin.imports.planning import ImportPlan, PlannedChange
from vitrin.imports.schemas import ImportCounts, ImportEntry, ImportPreview, ImportSubject
from vitrin.organizations.models import Dealer, User

MAX_LISTED_ERROR_COUNT = 1000

convert_to_camel_case = cache(to_camel)


def convert_keys(values: dict[str, Any]) -> dict[str, Any]:
    return {convert_to_camel_case(name): value for name, value in values.items()}


def describe_creation(subject: ImportSubject, change: PlannedChange) -> ImportEntry:
    values = convert_keys(change.values)
    return ImportEntry(row=change.row, subject=subject, name=values.pop("name"), values=values)


def describe_update(record: Dealer | User, change: PlannedChange) -> ImportEntry:
    previous_values = {name: describe_value(getattr(record, name)) for name in change.values}
    return ImportEntry(
        row=change.row,
        subject=ImportSubject.DEALER if isinstance(record, Dealer) else ImportSubject.USER,
        name=record.name,
        values=convert_keys(change.values),
        previous_values=convert_keys(previous_values),
    )


def build_preview(parsed_file: ParsedFile, plan: ImportPlan) -> ImportPreview:
    creations = [
        *(describe_creation(ImportSubject.REGION, change) for change in plan.new_regions.values()),
        *(describe_creation(ImportSubject.DEALER, change) for change in plan.new_dealers.values()),
        *(describe_creation(ImportSubject.USER, change) for change in plan.new_users),
    ]
    updates = [
        *(describe_update(dealer, change) for dealer, change in plan.dealer_updates.items()),
        *(describe_update(user, change) for user, change in plan.user_updates.items()),
    ]
    errors = sorted(parsed_file.errors, key=lambda error: error.row)
    return ImportPreview(
        digest=hashlib.sha256(to_json([creations, updates])).hexdigest(),
        counts=ImportCounts(
            created_region_count=len(plan.new_regions),
            created_dealer_count=len(plan.new_dealers),
            updated_dealer_count=len(plan.dealer_updates),
            created_user_count=len(plan.new_users),
            updated_user_count=len(plan.user_updates),
        ),
        creations=sorted(creations, key=lambda entry: entry.row),
        updates=sorted(updates, key=lambda entry: entry.row),
        error_count=len(errors),
        errors=errors[:MAX_LISTED_ERROR_COUNT],
        ignored_columns=parsed_file.list_ignored_titles(),
    )
