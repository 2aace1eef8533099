"""Error response models and handlers. No response or log line contains request input."""

import errno
import logging
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exception_handlers import http_exception_handler
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import DiskFull
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.schemas import ApiModel

logger = logging.getLogger(__name__)

# Pydantic's messages for these error types quote part of the input.
INPUT_QUOTING_ERROR_TYPES = {"uuid_parsing", "value_error"}


class ErrorResponse(ApiModel):
    detail: str


class FieldError(ApiModel):
    loc: list[str | int]
    msg: str
    type: str


class ValidationErrorResponse(ApiModel):
    detail: list[FieldError]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for status_codes."""
    return {
        status_code: {"model": ValidationErrorResponse if status_code == 422 else ErrorResponse}
        for status_code in status_codes
    }


def describe_body_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Like describe_errors, with the errors that any request body can cause."""
    responses = describe_errors(400, 413, 422, *status_codes)
    # FastAPI rejects an oversized Content-Length in plain text.
    responses[413]["content"] = {"text/plain": {"schema": {"type": "string"}}}
    return responses


def is_disk_full(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


def build_disk_full_response() -> JSONResponse:
    logger.error("A write failed because the disk is full")
    return JSONResponse({"detail": "The server's disk is full"}, status_code=507)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = [
        {
            "loc": item["loc"],
            "msg": "Invalid value" if item["type"] in INPUT_QUOTING_ERROR_TYPES else item["msg"],
            "type": item["type"],
        }
        for item in error.errors()
    ]
    return JSONResponse({"detail": field_errors}, status_code=422)


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    if isinstance(error.__cause__, DiskFull):
        return build_disk_full_response()
    logger.error("The database is unavailable: %s", error.__cause__ or error)
    return JSONResponse({"detail": "The database is unavailable"}, status_code=503)


async def handle_os_error(_: Request, error: OSError) -> JSONResponse:
    if is_disk_full(error):
        return build_disk_full_response()
    raise error


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    # FastAPI spools a large upload to a temporary file and reports a failed write as a 400.
    if is_disk_full(error.__cause__):
        return build_disk_full_response()
    return await http_exception_handler(request, error)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(OperationalError)(handle_database_error)
    app.exception_handler(PoolTimeoutError)(handle_database_error)
    app.exception_handler(OSError)(handle_os_error)
