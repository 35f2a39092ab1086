from typing import Annotated

from pydantic import Field

from mascate.companies.schemas import CompanyRecord
from mascate.schemas import Email, Schema, SingleLineText, Text
from mascate.users.schemas import UserRecord

Secret = Annotated[Text, Field(max_length=1024)]
NewPassword = Annotated[Text, Field(min_length=8, max_length=128)]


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


class LinkRequest(Schema):
    token: Secret


class LinkOwner(Schema):
    name: str
    email: str
    company_name: str
    primary_color: str


class SetPasswordRequest(LinkRequest):
    password: NewPassword


class ForgotPasswordRequest(Schema):
    email: Email


class ChangePasswordRequest(Schema):
    current_password: Secret
    new_password: NewPassword
