import smtplib
import ssl

import structlog
from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from vitrin.core.errors import ServiceUnavailableError
from vitrin.core.settings import Settings, get_settings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Flask-Mail's connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    # A line break in a user-entered name must not start a new header.
    message = Message(" ".join(subject.split()), recipients=[recipient], body=body)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        logger.error("mail_delivery_failed", error_type=type(error).__name__)
        raise ServiceUnavailableError("mail_unavailable") from error
