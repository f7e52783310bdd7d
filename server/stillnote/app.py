from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from stillnote.auth.authenticator import CodeVerifier, verify_authenticator_code
from stillnote.context import ServerContext
from stillnote.drafting.service import Drafter
from stillnote.errors import register_error_handlers
from stillnote.middleware import BodyLimitMiddleware, NoStoreMiddleware
from stillnote.routers import ROUTERS
from stillnote.schemas import ErrorResponse


@asynccontextmanager
async def close_connections(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without their collaborators, which is enough to describe them."""
    app = FastAPI(
        title="Stillnote",
        version=version("stillnote"),
        openapi_url=None,
        # OpenTelemetry logs would carry exception messages, which can quote clinical text.
        telemetry={"logs": False},
        lifespan=close_connections,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    context: ServerContext,
    drafter: Drafter,
    code_verifier: CodeVerifier = verify_authenticator_code,
) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.drafter = drafter
    app.state.code_verifier = code_verifier
    return app
