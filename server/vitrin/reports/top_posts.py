from sqlalchemy import func, literal_column, select

from vitrin.content.models import ContentItem
from vitrin.content.summaries import build_content_summary, build_summary_load_options
from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.metrics.models import ContentTotal
from vitrin.metrics.schemas import EngagementMetrics
from vitrin.organizations.models import Dealer
from vitrin.reports.schemas import TopPost, TopPostPage
from vitrin.reports.selection import Selection

# Matches the index ix_content_totals_reach.
SORT_KEYS = (func.coalesce(ContentTotal.reach, literal_column("-1")), ContentTotal.content_item_id)


def list_top_posts(selection: Selection, page: PageQuery) -> TopPostPage:
    """The items published in the period, by their reach since publication."""
    period = selection.period
    statement = (
        select(ContentTotal)
        .join(Dealer)
        .where(
            selection.dealer_condition,
            ContentTotal.published_date.between(period.start_date, period.end_date),
        )
    )
    totals, next_cursor = paginate(statement, page, SORT_KEYS, descending=True)
    items = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.id.in_([total.content_item_id for total in totals]))
        .options(*build_summary_load_options())
    )
    summaries = {item.id: build_content_summary(item) for item in items}
    posts = [
        TopPost(
            id=total.content_item_id,
            content=summaries[total.content_item_id],
            published_date=total.published_date,
            metrics=EngagementMetrics.model_validate(total),
        )
        for total in totals
    ]
    return TopPostPage(items=posts, next_cursor=next_cursor)
