import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.api import create_test_account, request_reset
from tests.support import find_unused_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def smtp_handler(monkeypatch):
    handler = RecordingHandler()
    controller = Controller(
        handler,
        hostname="127.0.0.1",
        port=find_unused_port(),
        server_hostname="localhost",
        authenticator=handler.record_login,
        auth_require_tls=False,
        enable_SMTPUTF8=False,
    )
    monkeypatch.setenv("SMTP_HOST", controller.hostname)
    monkeypatch.setenv("SMTP_PORT", str(controller.port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    controller.start()
    yield handler
    controller.stop()


def list_app_log_messages(caplog):
    return [record.getMessage() for record in caplog.records if record.name.startswith("app.")]


def test_reset_code_is_delivered_by_smtp(create_client, account, smtp_handler):
    client = create_client(mailer=None, smtp_sender="Hushcards <no-reply@example.com>")

    request_reset(client, account.email)

    [envelope] = smtp_handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.mail_from == "no-reply@example.com"
    assert envelope.rcpt_tos == [account.email]
    assert message["Subject"] == "Your Hushcards reset code"
    assert re.match(r"Your code is \d{6}\b", message.get_content())


def test_mailer_authenticates_with_the_configured_login(create_client, account, smtp_handler):
    client = create_client(mailer=None, smtp_username="user", smtp_password="secret")

    request_reset(client, account.email)

    assert smtp_handler.logins == [(b"user", b"secret")]


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
def test_mailer_does_not_fall_back_to_plaintext(
    create_client, account, smtp_handler, smtp_security
):
    client = create_client(mailer=None, smtp_security=smtp_security)

    request_reset(client, account.email).raise_for_status()

    assert smtp_handler.envelopes == []


def test_rejected_mail_is_logged_without_the_recipient(
    create_client, account, smtp_handler, caplog
):
    smtp_handler.reply = f"550 No mailbox for {account.email}"

    request_reset(create_client(mailer=None), account.email)

    assert list_app_log_messages(caplog) == ["Could not send a reset code: SMTPDataError"]


def test_unsupported_international_address_is_logged(create_client, smtp_handler, caplog):
    client = create_client(mailer=None)
    account = create_test_account(client, "élève@example.com")

    request_reset(client, account.email)

    assert list_app_log_messages(caplog) == ["Could not send a reset code: SMTPNotSupported"]
