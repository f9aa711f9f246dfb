from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vitrin.content.summaries import ContentSummary
from vitrin.core.pagination import PageQuery
from vitrin.core.schemas import Money, Schema
from vitrin.organizations.schemas import DealerSummary
from vitrin.organizations.scope import ScopeQuery
from vitrin.social_accounts.schemas import DealerAccounts
from vitrin.social_accounts.status import ConnectionStatus


class HomeReach(Schema):
    total: int | None
    daily_values: list[int | None]
    # Against the preceding period. Null if either period has no reach to compare.
    change_percentage: float | None
    pulled_at: datetime | None


class HomeBudget(Schema):
    cap: Money
    spent: Money
    reserved: Money
    left: Money


class HomeItemList(Schema):
    """The first items of a list that has `total_count` items."""

    items: list[ContentSummary]
    total_count: int


class DealerHome(Schema):
    dealer: DealerSummary
    today: date
    accounts: DealerAccounts
    reach: HomeReach
    budget: HomeBudget
    pending_count: int
    has_content: bool
    today_items: HomeItemList
    action_items: HomeItemList


class PanelFilter(StrEnum):
    DISCONNECTED = "disconnected"
    INACTIVE = "inactive"
    NEAR_CAP = "near_cap"


class PanelSort(StrEnum):
    NAME = "name"
    REACH = "reach"
    POSTS = "posts"
    SPEND = "spend"
    PENDING = "pending"


class PanelDealerQuery(ScopeQuery, PageQuery):
    search: str = Field(default="", max_length=200)
    filter: PanelFilter | None = None
    sort: PanelSort = PanelSort.NAME


class PanelDealer(Schema):
    id: UUID
    name: str
    connection_status: ConnectionStatus
    week_post_count: int
    reach: int | None
    pending_count: int
    cap: Money
    spent: Money
    committed: Money
    is_near_cap: bool


class PanelDealerPage(Schema):
    items: list[PanelDealer]
    next_cursor: str | None


class PanelTotals(Schema):
    dealer_count: int
    reach: int | None
    spent: Money
    pending_count: int
    disconnected_count: int
    inactive_count: int
    near_cap_count: int
    pulled_at: datetime | None
