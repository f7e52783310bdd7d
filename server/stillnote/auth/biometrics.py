"""Proof of a recent biometric check: a signature by the key that the phone registered."""

import base64
from datetime import timedelta

from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import load_der_public_key
from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.auth.caller import Caller, get_sign_in_session
from stillnote.auth.schemas import BiometricSignature
from stillnote.clock import get_current_time
from stillnote.errors import ApiError, InvalidRequestError

MIN_KEY_BITS = 2048
MAX_SIGNATURE_AGE = timedelta(minutes=5)
MAX_CLOCK_SKEW = timedelta(seconds=60)


def load_public_key(der_bytes: bytes) -> RSAPublicKey:
    public_key = load_der_public_key(der_bytes)
    if not isinstance(public_key, RSAPublicKey) or public_key.key_size < MIN_KEY_BITS:
        raise ValueError(f"The key is not RSA with at least {MIN_KEY_BITS} bits.")
    return public_key


async def register_biometric_key(database: AsyncSession, caller: Caller, public_key: str) -> None:
    """Accept one key a session, so that a stolen token cannot replace the phone's key."""
    try:
        der_bytes = base64.b64decode(public_key)
        load_public_key(der_bytes)
    except (ValueError, UnsupportedAlgorithm):
        raise InvalidRequestError(
            f"publicKey must be an RSA public key of at least {MIN_KEY_BITS} bits, DER in base64."
        ) from None

    session = await get_sign_in_session(database, caller, for_update=True)
    if session.biometric_public_key not in (None, der_bytes):
        raise ApiError(409, "invalid_state", "The session already has another biometric key.")
    session.biometric_public_key = der_bytes
    await database.commit()


async def verify_biometric_signature(
    database: AsyncSession, caller: Caller, proof: BiometricSignature
) -> None:
    session = await get_sign_in_session(database, caller)
    if session.biometric_public_key is None:
        raise ApiError(403, "biometric_key_required", "The session has no biometric key.")

    payload = f"{session.id}:{proof.signed_at}".encode()
    public_key = load_public_key(session.biometric_public_key)
    try:
        public_key.verify(base64.b64decode(proof.signature), payload, PKCS1v15(), SHA256())
    except (InvalidSignature, ValueError):
        raise ApiError(
            403, "signature_invalid", "signature does not match the session's biometric key."
        ) from None

    age = timedelta(seconds=get_current_time().timestamp() - proof.signed_at / 1000)
    if not -MAX_CLOCK_SKEW <= age <= MAX_SIGNATURE_AGE:
        raise ApiError(
            403, "signature_expired", "signedAt is over 5 minutes old or over 60 seconds ahead."
        )
