"""Add weekly, quarterly and region rollups"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

UNIT_BY_TABLE = {"weekly_rollups": "week", "quarterly_rollups": "quarter"}
SUMS = "sum(reach), sum(impressions), sum(engagements), sum(clicks), sum(spend), max(pulled_at)"


def create_rollup_table(name: str, owner_column: str, owner_table: str) -> None:
    op.create_table(
        name,
        sa.Column(owner_column, sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reach", sa.BigInteger(), nullable=True),
        sa.Column("impressions", sa.BigInteger(), nullable=True),
        sa.Column("engagements", sa.BigInteger(), nullable=True),
        sa.Column("clicks", sa.BigInteger(), nullable=True),
        sa.Column("spend", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            [owner_column],
            [f"{owner_table}.id"],
            name=op.f(f"fk_{name}_{owner_column}"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(owner_column, "date", name=op.f(f"pk_{name}")),
    )


def upgrade() -> None:
    for name, unit in UNIT_BY_TABLE.items():
        create_rollup_table(name, "dealer_id", "dealers")
        # Ordered by date, so that a date range reads adjacent pages.
        op.execute(
            f"""INSERT INTO {name} SELECT dealer_id, date_trunc('{unit}', date)::date, {SUMS}
            FROM daily_rollups GROUP BY 1, 2 ORDER BY 2"""
        )
        op.create_index(op.f(f"ix_{name}_date"), name, ["date"], unique=False)
    create_rollup_table("region_rollups", "region_id", "regions")
    op.execute(
        f"""INSERT INTO region_rollups SELECT region_id, date, {SUMS}
        FROM daily_rollups JOIN dealers ON dealers.id = dealer_id GROUP BY 1, 2"""
    )


def downgrade() -> None:
    for name in ("region_rollups", *UNIT_BY_TABLE):
        op.drop_table(name)
