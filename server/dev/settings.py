"""Settings for development and tests. None of these values is secret."""

import os
from pathlib import Path
from typing import Any

from vitrin.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/vitrin_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
META_APP_ID = "100000000000001"
META_APP_SECRET = "development-meta-app-secret"


def build_dev_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": DATABASE_URL,
        "redis_url": REDIS_URL,
        "redis_prefix": "vitrin-dev",
        "public_url": "http://127.0.0.1:8000",
        "trusted_proxy_count": 0,
        "media_root": SERVER_DIRECTORY / "var",
        "secret_key": "development-secret-key-for-local-use-only",
        "token_encryption_key": "ZGV2ZWxvcG1lbnQtdG9rZW4tZW5jcnlwdGlvbi1rZXk=",
        "mail_server": "127.0.0.1",
        "mail_port": 8025,
        "mail_use_tls": False,
        "mail_sender": "Vitrin <vitrin@example.com>",
        "meta_app_id": META_APP_ID,
        "meta_app_secret": META_APP_SECRET,
        "meta_graph_url": "http://127.0.0.1:8001",
        "meta_login_url": "http://127.0.0.1:8001",
    }
    return Settings(**values | overrides)
