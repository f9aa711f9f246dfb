from urllib.parse import parse_qsl, urlsplit

import requests

from vitrin.social_accounts.permissions import REQUESTED_PERMISSIONS


def authorize_login(client, *, declined_permissions=(), page_count=3):
    """Pass the fake's login page. Returns the `code` and `state` that Meta redirects with."""
    form = {
        "decision": "continue",
        "business_name": "Ilgaz Oto",
        "page_count": page_count,
        "permission": [name for name in REQUESTED_PERMISSIONS if name not in declined_permissions],
    }
    url = client.post("/social-accounts/login").json["authorizationUrl"]
    response = requests.post(url, form, allow_redirects=False, timeout=10)
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def log_in(client, **choices):
    return client.post("/social-accounts/login/code", json=authorize_login(client, **choices)).json


def select_accounts(client, options, **overrides):
    selection = {
        "loginId": options["loginId"],
        "pageId": options["pages"][0]["id"],
        "includesInstagram": True,
        "adAccountId": options["adAccounts"][0]["id"],
    }
    return client.put("/social-accounts", json=selection | overrides)
