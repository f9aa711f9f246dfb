from sqlalchemy import select

from vitrin.audit.models import AuditAction, AuditEntry
from vitrin.audit.schemas import AuditCategory, AuditLogEntry, AuditLogPage, AuditLogQuery
from vitrin.core.pagination import paginate
from vitrin.core.search import build_folded_search_condition
from vitrin.organizations.models import User

ACTION_PREFIXES = {
    AuditCategory.NETWORK: ("organization_", "region_", "dealer_", "import_"),
    AuditCategory.USERS: ("user_",),
    AuditCategory.CAPS: ("cap_",),
    AuditCategory.APPROVALS: ("content_", "ad_"),
    AuditCategory.BRAND: ("brand_", "publishing_"),
}


def describe_entry(entry: AuditEntry) -> AuditLogEntry:
    return AuditLogEntry(
        id=entry.id,
        created_at=entry.created_at,
        actor_name=entry.actor_name,
        action=entry.action,
        subject_name=entry.subject_name,
        previous_values={field: change[0] for field, change in entry.changes.items()},
        values={field: change[1] for field, change in entry.changes.items()},
    )


def list_entries(user: User, query: AuditLogQuery) -> AuditLogPage:
    statement = select(AuditEntry).where(AuditEntry.organization_id == user.organization_id)
    if query.search:
        statement = statement.where(
            build_folded_search_condition(AuditEntry.search_text, query.search)
        )
    if query.category:
        prefixes = ACTION_PREFIXES[query.category]
        actions = [action for action in AuditAction if action.startswith(prefixes)]
        statement = statement.where(AuditEntry.action.in_(actions))
    entries, next_cursor = paginate(
        statement, query, [AuditEntry.created_at, AuditEntry.id], descending=True
    )
    return AuditLogPage(items=[describe_entry(entry) for entry in entries], next_cursor=next_cursor)
