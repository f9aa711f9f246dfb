from enum import StrEnum

from pydantic import Field

from vitrin.audit.schemas import DisplayValues
from vitrin.core.schemas import Params, Schema
from vitrin.imports.columns import ImportColumn


class ImportLimits(Schema):
    max_file_megabytes: int
    max_row_count: int


class ImportCellError(Schema):
    row: int
    # Null when the error concerns the whole row.
    column: ImportColumn | None
    # The column's title and letter in the file. Null when the file lacks the column.
    column_title: str | None
    column_letter: str | None
    value: str
    code: str
    params: Params


class ImportSubject(StrEnum):
    REGION = "region"
    DEALER = "dealer"
    USER = "user"


class ImportEntry(Schema):
    row: int
    subject: ImportSubject
    name: str
    # Only the fields that change, for a record that exists.
    values: DisplayValues = Field(default_factory=dict)
    previous_values: DisplayValues = Field(default_factory=dict)


class ImportCounts(Schema):
    created_region_count: int
    created_dealer_count: int
    updated_dealer_count: int
    created_user_count: int
    updated_user_count: int


class ImportPreview(Schema):
    # Confirms exactly these creations and updates.
    digest: str
    counts: ImportCounts
    creations: list[ImportEntry]
    updates: list[ImportEntry]
    error_count: int
    errors: list[ImportCellError]
    ignored_columns: list[str]
