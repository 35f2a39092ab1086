from mascate.errors import AppError


class InvalidCredentialsError(AppError):
    status_code = 401
    code = "invalid_credentials"


class InvalidTokenError(AppError):
    status_code = 401
    code = "invalid_token"


class AccountRemovedError(AppError):
    """The only answer that makes a phone wipe its data."""

    status_code = 403
    code = "account_removed"


class SessionExpiredError(AppError):
    code = "session_expired"
