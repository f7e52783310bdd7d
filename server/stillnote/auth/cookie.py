from fastapi import Response

from stillnote.settings import Settings

SESSION_COOKIE_NAME = "stillnote_session"


def set_session_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        SESSION_COOKIE_NAME,
        token,
        httponly=True,
        samesite="strict",
        secure=settings.public_url.startswith("https:"),
    )
