"""One dealer's Home, in that dealer's timezone."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, exists, func, select

from vitrin.ads.commitments import get_commitment
from vitrin.approvals.models import Approval, Decision
from vitrin.content.calendar import build_date_condition
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.summaries import build_content_summary, build_summary_load_options
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.dashboards.schemas import DealerHome, HomeBudget, HomeItemList, HomeReach
from vitrin.metrics.queries import load_daily_reach
from vitrin.organizations.models import Dealer
from vitrin.organizations.schemas import DealerSummary
from vitrin.social_accounts.overview import build_dealer_accounts

REACH_PERIOD = timedelta(days=7)
MAX_ITEM_COUNT = 5
# An item stays approved only when its time passed during the review.
ACTION_STATES = (ContentState.REJECTED, ContentState.FAILED, ContentState.APPROVED)
ACTION_MAX_AGE = timedelta(days=30)


def get_reach_range(today: date) -> tuple[date, date]:
    return today - REACH_PERIOD + timedelta(days=1), today


def build_reach(dealer: Dealer, today: date) -> HomeReach:
    current = load_daily_reach(dealer.id, *get_reach_range(today))
    previous = load_daily_reach(dealer.id, *get_reach_range(today - REACH_PERIOD))
    change_percentage = None
    if current.total is not None and previous.total:
        change_percentage = round((current.total - previous.total) * 100 / previous.total, 1)
    return HomeReach(
        total=current.total,
        daily_values=current.values,
        change_percentage=change_percentage,
        pulled_at=current.pulled_at,
    )


def build_item_list(dealer: Dealer, *conditions: ColumnElement[bool]) -> HomeItemList:
    rows = db.session.execute(
        select(ContentItem, func.count().over())
        .join(Dealer)
        .where(Dealer.id == dealer.id, *conditions)
        .options(*build_summary_load_options())
        # What is still to come matters more than what is already live.
        .order_by(
            ContentItem.state == ContentState.PUBLISHED, ContentItem.scheduled_at, ContentItem.id
        )
        .limit(MAX_ITEM_COUNT)
    ).all()
    return HomeItemList(
        items=[build_content_summary(item) for item, _ in rows],
        total_count=rows[0][1] if rows else 0,
    )


def build_dealer_home(dealer: Dealer) -> DealerHome:
    today = get_local_date(dealer.timezone)
    has_content = db.session.scalar(select(exists().where(ContentItem.dealer_id == dealer.id)))
    pending_count = db.session.execute(
        select(func.count()).where(
            Approval.dealer_id == dealer.id, Approval.decision == Decision.PENDING
        )
    ).scalar_one()
    return DealerHome(
        dealer=DealerSummary.model_validate(dealer),
        today=today,
        accounts=build_dealer_accounts(dealer),
        reach=build_reach(dealer, today),
        budget=HomeBudget.model_validate(get_commitment(dealer)),
        pending_count=pending_count,
        has_content=bool(has_content),
        today_items=build_item_list(
            dealer,
            build_date_condition(today, today),
            ContentItem.state.not_in((ContentState.DRAFT, *ACTION_STATES)),
        ),
        action_items=build_item_list(
            dealer,
            ContentItem.state.in_(ACTION_STATES),
            ContentItem.updated_at > get_current_time() - ACTION_MAX_AGE,
        ),
    )
