from concurrent.futures import ThreadPoolExecutor, wait
from datetime import date
from threading import Barrier

from sqlalchemy import select

from tests.factories.metrics import record_account_day
from tests.factories.organizations import create_dealer, create_region
from vitrin.admin.dealers import apply_dealer_changes
from vitrin.core.database import db
from vitrin.metrics.models import RegionRollup

DAY = date(2026, 3, 14)


def get_region_reach(client, region):
    query = {"regionId": region.id, "startDate": DAY, "endDate": DAY}
    return client.get("/reports", query_string=query).json["totals"]["reach"]


def test_revised_day_is_replaced(dealer, admin_client):
    record_account_day(dealer, DAY, reach=100)

    record_account_day(dealer, DAY, reach=120)

    assert get_region_reach(admin_client, dealer.region) == 120


def test_history_moves_with_its_dealer(dealer, region, admin_client):
    record_account_day(dealer, DAY, reach=100)
    new_region = create_region(dealer.organization, name="Ege")
    body = admin_client.get(f"/dealers/{dealer.id}").json | {"regionId": new_region.id}

    admin_client.patch(f"/dealers/{dealer.id}", json=body)

    assert get_region_reach(admin_client, region) is None
    assert get_region_reach(admin_client, new_region) == 100


def test_write_that_waits_for_a_move_is_counted_in_the_new_region(app, dealer, admin):
    new_region = create_region(dealer.organization, name="Ege")
    db.session.commit()
    apply_dealer_changes(
        admin, dealer, {"region": new_region, "monthly_ad_cap": dealer.monthly_ad_cap}
    )
    db.session.flush()

    def write_reach():
        with app.app_context():
            record_account_day(dealer, DAY, reach=10)

    with ThreadPoolExecutor(1) as executor:
        write = executor.submit(write_reach)
        wait([write], timeout=0.2)
        db.session.commit()

    rows = db.session.execute(select(RegionRollup.region_id, RegionRollup.reach)).all()
    assert rows == [(new_region.id, 10)]


def test_concurrent_writes_of_different_dealers_are_all_counted(app, region):
    dealers = [create_dealer(region) for _ in range(6)]
    db.session.commit()
    barrier = Barrier(len(dealers))

    def write_reach(dealer):
        with app.app_context():
            barrier.wait()
            record_account_day(dealer, DAY, reach=10)

    with ThreadPoolExecutor(len(dealers)) as executor:
        list(executor.map(write_reach, dealers))

    assert db.session.scalar(select(RegionRollup.reach)) == 60
