"""A real SMTP server on a loopback port, which keeps what it receives."""

import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from mascate.database import open_session
from mascate.mail.delivery import deliver_email, list_due_email_ids

ACCEPTED_REPLY = "250 OK"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.envelope_recipients = []
        self.recipient_reply = ACCEPTED_REPLY
        self.data_reply = ACCEPTED_REPLY

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.recipient_reply == ACCEPTED_REPLY:
            envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_reply == ACCEPTED_REPLY:
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
            self.envelope_recipients += envelope.rcpt_tos
        return self.data_reply

    def receive_messages(self):
        """Deliver the due e-mails as a worker would, and return every message so far."""
        with open_session() as session:
            email_ids = list_due_email_ids(session)
        for email_id in email_ids:
            deliver_email(email_id)
        return self.messages

    def receive_token(self):
        """Return the token of the link in the latest message."""
        return re.search(r"token=(\S+)", get_body(self.receive_messages()[-1], "plain"))[1]


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def mailbox(override_settings):
    mailbox = Mailbox()
    controller = Controller(
        mailbox, "127.0.0.1", find_free_port(), ready_timeout=60, enable_SMTPUTF8=False
    )
    controller.start()
    override_settings(smtp_port=controller.port)
    yield mailbox
    controller.stop()
