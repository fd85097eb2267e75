from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel


class ReceivedMail(BaseModel):
    recipient: str
    subject: str
    body: str


class MailSink:
    """An aiosmtpd handler that keeps messages in memory."""

    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages.append(
                ReceivedMail(recipient=recipient, subject=message["Subject"], body=message.get_content())
            )
        return "250 OK"
