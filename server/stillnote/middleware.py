from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
# A 25 MB file and any form around it.
MAX_UPLOAD_BODY_BYTES = 26 * 1024 * 1024


class BodyLimitMiddleware:
    """Replaces FastAPI's max_body_size, whose 413 can be plain text with no error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        content_type = Headers(scope=scope).get("content-type", "application/json")
        is_json = "json" in content_type.lower()
        max_bytes = MAX_JSON_BODY_BYTES if is_json else MAX_UPLOAD_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI turns any other exception raised while it reads the body into a 400.
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")
            return message

        await self.app(scope, receive_within_limit, send)


class NoStoreMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)
