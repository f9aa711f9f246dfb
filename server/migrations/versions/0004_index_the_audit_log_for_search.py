"""Index the audit log for search"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SEARCH_TEXT = (
    "lower(translate(actor_name || ' ' || subject_name, "
    "'ÇĞIİÖŞÜÂÎÛçğıöşüâîû', 'cgiiosuaiucgiosuaiu'))"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.add_column(
        "audit_entries",
        sa.Column(
            "search_text", sa.Text(), sa.Computed(SEARCH_TEXT, persisted=True), nullable=False
        ),
    )
    op.create_index(op.f("ix_audit_entries_action"), "audit_entries", ["action"])
    op.create_index(
        op.f("ix_audit_entries_search_text"),
        "audit_entries",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_audit_entries_action"), table_name="audit_entries")
    op.drop_column("audit_entries", "search_text")
