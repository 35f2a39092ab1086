from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from mascate.auth.models import AccountLink
from mascate.companies.models import Language
from mascate.models import get_current_time
from tests.factories import PASSWORD, create_company, create_user, update_record
from tests.smtp_server import get_body


def invite_seller(manager_client, email="bia@example.com"):
    body = {"name": "Bia Lima", "email": email, "maxDiscountPct": "5", "allowedPriceTableIds": []}
    return manager_client.post("/sellers", json=body)


def accept_invitation(client, token, password=PASSWORD):
    return client.post("/auth/invite/accept", json={"token": token, "password": password})


@pytest.fixture
def invited_seller(manager_client):
    return invite_seller(manager_client).json()


@pytest.fixture
def token(invited_seller, mailbox):
    return mailbox.receive_token()


def test_invitation_email_links_to_public_page(token, mailbox):
    [message] = mailbox.messages

    assert message["Subject"] == "Aurora Foods invited you to Mascate"
    assert message["From"] == "Aurora Foods <orders@mascate.example.com>"
    assert f'href="https://mascate.example.com/invite?token={token}"' in get_body(message, "html")


def test_invitation_email_uses_company_language(company, manager_client, mailbox):
    update_record(company, language=Language.PORTUGUESE)
    invite_seller(manager_client)

    [message] = mailbox.receive_messages()

    assert "vale por 1 semana" in get_body(message, "plain")


def test_token_is_not_stored_in_clear_text(token, session):
    assert token not in session.scalars(select(AccountLink.token_hash)).one()


def test_check_names_invited_user_and_company(client, token):
    assert client.post("/auth/invite/check", json={"token": token}).json() == {
        "name": "Bia Lima",
        "email": "bia@example.com",
        "companyName": "Aurora Foods",
        "primaryColor": "#007AFF",
    }


def test_accepting_signs_seller_in(client, token):
    body = accept_invitation(client, token).json()

    assert (body["user"]["role"], body["company"]["name"]) == ("seller", "Aurora Foods")


def test_accepting_sets_password(client, token):
    accept_invitation(client, token)

    response = client.post("/auth/login", json={"email": "bia@example.com", "password": PASSWORD})

    assert response.status_code == 200


def test_short_password_does_not_use_link_up(client, token):
    assert accept_invitation(client, token, "short").status_code == 422
    assert accept_invitation(client, token).status_code == 200


def test_unknown_token_is_invalid(client):
    assert accept_invitation(client, "unknown").json()["code"] == "invitation_invalid"


def test_concurrent_requests_use_link_once(client, token):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: accept_invitation(client, token), range(4))

    codes = sorted(response.json().get("code", "accepted") for response in responses)
    assert codes == ["accepted", "invitation_used", "invitation_used", "invitation_used"]


def test_expired_link_is_refused(client, token, session):
    update_record(session.scalars(select(AccountLink)).one(), expires_at=get_current_time())

    assert accept_invitation(client, token).json()["code"] == "invitation_expired"


def test_revoked_link_is_refused(client, manager_client, invited_seller, token):
    manager_client.delete(f"/sellers/{invited_seller['id']}")

    assert accept_invitation(client, token).json()["code"] == "invitation_revoked"


def test_revoking_drops_unsent_email(manager_client, invited_seller, mailbox):
    manager_client.delete(f"/sellers/{invited_seller['id']}")

    assert mailbox.receive_messages() == []


def test_resending_replaces_link(client, manager_client, token, mailbox):
    invite_seller(manager_client)

    assert accept_invitation(client, token).json()["code"] == "invitation_revoked"
    assert accept_invitation(client, mailbox.receive_token()).status_code == 200


def test_invitation_token_cannot_reset_password(client, token):
    response = client.post("/auth/password/reset", json={"token": token, "password": PASSWORD})

    assert response.json()["code"] == "password_reset_invalid"


def test_inviting_does_not_reveal_account_in_other_company(manager_client):
    create_user(create_company(), email="bia@example.com")

    assert invite_seller(manager_client).json()["status"] == "invited"


def test_address_with_account_in_other_company_cannot_accept(client, token):
    create_user(create_company(), email="bia@example.com")

    assert accept_invitation(client, token).json()["code"] == "email_in_use"


def test_seller_removed_from_other_company_can_accept(client, token):
    create_user(create_company(), email="bia@example.com", active=False)

    assert accept_invitation(client, token).status_code == 200


def test_removed_seller_rejoins_under_same_id(client, company, manager_client, mailbox):
    removed_seller = create_user(company, email="bia@example.com", active=False)
    invite_seller(manager_client)

    body = accept_invitation(client, mailbox.receive_token()).json()

    assert body["user"]["id"] == str(removed_seller.id)


def test_new_invitation_does_not_restore_old_password(client, company, manager_client):
    create_user(company, email="bia@example.com", active=False)
    invite_seller(manager_client)

    response = client.post("/auth/login", json={"email": "bia@example.com", "password": PASSWORD})

    assert response.status_code == 401


def test_accepting_is_rate_limited_per_address(client, override_settings):
    override_settings(rate_limit_per_address="2/hour")

    statuses = [accept_invitation(client, f"token-{index}").status_code for index in range(3)]

    assert statuses == [400, 400, 429]


def test_page_opens_app_without_using_link_up(client, token):
    page = client.get("/invite", params={"token": token})

    assert f'href="mascate://invite?token={token}"' in page.text
    assert accept_invitation(client, token).status_code == 200


def test_page_does_not_leak_its_address(client, token):
    headers = client.get("/invite", params={"token": token}).headers

    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


def test_page_explains_used_link_in_browser_language(client, token):
    accept_invitation(client, token)

    page = client.get("/invite", params={"token": token}, headers={"Accept-Language": "fr, pt-PT"})

    assert "Este convite já foi usado" in page.text
    assert "mascate://" not in page.text


def test_page_does_not_echo_unknown_token(client):
    page = client.get("/invite", params={"token": "<script>"})

    assert "This invitation link is not valid" in page.text
    assert "script" not in page.text
