"""24 months of account figures and finished ads, and the figures of the seeded posts."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from babel.dates import format_date
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from dev.fake_meta.audience import generate_account_day, generate_post_counts, get_noise
from dev.seed.metrics import copy_snapshots, list_accounts
from dev.seed.network import SeededNetwork
from vitrin.ads.models import AdCampaign, AdMonthlySpend, AdObjective, AdState
from vitrin.content.models import ContentFormat, ContentItem
from vitrin.content.scheduling import resolve_local_time
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.metrics.models import PostPull, SubjectType
from vitrin.metrics.rollups import refresh_content_totals, refresh_rollups
from vitrin.metrics.snapshots import SnapshotValues, build_account_subject_id, build_snapshot
from vitrin.organizations.models import Dealer
from vitrin.publishing.models import Publication, PublicationState
from vitrin.reports.periods import Bucket, Period, add_months, split_period
from vitrin.social_accounts.models import AccountStatus, SocialAccount

MONTH_COUNT = 24
EXPIRED_DAY_COUNT = 2
AD_THEMES = ("fırsatları", "test sürüşü günleri", "servis kampanyası")

Row = tuple[UUID, SubjectType, SnapshotValues]


def list_days(period: Period) -> list[date]:
    return [period.start_date + timedelta(days=offset) for offset in range(period.day_count)]


def generate_account_rows(account: SocialAccount, history: Period) -> Iterator[Row]:
    subject_id = build_account_subject_id(account.dealer_id, account.platform)
    days = list_days(history)
    for day in days if account.status == AccountStatus.CONNECTED else days[:-EXPIRED_DAY_COUNT]:
        counts = generate_account_day(account.external_id, day)
        yield account.dealer_id, SubjectType.ACCOUNT, build_snapshot(subject_id, day, counts)


def generate_ad_day(ad_id: UUID, day: date, daily_budget: int) -> SnapshotValues:
    spend = daily_budget * (0.85 + 0.15 * get_noise(f"{ad_id}:{day}"))
    return SnapshotValues(
        ad_id,
        day,
        reach=round(spend * 6.5),
        impressions=round(spend * 9),
        engagements=round(spend * 0.3),
        clicks=round(spend * 0.2),
        spend=round(Decimal(spend), 2),
    )


def seed_finished_ad(dealer: Dealer, media: Media, month: Period) -> list[Row]:
    ad_id, variant = uuid4(), month.start_date.month % len(AD_THEMES)
    cap_share = 0.45 + 0.4 * get_noise(f"{dealer.name}:{month.start_date}")
    daily_budget = round(float(dealer.monthly_ad_cap) * cap_share / 310) * 10
    days = [generate_ad_day(ad_id, day, daily_budget) for day in list_days(month)]
    totals = {
        name: sum(getattr(day, name) for day in days)
        for name in ("reach", "impressions", "engagements", "clicks", "spend")
    }
    started_at = resolve_local_time(datetime.combine(month.start_date, time(9)), dealer.timezone)
    ended_at = started_at + timedelta(days=month.day_count - 1)
    ad = AdCampaign(
        id=ad_id,
        created_at=started_at,
        dealer=dealer,
        media=media,
        text=f"{format_date(month.start_date, 'LLLL', 'tr')} {AD_THEMES[variant]}",
        objective=AdObjective.ENGAGEMENT if variant else AdObjective.TRAFFIC,
        destination_url=dealer.website,
        radius_km=15,
        age_min=25,
        age_max=54,
        daily_budget=daily_budget,
        total_budget=daily_budget * month.day_count,
        state=AdState.COMPLETED,
        launched_at=started_at,
        stopped_at=ended_at,
        settled_at=ended_at,
        results_updated_at=ended_at,
        **vars(month),
        **totals,
    )
    db.session.add(ad)
    return [(dealer.id, SubjectType.AD, day) for day in days]


def seed_ad_history(dealer: Dealer, history: Period) -> list[Row]:
    """One ad in each past month. The current month's budget belongs to the seeded open ads."""
    media = db.session.scalar(select(Media).filter_by(dealer_id=dealer.id).order_by(Media.height))
    if media is None:
        return []
    end_date = history.end_date.replace(day=1) - timedelta(days=1)
    months = split_period(Period(history.start_date, end_date), Bucket.MONTH)
    rows_by_month = {month: seed_finished_ad(dealer, media, month) for month in months}
    db.session.flush()
    db.session.add_all(
        AdMonthlySpend(
            ad_id=rows[0][2].subject_id,
            month=month.start_date,
            dealer_id=dealer.id,
            amount=sum(day.spend or 0 for _, _, day in rows),
        )
        for month, rows in rows_by_month.items()
    )
    return [row for rows in rows_by_month.values() for row in rows]


def seed_post_metrics(dealer_ids: Sequence[UUID], today: date) -> list[Row]:
    publications = db.session.scalars(
        select(Publication)
        .join(ContentItem)
        .options(contains_eager(Publication.content_item))
        .where(
            ContentItem.dealer_id.in_(dealer_ids), Publication.state == PublicationState.PUBLISHED
        )
    ).all()
    now = get_current_time()
    rows = []
    for publication in publications:
        item = publication.content_item
        age = max(now - (publication.published_at or now), timedelta(hours=1))
        counts = generate_post_counts(
            str(publication.id), age, is_story=item.format == ContentFormat.STORY
        )
        snapshot = build_snapshot(publication.id, today, counts)
        rows.append((item.dealer_id, SubjectType.CONTENT, snapshot))
        # The fake Meta server does not know seeded posts.
        db.session.add(PostPull(publication_id=publication.id, next_pull_at=None))
    return rows


def seed_step(network: SeededNetwork) -> None:
    today = get_local_date(network.organization.timezone)
    history = Period(add_months(today.replace(day=1), 1 - MONTH_COUNT), today)
    dealer_ids = [dealer.id for dealer in network.dealers]
    rows = [row for dealer in network.dealers for row in seed_ad_history(dealer, history)]
    for account in list_accounts(network.dealers):
        rows += generate_account_rows(account, history)
    copy_snapshots(rows + seed_post_metrics(dealer_ids, today))
    refresh_rollups(dealer_ids, history.start_date, today)
    refresh_content_totals(select(ContentItem.id).where(ContentItem.dealer_id.in_(dealer_ids)))
