"""The sample network of `npm run dev` and of the screenshots."""

from decimal import Decimal

from dev.seed.network import DealerSeed, SeededNetwork, seed_network
from vitrin.core.database import db
from vitrin.core.modules import import_modules
from vitrin.organizations.models import Language
from vitrin.social_accounts.models import AccountStatus

# Name, city, region index, latitude, longitude, monthly cap.
DEALER_ROWS = [
    ("Kadıköy Otomotiv", "İstanbul", 0, 40.990, 29.029, 20000),
    ("Nilüfer Motor", "Bursa", 0, 40.214, 28.984, 15000),
    ("Gebze Plaza", "Kocaeli", 0, 40.803, 29.431, 12000),
    ("Çorlu Oto", "Tekirdağ", 0, 41.159, 27.802, 8000),
    ("Maslak Premium", "İstanbul", 0, 41.112, 29.021, 40000),
    ("Bornova Otomotiv", "İzmir", 1, 38.462, 27.217, 18000),
    ("Bodrum Motorlu Araçlar", "Muğla", 1, 37.034, 27.430, 10000),
    ("Pamukkale Oto", "Denizli", 1, 37.783, 29.094, 9000),
    ("Şehzadeler Motor", "Manisa", 1, 38.619, 27.429, 7500),
    ("Çankaya Plaza", "Ankara", 2, 39.901, 32.860, 25000),
    ("Selçuklu Otomotiv", "Konya", 2, 37.945, 32.503, 11000),
    ("Ilgaz Oto", "Çankırı", 2, 40.925, 33.626, 5000),
]
ACCOUNT_STATUS_BY_NAME = {"Nilüfer Motor": AccountStatus.EXPIRED, "Ilgaz Oto": None}
DEALERS_WITHOUT_APPROVAL = {"Maslak Premium", "Çankaya Plaza"}


def seed_demo(email_domain: str = "example.com") -> SeededNetwork:
    seeds = [
        DealerSeed(
            name=name,
            city=city,
            region_index=region_index,
            latitude=latitude,
            longitude=longitude,
            monthly_ad_cap=Decimal(cap),
            requires_approval=name not in DEALERS_WITHOUT_APPROVAL,
            account_status=ACCOUNT_STATUS_BY_NAME.get(name, AccountStatus.CONNECTED),
        )
        for name, city, region_index, latitude, longitude, cap in DEALER_ROWS
    ]
    network = seed_network(seeds, email_domain, Language.TURKISH)
    # Modules named step_<number>_<feature> run in that order, each on the previous ones' data.
    for module in import_modules("dev.seed", "*.step_*"):
        module.seed_step(network)
        db.session.flush()
    db.session.commit()
    return network
