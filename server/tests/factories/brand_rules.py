from tests.factories.records import save_record
from vitrin.brand_rules.models import BrandRule


def create_brand_rule(organization_id, *banned_words):
    values = {
        "organization_id": organization_id,
        "text": "Fiyat vaadi kullanmayın.",
        "banned_words": [*banned_words],
    }
    return save_record(BrandRule, values, {})
