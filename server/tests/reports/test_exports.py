from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import uuid4

import pytest
from openpyxl import load_workbook
from pypdf import PdfReader

from tests.factories.ads import create_ad
from tests.factories.metrics import (
    create_published_item,
    record_account_day,
    record_ad_day,
    record_post_metrics,
)
from tests.factories.organizations import create_dealer, create_dealer_user, create_region
from vitrin.core.database import db
from vitrin.organizations.models import Language
from vitrin.reports.export_jobs import MAX_ATTEMPT_COUNT
from vitrin.reports.exports import get_export_path
from vitrin.reports.models import ReportExport

DAY = date(2026, 3, 14)
MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}
CAPTIONS_TO_ESCAPE = ["=1+1", "Kış\x0bbakımı", "<b>&"]


def request_export(client, export_format="xlsx", export_id=None, **query):
    body = {"id": export_id or uuid4(), "format": export_format, "report": MARCH | query}
    return client.post("/reports/exports", json=body)


def get_detail(client, export_id):
    return client.get(f"/reports/exports/{export_id}").json


@pytest.fixture
def download_file(run_tasks):
    def export_and_download(client, export_format):
        export_id = request_export(client, export_format).json["id"]
        run_tasks()
        return BytesIO(client.get(get_detail(client, export_id)["fileUrl"]).data)

    return export_and_download


@pytest.fixture
def ready_export(dealer_client, run_tasks):
    export_id = request_export(dealer_client).json["id"]
    run_tasks()
    return get_detail(dealer_client, export_id)


@pytest.fixture
def activity(dealer):
    record_account_day(dealer, DAY, reach=186420, impressions=250000, engagements=8762)
    record_ad_day(dealer, DAY, create_ad(dealer).id, clicks=912, spend=Decimal("14850.50"))


def create_posts(dealer, captions):
    for index, caption in enumerate(captions):
        item = create_published_item(dealer, datetime(2026, 3, 14, tzinfo=UTC), caption=caption)
        record_post_metrics(item.publications[0], reach=100 - index)


def extract_text(file):
    return "\n".join(page.extract_text() for page in PdfReader(file).pages)


def sum_column(sheet, header):
    column = next(column for column in sheet.iter_cols(values_only=True) if column[0] == header)
    return sum(value for value in column[1:] if value != "—")


def test_workbook_totals_are_the_numbers_on_screen(activity, dealer_client, download_file):
    totals = dealer_client.get("/reports", query_string=MARCH).json["totals"]

    summary = load_workbook(download_file(dealer_client, "xlsx"))["Summary"]

    values = {row[0]: row[1] for row in summary.iter_rows(values_only=True)}
    assert values["Reach"] == totals["reach"] == 186420
    assert values["Engagement rate"] * 100 == pytest.approx(totals["engagementRate"])
    assert values["Ad spend"] == float(totals["spend"])


def test_every_breakdown_adds_up_to_the_total(activity, region, admin_client, download_file):
    other_dealer = create_dealer(region, name="Gebze Plaza")
    record_ad_day(other_dealer, DAY, create_ad(other_dealer).id, spend=Decimal(100))

    workbook = load_workbook(download_file(admin_client, "xlsx"))

    sheets = [workbook[name] for name in ("Daily", "Regions", "Dealers", "Ads")]
    assert [sum_column(sheet, "Ad spend") for sheet in sheets] == [14950.5] * 4


def test_workbook_is_in_the_users_language(dealer_user, dealer_client, download_file):
    dealer_user.language = Language.TURKISH

    workbook = load_workbook(download_file(dealer_client, "xlsx"))

    assert workbook.sheetnames == ["Özet", "Günlük", "Bayiler", "En iyi gönderiler", "Reklamlar"]


def test_sheets_have_frozen_headers_and_typed_cells(activity, dealer_client, download_file):
    sheet = load_workbook(download_file(dealer_client, "xlsx"))["Daily"]

    assert sheet.freeze_panes == "B2"
    assert sheet["A15"].value.date() == DAY
    assert [cell.number_format for cell in sheet[15][4:]] == ["0.0%", "#,##0", '"₺"#,##0.00']


def test_captions_stay_text_in_the_workbook(dealer, dealer_client, download_file):
    create_posts(dealer, CAPTIONS_TO_ESCAPE)

    cells = load_workbook(download_file(dealer_client, "xlsx"))["Top posts"]["A"][1:]

    assert [cell.value for cell in cells] == ["=1+1", "Kış bakımı", "<b>&"]
    assert {cell.data_type for cell in cells} == {"s"}


def test_noncharacter_in_a_caption_leaves_the_workbook_readable(
    dealer, dealer_client, download_file
):
    create_posts(dealer, ["Kış\uffffbakımı"])

    sheet = load_workbook(download_file(dealer_client, "xlsx"))["Top posts"]

    assert sheet["A2"].value == "Kış bakımı"


def test_captions_stay_text_in_the_pdf(dealer, dealer_client, download_file):
    create_posts(dealer, [*CAPTIONS_TO_ESCAPE, "🚗 Şişli Iğdır ₺"])

    text = extract_text(download_file(dealer_client, "pdf"))

    for expected in ("=1+1", "Kış bakımı", "<b>&", "Şişli Iğdır ₺"):
        assert expected in text


def test_pdf_formats_totals_for_the_language(activity, dealer_user, dealer_client, download_file):
    dealer_user.language = Language.TURKISH

    text = extract_text(download_file(dealer_client, "pdf"))

    for expected in ("186.420", "%4,7", "₺14.850,50", "Sayfa 1"):
        assert expected in text


def test_pdf_of_a_large_network_lists_every_dealer(activity, region, admin_client, download_file):
    for number in range(60):
        create_dealer(region, name=f"Bayi {number}")

    assert extract_text(download_file(admin_client, "pdf")).count("· Marmara") == 61


def test_pdf_of_an_empty_period_says_so(dealer_client, download_file):
    assert "No activity in this period." in extract_text(download_file(dealer_client, "pdf"))


def test_only_the_requester_can_download(dealer, ready_export, sign_in, admin_client):
    clients = [sign_in(create_dealer_user(dealer)), admin_client]

    assert [client.get(ready_export["fileUrl"]).status_code for client in clients] == [403, 403]


@pytest.fixture
def manager_file_url(dealer, manager_client, run_tasks):
    export_id = request_export(manager_client).json["id"]
    run_tasks()
    return get_detail(manager_client, export_id)["fileUrl"]


def test_download_is_refused_after_losing_a_region(manager_file_url, manager, manager_client):
    manager.regions = [create_region(manager.organization, name="Ege")]

    assert manager_client.get(manager_file_url).status_code == 403


def test_download_is_refused_after_a_dealer_has_moved(manager_file_url, dealer, manager_client):
    dealer.region = create_region(dealer.organization, name="Ege")

    assert manager_client.get(manager_file_url).status_code == 403


def test_download_is_allowed_after_gaining_a_dealer(manager_file_url, region, manager_client):
    create_dealer(region, name="Gebze Plaza")

    assert manager_client.get(manager_file_url).status_code == 200


def test_download_without_a_token_returns_401(ready_export, anonymous_client):
    assert anonymous_client.get(ready_export["fileUrl"]).status_code == 401


def test_expired_file_returns_404(ready_export, dealer_client, time_machine):
    time_machine.move_to(ready_export["expiresAt"])

    assert dealer_client.get(ready_export["fileUrl"]).status_code == 404


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_cleanup_deletes_expired_files(ready_export, run_tasks, time_machine, age_hours, is_kept):
    path = get_export_path(db.session.get(ReportExport, ready_export["id"]))
    time_machine.move_to(timedelta(hours=age_hours))

    run_tasks("reports.delete_expired_exports")

    assert path.exists() == is_kept


def test_export_survives_a_lost_task(dealer_client, queued_tasks, run_tasks):
    export_id = request_export(dealer_client).json["id"]
    queued_tasks.clear()

    run_tasks("reports.dispatch_exports")

    assert get_detail(dealer_client, export_id)["status"] == "ready"


def test_export_fails_after_repeated_worker_crashes(dealer_client, run_tasks):
    export_id = request_export(dealer_client).json["id"]
    db.session.get(ReportExport, export_id).lease_number = MAX_ATTEMPT_COUNT

    run_tasks()

    assert get_detail(dealer_client, export_id)["status"] == "failed"


def test_export_fails_when_the_scope_was_lost(dealer, manager, manager_client, run_tasks):
    export_id = request_export(manager_client, dealerId=dealer.id).json["id"]
    manager.regions = []

    run_tasks()

    assert get_detail(manager_client, export_id)["status"] == "failed"


def test_repeated_request_creates_one_export(dealer_client, queued_tasks):
    export_id = uuid4()

    statuses = [request_export(dealer_client, export_id=export_id).status_code for _ in range(2)]

    assert (statuses, len(queued_tasks)) == ([200, 200], 1)


def test_fourth_queued_export_is_refused(dealer_client):
    statuses = [request_export(dealer_client).status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 409]


def test_export_of_a_foreign_dealer_returns_403(foreign_dealer, admin_client):
    assert request_export(admin_client, dealerId=foreign_dealer.id).status_code == 403
