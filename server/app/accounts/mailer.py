from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from app.config import Config


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, config: Config) -> None:
        self._config = config

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        config = self._config
        message = EmailMessage()
        message["From"] = config.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=config.smtp_host,
                port=config.smtp_port,
                username=config.smtp_username,
                password=config.smtp_password.get_secret_value() if config.smtp_password else None,
                use_tls=config.smtp_security == "tls",
                start_tls=config.smtp_security == "starttls",
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The original message can contain the recipient's address.
            raise MailDeliveryError(type(error).__name__) from None


def create_mailer(config: Config) -> Mailer | None:
    return SmtpMailer(config) if config.smtp_host else None
