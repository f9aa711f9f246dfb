"""Content in every state for the first dealer, and a smaller calendar for the others."""

from datetime import datetime, time, timedelta
from itertools import cycle, islice

from dev.seed.artwork import seed_image
from dev.seed.content import ContentSeed, seed_content_items
from dev.seed.network import SeededNetwork
from dev.seed.reels import seed_reel_video
from vitrin.content.models import ContentFormat, ContentItem, ContentState
from vitrin.content.scheduling import resolve_local_time
from vitrin.content.summaries import build_notification_params
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.notifications.codes import NotificationCode
from vitrin.notifications.delivery import get_notification_type
from vitrin.notifications.models import Notification
from vitrin.organizations.models import Dealer, User
from vitrin.publishing.failures import FailureCode
from vitrin.social_accounts.models import Platform

UNCONNECTED_DEALER = "Ilgaz Oto"
EXPIRED_DEALER = "Nilüfer Motor"
CAPTIONS = {
    "suv-launch": "Yeni SUV showroomda\nGeniş iç hacmi ve panoramik tavanıyla sizi bekliyor. #suv",
    "test-drive": "Hafta sonu test sürüşü\nKahveniz bizden, direksiyon sizden. #testsürüşü",
    "delivery-day": "Teslimat günü\nAilemize hoş geldiniz, iyi yolculuklar! #teslimat",
    "hybrid-range": "Hibrit seri\nŞehirde sessiz, uzun yolda tutumlu. #hibrit",
    "winter-service": "Kış bakımı\nLastik, akü ve antifriz kontrolü için randevunuzu alın. #servis",
    "trade-in": "Takas günleri\nAracınızı getirin, değerini aynı gün öğrenin. #takas",
}
PAST_TITLES = [
    "SUV'un yeni renkleri geldi",
    "Direksiyona geçme sırası sizde",
    "Bir anahtar daha sahibini buldu",
    "Tek depoyla 1.000 kilometre",
    "Yola çıkmadan önce 12 nokta kontrolü",
    "Aracınız ne kadar eder?",
    "Ailenin yeni üyesiyle tanışın",
    "Gün batımında test sürüşü",
    "Haftanın teslimatları",
    "Hibrit hakkında merak edilenler",
    "Servis randevusu artık daha kolay",
    "Ücretsiz ekspertiz haftası",
]
NOTIFICATION_CODES = {
    ContentState.APPROVED: NotificationCode.CONTENT_APPROVED_LATE,
    ContentState.REJECTED: NotificationCode.CONTENT_REJECTED,
    ContentState.SCHEDULED: NotificationCode.CONTENT_APPROVED,
    ContentState.PUBLISHED: NotificationCode.CONTENT_PUBLISHED,
    ContentState.FAILED: NotificationCode.CONTENT_FAILED,
}

# A seed with the names of its artwork.
Plan = tuple[ContentSeed, list[str]]


def plan_item(
    state: ContentState, scheduled_at: datetime | None, *artwork: str, **values: object
) -> Plan:
    defaults = {"state": state, "scheduled_at": scheduled_at, "caption": CAPTIONS[artwork[0]]}
    return ContentSeed.model_validate(defaults | values), [*artwork]


def build_instant(dealer: Dealer, day_offset: int, hour: int, minute: int = 0) -> datetime:
    day = get_local_date(dealer.timezone) + timedelta(days=day_offset)
    return resolve_local_time(datetime.combine(day, time(hour, minute)), dealer.timezone)


def plan_history(dealer: Dealer, count: int, interval_days: int, start_index: int) -> list[Plan]:
    """The newest posts have the captions that ads and reports refer to."""
    titles = cycle(PAST_TITLES)
    plans = []
    for index, name in enumerate(islice(cycle(CAPTIONS), start_index, start_index + count)):
        body = CAPTIONS[name].partition("\n")[2]
        caption = CAPTIONS[name] if index < len(CAPTIONS) else f"{next(titles)}\n{body}"
        day_offset = -(2 + start_index % 3 + index * interval_days)
        instant = build_instant(dealer, day_offset, 10 + index % 4 * 3)
        plans.append(plan_item(ContentState.PUBLISHED, instant, name, caption=caption))
    return plans


def plan_showcase(dealer: Dealer) -> list[Plan]:
    this_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    story = {"format": ContentFormat.STORY}
    return [
        plan_item(
            ContentState.PUBLISHED,
            min(build_instant(dealer, 0, 9, 15), this_hour),
            "delivery-day",
            platforms=[Platform.INSTAGRAM],
            **story,
        ),
        plan_item(ContentState.REJECTED, build_instant(dealer, 3, 11), "trade-in", **story),
        plan_item(
            ContentState.SCHEDULED,
            max(build_instant(dealer, 0, 12, 30), this_hour + timedelta(minutes=90)),
            *("suv-launch", "hybrid-range", "trade-in"),
        ),
        plan_item(ContentState.FAILED, build_instant(dealer, -1, 18), "test-drive"),
        plan_item(ContentState.APPROVED, build_instant(dealer, -1, 10), "hybrid-range"),
        plan_item(
            ContentState.PENDING,
            this_hour + timedelta(hours=2),
            "test-drive",
            format=ContentFormat.REEL,
        ),
        plan_item(ContentState.PENDING, build_instant(dealer, 4, 10), "winter-service"),
        plan_item(ContentState.PENDING, build_instant(dealer, 11, 19), "delivery-day", **story),
        plan_item(
            ContentState.FAILED,
            build_instant(dealer, -5, 15),
            "winter-service",
            failure_code=FailureCode.COULD_NOT_CONFIRM,
        ),
        plan_item(ContentState.SCHEDULED, build_instant(dealer, 2, 9), "winter-service"),
        plan_item(ContentState.SCHEDULED, build_instant(dealer, 4, 17), "hybrid-range", **story),
        plan_item(ContentState.SCHEDULED, build_instant(dealer, 9, 12), "trade-in"),
        plan_item(ContentState.SCHEDULED, build_instant(dealer, 16, 18), "test-drive"),
        plan_item(ContentState.DRAFT, build_instant(dealer, 7, 14), "delivery-day"),
        plan_item(ContentState.DRAFT, None, "hybrid-range", caption="Hibrit seride yeni donanım"),
        *plan_history(dealer, count=40, interval_days=4, start_index=0),
    ]


def plan_calendar(dealer: Dealer, index: int) -> list[Plan]:
    plans = plan_history(dealer, count=2 + index % 3, interval_days=3, start_index=index)
    first, second = islice(cycle(CAPTIONS), index + 1, index + 3)
    if dealer.name == EXPIRED_DEALER:
        failure = plan_item(
            ContentState.FAILED,
            build_instant(dealer, -1, 12),
            first,
            failed_platforms=list(Platform),
            failure_code=FailureCode.ACCOUNT_NOT_CONNECTED,
            failure_message=None,
        )
        return [failure, *plans]
    plans.append(plan_item(ContentState.SCHEDULED, build_instant(dealer, index, 16), second))
    if dealer.requires_approval:
        plans.append(plan_item(ContentState.PENDING, build_instant(dealer, 1, 8 + index), first))
    return plans


def build_notification(
    user: User, code: NotificationCode, item: ContentItem, created_at: datetime
) -> Notification:
    params = build_notification_params(item)
    if code == NotificationCode.CONTENT_REJECTED:
        params["comment"] = ContentSeed().rejection_comment
    if code in (NotificationCode.CONTENT_PUBLISHED, NotificationCode.CONTENT_FAILED):
        params["platforms"] = Platform.INSTAGRAM
    return Notification(
        user_id=user.id,
        type=get_notification_type(code),
        code=code,
        subject_id=item.id,
        params=params,
        created_at=created_at,
        # Keeps the digest from mailing sample data.
        emailed_at=created_at,
        read=get_current_time() - created_at > timedelta(hours=3),
    )


def seed_notifications(network: SeededNetwork, items: list[ContentItem]) -> None:
    now = get_current_time()
    showcase_user = network.dealer_users[network.dealers[0].id]
    for index, item in enumerate(items[: len(NOTIFICATION_CODES)]):
        age = timedelta(minutes=12 + index * index * 95)
        publishing_time = item.scheduled_at if item.publications else None
        code = NOTIFICATION_CODES[item.state]
        db.session.add(build_notification(showcase_user, code, item, publishing_time or now - age))
    for item in items:
        if item.state == ContentState.PENDING:
            is_managed = item.dealer.region in network.manager.regions
            reviewers = [network.admin, network.manager] if is_managed else [network.admin]
            submitted_at = item.created_at + timedelta(minutes=12)
            db.session.add_all(
                build_notification(user, NotificationCode.CONTENT_SUBMITTED, item, submitted_at)
                for user in reviewers
            )


def seed_dealer_content(
    network: SeededNetwork, dealer: Dealer, plans: list[Plan]
) -> list[ContentItem]:
    media_by_name: dict[str, Media] = {}
    seeds = []
    for seed, artwork in plans:
        shape = "square" if seed.format == ContentFormat.POST else "story"
        names = [f"{name}-{shape}" for name in artwork]
        if seed.format == ContentFormat.REEL:
            seeds.append((seed, [seed_reel_video(names[0], dealer)]))
            continue
        for name in set(names) - set(media_by_name):
            media_by_name[name] = seed_image(name, network.organization.id, dealer.id)
        seeds.append((seed, [media_by_name[name] for name in names]))
    reviewer = network.manager if dealer.region in network.manager.regions else network.admin
    return seed_content_items(dealer, network.dealer_users[dealer.id], reviewer, seeds)


def seed_step(network: SeededNetwork) -> None:
    items = []
    for index, dealer in enumerate(network.dealers):
        if dealer.name != UNCONNECTED_DEALER:
            plans = plan_calendar(dealer, index) if index else plan_showcase(dealer)
            items += seed_dealer_content(network, dealer, plans)
    seed_notifications(network, items)
