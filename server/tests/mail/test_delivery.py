import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from mascate.companies.models import Language
from mascate.database import open_session
from mascate.mail import smtp, tasks
from mascate.mail.delivery import claim_email, deliver_email, list_due_email_ids
from mascate.mail.models import EmailKind, OutgoingEmail
from mascate.mail.service import queue_account_email
from mascate.models import get_current_time
from tests.factories import update_record
from tests.smtp_server import ACCEPTED_REPLY, find_free_port


def load_email():
    with open_session() as session:
        return session.scalars(select(OutgoingEmail)).one()


def make_due(email):
    update_record(email, next_attempt_at=get_current_time())


@pytest.fixture
def email(seller):
    with open_session() as session:
        queue_account_email(session, seller, EmailKind.PASSWORD_RESET, Language.ENGLISH)
    return load_email()


def test_queueing_enqueues_task(email, enqueued_tasks):
    assert enqueued_tasks == [("mascate.mail.tasks.send_email", (str(email.id),))]


def test_sweep_recovers_lost_task(email, enqueued_tasks):
    enqueued_tasks.clear()

    tasks.enqueue_due_emails()

    assert enqueued_tasks == [("mascate.mail.tasks.send_email", (str(email.id),))]


def test_duplicate_tasks_send_one_message(email, mailbox):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(deliver_email, [email.id] * 4))

    assert (len(mailbox.messages), load_email().status) == (1, "sent")


def test_email_of_dead_worker_is_sent_once_its_claim_expires(email, mailbox):
    claim_email(email.id)
    assert mailbox.receive_messages() == []

    make_due(email)

    assert len(mailbox.receive_messages()) == 1


def test_unreachable_server_keeps_email_queued(email, override_settings):
    override_settings(smtp_port=find_free_port())

    deliver_email(email.id)

    assert load_email().status == "queued"


def test_server_without_required_starttls_receives_nothing(email, mailbox, override_settings):
    override_settings(smtp_security="starttls")

    deliver_email(email.id)

    assert (mailbox.messages, load_email().status) == ([], "queued")


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
def test_temporary_refusal_is_retried(email, mailbox, reply_name):
    setattr(mailbox, reply_name, "451 Try again later")
    deliver_email(email.id)
    setattr(mailbox, reply_name, ACCEPTED_REPLY)

    make_due(email)

    assert len(mailbox.receive_messages()) == 1


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 30), (2, 120), (20, 3600)])
def test_retry_delay_doubles_up_to_one_hour(email, mailbox, attempt_count, expected_seconds):
    mailbox.data_reply = "451 Try again later"
    update_record(email, attempt_count=attempt_count)
    start_time = get_current_time()

    deliver_email(email.id)

    failure_time = load_email().next_attempt_at - timedelta(seconds=expected_seconds)
    assert start_time <= failure_time <= get_current_time()


@pytest.mark.parametrize(
    ("reply_name", "expected_code"),
    [("recipient_reply", "recipient_refused"), ("data_reply", "message_refused")],
)
def test_permanent_refusal_fails_email(email, mailbox, reply_name, expected_code):
    setattr(mailbox, reply_name, "550 Refused")

    deliver_email(email.id)

    assert (load_email().status, load_email().failure_code) == ("failed", expected_code)


def test_non_ascii_address_fails_on_server_without_smtputf8(email, mailbox):
    update_record(email, recipient="joão@example.com")

    deliver_email(email.id)

    assert load_email().failure_code == "recipient_refused"


def test_email_fails_after_last_attempt(email, mailbox):
    update_record(email, attempt_count=30)

    deliver_email(email.id)

    assert (mailbox.messages, load_email().failure_code) == ([], "attempts_exhausted")


def test_missing_logo_file_does_not_stop_email(company, email, mailbox):
    update_record(company, logo_key="missing.png")

    assert len(mailbox.receive_messages()) == 1


def test_silent_server_does_not_occupy_a_worker_for_each_email(
    seller, email, override_settings, monkeypatch, session
):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.2)
    queue_account_email(session, seller, EmailKind.PASSWORD_RESET, Language.ENGLISH)
    session.commit()

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        override_settings(smtp_port=silent_server.getsockname()[1])
        deliver_email(email.id)

    assert list_due_email_ids(session) == []
