import pytest
from sqlalchemy import select

from mascate.auth.models import AccountLink
from mascate.models import get_current_time
from tests.factories import PASSWORD, create_user, update_record

NEW_PASSWORD = "a new passphrase"


def request_reset(client, email, language="en"):
    headers = {"Accept-Language": language}
    return client.post("/auth/password/forgot", json={"email": email}, headers=headers)


def reset_password(client, token):
    return client.post("/auth/password/reset", json={"token": token, "password": NEW_PASSWORD})


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password/change", json=body)


def sign_in(client, user, password):
    return client.post("/auth/login", json={"email": user.email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


@pytest.fixture
def token(client, seller, mailbox):
    request_reset(client, seller.email)
    return mailbox.receive_token()


def test_reset_request_ignores_case_and_surrounding_spaces(client, company, mailbox):
    create_user(company, email="ana@example.com")

    request_reset(client, " Ana@Example.COM ")

    assert [message["To"] for message in mailbox.receive_messages()] == ["ana@example.com"]


def test_reset_email_uses_app_language(client, seller, mailbox):
    request_reset(client, seller.email, "pt-BR")

    assert mailbox.receive_messages()[0]["Subject"] == "Redefina sua senha do Mascate"


@pytest.mark.parametrize(
    "values",
    [{"email": "other@example.com"}, {"active": False}, {"password_hash": None}],
    ids=["unknown address", "removed user", "invitation not accepted"],
)
def test_reset_request_without_account_succeeds_and_sends_nothing(client, company, mailbox, values):
    create_user(company, **{"email": "ana@example.com"} | values)

    response = request_reset(client, "ana@example.com")

    assert (response.status_code, mailbox.receive_messages()) == (204, [])


def test_reset_request_is_rate_limited_per_account(client, override_settings):
    override_settings(rate_limit_per_account="2/hour")

    statuses = [request_reset(client, "ana@example.com").status_code for _ in range(3)]

    assert statuses == [204, 204, 429]


def test_reset_page_opens_app(client, token):
    page = client.get("/reset-password", params={"token": token})

    assert f'href="mascate://reset-password?token={token}"' in page.text


def test_reset_check_names_account(client, seller, token):
    response = client.post("/auth/password/reset/check", json={"token": token})

    assert response.json()["email"] == seller.email


def test_reset_replaces_password(client, seller, token):
    reset_password(client, token)

    assert sign_in(client, seller, PASSWORD).status_code == 401
    assert sign_in(client, seller, NEW_PASSWORD).status_code == 200


def test_reset_expires_earlier_sessions_without_reporting_removal(client, seller, token):
    earlier_tokens = sign_in(client, seller, PASSWORD).json()

    new_tokens = reset_password(client, token).json()

    assert refresh_tokens(client, earlier_tokens).json()["code"] == "session_expired"
    assert refresh_tokens(client, new_tokens).status_code == 200


def test_reset_link_works_once(client, token):
    reset_password(client, token)

    assert reset_password(client, token).json()["code"] == "password_reset_used"


def test_reset_link_expires(client, token, session):
    update_record(session.scalars(select(AccountLink)).one(), expires_at=get_current_time())

    assert reset_password(client, token).json()["code"] == "password_reset_expired"


def test_reset_revokes_other_reset_links(client, seller, token, mailbox):
    request_reset(client, seller.email)
    second_token = mailbox.receive_token()

    reset_password(client, token)

    assert reset_password(client, second_token).json()["code"] == "password_reset_revoked"


def test_removed_seller_cannot_reset_password(client, seller, token):
    update_record(seller, active=False)

    assert reset_password(client, token).json()["code"] == "password_reset_revoked"


def test_change_replaces_password(client, seller, seller_client):
    change_password(seller_client)

    assert sign_in(client, seller, NEW_PASSWORD).status_code == 200


def test_change_requires_current_password(seller_client):
    response = change_password(seller_client, "incorrect")

    assert (response.status_code, response.json()["code"]) == (400, "password_incorrect")


def test_change_signs_out_only_other_phones(client, seller, seller_client):
    other_tokens = sign_in(client, seller, PASSWORD).json()

    change_password(seller_client)

    assert refresh_tokens(client, other_tokens).json()["code"] == "session_expired"
    assert change_password(seller_client, NEW_PASSWORD).status_code == 204


def test_change_revokes_reset_link(client, seller_client, token):
    change_password(seller_client)

    assert reset_password(client, token).json()["code"] == "password_reset_revoked"
