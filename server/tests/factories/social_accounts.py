from dev.seed.network import build_meta_connection, build_social_account
from vitrin.core.database import db
from vitrin.social_accounts.models import Platform


def save_with_overrides(record, overrides):
    for name, value in overrides.items():
        setattr(record, name, value)
    db.session.add(record)
    db.session.commit()
    return record


def create_social_account(dealer, platform, **overrides):
    return save_with_overrides(build_social_account(dealer, platform), overrides)


def create_meta_connection(dealer, **overrides):
    return save_with_overrides(build_meta_connection(dealer), overrides)


def connect_accounts(dealer):
    """Connect a Page, an Instagram account and an ad account. Returns the accounts by platform."""
    create_meta_connection(dealer)
    return {platform: create_social_account(dealer, platform) for platform in Platform}
