"""The login page, the code exchange and token inspection."""

import os
import time
import zlib
from datetime import timedelta
from urllib.parse import urlencode

import requests
from flask import Blueprint, redirect, render_template, render_template_string, request
from flask.typing import ResponseReturnValue

from dev.fake_meta.graph import GraphError, Json
from dev.fake_meta.graph_routes import read_token
from dev.fake_meta.login_edges import find_login
from dev.fake_meta.state import PAGE_ID_PREFIX, build_page_token, build_user_token, state
from dev.settings import META_APP_ID, META_APP_SECRET
from vitrin.social_accounts.permissions import REQUESTED_PERMISSIONS

TOKEN_LIFETIME_SECONDS = int(timedelta(days=60).total_seconds())
SHORT_LIVED_PREFIX = "short-lived-"
RELAY_PAGE = "<script>opener.postMessage({{ url | tojson }}, {{ origin | tojson }})</script>"

blueprint = Blueprint("login", __name__, url_prefix="/v<version>")


@blueprint.get("/dialog/oauth")
def show_dialog(version: str) -> str:
    if request.args["client_id"] != META_APP_ID:
        raise GraphError(101, "Invalid app ID")
    return render_template("login.html", permissions=request.args["scope"].split(","))


@blueprint.post("/dialog/oauth")
def submit_dialog(version: str) -> ResponseReturnValue:
    if request.form["decision"] == "cancel":
        result = {"error": "access_denied", "error_reason": "user_denied"}
    else:
        result = {"code": issue_code()}
    query = urlencode(result | {"state": request.args["state"]})
    if "relay_origin" in request.args:
        return relay_to_opener(query)
    return redirect(f"{request.args['redirect_uri']}?{query}")


def relay_to_opener(query: str) -> str:
    """A desktop browser cannot open the app's scheme, so post that address to the preview."""
    callback_url = f"{os.environ['PUBLIC_URL']}/meta/callback?{query}"
    response = requests.get(callback_url, allow_redirects=False, timeout=10)
    return render_template_string(
        RELAY_PAGE, url=response.headers["Location"], origin=request.args["relay_origin"]
    )


def get_account_number(business_name: str) -> str:
    """A seeded business keeps its ids, so that reconnecting it offers the same accounts."""
    businesses = state.find_objects("business", business_name)
    if businesses:
        return str(businesses[-1].fields["account_number"])
    return f"{zlib.crc32(business_name.encode()):012d}"


def issue_code() -> str:
    business_name = request.form["business_name"]
    account_number = get_account_number(business_name)
    user_id = f"20{account_number}"
    token = build_user_token(user_id)
    for renewed_token in (token, build_page_token(PAGE_ID_PREFIX + account_number)):
        state.invalid_tokens.pop(renewed_token, None)
    fields = {
        "user_id": user_id,
        "business_name": business_name,
        "account_number": account_number,
        "page_count": int(request.form["page_count"]),
        "permissions": request.form.getlist("permission"),
        "redirect_uri": request.args["redirect_uri"],
        "expires_at": int(time.time()) + TOKEN_LIFETIME_SECONDS,
    }
    return state.add_object("login", token, fields).id


@blueprint.get("/oauth/access_token")
def exchange_token(version: str) -> Json:
    if (request.args["client_id"], request.args["client_secret"]) != (META_APP_ID, META_APP_SECRET):
        raise GraphError(1, "Error validating client secret.")
    if request.args.get("grant_type") == "fb_exchange_token":
        token = request.args["fb_exchange_token"].removeprefix(SHORT_LIVED_PREFIX)
        return {"access_token": token, "token_type": "bearer", "expires_in": TOKEN_LIFETIME_SECONDS}
    login = state.objects.get(request.args["code"])
    # Removing the redirect_uri makes the code single use.
    if login is None or login.fields.pop("redirect_uri", None) != request.args["redirect_uri"]:
        raise GraphError(100, "Invalid verification code format.", 36008)
    token = SHORT_LIVED_PREFIX + login.parent_id
    return {"access_token": token, "token_type": "bearer", "expires_in": 3600}


@blueprint.get("/debug_token")
def inspect_token(version: str) -> Json:
    if read_token() != f"{META_APP_ID}|{META_APP_SECRET}":
        raise GraphError(190, "Invalid OAuth access token signature.")
    token = request.args["input_token"]
    if token in state.invalid_tokens:
        error = {"code": 190, "subcode": state.invalid_tokens[token], "message": "Invalid token."}
        return {"data": {"is_valid": False, "error": error, "scopes": []}}
    login = find_login(token)
    fields = login.fields if login else {}
    return {
        "data": {
            "app_id": META_APP_ID,
            "is_valid": True,
            "user_id": fields.get("user_id"),
            "expires_at": fields.get("expires_at", 0),
            "scopes": fields.get("permissions", REQUESTED_PERMISSIONS),
        }
    }
