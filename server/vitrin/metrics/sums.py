"""SQL aggregates of the metric columns."""

from typing import Any

from sqlalchemy import BigInteger, ColumnCollection, Label, cast, func

from vitrin.metrics.models import METRIC_NAMES, MetricSnapshot, SubjectType

# Account metrics already include ads and posts, so each value has exactly one source.
SOURCE_BY_METRIC = {
    "reach": SubjectType.ACCOUNT,
    "impressions": SubjectType.ACCOUNT,
    "engagements": SubjectType.ACCOUNT,
    "clicks": SubjectType.AD,
    "spend": SubjectType.AD,
}


def build_metric_sums(columns: ColumnCollection[str, Any]) -> list[Label[Any]]:
    """Aggregate the columns of a `MetricRecord` under their own names."""
    # PostgreSQL sums bigint as numeric.
    counts = [
        cast(func.sum(columns[name]), BigInteger).label(name)
        for name in METRIC_NAMES
        if name != "spend"
    ]
    return [
        *counts,
        func.sum(columns.spend).label("spend"),
        func.max(columns.pulled_at).label("pulled_at"),
    ]


def build_snapshot_sums() -> list[Label[Any]]:
    return [
        func.sum(getattr(MetricSnapshot, name))
        .filter(MetricSnapshot.subject_type == source)
        .label(name)
        for name, source in SOURCE_BY_METRIC.items()
    ]
