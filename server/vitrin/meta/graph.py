"""HTTP transport for the Graph API. Commit before a call, so that it holds no connection."""

import hmac
import json
from collections.abc import Iterator, Mapping
from datetime import timedelta
from functools import cache
from http.cookiejar import DefaultCookiePolicy
from typing import Any
from urllib.parse import urljoin

import requests
from requests.adapters import HTTPAdapter

from vitrin.core.settings import get_settings
from vitrin.meta.errors import MetaError, MetaErrorKind, parse_error
from vitrin.meta.usage import calculate_backoff_seconds

Json = dict[str, Any]

CONNECTION_POOL_SIZE = 128

http_session = requests.Session()
# All dealers share this session, so it must keep no cookies.
http_session.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
http_session.mount("https://", HTTPAdapter(pool_maxsize=CONNECTION_POOL_SIZE))
http_session.mount("http://", HTTPAdapter(pool_maxsize=CONNECTION_POOL_SIZE))
# requests would scan the environment on every call. See get_environment_options.
http_session.trust_env = False


@cache
def get_environment_options(origin: str) -> Mapping[str, Any]:
    """The proxy and certificate options that environment variables set for `origin`."""
    return requests.Session().merge_environment_settings(origin, {}, None, None, None)


def get_meta_timeout() -> timedelta:
    return timedelta(seconds=get_settings().meta_timeout_seconds)


def encode_parameters(parameters: Mapping[str, object]) -> dict[str, str]:
    """Meta takes nested values and booleans as JSON strings. None values are omitted."""
    return {
        name: value if isinstance(value, str) else json.dumps(value)
        for name, value in parameters.items()
        if value is not None
    }


class GraphClient:
    def __init__(self, access_token: str | None) -> None:
        self.access_token = access_token
        self.settings = get_settings()
        # Set when the last response reported usage near a rate limit.
        self.backoff_seconds: int | None = None

    def get(self, path: str, **parameters: object) -> Json:
        result: Json = self.call("GET", path, parameters)
        return result

    def post(self, path: str, **parameters: object) -> Json:
        result: Json = self.call("POST", path, parameters)
        return result

    def iterate_edge(self, path: str, **parameters: object) -> Iterator[Json]:
        """Yield the entries of all pages. A page can be empty and still have a successor."""
        while True:
            page = self.get(path, **parameters)
            yield from page["data"]
            if "next" not in page.get("paging", {}):
                return
            parameters["after"] = page["paging"]["cursors"]["after"]

    def call(
        self,
        method: str,
        path: str,
        parameters: Mapping[str, object],
        headers: Mapping[str, str] | None = None,
        files: Mapping[str, bytes] | None = None,
    ) -> Any:
        fields = encode_parameters(parameters)
        request_headers = dict(headers or {})
        if self.access_token is not None:
            request_headers["Authorization"] = f"Bearer {self.access_token}"
            app_secret = self.settings.meta_app_secret.get_secret_value().encode()
            proof = hmac.new(app_secret, self.access_token.encode(), "sha256")
            fields["appsecret_proof"] = proof.hexdigest()
        url = f"{self.settings.meta_graph_url}/{self.settings.meta_api_version}/{path}"
        if method == "POST":
            return self.send(method, url, request_headers, data=fields, files=files)
        return self.send(method, url, request_headers, params=fields)

    def send(self, method: str, url: str, headers: Mapping[str, str], **options: Any) -> Any:
        options |= get_environment_options(urljoin(url, "/"))
        try:
            response = http_session.request(
                method, url, headers=headers, timeout=self.settings.meta_timeout_seconds, **options
            )
            body = response.json()
        except requests.RequestException as error:
            # The original exception quotes the URL, which can contain a secret.
            message = f"No valid response from Meta ({type(error).__name__})"
            raise MetaError(MetaErrorKind.UNCERTAIN, message) from None
        self.backoff_seconds = calculate_backoff_seconds(response.headers)
        if not response.ok:
            details = body.get("error", {})
            # Meta quotes a token that it cannot read, and the message is logged and stored.
            if self.access_token and details.get("message"):
                details["message"] = details["message"].replace(self.access_token, "[redacted]")
            refusal = parse_error(details, response.status_code, self.backoff_seconds)
            refusal.access_token = self.access_token
            raise refusal
        return body
