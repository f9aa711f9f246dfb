"""Three offers, and a scheduled post that went out three days ago."""

from datetime import datetime, time, timedelta

from dev.seed.artwork import seed_image
from dev.seed.content import ContentSeed, seed_content_items
from dev.seed.network import SeededNetwork
from dev.seed.step_10_content import UNCONNECTED_DEALER
from vitrin.brand_posts.eligibility import (
    DealerVersion,
    build_dealer_version,
    load_usable_platforms,
)
from vitrin.brand_posts.models import BrandPost, BrandPostMedia, Distribution, Recipient
from vitrin.content.models import ContentFormat, ContentState
from vitrin.content.scheduling import resolve_local_time
from vitrin.core.clock import get_current_time, get_local_date
from vitrin.core.database import db
from vitrin.social_accounts.models import Platform

# Title, artwork, caption, days until the expiry, dealers that published it.
OFFERS = [
    (
        "Kış bakımı",
        "winter-service-square",
        "Aracınız kışa hazır mı? ❄️\n{name} servisinde 21 nokta kış kontrolü başladı. "
        "Randevu için: {phone}\n#kışbakımı",
        21,
        {"Maslak Premium"},
    ),
    (
        "Hibrit seri",
        "hybrid-range-square",
        "Hibrit seri şimdi {city} yollarında.\nDaha az yakıt, daha sessiz sürüş. {name} sizi test "
        "sürüşüne bekliyor: {website}\n#hibrit",
        None,
        {"Gebze Plaza", "Bornova Otomotiv", "Çankaya Plaza"},
    ),
    (
        "Takas fırsatı",
        "trade-in-square",
        "Takasta tam zamanı!\nAracınızı getirin, {name} uzmanları aynı gün değerlesin. "
        "Bilgi için: {phone}\n#takas",
        10,
        {"Gebze Plaza", "Maslak Premium", "Pamukkale Oto", "Selçuklu Otomotiv", "Çankaya Plaza"},
    ),
]
LAUNCH_CAPTION = "Yeni SUV {city} showroomunda!\n{name} ekibi sizi bekliyor: {phone}\n#yenisuv"
FAILED_LAUNCH_DEALERS = {"Çorlu Oto"}


def seed_post(
    network: SeededNetwork, artwork: str, age: timedelta, **values: object
) -> list[tuple[Recipient, DealerVersion]]:
    """Send a post to every dealer that has ever connected an account."""
    post = BrandPost(
        organization_id=network.organization.id,
        author=network.admin,
        format=ContentFormat.POST,
        platforms=list(Platform),
        media_links=[BrandPostMedia(media=seed_image(artwork, network.organization.id, None))],
        created_at=get_current_time() - age,
        **values,
    )
    dealers = [dealer for dealer in network.dealers if dealer.name != UNCONNECTED_DEALER]
    platforms = load_usable_platforms(dealers)
    versions = [build_dealer_version(post, dealer, platforms[dealer.id], []) for dealer in dealers]
    recipients = [Recipient(brand_post=post, dealer=dealer) for dealer in dealers]
    db.session.add_all(recipients)
    db.session.flush()
    return list(zip(recipients, versions, strict=True))


def seed_item(
    network: SeededNetwork,
    recipient: Recipient,
    caption: str,
    state: ContentState,
    scheduled_at: datetime,
) -> None:
    post = recipient.brand_post
    is_offer = post.distribution == Distribution.OFFER
    author = network.dealer_users[recipient.dealer_id] if is_offer else network.admin
    seed = ContentSeed(state=state, caption=caption, scheduled_at=scheduled_at, is_preapproved=True)
    [item] = seed_content_items(recipient.dealer, author, network.admin, [(seed, post.media)])
    item.brand_post_id = post.id
    recipient.content_item, recipient.original_caption = item, caption


def seed_offers(network: SeededNetwork) -> None:
    today = get_local_date(network.organization.timezone)
    for index, (title, artwork, caption, day_count, dealer_names) in enumerate(OFFERS):
        age = timedelta(days=2 + index * 3)
        recipients = seed_post(
            network,
            artwork,
            age,
            distribution=Distribution.OFFER,
            title=title,
            caption=caption,
            expires_on=today + timedelta(days=day_count) if day_count else None,
        )
        for recipient, version in recipients:
            if version.dealer.name in dealer_names and version.caption:
                published_at = get_current_time() - age + timedelta(hours=20)
                seed_item(network, recipient, version.caption, ContentState.PUBLISHED, published_at)


def seed_launch(network: SeededNetwork) -> None:
    timezone_name = network.organization.timezone
    local_time = datetime.combine(get_local_date(timezone_name) - timedelta(days=3), time(10))
    instant = resolve_local_time(local_time, timezone_name)
    recipients = seed_post(
        network,
        "suv-launch-square",
        timedelta(days=4),
        distribution=Distribution.SCHEDULE,
        title="Yeni SUV lansmanı",
        caption=LAUNCH_CAPTION,
        local_time=local_time,
        ends_at=instant,
        summarized_at=instant,
    )
    for recipient, version in recipients:
        if version.platforms and version.caption:
            has_failed = version.dealer.name in FAILED_LAUNCH_DEALERS
            state = ContentState.FAILED if has_failed else ContentState.PUBLISHED
            seed_item(network, recipient, version.caption, state, instant)
        elif version.blocker:
            recipient.blocker = version.blocker.model_dump()


def seed_step(network: SeededNetwork) -> None:
    seed_offers(network)
    seed_launch(network)
