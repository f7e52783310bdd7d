"""A passkey as the second factor of sign-in."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import AuthenticatorTransport, PublicKeyCredentialDescriptor

from stillnote.clock import get_current_time
from stillnote.passkeys.models import Passkey
from stillnote.passkeys.relying_party import get_relying_party_id, list_allowed_origins
from stillnote.settings import Settings


async def list_passkeys(database: AsyncSession, user_id: UUID) -> Sequence[Passkey]:
    query = select(Passkey).filter_by(user_id=user_id).order_by(col(Passkey.created_at))
    return (await database.exec(query)).all()


def build_descriptors(passkeys: Iterable[Passkey]) -> list[PublicKeyCredentialDescriptor]:
    return [
        PublicKeyCredentialDescriptor(
            id=passkey.credential_id,
            transports=[AuthenticatorTransport(transport) for transport in passkey.transports],
        )
        for passkey in passkeys
    ]


async def create_passkey_options(
    database: AsyncSession, settings: Settings, user_id: UUID, challenge: bytes
) -> dict[str, Any] | None:
    """Return the WebAuthn request options as JSON, or None if the user has no passkey."""
    passkeys = await list_passkeys(database, user_id)
    if not passkeys:
        return None
    options = generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=challenge,
        allow_credentials=build_descriptors(passkeys),
    )
    return options_to_json_dict(options)


async def verify_passkey_assertion(
    database: AsyncSession,
    settings: Settings,
    user_id: UUID,
    challenge: bytes,
    assertion: dict[str, Any],
) -> bool:
    """Check that one of the user's passkeys signed `challenge`, and record its use uncommitted."""
    try:
        credential = parse_authentication_credential_json(assertion)
        result = await database.exec(
            select(Passkey).filter_by(user_id=user_id, credential_id=credential.raw_id)
        )
        passkey = result.first()
        if passkey is None:
            return False
        verification = verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_allowed_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
        )
    # The library lets the ValueError of a malformed base64 userHandle through.
    except (WebAuthnException, ValueError):
        return False
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = get_current_time()
    return True
