from sqlalchemy import ColumnElement, and_, select

from vitrin.ads.models import AdCampaign
from vitrin.content.models import ContentItem
from vitrin.notifications.models import Notification
from vitrin.notifications.schemas import InboxQuery
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import get_region


def build_inbox_condition(user: User, query: InboxQuery) -> ColumnElement[bool]:
    """Condition on `Notification`. `query.region_id` excludes what is about other regions' dealers.

    A notification about no single dealer, such as a finished brand post, belongs to every region.
    """
    is_own = Notification.user_id == user.id
    if query.region_id is None:
        return is_own
    region = get_region(user, query.region_id)
    other_dealers = select(Dealer.id).where(Dealer.region_id != region.id)
    other_subjects = [
        other_dealers.where(Dealer.id == Notification.subject_id),
        other_dealers.join(ContentItem).where(ContentItem.id == Notification.subject_id),
        other_dealers.join(AdCampaign).where(AdCampaign.id == Notification.subject_id),
    ]
    return and_(is_own, *(~subject.exists() for subject in other_subjects))
