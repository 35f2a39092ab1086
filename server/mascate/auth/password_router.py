from fastapi import APIRouter, BackgroundTasks, Request
from fastapi.responses import HTMLResponse

from mascate.auth import passwords
from mascate.auth.dependencies import CurrentAuthSession
from mascate.auth.link_pages import render_link_page
from mascate.auth.links import get_link_owner
from mascate.auth.models import LinkPurpose
from mascate.auth.rate_limits import limit_attempts, reset_attempts
from mascate.auth.schemas import (
    AuthResponse,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LinkOwner,
    LinkRequest,
    SetPasswordRequest,
)
from mascate.auth.service import start_auth_session
from mascate.dependencies import DatabaseSession
from mascate.mail.dependencies import AcceptLanguage

router = APIRouter(tags=["passwords"])


@router.get("/reset-password", response_class=HTMLResponse, include_in_schema=False)
def get_password_reset_page(
    session: DatabaseSession, accept_language: AcceptLanguage, token: str = ""
) -> HTMLResponse:
    return render_link_page(session, LinkPurpose.PASSWORD_RESET, token, accept_language)


@router.post("/auth/password/forgot", status_code=204)
def request_password_reset(
    body: ForgotPasswordRequest,
    request: Request,
    accept_language: AcceptLanguage,
    background_tasks: BackgroundTasks,
) -> None:
    """Answers the same whether or not the address has an account."""
    limit_attempts(request, "forgot-password", body.email)
    background_tasks.add_task(passwords.send_password_reset, body.email, accept_language)


@router.post("/auth/password/reset/check")
def check_password_reset(
    body: LinkRequest, request: Request, session: DatabaseSession
) -> LinkOwner:
    limit_attempts(request, "check-link", body.token)
    return get_link_owner(session, LinkPurpose.PASSWORD_RESET, body.token)


@router.post("/auth/password/reset")
def reset_password(
    body: SetPasswordRequest, request: Request, session: DatabaseSession
) -> AuthResponse:
    limit_attempts(request, "use-link", body.token)
    user = passwords.reset_password(session, body.token, body.password)
    reset_attempts("login", user.email)
    return start_auth_session(session, user)


@router.post("/auth/password/change", status_code=204)
def change_password(
    body: ChangePasswordRequest,
    request: Request,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
) -> None:
    limit_attempts(request, "change-password", str(auth_session.user_id))
    passwords.change_password(session, auth_session, body.current_password, body.new_password)
