from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    # Separates the queues, socket channel and rate limits of deployments that share one Redis.
    redis_prefix: str = "vitrin"
    # HTTPS origin of this API. Meta downloads media from it and redirects logins to it.
    public_url: str
    trusted_proxy_count: int = 1
    media_root: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    secret_key: SecretStr = Field(min_length=32)
    token_encryption_key: SecretStr

    sign_in_account_rate_limit: str = "5 per 10 minutes"
    sign_in_address_rate_limit: str = "60 per 10 minutes"

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    meta_app_id: str
    meta_app_secret: SecretStr
    meta_api_version: str = "v27.0"
    meta_graph_url: str = "https://graph.facebook.com"
    meta_login_url: str = "https://www.facebook.com"
    meta_timeout_seconds: float = 30

    app_scheme: str = "vitrin"
    # Passkeys belong to the host of PUBLIC_URL unless this names another origin.
    passkey_origin: str | None = None
    ios_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: list[str] = []

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        url = make_url(value).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
