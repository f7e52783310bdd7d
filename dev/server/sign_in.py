"""The fixed code and token. They exist only in what the dev entry adds to the app."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel import select
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.server.settings import FULL_LOGIN, LOGINS
from stillnote.auth.authenticator import verify_authenticator_code
from stillnote.auth.models import SessionKind, SignInSession, User
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clock import get_current_time
from stillnote.context import ServerContext


def verify_fixed_or_authenticator_code(secret: bytes, code: str, last_code_step: int) -> int | None:
    if code == LOGINS.code:
        return last_code_step
    return verify_authenticator_code(secret, code, last_code_step)


class FixedTokenMiddleware:
    """Swaps the fixed token for a random one, so that the database never holds its hash."""

    def __init__(self, app: ASGIApp, context: ServerContext) -> None:
        self.app = app
        self.context = context
        self.session_id = uuid4()
        self.token = generate_token()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_http = scope["type"] == "http"
        if is_http and Headers(scope=scope).get("Authorization") == f"Bearer {LOGINS.token}":
            await self.renew_session()
            MutableHeaders(scope=scope)["Authorization"] = f"Bearer {self.token}"
        await self.app(scope, receive, send)

    async def renew_session(self) -> None:
        async with self.context.session_factory.begin() as database:
            query = select(User).filter_by(email=FULL_LOGIN.email).with_for_update(key_share=True)
            if user := (await database.exec(query)).first():
                await database.merge(
                    SignInSession(
                        id=self.session_id,
                        user_id=user.id,
                        token_hash=hash_token(self.token),
                        kind=SessionKind.PHONE,
                        device_id="fixed-token",
                        device_name="Fixed development token",
                        expires_at=get_current_time() + timedelta(hours=12),
                    )
                )
