from typing import Annotated

import structlog
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mascate.auth.access_tokens import AccessClaims, decode_access_token
from mascate.auth.errors import InvalidTokenError
from mascate.auth.models import AuthSession
from mascate.auth.service import get_active_auth_session
from mascate.dependencies import DatabaseSession
from mascate.errors import ForbiddenError
from mascate.users.models import Role, User

# The dependencies that do no I/O are async, which saves each a thread pool call.


async def get_access_claims(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> AccessClaims:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return decode_access_token(credentials.credentials)


def get_current_auth_session(
    claims: Annotated[AccessClaims, Depends(get_access_claims)], session: DatabaseSession
) -> AuthSession:
    return get_active_auth_session(session, claims)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    user = auth_session.user
    structlog.contextvars.bind_contextvars(user_id=str(user.id), company_id=str(user.company_id))
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_manager(user: CurrentUser) -> User:
    if user.role != Role.MANAGER:
        raise ForbiddenError(f"The role must be manager, got {user.role}")
    return user


CurrentManager = Annotated[User, Depends(get_current_manager)]
