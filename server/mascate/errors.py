from dataclasses import dataclass, field
from typing import Any, ClassVar


class AppError(Exception):
    """An expected failure. The app translates `code` and `params`; the message is for logs."""

    status_code: ClassVar[int] = 400
    code: str = "invalid_request"

    def __init__(self, message: str, params: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.params = params or {}


class InvalidRequestError(AppError):
    status_code = 422


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "payload_too_large"


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(AppError):
    status_code = 503
    code = "unavailable"


class RuleViolationError(AppError):
    """A business rule, named by `code`, refused the request."""

    status_code = 422

    def __init__(self, code: str, params: dict[str, Any] | None = None) -> None:
        super().__init__(f"Rule {code} refused the request", params)
        self.code = code


@dataclass(frozen=True)
class Violation:
    """The business rule that rejects an order or a customer. It is stored, not raised."""

    code: str
    params: dict[str, Any] = field(default_factory=dict)


INVALID_PAYLOAD = Violation("invalid_payload")
