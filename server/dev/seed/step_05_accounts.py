from dev.fake_meta.client import FakeMetaClient
from dev.seed.network import SeededNetwork, get_account_number
from vitrin.core.settings import get_settings


def seed_step(network: SeededNetwork) -> None:
    """Make the fake login page offer a dealer's seeded accounts for that dealer's name."""
    businesses = [
        {
            "kind": "business",
            "parent_id": dealer.name,
            "fields": {"account_number": get_account_number(dealer)},
        }
        for dealer in network.dealers
    ]
    FakeMetaClient(get_settings().meta_graph_url).add_objects(businesses)
