import io
from decimal import Decimal
from unittest.mock import Mock

import pytest
from openpyxl import load_workbook
from sqlalchemy import event, func, select

from tests.factories.ads import create_ad
from tests.factories.imports import HEADER, ROW, build_csv, build_workbook
from tests.factories.metrics import record_account_day
from tests.factories.organizations import create_dealer, create_dealer_user, create_region
from tests.factories.records import save_record
from vitrin.ads.models import AdState
from vitrin.audit.models import AuditEntry
from vitrin.core.clock import get_local_date
from vitrin.core.database import db
from vitrin.imports.service import MAX_FILE_BYTES
from vitrin.organizations.models import Dealer, Region, User
from vitrin.suspensions.models import Suspension


def upload_file(client, path, content, **fields):
    return client.post(path, data={"file": (io.BytesIO(content), "bayiler.csv"), **fields})


def preview_file(client, content):
    return upload_file(client, "/imports/preview", content).json


def import_file(client, content):
    return upload_file(client, "/imports", content, digest=preview_file(client, content)["digest"])


def list_errors(client, *rows):
    errors = preview_file(client, build_csv(*rows))["errors"]
    return [(error["row"], error["column"], error["code"]) for error in errors]


def count_records():
    models = (Region, Dealer, User, AuditEntry)
    return [db.session.scalar(select(func.count(model.id))) for model in models]


def test_preview_lists_what_will_be_created(admin_client):
    preview = preview_file(admin_client, build_csv(HEADER, ROW))

    assert [(entry["subject"], entry["name"]) for entry in preview["creations"]] == [
        ("region", "Ege"),
        ("dealer", "Bornova Oto"),
        ("user", "Elif Şahin"),
    ]


def test_preview_lists_only_the_fields_that_change(admin_client, dealer):
    content = build_csv(["Bayi", "Bölge", "Limit", "İl"], ["KADIKÖY OTOMOTİV", "marmara", 7500, ""])

    [entry] = preview_file(admin_client, content)["updates"]

    assert (entry["previousValues"], entry["values"]) == (
        {"monthlyAdCap": "5000.00"},
        {"monthlyAdCap": "7500.00"},
    )


def test_preview_writes_nothing(admin_client):
    counts = count_records()

    preview_file(admin_client, build_csv(HEADER, ROW))

    assert count_records() == counts


def test_confirmation_creates_the_region_dealer_and_user(admin_client):
    import_file(admin_client, build_workbook(HEADER, ROW))

    dealer = db.session.scalar(select(User).filter_by(email="elif@example.com")).dealer
    assert (dealer.name, dealer.region.name, dealer.monthly_ad_cap, dealer.requires_approval) == (
        "Bornova Oto",
        "Ege",
        Decimal(5000),
        True,
    )


def test_new_users_are_invited(admin_client, run_tasks, mailbox):
    second_user_row = ["bornova oto", "", "", "", "", "Can Er", "can@example.com"]

    import_file(admin_client, build_csv(HEADER, ROW, second_user_row))
    run_tasks()

    assert {mail.recipient for mail in mailbox} == {"elif@example.com", "can@example.com"}


def test_second_import_of_a_file_changes_nothing(admin_client):
    content = build_csv(HEADER, ROW)
    import_file(admin_client, content)
    counts = count_records()

    response = import_file(admin_client, content)

    assert (set(response.json.values()), count_records()) == ({0}, counts)


def test_one_invalid_row_prevents_the_whole_import(admin_client):
    counts = count_records()

    response = import_file(admin_client, build_csv(HEADER, ROW, ["Oto", "Ege", 99, 27, 5]))

    assert (response.json["code"], count_records()) == ("import_has_errors", counts)


def test_failure_while_writing_leaves_nothing(admin_client, monkeypatch):
    monkeypatch.setattr("vitrin.imports.writing.queue_invitations", Mock(side_effect=OSError))
    counts = count_records()

    response = import_file(admin_client, build_csv(HEADER, ROW))

    assert (response.status_code, count_records()) == (500, counts)


def test_change_since_the_preview_returns_409(admin_client, region):
    content = build_csv(HEADER, ROW)
    digest = preview_file(admin_client, content)["digest"]
    create_dealer(region, name="Bornova Oto")

    response = upload_file(admin_client, "/imports", content, digest=digest)

    assert (response.status_code, response.json["code"]) == (409, "import_outdated")


def test_imported_cap_is_audited(admin_client, dealer):
    import_file(admin_client, build_csv(["Bayi", "Limit"], [dealer.name, "7.500,00 ₺"]))

    [entry] = admin_client.get("/audit-entries?category=caps").json["items"]

    assert entry["values"] == {"monthlyAdCap": "7500.00"}


def test_update_keeps_the_values_of_empty_cells(admin_client, region, dealer):
    other_dealer = create_dealer(region, name="Gebze Plaza", city="Kocaeli")
    rows = [[dealer.name, "Van", ""], [other_dealer.name, "", "Hayır"]]

    import_file(admin_client, build_csv(["Bayi", "İl", "Onay"], *rows))

    assert [(entry.city, entry.requires_approval) for entry in (dealer, other_dealer)] == [
        ("Van", True),
        ("Kocaeli", False),
    ]


def test_update_increments_the_version(admin_client, dealer):
    import_file(admin_client, build_csv(["Bayi", "İl"], [dealer.name, "Van"]))

    assert dealer.version == 2


def test_imported_move_is_audited_with_the_region_names(admin_client, dealer):
    import_file(admin_client, build_csv(["Bayi", "Bölge"], [dealer.name, "Ege"]))

    [entry] = admin_client.get("/audit-entries?search=Kadıköy").json["items"]

    assert (entry["action"], entry["previousValues"], entry["values"]) == (
        "dealer_updated",
        {"region": "Marmara"},
        {"region": "Ege"},
    )


def test_renamed_user_is_audited_under_the_new_name(admin_client, dealer, dealer_user):
    row = [dealer.name, "Elif Yeni", dealer_user.email]
    import_file(admin_client, build_csv(["Dealer", "User name", "Email"], row))

    entries = admin_client.get("/audit-entries?search=Elif Yeni").json["items"]

    assert [entry["action"] for entry in entries] == ["user_updated"]


def test_user_moves_to_the_dealer_of_their_row(admin_client, dealer_user):
    import_file(admin_client, build_csv(HEADER, [*ROW[:5], "", dealer_user.email]))

    assert dealer_user.dealer.name == "Bornova Oto"


def test_deactivated_user_stays_deactivated(admin_client, dealer):
    user = create_dealer_user(dealer, active=False)

    import_file(admin_client, build_csv(HEADER, [*ROW[:6], user.email]))

    assert (user.name, user.active) == ("Elif Şahin", False)


def test_move_into_a_suspended_region_pauses_ads(admin_client, organization, dealer):
    scope = {"organization_id": organization.id, "reason": "Recall"}
    save_record(Suspension, scope, {"region_id": create_region(organization, name="Ege").id})
    ad = create_ad(dealer)

    import_file(admin_client, build_csv(["Bayi", "Bölge"], [dealer.name, "Ege"]))

    assert ad.state == AdState.PAUSED


def test_move_takes_the_dealers_figures_to_the_new_region(admin_client, dealer):
    record_account_day(dealer, get_local_date(dealer.timezone), reach=100)

    import_file(admin_client, build_csv(["Bayi", "Bölge"], [dealer.name, "Ege"]))

    assert admin_client.get(f"/reports?regionId={dealer.region_id}").json["totals"]["reach"] == 100


def test_dealer_of_another_organization_is_never_matched(admin_client, foreign_dealer):
    import_file(admin_client, build_csv(HEADER, [foreign_dealer.name, *ROW[1:]]))

    assert (foreign_dealer.version, len(admin_client.get("/dealers").json["items"])) == (1, 1)


def test_email_of_another_organization_is_an_error(admin_client, foreign_dealer):
    row = [*ROW[:6], create_dealer_user(foreign_dealer).email]

    assert list_errors(admin_client, HEADER, row) == [(2, "email", "email_unavailable")]


def test_headquarters_user_is_not_turned_into_a_dealer_user(admin_client, admin):
    row = [*ROW[:6], admin.email]

    assert list_errors(admin_client, HEADER, row) == [(2, "email", "import_headquarters_user")]


def test_new_dealer_needs_the_required_columns(admin_client):
    assert list_errors(admin_client, HEADER[:4], ["Oto", "", 38, 27]) == [
        (2, "region", "import_cell_empty"),
        (2, "monthly_ad_cap", "import_column_missing"),
    ]


@pytest.mark.parametrize(
    ("second_row", "column"),
    [([*ROW[:4], 6000], "monthly_ad_cap"), (["Buca Oto", *ROW[1:]], "dealer")],
)
def test_rows_that_contradict_each_other_are_an_error(admin_client, second_row, column):
    errors = list_errors(admin_client, HEADER, ROW, second_row)

    assert errors == [(3, column, "import_conflicting_rows")]


def test_file_above_5_mb_returns_413(admin_client):
    response = upload_file(admin_client, "/imports/preview", b"a" * (MAX_FILE_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "import_file_too_large")


@pytest.mark.parametrize("language", ["en", "tr"])
def test_filled_template_is_read(admin_client, language):
    admin_client.patch("/me", json={"language": language})
    workbook = load_workbook(io.BytesIO(admin_client.get("/imports/template").data))
    workbook.active.append(["Oto", "Ege", "İzmir", "38,46", "27,21", 5000])
    content = io.BytesIO()
    workbook.save(content)

    preview = preview_file(admin_client, content.getvalue())

    assert (preview["errors"], preview["ignoredColumns"], len(preview["creations"])) == ([], [], 2)


def test_statement_count_does_not_grow_with_the_row_count(admin_client):
    rows = [[f"Oto {index}", *ROW[1:6], f"user{index}@example.com"] for index in range(300)]
    statements = []

    def record_statement(_connection, _cursor, statement, parameters, _context, is_executemany):
        statements.extend([statement] * (len(parameters) if is_executemany else 1))

    event.listen(db.engine, "before_cursor_execute", record_statement)
    response = import_file(admin_client, build_csv(HEADER, *rows))
    event.remove(db.engine, "before_cursor_execute", record_statement)

    assert response.json["createdUserCount"] == 300
    assert len(statements) < 50
