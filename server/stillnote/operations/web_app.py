"""Serves the built web app under /app."""

import secrets
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse, Response

NONCE_PLACEHOLDER = "__CSP_NONCE__"

# The component libraries create <style> elements at run time, which the nonce allows.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{nonce}'; "
    "img-src 'self' blob: data:; font-src 'self' data:; connect-src 'self'; "
    "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)


def create_web_app_router(build_directory: Path) -> APIRouter:
    index_html = (build_directory / "index.html").read_text(encoding="utf-8")
    # Requests are looked up in this table, so no request path ever reaches the file system.
    asset_paths = {
        path.relative_to(build_directory).as_posix(): path
        for path in build_directory.rglob("*")
        if path.is_file() and path.name != "index.html"
    }
    router = APIRouter(include_in_schema=False)

    @router.get("/")
    @router.get("/app")
    async def redirect_to_web_app() -> Response:
        return RedirectResponse("/app/")

    @router.get("/app/{path:path}")
    async def get_web_app_file(path: str) -> Response:
        if path in asset_paths:
            return FileResponse(asset_paths[path])
        if path.startswith("assets/"):
            return Response(status_code=404)
        nonce = secrets.token_urlsafe(16)
        return HTMLResponse(
            index_html.replace(NONCE_PLACEHOLDER, nonce),
            headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce)},
        )

    return router
