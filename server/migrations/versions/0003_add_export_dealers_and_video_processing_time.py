"""Add the dealers of an export, and the start of an ad video's processing"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "report_exports",
        sa.Column("dealer_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.add_column(
        "ad_campaigns",
        sa.Column("video_processing_since", sa.DateTime(timezone=True), nullable=True),
    )


def downgrade() -> None:
    op.drop_column("ad_campaigns", "video_processing_since")
    op.drop_column("report_exports", "dealer_ids")
