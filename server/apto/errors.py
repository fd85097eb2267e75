"""The API's error codes, and the handlers that turn exceptions into responses."""

import logging
from enum import StrEnum

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    WRONG_CODE = "wrong_code"
    EXPIRED_CODE = "expired_code"
    INVALID_PROOF = "invalid_proof"
    INVALID_TOKEN = "invalid_token"
    QUOTA_EXCEEDED = "quota_exceeded"
    PREMIUM_REQUIRED = "premium_required"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    MODEL_UNAVAILABLE = "model_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_CODES = {
    ErrorCode.WRONG_CODE: 400,
    ErrorCode.EXPIRED_CODE: 400,
    ErrorCode.INVALID_PROOF: 400,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.QUOTA_EXCEEDED: 402,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CONFLICT: 409,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.MODEL_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), STATUS_CODES[code])


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, str(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        return build_error_response(ErrorCode.INVALID_REQUEST, f"{first_error['loc']!a}: {first_error['msg']}")

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(RedisError)
    @app.exception_handler(BrokerError)
    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("MySQL or Redis request failed: %r", error)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "MySQL or Redis is unavailable")
