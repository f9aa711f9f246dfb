"""What the fake Meta server holds for an ad."""

from collections import Counter
from decimal import Decimal

from dev.fake_meta.ad_delivery import advance_delivery


def get_campaign_status(fake_meta, ad):
    return fake_meta.objects[ad.external_campaign_id].fields["status"]


def get_meta_budget(fake_meta, ad):
    return Decimal(fake_meta.objects[ad.external_ad_set_id].fields["lifetime_budget"]) / 100


def sum_meta_spend_by_month(fake_meta):
    """In minor units, by "YYYY-MM"."""
    totals = Counter()
    for campaign in fake_meta.find_objects("campaign"):
        advance_delivery(campaign)
        for day, amount in campaign.fields["daily_spend"].items():
            totals[day[:7]] += amount
    return totals
