from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from mascate.auth.models import AuthSession
from mascate.auth.service import revoke_auth_sessions
from mascate.models import get_current_time
from tests.factories import PASSWORD, update_record


@pytest.fixture
def tokens(client, seller):
    return client.post("/auth/login", json={"email": seller.email, "password": PASSWORD}).json()


def refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_status(client, access_token):
    return client.get("/sync/status", headers={"Authorization": f"Bearer {access_token}"})


def get_error(response):
    return response.status_code, response.json()["code"]


def test_refresh_returns_working_access_token(client, tokens):
    access_token = refresh(client, tokens).json()["accessToken"]

    assert get_status(client, access_token).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(client, tokens):
    refresh(client, tokens)

    assert refresh(client, tokens).status_code == 200


def test_refresh_extends_session(client, tokens, session):
    session.execute(update(AuthSession).values(expires_at=get_current_time() + timedelta(days=1)))
    session.commit()

    refresh(client, tokens)

    assert session.scalar(select(AuthSession.expires_at)) > get_current_time() + timedelta(days=89)


def test_refresh_reports_revoked_session_as_expired(client, tokens, seller, session):
    revoke_auth_sessions(session, seller)
    session.commit()

    assert get_error(refresh(client, tokens)) == (400, "session_expired")


def test_refresh_reports_unknown_token_as_expired(client):
    assert get_error(refresh(client, {"refreshToken": "unknown"})) == (400, "session_expired")


def test_refresh_reports_removal_before_expiry(client, tokens, seller, session):
    update_record(seller, active=False)
    revoke_auth_sessions(session, seller)
    session.commit()

    assert get_error(refresh(client, tokens)) == (403, "account_removed")


def test_removed_user_cannot_use_unexpired_access_token(client, tokens, seller):
    update_record(seller, active=False)

    assert get_error(get_status(client, tokens["accessToken"])) == (401, "invalid_token")


def test_sign_out_invalidates_both_tokens(client, tokens):
    client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(get_status(client, tokens["accessToken"])) == (401, "invalid_token")
    assert get_error(refresh(client, tokens)) == (400, "session_expired")


def test_expired_access_token_is_refused(client, tokens, override_settings):
    override_settings(access_token_lifetime_seconds=-1)
    access_token = refresh(client, tokens).json()["accessToken"]

    assert get_error(get_status(client, access_token)) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    access_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_error(get_status(client, access_token)) == (401, "invalid_token")
