from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import options_to_json_dict, parse_registration_credential_json
from webauthn.helpers.structs import AuthenticatorSelectionCriteria, ResidentKeyRequirement

from stillnote.accounts.account import confirm_password
from stillnote.audit.models import AuditAction
from stillnote.audit.service import AuditEntry, commit_with_audit
from stillnote.auth.caller import Caller
from stillnote.auth.lockout import get_user_for_update
from stillnote.clock import get_current_time
from stillnote.errors import ApiError, NotFoundError
from stillnote.passkeys.models import Passkey, PasskeyRegistration
from stillnote.passkeys.relying_party import get_relying_party_id
from stillnote.passkeys.schemas import RegisterPasskeyRequest
from stillnote.passkeys.sign_in import build_descriptors, list_passkeys
from stillnote.settings import Settings

REGISTRATION_DURATION = timedelta(minutes=5)
MAX_PASSKEY_COUNT = 10
MAX_CREDENTIAL_ID_BYTES = 1023


class InvalidRegistrationError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(422, "invalid_passkey", f"credential was refused: {reason}.")


async def start_registration(
    database: AsyncSession, settings: Settings, caller: Caller, password: str
) -> dict[str, Any]:
    """Return the WebAuthn creation options. An unattended browser cannot add a second factor."""
    user = await confirm_password(database, caller, password)
    passkeys = await list_passkeys(database, user.id)
    if len(passkeys) >= MAX_PASSKEY_COUNT:
        raise ApiError(409, "passkey_limit", f"A user has at most {MAX_PASSKEY_COUNT} passkeys.")
    options = generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name="Stillnote",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        exclude_credentials=build_descriptors(passkeys),
        # Only a discoverable credential syncs to the user's phone.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.PREFERRED
        ),
    )
    expires_at = get_current_time() + REGISTRATION_DURATION
    await database.merge(
        PasskeyRegistration(user_id=user.id, challenge=options.challenge, expires_at=expires_at)
    )
    await database.commit()
    return options_to_json_dict(options)


async def register_passkey(
    database: AsyncSession, settings: Settings, caller: Caller, request: RegisterPasskeyRequest
) -> Passkey:
    await get_user_for_update(database, caller.user_id)
    registration = await database.get(PasskeyRegistration, caller.user_id)
    if registration is None or registration.expires_at <= get_current_time():
        raise ApiError(409, "challenge_expired", "No passkey registration is in progress.")

    passkey = verify_credential(settings, registration, request)
    duplicates = await database.exec(select(Passkey).filter_by(credential_id=passkey.credential_id))
    if duplicates.first():
        raise InvalidRegistrationError("its id is already registered")
    await database.delete(registration)
    database.add(passkey)
    await commit_with_audit(database, caller, AuditEntry(AuditAction.EDIT, "passkey", passkey.id))
    return passkey


def verify_credential(
    settings: Settings, registration: PasskeyRegistration, request: RegisterPasskeyRequest
) -> Passkey:
    try:
        credential = parse_registration_credential_json(request.credential)
        verification = verify_registration_response(
            credential=credential,
            expected_challenge=registration.challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=settings.public_url,
        )
    # A malformed COSE key raises KeyError, TypeError and others beside WebAuthnException.
    except Exception as error:
        raise InvalidRegistrationError("it failed WebAuthn verification") from error
    if len(verification.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidRegistrationError(f"its id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    return Passkey(
        user_id=registration.user_id,
        name=request.name,
        credential_id=verification.credential_id,
        public_key=verification.credential_public_key,
        sign_count=verification.sign_count,
        transports=sorted({transport.value for transport in credential.response.transports or []}),
    )


async def remove_passkey(database: AsyncSession, caller: Caller, passkey_id: UUID) -> None:
    result = await database.exec(delete(Passkey).filter_by(id=passkey_id, user_id=caller.user_id))
    if result.rowcount == 0:
        raise NotFoundError("passkey")
    await commit_with_audit(
        database, caller, AuditEntry(AuditAction.DISCARD, "passkey", passkey_id)
    )
