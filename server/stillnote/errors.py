"""Every error leaves the API as `{code, message, details?}`, and never repeats the input."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

MAX_REPORTED_FIELD_COUNT = 20
CODES_BY_HTTP_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}

logger = structlog.get_logger()


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details

    def to_response(self) -> JSONResponse:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.details is not None:
            body["details"] = jsonable_encoder(self.details)
        return JSONResponse(body, self.status_code, headers={"Cache-Control": "no-store"})


class NotFoundError(ApiError):
    """Also the answer for a row of another practice."""

    def __init__(self, entity: str) -> None:
        super().__init__(404, "not_found", f"The {entity} does not exist.")


class InvalidRequestError(ApiError):
    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(422, "invalid_request", message, details)


def escape_surrogates(text: str) -> str:
    return text.encode(errors="backslashreplace").decode()


def convert_validation_error(error: RequestValidationError) -> ApiError:
    fields = [
        {
            "path": escape_surrogates(".".join(map(str, problem["loc"]))),
            "message": escape_surrogates(problem["msg"].removeprefix("Value error, ")),
        }
        for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    ]
    return InvalidRequestError(f"{fields[0]['path']}: {fields[0]['message']}", {"fields": fields})


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return convert_validation_error(error).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, "invalid_request")
        message = error.detail or HTTPStatus(error.status_code).phrase
        response = ApiError(error.status_code, code, message).to_response()
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", cause=type(error.__cause__ or error).__name__)
        message = "The database is unavailable. Retry the request."
        return ApiError(503, "database_unavailable", message).to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "The server failed unexpectedly.").to_response()
