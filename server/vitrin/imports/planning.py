"""Compares the rows of a file with the organization's records. It writes nothing."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import product
from typing import Any
from uuid import UUID

from vitrin.admin.changes import select_changed_values
from vitrin.core.search import fold_text
from vitrin.imports.columns import COLUMNS, REQUIRED_DEALER_COLUMNS, USER_COLUMNS, ImportColumn
from vitrin.imports.parsing import ParsedFile, ParsedRow
from vitrin.imports.records import ExistingRecords, Record
from vitrin.organizations.models import Role, Sector

DEALER_COLUMNS = [column for column in ImportColumn if column not in USER_COLUMNS]
# These name a record, so their spelling may vary.
NAME_COLUMNS = (ImportColumn.DEALER, ImportColumn.REGION)


@dataclass
class PlannedChange:
    row: int
    # By attribute name. "region" and "dealer" hold names, because those may not exist yet.
    values: dict[str, Any]


@dataclass
class PlannedUpdate(PlannedChange):
    record_id: UUID
    name: str
    previous_values: dict[str, Any]


@dataclass
class ImportPlan:
    # By folded name.
    new_regions: dict[str, PlannedChange] = field(default_factory=dict)
    new_dealers: dict[str, PlannedChange] = field(default_factory=dict)
    new_users: list[PlannedChange] = field(default_factory=list)
    dealer_updates: list[PlannedUpdate] = field(default_factory=list)
    user_updates: list[PlannedUpdate] = field(default_factory=list)


def build_update(row: ParsedRow, record: Record, values: dict[str, Any]) -> PlannedUpdate:
    previous_values = {name: getattr(record, name) for name in values}
    return PlannedUpdate(row.number, values, record.id, record.name, previous_values)


def group_rows(rows: list[ParsedRow], column: ImportColumn) -> dict[str, list[ParsedRow]]:
    groups = defaultdict(list)
    for row in rows:
        if column in row.values:
            groups[get_comparable_value(row, column)].append(row)
    return groups


def get_comparable_value(row: ParsedRow, column: ImportColumn) -> Any:
    return fold_text(row.values[column]) if column in NAME_COLUMNS else row.values[column]


class ImportPlanner:
    """Adds the errors that depend on other rows or on existing records to `parsed_file`."""

    def __init__(self, parsed_file: ParsedFile, records: ExistingRecords) -> None:
        self.parsed_file = parsed_file
        self.records = records
        self.plan = ImportPlan()
        self.dealer_names: dict[str, str] = {}

    def build_plan(self) -> ImportPlan:
        rows = self.parsed_file.rows
        for row in rows:
            self.require_columns([row], [ImportColumn.DEALER])
            if any(column in row.texts for column in USER_COLUMNS):
                self.require_columns([row], [ImportColumn.EMAIL])
        for key, dealer_rows in group_rows(rows, ImportColumn.DEALER).items():
            self.plan_dealer(key, dealer_rows)
        for email, user_rows in group_rows(rows, ImportColumn.EMAIL).items():
            self.plan_user(email, user_rows)
        return self.plan

    def require_columns(self, rows: list[ParsedRow], columns: Iterable[ImportColumn]) -> None:
        for column in columns:
            if not any(column in row.texts for row in rows):
                has_column = column in self.parsed_file.column_indexes
                code = "import_cell_empty" if has_column else "import_column_missing"
                self.parsed_file.add_error(rows[0], column, code)

    def merge_rows(
        self, rows: list[ParsedRow], columns: Iterable[ImportColumn]
    ) -> dict[ImportColumn, Any]:
        """Combine the rows of one record. A row that contradicts an earlier one is an error."""
        first_rows: dict[ImportColumn, ParsedRow] = {}
        for row, column in product(rows, columns):
            if column not in row.values:
                continue
            first_row = first_rows.setdefault(column, row)
            if row is not first_row and (
                get_comparable_value(row, column) != get_comparable_value(first_row, column)
            ):
                self.parsed_file.add_error(
                    row, column, "import_conflicting_rows", {"row": first_row.number}
                )
        return {column: row.values[column] for column, row in first_rows.items()}

    def plan_region(self, name: str, row: ParsedRow) -> str:
        """Return the name with which the region exists or will be created."""
        key = fold_text(name)
        if key in self.records.regions:
            return self.records.regions[key].name
        change = self.plan.new_regions.setdefault(key, PlannedChange(row.number, {"name": name}))
        return str(change.values["name"])

    def plan_dealer(self, key: str, rows: list[ParsedRow]) -> None:
        cells = self.merge_rows(rows, DEALER_COLUMNS)
        name = cells.pop(ImportColumn.DEALER)
        region_name = cells.pop(ImportColumn.REGION, None)
        values = {COLUMNS[column].field_name: value for column, value in cells.items()}
        dealer = self.records.dealers.get(key)
        self.dealer_names[key] = dealer.name if dealer else name
        if dealer is None:
            self.require_columns(rows, REQUIRED_DEALER_COLUMNS)
            defaults = {
                "name": name,
                "region": region_name and self.plan_region(region_name, rows[0]),
                "sector": Sector.AUTOMOTIVE,
                "timezone": self.records.organization.timezone,
                "requires_approval": True,
            }
            self.plan.new_dealers[key] = PlannedChange(rows[0].number, defaults | values)
        elif dealer.id in self.records.removed_dealer_ids:
            self.parsed_file.add_error(rows[0], ImportColumn.DEALER, "dealer_removed")
        else:
            changes = select_changed_values(dealer, values)
            if region_name and fold_text(region_name) != fold_text(dealer.region):
                changes["region"] = self.plan_region(region_name, rows[0])
            if changes:
                self.plan.dealer_updates.append(build_update(rows[0], dealer, changes))

    def plan_user(self, email: str, rows: list[ParsedRow]) -> None:
        cells = self.merge_rows(rows, [ImportColumn.DEALER, *USER_COLUMNS])
        if ImportColumn.DEALER not in cells:
            return
        dealer_key = fold_text(cells.pop(ImportColumn.DEALER))
        values = {COLUMNS[column].field_name: value for column, value in cells.items()}
        organization = self.records.organization
        user = self.records.users.get(email)
        if user is None:
            self.require_columns(rows, [ImportColumn.USER_NAME])
            defaults = {
                "name": email,
                "dealer": self.dealer_names[dealer_key],
                "language": organization.default_language,
            }
            self.plan.new_users.append(PlannedChange(rows[0].number, defaults | values))
        elif user.organization_id != organization.id:
            self.parsed_file.add_error(rows[0], ImportColumn.EMAIL, "email_unavailable")
        elif user.role != Role.DEALER:
            self.parsed_file.add_error(rows[0], ImportColumn.EMAIL, "import_headquarters_user")
        else:
            changes = select_changed_values(user, values)
            dealer = self.records.dealers.get(dealer_key)
            if dealer is None or dealer.id != user.dealer_id:
                changes["dealer"] = self.dealer_names[dealer_key]
            if changes:
                self.plan.user_updates.append(build_update(rows[0], user, changes))
