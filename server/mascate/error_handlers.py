"""Gives every failure the body `{code, message, params}`."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from mascate.errors import AppError, InvalidRequestError, RateLimitedError, UnavailableError
from mascate.schemas import ErrorResponse, describe_validation_errors

logger = structlog.get_logger()

HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}


def build_error_response(error: AppError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), params=error.params)
    response = JSONResponse(body.model_dump(mode="json"), error.status_code)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if isinstance(error, RateLimitedError) and "retryAfterSeconds" in error.params:
        response.headers["Retry-After"] = str(error.params["retryAfterSeconds"])
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_: Request, error: AppError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = describe_validation_errors(error.errors())
        return build_error_response(InvalidRequestError("Validation failed", {"fields": fields}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        body = ErrorResponse(code=code, message=error.detail, params={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(UnavailableError("The database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs it.
        body = ErrorResponse(code="internal_error", message="Unexpected error", params={})
        return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)
