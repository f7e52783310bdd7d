"""Argon2id, run off the event loop."""

import secrets
from functools import cache

from anyio import CapacityLimiter, to_thread
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()
# Each hash allocates 64 MB, so a burst of sign-ins has to queue.
hashing_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_hasher.hash, password, limiter=hashing_limiter)


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""

    def compare_password() -> bool:
        try:
            return password_hasher.verify(password_hash or get_random_password_hash(), password)
        except VerifyMismatchError:
            return False

    return await to_thread.run_sync(compare_password, limiter=hashing_limiter)


@cache
def get_random_password_hash() -> str:
    return password_hasher.hash(secrets.token_bytes())
