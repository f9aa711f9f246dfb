"""One record of every kind for a dealer, so that tests can try another tenant's ids."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from tests.factories.ads import create_ad
from tests.factories.brand_posts import create_connected_dealer
from tests.factories.brand_rules import create_brand_rule
from tests.factories.content import create_content_item
from tests.factories.media import create_image
from tests.factories.notifications import create_notification
from tests.factories.organizations import create_admin, create_dealer_user, create_manager
from tests.factories.records import save_record
from vitrin.approvals.models import Approval
from vitrin.brand_posts.models import BrandPost, BrandPostMedia, Recipient
from vitrin.core.clock import get_current_time
from vitrin.leads.models import Lead
from vitrin.passkeys.models import Passkey
from vitrin.reports.models import ReportExport
from vitrin.social_accounts.models import MetaLogin
from vitrin.suspensions.models import Suspension


@dataclass
class Tenant:
    users: dict
    ids: dict


def create_tenant(region, name):
    now = get_current_time()
    tomorrow = now + timedelta(days=1)
    dealer = create_connected_dealer(region, name=name)
    user = create_dealer_user(dealer, name=name)
    media = create_image(dealer)
    content = create_content_item(
        dealer, [media], caption=name, state="pending", scheduled_at=tomorrow
    )
    ad = create_ad(dealer, media=media, text=name)
    organization = {"organization_id": dealer.organization_id}
    own = {"dealer_id": dealer.id}
    brand_post = save_record(
        BrandPost,
        organization,
        {
            "distribution": "offer",
            "title": name,
            "format": "post",
            "platforms": ["facebook"],
            "caption": name,
        },
    )
    save_record(
        BrandPostMedia,
        {"brand_post_id": brand_post.id},
        {"position": 0, "media": create_image(dealer, dealer_id=None)},
    )
    save_record(Recipient, own, {"brand_post_id": brand_post.id})
    records = {
        "organization": region.organization,
        "region": region,
        "dealer": dealer,
        "user": user,
        "media": media,
        "content": content,
        "ad": ad,
        "brand_post": brand_post,
        "rule": create_brand_rule(dealer.organization_id),
        "notification": create_notification(user),
        "approval": save_record(
            Approval, own, {"subject_type": "content", "subject_id": content.id, "due_at": tomorrow}
        ),
        "lead": save_record(
            Lead, own, {"ad_id": ad.id, "external_id": "1", "submitted_at": now, "full_name": name}
        ),
        "login": save_record(MetaLogin, own, {"user_id": user.id, "expires_at": tomorrow}),
        "passkey": save_record(
            Passkey,
            {"user_id": user.id},
            {"credential_id": uuid4().bytes, "public_key": b"", "sign_count": 0, "name": name},
        ),
        "export": save_record(
            ReportExport,
            {"requester_id": user.id},
            {
                "scope": {},
                "format": "pdf",
                "language": "en",
                "status": "ready",
                "file_name": name,
                "expires_at": tomorrow,
            },
        ),
        "suspension": save_record(
            Suspension,
            organization,
            {"region_id": region.id, "reason": "Geri çağırma", "resumed_at": now},
        ),
    }
    users = {
        "dealer": user,
        "manager": create_manager(region),
        "admin": create_admin(region.organization),
    }
    return Tenant(users, {kind: record.id for kind, record in records.items()})
