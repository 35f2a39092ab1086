from typing import Annotated

from pydantic import Field

from mascate.companies.schemas import CompanyRecord
from mascate.schemas import Schema, SingleLineText, Text
from mascate.users.schemas import UserRecord

Secret = Annotated[Text, Field(max_length=1024)]


class LoginRequest(Schema):
    email: Annotated[SingleLineText, Field(max_length=254)]
    password: Secret


class RefreshTokenRequest(Schema):
    refresh_token: Secret


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class AuthResponse(TokenPair):
    user: UserRecord
    company: CompanyRecord
