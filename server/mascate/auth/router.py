from fastapi import APIRouter, Request

from mascate.auth import service
from mascate.auth.rate_limits import limit_attempts, reset_attempts
from mascate.auth.schemas import AuthResponse, LoginRequest, RefreshTokenRequest, TokenPair
from mascate.dependencies import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def sign_in(body: LoginRequest, request: Request, session: DatabaseSession) -> AuthResponse:
    email = body.email.lower()
    limit_attempts(request, "login", email)
    user = service.verify_credentials(session, email, body.password)
    reset_attempts("login", email)
    return service.start_auth_session(session, user)


@router.post("/refresh")
def refresh_tokens(body: RefreshTokenRequest, session: DatabaseSession) -> TokenPair:
    return service.refresh_auth_session(session, body.refresh_token)


@router.post("/logout", status_code=204)
def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    service.end_auth_session(session, body.refresh_token)
