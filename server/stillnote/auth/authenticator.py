"""Authenticator codes: TOTP (RFC 6238) with the parameters that every app supports."""

import hmac
import secrets
from collections.abc import Callable

from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP

from stillnote.clock import get_current_time

STEP_SECONDS = 30

CodeVerifier = Callable[[bytes, str, int], int | None]


def generate_authenticator_secret() -> bytes:
    return secrets.token_bytes(20)


def create_totp(secret: bytes) -> TOTP:
    return TOTP(secret, 6, SHA1(), STEP_SECONDS)


def verify_authenticator_code(secret: bytes, code: str, last_code_step: int) -> int | None:
    """Return the time step of `code`, or None if it is wrong or not after `last_code_step`."""
    totp = create_totp(secret)
    current_step = int(get_current_time().timestamp()) // STEP_SECONDS
    for step in (current_step - 1, current_step, current_step + 1):
        expected_code = totp.generate(step * STEP_SECONDS)
        if step > last_code_step and hmac.compare_digest(expected_code, code.encode()):
            return step
    return None
