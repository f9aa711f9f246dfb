from datetime import date

import pytest

ROWS_AT_0001 = """
    INSERT INTO organizations (id, created_at, name, default_language, currency, timezone)
    VALUES (gen_random_uuid(), now(), 'Anadolu', 'tr', 'TRY', 'UTC');

    INSERT INTO regions (id, created_at, organization_id, name, version)
    SELECT gen_random_uuid(), now(), id, 'Ege', 1 FROM organizations;

    INSERT INTO dealers (id, created_at, organization_id, region_id, name, sector, latitude,
        longitude, timezone, requires_approval, monthly_ad_cap, version)
    SELECT gen_random_uuid(), now(), organization_id, id, 'Bayi ' || number, 'retail', 0,
        0, 'UTC', false, 0, 1
    FROM regions, generate_series(1, 2) AS number;

    INSERT INTO daily_rollups (dealer_id, date, reach, pulled_at)
    SELECT id, day, 10, now() FROM dealers, unnest('{2026-03-31, 2026-04-01}'::date[]) AS day;
"""


@pytest.mark.parametrize(
    ("table_name", "expected_rows"),
    [
        ("weekly_rollups", [(date(2026, 3, 30), 20)] * 2),
        ("quarterly_rollups", [(date(2026, 1, 1), 10)] * 2 + [(date(2026, 4, 1), 10)] * 2),
        ("region_rollups", [(date(2026, 3, 31), 20), (date(2026, 4, 1), 20)]),
    ],
)
def test_upgrade_sums_the_daily_rollups(upgrade_to, connection, table_name, expected_rows):
    upgrade_to("0001")
    connection.execute(ROWS_AT_0001)

    upgrade_to("0002")

    rows = connection.execute(f"SELECT date, reach FROM {table_name} ORDER BY date").fetchall()
    assert rows == expected_rows
