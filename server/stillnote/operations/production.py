import uvicorn
from starlette.types import ASGIApp

from stillnote.app import create_app
from stillnote.context import ServerContext
from stillnote.drafting.client import create_http_client
from stillnote.drafting.service import Drafter
from stillnote.drafting.settings import ModelSettings
from stillnote.operations.environment import load_settings
from stillnote.operations.logs import RequestLogMiddleware, configure_logging
from stillnote.operations.rate_limits import RateLimitMiddleware
from stillnote.operations.readiness import router as readiness_router
from stillnote.operations.security_headers import SecurityHeadersMiddleware
from stillnote.operations.settings import HttpSettings
from stillnote.operations.startup import verify_deployment
from stillnote.operations.web_app import create_web_app_router

# Longer than the drafting deadline, so that a draft in progress is saved.
SHUTDOWN_TIMEOUT_SECONDS = 65
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75


def create_production_app(
    context: ServerContext, drafter: Drafter, http_settings: HttpSettings
) -> ASGIApp:
    app = create_app(context, drafter)
    app.include_router(readiness_router)
    app.include_router(create_web_app_router(http_settings.web_app_directory))
    app.add_middleware(RateLimitMiddleware, engine=context.engine)
    # Wrapped rather than added, so that both also see the response to an unhandled exception.
    return RequestLogMiddleware(SecurityHeadersMiddleware(app))


def create_server(app: ASGIApp, http_settings: HttpSettings) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            app,
            host=http_settings.listen_host,
            port=http_settings.listen_port,
            forwarded_allow_ips=http_settings.forwarded_allow_ips,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            ws="none",
            server_header=False,
            access_log=False,
            log_config=None,
        )
    )


async def serve_deployment(context: ServerContext) -> None:
    model_settings = load_settings(ModelSettings)
    http_settings = load_settings(HttpSettings)
    await verify_deployment(context, model_settings, http_settings)
    configure_logging()
    async with create_http_client() as http_client:
        app = create_production_app(context, Drafter(http_client, model_settings), http_settings)
        await create_server(app, http_settings).serve()
