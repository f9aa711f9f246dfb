"""An SMTP handler that keeps messages in memory instead of delivering them."""

from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str


class MailSink:
    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.store_mail(
            ReceivedMail(envelope.rcpt_tos[0], message["Subject"], message.get_content())
        )
        return "250 OK"

    def store_mail(self, mail: ReceivedMail) -> None:
        self.messages.append(mail)
