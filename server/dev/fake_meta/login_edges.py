"""The Pages and ad accounts of a Facebook user who has passed the login page."""

from dev.fake_meta.graph import GraphCall, GraphError, Json, build_page, register_edge
from dev.fake_meta.state import (
    PAGE_ID_PREFIX,
    GraphObject,
    build_instagram_id,
    build_page_token,
    state,
)
from vitrin.core.search import fold_text

PUBLISHING_TASKS = ["ADVERTISE", "ANALYZE", "CREATE_CONTENT", "MANAGE"]


def find_login(token: str | None) -> GraphObject | None:
    """Return the newest login that issued `token`. Seeded tokens have none."""
    logins = state.find_objects("login", token or "")
    return logins[-1] if logins else None


def get_login_fields(call: GraphCall) -> Json:
    login = find_login(call.token)
    if login is None:
        raise GraphError(190, "Invalid OAuth access token.")
    return login.fields


def build_page_entry(login: Json, index: int) -> Json:
    """Page 0 is the business's own. Page 2 is one that the user can only analyze."""
    page_id = f"{PAGE_ID_PREFIX}{login['account_number']}{index or ''}"
    suffix = {0: "", 1: " Servis", 2: " Kariyer"}.get(index, f" Şube {index:03d}")
    entry: Json = {
        "id": page_id,
        "name": login["business_name"] + suffix,
        "access_token": build_page_token(page_id),
        "tasks": ["ANALYZE"] if index == 2 else PUBLISHING_TASKS,
    }
    if index == 0 and "instagram_basic" in login["permissions"]:
        username = fold_text(login["business_name"]).replace(" ", "")
        entry["instagram_business_account"] = {
            "id": build_instagram_id(page_id),
            "username": username,
        }
    return entry


@register_edge("GET", "user", "accounts")
def list_pages(call: GraphCall) -> Json:
    login = get_login_fields(call)
    page_count = login["page_count"] if "pages_show_list" in login["permissions"] else 0
    # Meta filters a response after paging it, so the first one can be empty.
    if page_count and "after" not in call.parameters:
        return {"data": [], "paging": {"cursors": {"after": "0"}, "next": "/me/accounts?after=0"}}
    return build_page(call, [build_page_entry(login, index) for index in range(page_count)])


@register_edge("GET", "user", "adaccounts")
def list_ad_accounts(call: GraphCall) -> Json:
    login = get_login_fields(call)
    if "ads_read" not in login["permissions"]:
        raise GraphError(200, "(#200) Missing Permissions")
    variants = [("", "TRY", 1), (" İhracat", "EUR", 1), (" 2024", "TRY", 101)]
    entries = [
        {
            "account_id": f"30{login['account_number']}{index or ''}",
            "name": login["business_name"] + suffix,
            "currency": currency,
            "timezone_name": "Europe/Istanbul",
            "account_status": status,
        }
        for index, (suffix, currency, status) in enumerate(variants)
    ]
    return build_page(call, entries)
