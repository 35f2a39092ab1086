"""Failures of an ERP call, classified by what the caller should do next."""

from enum import StrEnum


class FailureCode(StrEnum):
    """Why an import or a submission failed. The app translates these for the manager."""

    UNAVAILABLE = "erp_unavailable"
    TIMEOUT = "erp_timeout"
    BAD_CREDENTIALS = "erp_bad_credentials"
    INVALID_RESPONSE = "erp_invalid_response"
    SETUP_INCOMPLETE = "erp_setup_incomplete"
    FEED_EMPTY = "erp_feed_empty"
    FEED_TRUNCATED = "erp_feed_truncated"
    FEED_ENDLESS = "erp_feed_endless"
    INTERNAL = "erp_internal_error"


class ErpError(Exception):
    """The call did not complete. Nothing is decided, so it can be repeated."""

    def __init__(self, code: FailureCode, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds


class ErpRejectionError(Exception):
    """The ERP refused a submission and stored nothing. The message is shown to the seller."""


class ErpConflictError(ErpRejectionError):
    """The customer changed in the ERP after the version that the edit started from."""
