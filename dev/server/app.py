from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.fake_model import FakeModel
from dev.server.routes import router as dev_router
from dev.server.sign_in import FixedTokenMiddleware, verify_fixed_or_authenticator_code
from stillnote.app import create_app
from stillnote.context import ServerContext
from stillnote.drafting.service import Drafter
from stillnote.operations.web_app import create_web_app_router

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(
    context: ServerContext, drafter: Drafter, fake_model: FakeModel, web_app_directory: Path
) -> FastAPI:
    app = create_app(context, drafter, code_verifier=verify_fixed_or_authenticator_code)
    app.state.fake_model = fake_model
    app.include_router(dev_router)
    if (web_app_directory / "index.html").exists():
        app.include_router(create_web_app_router(web_app_directory))
    app.add_middleware(FixedTokenMiddleware, context=context)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app
