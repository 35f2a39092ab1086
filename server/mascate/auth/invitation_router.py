from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from mascate.auth import invitations
from mascate.auth.link_pages import render_link_page
from mascate.auth.links import get_link_owner
from mascate.auth.models import LinkPurpose
from mascate.auth.rate_limits import limit_attempts
from mascate.auth.schemas import AuthResponse, LinkOwner, LinkRequest, SetPasswordRequest
from mascate.auth.service import start_auth_session
from mascate.dependencies import DatabaseSession
from mascate.mail.dependencies import AcceptLanguage

router = APIRouter(tags=["invitations"])


@router.get("/invite", response_class=HTMLResponse, include_in_schema=False)
def get_invitation_page(
    session: DatabaseSession, accept_language: AcceptLanguage, token: str = ""
) -> HTMLResponse:
    return render_link_page(session, LinkPurpose.INVITATION, token, accept_language)


@router.post("/auth/invite/check")
def check_invitation(body: LinkRequest, request: Request, session: DatabaseSession) -> LinkOwner:
    limit_attempts(request, "check-link", body.token)
    return get_link_owner(session, LinkPurpose.INVITATION, body.token)


@router.post("/auth/invite/accept")
def accept_invitation(
    body: SetPasswordRequest, request: Request, session: DatabaseSession
) -> AuthResponse:
    limit_attempts(request, "use-link", body.token)
    user = invitations.accept_invitation(session, body.token, body.password)
    return start_auth_session(session, user)
