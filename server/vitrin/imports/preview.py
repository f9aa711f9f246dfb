import hashlib
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from vitrin.imports.parsing import ParsedFile
from vitrin.imports.planning import ImportPlan, PlannedChange, PlannedUpdate
from vitrin.imports.schemas import ImportCounts, ImportEntry, ImportPreview, ImportSubject

MAX_LISTED_ERROR_COUNT = 1000

convert_to_camel_case = cache(to_camel)


def convert_keys(values: dict[str, Any]) -> dict[str, Any]:
    return {convert_to_camel_case(name): value for name, value in values.items()}


def describe_creation(subject: ImportSubject, change: PlannedChange) -> ImportEntry:
    values = convert_keys(change.values)
    return ImportEntry(row=change.row, subject=subject, name=values.pop("name"), values=values)


def describe_update(subject: ImportSubject, update: PlannedUpdate) -> ImportEntry:
    return ImportEntry(
        row=update.row,
        subject=subject,
        name=update.name,
        values=convert_keys(update.values),
        previous_values=convert_keys(update.previous_values),
    )


def compute_digest(plan: ImportPlan) -> str:
    return hashlib.sha256(to_json(plan)).hexdigest()


def count_changes(plan: ImportPlan) -> ImportCounts:
    return ImportCounts(
        created_region_count=len(plan.new_regions),
        created_dealer_count=len(plan.new_dealers),
        updated_dealer_count=len(plan.dealer_updates),
        created_user_count=len(plan.new_users),
        updated_user_count=len(plan.user_updates),
    )


def build_preview(parsed_file: ParsedFile, plan: ImportPlan) -> ImportPreview:
    creations = [
        *(describe_creation(ImportSubject.REGION, change) for change in plan.new_regions.values()),
        *(describe_creation(ImportSubject.DEALER, change) for change in plan.new_dealers.values()),
        *(describe_creation(ImportSubject.USER, change) for change in plan.new_users),
    ]
    updates = [
        *(describe_update(ImportSubject.DEALER, update) for update in plan.dealer_updates),
        *(describe_update(ImportSubject.USER, update) for update in plan.user_updates),
    ]
    errors = sorted(parsed_file.errors, key=lambda error: error.row)
    return ImportPreview(
        digest=compute_digest(plan),
        counts=count_changes(plan),
        creations=sorted(creations, key=lambda entry: entry.row),
        updates=sorted(updates, key=lambda entry: entry.row),
        error_count=len(errors),
        errors=errors[:MAX_LISTED_ERROR_COUNT],
        ignored_columns=parsed_file.list_ignored_titles(),
    )
