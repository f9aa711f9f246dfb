"""Reads an ad's review status and a campaign's insights."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient, Json

INSIGHT_FIELDS = "spend,reach,impressions,clicks,actions"


class DeliveryStatus(StrEnum):
    IN_REVIEW = "in_review"
    DELIVERING = "delivering"
    PAUSED = "paused"
    DISAPPROVED = "disapproved"
    NO_PAYMENT_METHOD = "no_payment_method"
    WITH_ISSUES = "with_issues"
    REMOVED = "removed"


STATUS_BY_EFFECTIVE_STATUS = {
    "IN_PROCESS": DeliveryStatus.IN_REVIEW,
    "PENDING_REVIEW": DeliveryStatus.IN_REVIEW,
    "PREAPPROVED": DeliveryStatus.DELIVERING,
    "ACTIVE": DeliveryStatus.DELIVERING,
    "PAUSED": DeliveryStatus.PAUSED,
    "ADSET_PAUSED": DeliveryStatus.PAUSED,
    "CAMPAIGN_PAUSED": DeliveryStatus.PAUSED,
    "DISAPPROVED": DeliveryStatus.DISAPPROVED,
    "PENDING_BILLING_INFO": DeliveryStatus.NO_PAYMENT_METHOD,
    "DELETED": DeliveryStatus.REMOVED,
    "ARCHIVED": DeliveryStatus.REMOVED,
}


@dataclass(frozen=True)
class DailyResults:
    date: date
    spend: Decimal
    reach: int
    impressions: int
    engagements: int
    clicks: int


def read_delivery_status(client: GraphClient, ad_id: str) -> tuple[DeliveryStatus, str | None]:
    """Return the status and Meta's explanation of it."""
    ad = client.get(ad_id, fields="effective_status,ad_review_feedback,issues_info")
    reasons = [
        *ad.get("ad_review_feedback", {}).get("global", {}).values(),
        *(issue["error_message"] for issue in ad.get("issues_info", [])),
    ]
    status = STATUS_BY_EFFECTIVE_STATUS.get(ad["effective_status"], DeliveryStatus.WITH_ISSUES)
    return status, " ".join(reasons) or None


def is_payment_method_missing(client: GraphClient, account_id: str) -> bool:
    """Returns False for a user who may not see the account's billing."""
    try:
        return not client.get(f"act_{account_id}", fields="funding_source").get("funding_source")
    except MetaError as error:
        if error.kind == MetaErrorKind.PERMISSION:
            return False
        raise


def parse_daily_results(row: Json) -> DailyResults:
    """Meta omits the fields whose value is zero."""
    actions = {action["action_type"]: action["value"] for action in row.get("actions", [])}
    return DailyResults(
        date=date.fromisoformat(row["date_start"]),
        spend=Decimal(row.get("spend", 0)),
        reach=int(row.get("reach", 0)),
        impressions=int(row.get("impressions", 0)),
        engagements=int(actions.get("post_engagement", 0)),
        clicks=int(row.get("clicks", 0)),
    )


def read_results(
    client: GraphClient, campaign_id: str, since: date, until: date
) -> tuple[list[DailyResults], int | None]:
    """Return the days with delivery, in the ad account's timezone, and the unique reach."""
    path = f"{campaign_id}/insights"
    time_range = {"since": since.isoformat(), "until": until.isoformat()}
    rows = client.iterate_edge(
        path, fields=INSIGHT_FIELDS, time_range=time_range, time_increment=1, limit=100
    )
    days = [parse_daily_results(row) for row in rows]
    totals = client.get(path, fields="reach", time_range=time_range)["data"] if days else []
    return days, int(totals[0].get("reach", 0)) if totals else None
