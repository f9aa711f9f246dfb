from sqlalchemy import Select, select

from vitrin.core.clock import get_utc_offset_minutes
from vitrin.core.database import db
from vitrin.core.pagination import PageQuery, paginate
from vitrin.core.search import build_search_condition
from vitrin.organizations.models import Dealer, Region, User
from vitrin.organizations.schemas import (
    DealerSummary,
    DealerSummaryPage,
    Profile,
    RegionSummary,
)
from vitrin.organizations.scope import ScopeQuery, build_dealer_scope, build_region_scope


class DealerSearchQuery(ScopeQuery, PageQuery):
    search: str = ""


def select_current_regions(user: User) -> Select[Region]:
    return select(Region).where(build_region_scope(user), Region.archived_at.is_(None))


def build_profile(user: User) -> Profile:
    profile = Profile.model_validate(user)
    # An admin has no assigned regions and oversees all of them.
    regions = db.session.scalars(select_current_regions(user).order_by(Region.name))
    profile.regions = [RegionSummary.model_validate(region) for region in regions]
    profile.utc_offset_minutes = get_utc_offset_minutes((user.dealer or user.organization).timezone)
    return profile


def search_dealers(user: User, query: DealerSearchQuery) -> DealerSummaryPage:
    statement = select(Dealer).where(
        build_dealer_scope(user, query), build_search_condition(Dealer.name, query.search)
    )
    dealers, next_cursor = paginate(statement, query, [Dealer.name, Dealer.id])
    return DealerSummaryPage(
        items=[DealerSummary.model_validate(dealer) for dealer in dealers], next_cursor=next_cursor
    )
