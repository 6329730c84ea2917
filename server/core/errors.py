from enum import StrEnum, auto
from typing import Any


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    INVALID_CODE = auto()
    NOT_AUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    NOT_OWNER = auto()
    READ_ONLY = auto()
    COLLABORATION_OFF = auto()
    NO_ACCESS = auto()
    NOT_FOUND = auto()
    CODE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    FILE_LIMIT = auto()
    ENTRY_LIMIT = auto()
    PROJECT_LIMIT = auto()
    GUEST_LIMIT = auto()
    CONSECUTIVE_SEGMENT = auto()
    FILE_CONFLICT = auto()
    PROJECT_CONFLICT = auto()
    ROUND_CONFLICT = auto()
    FILE_DELETED = auto()
    ENTRY_DELETED = auto()
    PROJECT_DELETED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    MAIL_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.VALIDATION_ERROR: (400, "The request is invalid"),
    ErrorCode.INVALID_CODE: (401, "The sign-in code is wrong, used or expired"),
    ErrorCode.NOT_AUTHENTICATED: (401, "The bearer token is missing or revoked"),
    ErrorCode.ACCOUNT_DELETED: (401, "The account was deleted"),
    ErrorCode.NOT_OWNER: (403, "This action requires the owner role"),
    ErrorCode.READ_ONLY: (403, "The viewer role has no write access"),
    ErrorCode.COLLABORATION_OFF: (403, "Editors have no access while collaborative is false"),
    ErrorCode.NO_ACCESS: (403, "The caller has no access to this resource"),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist"),
    ErrorCode.CODE_NOT_FOUND: (404, "Code not found"),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not support this HTTP method"),
    ErrorCode.FILE_LIMIT: (409, "The account has reached its file limit"),
    ErrorCode.ENTRY_LIMIT: (409, "The file has reached its entry limit"),
    ErrorCode.PROJECT_LIMIT: (409, "The account has reached its project limit"),
    ErrorCode.GUEST_LIMIT: (409, "This file has no free guest places"),
    ErrorCode.CONSECUTIVE_SEGMENT: (409, "The caller is the author of the last segment"),
    ErrorCode.FILE_CONFLICT: (409, "baseContentRevision differs from contentRevision"),
    ErrorCode.PROJECT_CONFLICT: (409, "baseTitle or baseProblem differs from the stored value"),
    ErrorCode.ROUND_CONFLICT: (409, "Another round is running, or this round has ended"),
    ErrorCode.FILE_DELETED: (410, "The file was deleted"),
    ErrorCode.ENTRY_DELETED: (410, "The entry or its parent was deleted"),
    ErrorCode.PROJECT_DELETED: (410, "The project was deleted"),
    ErrorCode.REQUEST_TOO_LARGE: (413, "The request body exceeds 2 MB"),
    ErrorCode.RATE_LIMITED: (429, "The rate limit is exceeded; see the Retry-After header"),
    ErrorCode.SERVER_ERROR: (500, "Internal server error"),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The SMTP server refused the message or timed out"),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "PostgreSQL or Redis is unreachable"),
}


class ApiError(Exception):
    """A refusal that is reported to the client as `{code, message}`."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code
        self.status, self.message = STATUS_AND_MESSAGE_BY_CODE[code]
        self.headers = {"WWW-Authenticate": "Bearer"} if self.status == 401 else {}

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message}


class InvalidFieldsError(ApiError):
    """A validation error, with the messages for each field as the request names it."""

    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__(ErrorCode.VALIDATION_ERROR)
        self.fields = fields
        self.message = f"Invalid fields: {', '.join(fields)}"

    def build_body(self) -> dict[str, Any]:
        return {**super().build_body(), "fields": self.fields}


class RateLimitError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED)
        self.headers["Retry-After"] = str(retry_after_seconds)


def require_fields(values: dict[str, Any], *names: str) -> None:
    """Enforce fields that are optional on update and required on creation."""
    missing = {name: ["Required on creation."] for name in names if name not in values}
    if missing:
        raise InvalidFieldsError(missing)
