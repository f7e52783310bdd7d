"""What a route handler can ask for. Handlers and services commit explicitly."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.authenticator import CodeVerifier
from stillnote.auth.caller import Caller, SessionExpiredError, authenticate_token
from stillnote.auth.cookie import SESSION_COOKIE_NAME
from stillnote.auth.models import SessionKind
from stillnote.context import ServerContext
from stillnote.drafting.service import Drafter
from stillnote.errors import ApiError

bearer_scheme = HTTPBearer(scheme_name="phoneSession", auto_error=False)
cookie_scheme = APIKeyCookie(name=SESSION_COOKIE_NAME, scheme_name="webSession", auto_error=False)


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


async def get_code_verifier(request: Request) -> CodeVerifier:
    code_verifier: CodeVerifier = request.app.state.code_verifier
    return code_verifier


async def get_drafter(request: Request) -> Drafter:
    drafter: Drafter = request.app.state.drafter
    return drafter


Context = Annotated[ServerContext, Depends(get_context)]
ConfiguredCodeVerifier = Annotated[CodeVerifier, Depends(get_code_verifier)]
ConfiguredDrafter = Annotated[Drafter, Depends(get_drafter)]


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with context.session_factory() as database:
        yield database


# The function scope returns the connection to the pool before the response is sent.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]


def require_same_origin(request: Request, public_url: str) -> None:
    """Refuse a write that a browser sends from another origin, which SameSite alone allows."""
    if request.method in ("GET", "HEAD") or request.headers.get("sec-fetch-site") == "same-origin":
        return
    if request.headers.get("origin", public_url) != public_url:
        raise ApiError(403, "cross_origin_request", "The Origin header differs from PUBLIC_URL.")


async def get_caller(
    request: Request,
    database: Database,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    cookie: Annotated[str | None, Depends(cookie_scheme)],
) -> Caller:
    context = await get_context(request)
    if bearer:
        token, kind = bearer.credentials, SessionKind.PHONE
    elif cookie:
        require_same_origin(request, context.settings.public_url)
        token, kind = cookie, SessionKind.WEB
    else:
        raise SessionExpiredError
    return await authenticate_token(database, context.key_store, token, kind)


AnyCaller = Annotated[Caller, Depends(get_caller)]


async def get_phone_caller(caller: AnyCaller) -> Caller:
    if caller.kind is not SessionKind.PHONE:
        raise ApiError(403, "phone_session_required", "This route needs a phone session.")
    return caller


async def get_web_caller(caller: AnyCaller) -> Caller:
    if caller.kind is not SessionKind.WEB:
        raise ApiError(403, "web_session_required", "This route needs a web session.")
    return caller


PhoneCaller = Annotated[Caller, Depends(get_phone_caller)]
WebCaller = Annotated[Caller, Depends(get_web_caller)]


async def get_admin_caller(caller: WebCaller) -> Caller:
    if not caller.is_practice_admin:
        raise ApiError(403, "admin_required", "This route needs a practice admin.")
    return caller


AdminCaller = Annotated[Caller, Depends(get_admin_caller)]
