"""The stored records that a file can refer to. Plain rows load fast and are safe in a thread."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Text, any_, literal, select

from vitrin.admin.fields import DealerFields, NewUserFields
from vitrin.admin.models import DealerRemoval
from vitrin.core.database import db
from vitrin.core.search import fold_text
from vitrin.imports.columns import ImportColumn
from vitrin.imports.parsing import ParsedFile
from vitrin.organizations.models import Dealer, Organization, Region, User
from vitrin.organizations.scope import build_dealer_scope
from vitrin.organizations.service import select_current_regions

# The id and the form's fields. A dealer's `region` and a user's `dealer` are names.
Record = Row[*tuple[Any, ...]]


@dataclass
class ExistingRecords:
    organization: Organization
    # By folded name.
    regions: dict[str, Region]
    dealers: dict[str, Record]
    removed_dealer_ids: set[UUID]
    # By email, from every organization.
    users: dict[str, Record]


def load_dealers(actor: User, *, lock: bool) -> dict[str, Record]:
    statement = (
        select(Dealer.id, Region.name.label("region"))
        .add_columns(*(getattr(Dealer, name) for name in DealerFields.model_fields))
        .join(Dealer.region)
        .where(build_dealer_scope(actor))
        .order_by(Dealer.id)
    )
    if lock:
        statement = statement.with_for_update(of=Dealer, key_share=True)
    return {fold_text(dealer.name): dealer for dealer in db.session.execute(statement)}


def load_users(parsed_file: ParsedFile) -> dict[str, Record]:
    emails = [row.values.get(ImportColumn.EMAIL) for row in parsed_file.rows]
    statement = (
        select(
            User.id, User.organization_id, User.role, User.dealer_id, Dealer.name.label("dealer")
        )
        .add_columns(*(getattr(User, name) for name in NewUserFields.model_fields))
        .outerjoin(User.dealer)
        .where(User.email == any_(literal(emails, ARRAY(Text))))
    )
    return {user.email: user for user in db.session.execute(statement)}


def load_existing_records(actor: User, parsed_file: ParsedFile, *, lock: bool) -> ExistingRecords:
    regions = db.session.scalars(select_current_regions(actor))
    return ExistingRecords(
        organization=actor.organization,
        regions={fold_text(region.name): region for region in regions},
        dealers=load_dealers(actor, lock=lock),
        removed_dealer_ids=set(db.session.scalars(select(DealerRemoval.dealer_id))),
        users=load_users(parsed_file),
    )
