"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column(
            "default_language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "brand_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("banned_words", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_brand_rules_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_rules")),
    )
    op.create_index(
        op.f("ix_brand_rules_organization_id"), "brand_rules", ["organization_id"], unique=False
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_regions_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
    )
    op.create_index(
        op.f("ix_regions_organization_id"), "regions", ["organization_id"], unique=False
    )
    op.create_table(
        "dealers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column(
            "sector",
            sa.Enum("automotive", "retail", name="sector", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("requires_approval", sa.Boolean(), nullable=False),
        sa.Column("monthly_ad_cap", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("city", sa.Text(collation="tr-x-icu"), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_dealers_organization_id")
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_dealers_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealers")),
    )
    op.create_index(
        op.f("ix_dealers_organization_id"), "dealers", ["organization_id"], unique=False
    )
    op.create_index(op.f("ix_dealers_region_id"), "dealers", ["region_id"], unique=False)
    op.create_table(
        "daily_rollups",
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reach", sa.BigInteger(), nullable=True),
        sa.Column("impressions", sa.BigInteger(), nullable=True),
        sa.Column("engagements", sa.BigInteger(), nullable=True),
        sa.Column("clicks", sa.BigInteger(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_daily_rollups_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("dealer_id", "date", name=op.f("pk_daily_rollups")),
    )
    op.create_index(op.f("ix_daily_rollups_date"), "daily_rollups", ["date"], unique=False)
    op.create_table(
        "dealer_removals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_dealer_removals_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealer_removals")),
        sa.UniqueConstraint("dealer_id", name=op.f("uq_dealer_removals_dealer_id")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("image", "video", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("frame_rate", sa.Double(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_media_dealer_id")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_media_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_dealer_id"), "media", ["dealer_id"], unique=False)
    op.create_table(
        "meta_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("meta_user_id", sa.Text(), nullable=False),
        sa.Column("user_token", sa.LargeBinary(), nullable=False),
        sa.Column("token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "connected",
                "expired",
                "revoked",
                name="accountstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ad_account_id", sa.Text(), nullable=True),
        sa.Column("ad_account_name", sa.Text(), nullable=True),
        sa.Column("ad_account_timezone", sa.Text(), nullable=True),
        sa.Column("missing_permissions", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_meta_connections_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meta_connections")),
        sa.UniqueConstraint("dealer_id", name=op.f("uq_meta_connections_dealer_id")),
    )
    op.create_index(
        op.f("ix_meta_connections_meta_user_id"), "meta_connections", ["meta_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_meta_connections_next_attempt_at"),
        "meta_connections",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "metric_snapshots",
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum("account", "ad", "content", name="subjecttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("reach", sa.BigInteger(), nullable=True),
        sa.Column("impressions", sa.BigInteger(), nullable=True),
        sa.Column("engagements", sa.BigInteger(), nullable=True),
        sa.Column("clicks", sa.BigInteger(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_metric_snapshots_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("subject_id", "date", name=op.f("pk_metric_snapshots")),
    )
    op.create_index(
        op.f("ix_metric_snapshots_dealer_id_date"),
        "metric_snapshots",
        ["dealer_id", "date"],
        unique=False,
    )
    op.create_table(
        "monthly_rollups",
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reach", sa.BigInteger(), nullable=True),
        sa.Column("impressions", sa.BigInteger(), nullable=True),
        sa.Column("engagements", sa.BigInteger(), nullable=True),
        sa.Column("clicks", sa.BigInteger(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_monthly_rollups_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("dealer_id", "date", name=op.f("pk_monthly_rollups")),
    )
    op.create_index(op.f("ix_monthly_rollups_date"), "monthly_rollups", ["date"], unique=False)
    op.create_table(
        "social_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("facebook", "instagram", name="platform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("access_token", sa.LargeBinary(), nullable=False),
        sa.Column("token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "connected",
                "expired",
                "revoked",
                name="accountstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_social_accounts_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_accounts")),
        sa.UniqueConstraint(
            "dealer_id", "platform", name=op.f("uq_social_accounts_dealer_id_platform")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(collation="tr-x-icu"), nullable=False),
        sa.Column(
            "role",
            sa.Enum("dealer", "hq_manager", "hq_admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("dealer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("muted_notification_types", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(role = 'dealer') = (dealer_id IS NOT NULL)", name=op.f("ck_users_dealer_role")
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_users_dealer_id")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_users_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_dealer_id"), "users", ["dealer_id"], unique=False)
    op.create_index(op.f("ix_users_organization_id"), "users", ["organization_id"], unique=False)
    op.create_table(
        "account_pulls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("social_account_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("pulled_through", sa.Date(), nullable=True),
        sa.Column("insights_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["social_account_id"],
            ["social_accounts.id"],
            name=op.f("fk_account_pulls_social_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_pulls")),
        sa.UniqueConstraint("social_account_id", name=op.f("uq_account_pulls_social_account_id")),
    )
    op.create_index(
        op.f("ix_account_pulls_next_attempt_at"), "account_pulls", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum("content", "ad", name="approvalsubjecttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "decision",
            sa.Enum(
                "pending", "approved", "rejected", name="decision", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reminded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_approvals_dealer_id")),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["users.id"],
            name=op.f("fk_approvals_reviewer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approvals")),
    )
    op.create_index(op.f("ix_approvals_dealer_id"), "approvals", ["dealer_id"], unique=False)
    op.create_index(
        op.f("ix_approvals_decided_at_id"), "approvals", ["decided_at", "id"], unique=False
    )
    op.create_index(
        "ix_approvals_queue",
        "approvals",
        ["due_at", "id"],
        unique=False,
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.create_index(op.f("ix_approvals_subject_id"), "approvals", ["subject_id"], unique=False)
    op.create_index(
        "uq_approvals_pending_subject",
        "approvals",
        ["subject_id"],
        unique=True,
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "organization_created",
                "region_created",
                "region_updated",
                "region_deleted",
                "dealer_created",
                "dealer_updated",
                "dealer_deleted",
                "dealer_archived",
                "user_created",
                "user_updated",
                "user_deleted",
                "import_applied",
                "brand_rule_created",
                "brand_rule_updated",
                "brand_rule_deleted",
                "cap_changed",
                "content_approved",
                "content_rejected",
                "ad_approved",
                "ad_rejected",
                "publishing_suspended",
                "publishing_resumed",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_audit_entries_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_organization_id_created_at_id"),
        "audit_entries",
        ["organization_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "brand_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "distribution",
            sa.Enum("offer", "schedule", name="distribution", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("post", "story", "reel", name="contentformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "platforms",
            sa.ARRAY(
                sa.Enum("facebook", "instagram", name="platform", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("local_time", sa.DateTime(), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("summarized_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_brand_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_brand_posts_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_posts")),
    )
    op.create_index(
        op.f("ix_brand_posts_organization_id_created_at_id"),
        "brand_posts",
        ["organization_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_brand_posts_unsummarized",
        "brand_posts",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("summarized_at IS NULL"),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="invitationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invitations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("user_id", name=op.f("uq_invitations_user_id")),
    )
    op.create_index(
        op.f("ix_invitations_next_attempt_at"), "invitations", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "meta_logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("meta_user_id", sa.Text(), nullable=True),
        sa.Column("grant_json", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_meta_logins_dealer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meta_logins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meta_logins")),
        sa.UniqueConstraint("state", name=op.f("uq_meta_logins_state")),
    )
    op.create_index(op.f("ix_meta_logins_user_id"), "meta_logins", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "approval",
                "publishing",
                "performance",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "code",
            sa.Enum(
                "content_submitted",
                "content_due_soon",
                "content_approved",
                "content_approved_late",
                "content_rejected",
                "content_published",
                "content_failed",
                "content_unconfirmed",
                "content_high_reach",
                "ad_submitted",
                "ad_approved",
                "ad_started",
                "ad_failed",
                "ad_needs_attention",
                "ad_paused_by_headquarters",
                "lead_received",
                "ad_rejected",
                "ad_half_spent",
                "ad_fully_spent",
                "cap_nearly_reached",
                "account_expiring",
                "reconnect_required",
                "brand_post_offered",
                "brand_post_scheduled",
                "brand_post_finished",
                "publishing_suspended",
                "publishing_resumed",
                name="notificationcode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passkey_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
        sa.UniqueConstraint("challenge", name=op.f("uq_passkey_challenges_challenge")),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "report_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("scope", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "format",
            sa.Enum("pdf", "xlsx", name="exportformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("queued", "ready", "failed", name="exportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("progress_percentage", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_report_exports_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_exports")),
    )
    op.create_index(
        op.f("ix_report_exports_next_attempt_at"),
        "report_exports",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_exports_requester_id"), "report_exports", ["requester_id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("user_id", name=op.f("uq_sign_in_codes_user_id")),
    )
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("resumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_suspensions_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_suspensions_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_suspensions_region_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suspensions")),
    )
    op.create_index(
        op.f("ix_suspensions_organization_id"), "suspensions", ["organization_id"], unique=False
    )
    op.create_table(
        "user_regions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["regions.id"],
            name=op.f("fk_user_regions_region_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_regions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "region_id", name=op.f("pk_user_regions")),
    )
    op.create_index(op.f("ix_user_regions_region_id"), "user_regions", ["region_id"], unique=False)
    op.create_table(
        "brand_post_media",
        sa.Column("brand_post_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_post_id"],
            ["brand_posts.id"],
            name=op.f("fk_brand_post_media_brand_post_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_brand_post_media_media_id")
        ),
        sa.PrimaryKeyConstraint("brand_post_id", "position", name=op.f("pk_brand_post_media")),
    )
    op.create_index(
        op.f("ix_brand_post_media_media_id"), "brand_post_media", ["media_id"], unique=False
    )
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("brand_post_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "format",
            sa.Enum("post", "story", "reel", name="contentformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "platforms",
            sa.ARRAY(
                sa.Enum("facebook", "instagram", name="platform", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("publish_now", sa.Boolean(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "rejected",
                "scheduled",
                "publishing",
                "published",
                "failed",
                name="contentstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_content_items_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["brand_post_id"], ["brand_posts.id"], name=op.f("fk_content_items_brand_post_id")
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_content_items_dealer_id")
        ),
        sa.ForeignKeyConstraint(
            ["replaced_item_id"],
            ["content_items.id"],
            name=op.f("fk_content_items_replaced_item_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
    )
    op.create_index(
        op.f("ix_content_items_brand_post_id"), "content_items", ["brand_post_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_created_at_id"), "content_items", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_dealer_id_scheduled_at"),
        "content_items",
        ["dealer_id", "scheduled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_dealer_id_state_created_at"),
        "content_items",
        ["dealer_id", "state", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_content_items_due",
        "content_items",
        ["scheduled_at"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_content_items_published_at_dealer_id"),
        "content_items",
        ["published_at", "dealer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_replaced_item_id"),
        "content_items",
        ["replaced_item_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_scheduled_at"), "content_items", ["scheduled_at"], unique=False
    )
    op.create_table(
        "ad_campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "objective",
            sa.Enum(
                "traffic", "engagement", "leads", name="adobjective", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("destination_url", sa.Text(), nullable=True),
        sa.Column("privacy_policy_url", sa.Text(), nullable=True),
        sa.Column("is_financing_offer", sa.Boolean(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("age_min", sa.Integer(), nullable=False),
        sa.Column("age_max", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("daily_budget", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("total_budget", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("requested_daily_budget", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("requested_total_budget", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "pending",
                "submitting",
                "active",
                "paused",
                "completed",
                "failed",
                name="adstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "dealer",
                "headquarters",
                "suspension",
                name="adpausereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "problem_code",
            sa.Enum(
                "rejected",
                "increase_rejected",
                "expired",
                "banned_words",
                "reconnect_required",
                "lead_terms_required",
                "payment_method_required",
                "disapproved",
                "delivery_issue",
                "paused_at_meta",
                "budget_refused",
                "meta_refused",
                "meta_unavailable",
                name="adproblemcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("problem_message", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("external_account_id", sa.Text(), nullable=True),
        sa.Column("external_campaign_id", sa.Text(), nullable=True),
        sa.Column("external_ad_set_id", sa.Text(), nullable=True),
        sa.Column("external_video_id", sa.Text(), nullable=True),
        sa.Column("external_lead_form_id", sa.Text(), nullable=True),
        sa.Column("external_creative_id", sa.Text(), nullable=True),
        sa.Column("external_ad_id", sa.Text(), nullable=True),
        sa.Column("is_in_meta_review", sa.Boolean(), nullable=False),
        sa.Column("confirmed_active", sa.Boolean(), nullable=True),
        sa.Column("confirmed_budget", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("provider_budget", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("launched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_syncing", sa.Boolean(), nullable=False),
        sa.Column("is_sync_requested", sa.Boolean(), nullable=False),
        sa.Column("sync_failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "sync_error_code",
            sa.Enum(
                "rejected",
                "increase_rejected",
                "expired",
                "banned_words",
                "reconnect_required",
                "lead_terms_required",
                "payment_method_required",
                "disapproved",
                "delivery_issue",
                "paused_at_meta",
                "budget_refused",
                "meta_refused",
                "meta_unavailable",
                name="adproblemcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("sync_error_message", sa.Text(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reach", sa.Integer(), nullable=True),
        sa.Column("impressions", sa.Integer(), nullable=True),
        sa.Column("engagements", sa.Integer(), nullable=True),
        sa.Column("clicks", sa.Integer(), nullable=True),
        sa.Column("lead_count", sa.Integer(), nullable=False),
        sa.Column("results_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_ad_campaigns_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_ad_campaigns_content_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_ad_campaigns_dealer_id")
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_ad_campaigns_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad_campaigns")),
    )
    op.create_index(
        op.f("ix_ad_campaigns_content_item_id"), "ad_campaigns", ["content_item_id"], unique=False
    )
    op.create_index(
        op.f("ix_ad_campaigns_created_at_id"), "ad_campaigns", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_ad_campaigns_dealer_id_created_at"),
        "ad_campaigns",
        ["dealer_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_ad_campaigns_media_id"), "ad_campaigns", ["media_id"], unique=False)
    op.create_index(
        op.f("ix_ad_campaigns_next_attempt_at"), "ad_campaigns", ["next_attempt_at"], unique=False
    )
    op.create_index(
        "ix_ad_campaigns_unsettled",
        "ad_campaigns",
        ["dealer_id"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.create_table(
        "brand_post_recipients",
        sa.Column("brand_post_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("original_caption", sa.Text(), nullable=True),
        sa.Column(
            "blocker", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["brand_post_id"],
            ["brand_posts.id"],
            name=op.f("fk_brand_post_recipients_brand_post_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_brand_post_recipients_content_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_brand_post_recipients_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "brand_post_id", "dealer_id", name=op.f("pk_brand_post_recipients")
        ),
        sa.UniqueConstraint(
            "content_item_id", name=op.f("uq_brand_post_recipients_content_item_id")
        ),
    )
    op.create_index(
        op.f("ix_brand_post_recipients_dealer_id"),
        "brand_post_recipients",
        ["dealer_id"],
        unique=False,
    )
    op.create_table(
        "content_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "previous_state",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "rejected",
                "scheduled",
                "publishing",
                "published",
                "failed",
                name="contentstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "rejected",
                "scheduled",
                "publishing",
                "published",
                "failed",
                name="contentstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_content_events_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_content_events_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_events")),
    )
    op.create_index(
        op.f("ix_content_events_content_item_id"),
        "content_events",
        ["content_item_id"],
        unique=False,
    )
    op.create_table(
        "content_media",
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_content_media_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_content_media_media_id")),
        sa.PrimaryKeyConstraint("content_item_id", "position", name=op.f("pk_content_media")),
    )
    op.create_index(op.f("ix_content_media_media_id"), "content_media", ["media_id"], unique=False)
    op.create_table(
        "content_totals",
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("published_date", sa.Date(), nullable=False),
        sa.Column("reach", sa.BigInteger(), nullable=True),
        sa.Column("impressions", sa.BigInteger(), nullable=True),
        sa.Column("engagements", sa.BigInteger(), nullable=True),
        sa.Column("clicks", sa.BigInteger(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_content_totals_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"],
            ["dealers.id"],
            name=op.f("fk_content_totals_dealer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("content_item_id", name=op.f("pk_content_totals")),
    )
    op.create_index(
        op.f("ix_content_totals_dealer_id_published_date"),
        "content_totals",
        ["dealer_id", "published_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_totals_published_date"), "content_totals", ["published_date"], unique=False
    )
    op.create_index(
        "ix_content_totals_reach",
        "content_totals",
        [sa.literal_column("coalesce(reach, -1)"), "content_item_id"],
        unique=False,
    )
    op.create_table(
        "publications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("facebook", "instagram", name="platform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "publishing",
                "published",
                "failed",
                name="publicationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("external_post_id", sa.Text(), nullable=True),
        sa.Column("permalink", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_code",
            sa.Enum(
                "meta_refused",
                "meta_unavailable",
                "could_not_confirm",
                "banned_words",
                "cancelled",
                "account_not_connected",
                "suspended",
                "rate_limited",
                "processing_timeout",
                "overdue",
                name="failurecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column(
            "due_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("external_account_id", sa.Text(), nullable=True),
        sa.Column(
            "upload", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "resend_policy",
            sa.Enum(
                "if_not_published",
                "never",
                "unless_found",
                name="resendpolicy",
                native_enum=False,
                length=40,
            ),
            server_default="if_not_published",
            nullable=False,
        ),
        sa.Column("is_cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("error_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_error_message", sa.Text(), nullable=True),
        sa.Column(
            "wait_reason",
            sa.Enum(
                "meta_refused",
                "meta_unavailable",
                "could_not_confirm",
                "banned_words",
                "cancelled",
                "account_not_connected",
                "suspended",
                "rate_limited",
                "processing_timeout",
                "overdue",
                name="failurecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_number", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_publications_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_publications")),
        sa.UniqueConstraint(
            "content_item_id", "platform", name=op.f("uq_publications_content_item_id_platform")
        ),
    )
    op.create_index(
        op.f("ix_publications_external_account_id"),
        "publications",
        ["external_account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_publications_next_attempt_at"), "publications", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "ad_monthly_spend",
        sa.Column("ad_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_id"],
            ["ad_campaigns.id"],
            name=op.f("fk_ad_monthly_spend_ad_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dealer_id"], ["dealers.id"], name=op.f("fk_ad_monthly_spend_dealer_id")
        ),
        sa.PrimaryKeyConstraint("ad_id", "month", name=op.f("pk_ad_monthly_spend")),
    )
    op.create_index(
        op.f("ix_ad_monthly_spend_dealer_id_month"),
        "ad_monthly_spend",
        ["dealer_id", "month"],
        unique=False,
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("ad_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("contacted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ad_campaigns.id"], name=op.f("fk_leads_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["dealer_id"], ["dealers.id"], name=op.f("fk_leads_dealer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
        sa.UniqueConstraint("ad_id", "external_id", name=op.f("uq_leads_ad_id_external_id")),
    )
    op.create_index(op.f("ix_leads_dealer_id"), "leads", ["dealer_id"], unique=False)
    op.create_index(op.f("ix_leads_submitted_at"), "leads", ["submitted_at"], unique=False)
    op.create_table(
        "post_pulls",
        sa.Column("publication_id", sa.Uuid(), nullable=False),
        sa.Column("next_pull_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["publication_id"],
            ["publications.id"],
            name=op.f("fk_post_pulls_publication_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("publication_id", name=op.f("pk_post_pulls")),
    )


def downgrade() -> None:
    op.drop_table("post_pulls")
    op.drop_index(op.f("ix_leads_submitted_at"), table_name="leads")
    op.drop_index(op.f("ix_leads_dealer_id"), table_name="leads")
    op.drop_table("leads")
    op.drop_index(op.f("ix_ad_monthly_spend_dealer_id_month"), table_name="ad_monthly_spend")
    op.drop_table("ad_monthly_spend")
    op.drop_index(op.f("ix_publications_next_attempt_at"), table_name="publications")
    op.drop_index(op.f("ix_publications_external_account_id"), table_name="publications")
    op.drop_table("publications")
    op.drop_index("ix_content_totals_reach", table_name="content_totals")
    op.drop_index(op.f("ix_content_totals_published_date"), table_name="content_totals")
    op.drop_index(op.f("ix_content_totals_dealer_id_published_date"), table_name="content_totals")
    op.drop_table("content_totals")
    op.drop_index(op.f("ix_content_media_media_id"), table_name="content_media")
    op.drop_table("content_media")
    op.drop_index(op.f("ix_content_events_content_item_id"), table_name="content_events")
    op.drop_table("content_events")
    op.drop_index(op.f("ix_brand_post_recipients_dealer_id"), table_name="brand_post_recipients")
    op.drop_table("brand_post_recipients")
    op.drop_index(
        "ix_ad_campaigns_unsettled",
        table_name="ad_campaigns",
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.drop_index(op.f("ix_ad_campaigns_next_attempt_at"), table_name="ad_campaigns")
    op.drop_index(op.f("ix_ad_campaigns_media_id"), table_name="ad_campaigns")
    op.drop_index(op.f("ix_ad_campaigns_dealer_id_created_at"), table_name="ad_campaigns")
    op.drop_index(op.f("ix_ad_campaigns_created_at_id"), table_name="ad_campaigns")
    op.drop_index(op.f("ix_ad_campaigns_content_item_id"), table_name="ad_campaigns")
    op.drop_table("ad_campaigns")
    op.drop_index(op.f("ix_content_items_scheduled_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_replaced_item_id"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_published_at_dealer_id"), table_name="content_items")
    op.drop_index(
        "ix_content_items_due",
        table_name="content_items",
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.drop_index(op.f("ix_content_items_dealer_id_state_created_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_dealer_id_scheduled_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_created_at_id"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_brand_post_id"), table_name="content_items")
    op.drop_table("content_items")
    op.drop_index(op.f("ix_brand_post_media_media_id"), table_name="brand_post_media")
    op.drop_table("brand_post_media")
    op.drop_index(op.f("ix_user_regions_region_id"), table_name="user_regions")
    op.drop_table("user_regions")
    op.drop_index(op.f("ix_suspensions_organization_id"), table_name="suspensions")
    op.drop_table("suspensions")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_report_exports_requester_id"), table_name="report_exports")
    op.drop_index(op.f("ix_report_exports_next_attempt_at"), table_name="report_exports")
    op.drop_table("report_exports")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("passkey_challenges")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_meta_logins_user_id"), table_name="meta_logins")
    op.drop_table("meta_logins")
    op.drop_index(op.f("ix_invitations_next_attempt_at"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(
        "ix_brand_posts_unsummarized",
        table_name="brand_posts",
        postgresql_where=sa.text("summarized_at IS NULL"),
    )
    op.drop_index(op.f("ix_brand_posts_organization_id_created_at_id"), table_name="brand_posts")
    op.drop_table("brand_posts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(
        op.f("ix_audit_entries_organization_id_created_at_id"), table_name="audit_entries"
    )
    op.drop_table("audit_entries")
    op.drop_index(
        "uq_approvals_pending_subject",
        table_name="approvals",
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.drop_index(op.f("ix_approvals_subject_id"), table_name="approvals")
    op.drop_index(
        "ix_approvals_queue",
        table_name="approvals",
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.drop_index(op.f("ix_approvals_decided_at_id"), table_name="approvals")
    op.drop_index(op.f("ix_approvals_dealer_id"), table_name="approvals")
    op.drop_table("approvals")
    op.drop_index(op.f("ix_account_pulls_next_attempt_at"), table_name="account_pulls")
    op.drop_table("account_pulls")
    op.drop_index(op.f("ix_users_organization_id"), table_name="users")
    op.drop_index(op.f("ix_users_dealer_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("social_accounts")
    op.drop_index(op.f("ix_monthly_rollups_date"), table_name="monthly_rollups")
    op.drop_table("monthly_rollups")
    op.drop_index(op.f("ix_metric_snapshots_dealer_id_date"), table_name="metric_snapshots")
    op.drop_table("metric_snapshots")
    op.drop_index(op.f("ix_meta_connections_next_attempt_at"), table_name="meta_connections")
    op.drop_index(op.f("ix_meta_connections_meta_user_id"), table_name="meta_connections")
    op.drop_table("meta_connections")
    op.drop_index(op.f("ix_media_dealer_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("dealer_removals")
    op.drop_index(op.f("ix_daily_rollups_date"), table_name="daily_rollups")
    op.drop_table("daily_rollups")
    op.drop_index(op.f("ix_dealers_region_id"), table_name="dealers")
    op.drop_index(op.f("ix_dealers_organization_id"), table_name="dealers")
    op.drop_table("dealers")
    op.drop_index(op.f("ix_regions_organization_id"), table_name="regions")
    op.drop_table("regions")
    op.drop_index(op.f("ix_brand_rules_organization_id"), table_name="brand_rules")
    op.drop_table("brand_rules")
    op.drop_table("organizations")
