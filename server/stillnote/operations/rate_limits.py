"""Per-address limits on the routes that take a secret. Counters are shared through PostgreSQL."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from stillnote.clock import get_current_time
from stillnote.errors import ApiError
from stillnote.operations.models import RateLimitWindow

WINDOW_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class RateLimit:
    route_group: str
    max_request_count: int


# A whole practice can share one address, and a sign-in takes two requests.
SIGN_IN_LIMIT = RateLimit("sign-in", 60)
INVITATION_LIMIT = RateLimit("invitation", 20)
INTAKE_LIMIT = RateLimit("intake", 20)

LIMITS_BY_PATH = {
    "/auth/login": SIGN_IN_LIMIT,
    "/auth/mfa": SIGN_IN_LIMIT,
    "/account/password": SIGN_IN_LIMIT,
    "/account/passkeys/options": SIGN_IN_LIMIT,
    "/invitations/open": INVITATION_LIMIT,
    "/invitations/accept": INVITATION_LIMIT,
    "/intake/open": INTAKE_LIMIT,
    "/intake/submit": INTAKE_LIMIT,
}


class RateLimitMiddleware:
    def __init__(self, app: ASGIApp, engine: AsyncEngine) -> None:
        self.app = app
        self.engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = LIMITS_BY_PATH.get(scope["path"]) if scope["type"] == "http" else None
        refusal = await self.check_limit(limit, get_client_address(scope)) if limit else None
        await (refusal or self.app)(scope, receive, send)

    async def check_limit(self, limit: RateLimit, client_address: str) -> Response | None:
        """Count the request, and return the response that refuses it, if any."""
        now = get_current_time()
        expires_at = col(RateLimitWindow.expires_at)
        request_count = col(RateLimitWindow.request_count)
        count_request = (
            insert(RateLimitWindow)
            .values(
                route_group=limit.route_group,
                client_address=client_address,
                request_count=1,
                expires_at=now + WINDOW_DURATION,
            )
            .on_conflict_do_update(
                constraint="pk_rate_limit_windows", set_={"request_count": request_count + 1}
            )
            .returning(request_count, expires_at)
        )
        try:
            async with self.engine.connect() as connection:
                await connection.execute(delete(RateLimitWindow).where(expires_at <= now))
                window = (await connection.execute(count_request)).one()
        except (OperationalError, PoolTimeoutError):
            message = "The database is unavailable. Retry the request."
            return ApiError(503, "database_unavailable", message).to_response()

        if window.request_count <= limit.max_request_count:
            return None
        retry_seconds = math.ceil((window.expires_at - now).total_seconds())
        message = f"Too many {limit.route_group} requests. Retry in {retry_seconds} seconds."
        response = ApiError(429, "rate_limited", message).to_response()
        response.headers["Retry-After"] = str(retry_seconds)
        return response


def get_client_address(scope: Scope) -> str:
    """Return the address that Uvicorn resolved, or its /64 for IPv6, which one subscriber holds."""
    try:
        address = ip_address(scope["client"][0] if scope.get("client") else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
