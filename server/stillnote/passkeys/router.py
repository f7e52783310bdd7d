from typing import Any
from uuid import UUID

from fastapi import APIRouter

from stillnote.dependencies import Context, Database, WebCaller
from stillnote.passkeys import registration, relying_party, sign_in
from stillnote.passkeys.schemas import (
    PasskeyResponse,
    RegisterPasskeyRequest,
    StartRegistrationRequest,
)

router = APIRouter(tags=["passkeys"])


@router.get("/account/passkeys")
async def list_passkeys(database: Database, caller: WebCaller) -> list[PasskeyResponse]:
    passkeys = await sign_in.list_passkeys(database, caller.user_id)
    return [PasskeyResponse.model_validate(passkey) for passkey in passkeys]


@router.post("/account/passkeys/options")
async def start_passkey_registration(
    context: Context, database: Database, caller: WebCaller, request: StartRegistrationRequest
) -> dict[str, Any]:
    return await registration.start_registration(
        database, context.settings, caller, request.password
    )


@router.post("/account/passkeys", status_code=201)
async def register_passkey(
    context: Context, database: Database, caller: WebCaller, request: RegisterPasskeyRequest
) -> PasskeyResponse:
    passkey = await registration.register_passkey(database, context.settings, caller, request)
    return PasskeyResponse.model_validate(passkey)


@router.delete("/account/passkeys/{passkey_id}", status_code=204)
async def remove_passkey(database: Database, caller: WebCaller, passkey_id: UUID) -> None:
    await registration.remove_passkey(database, caller, passkey_id)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: Context) -> dict[str, Any]:
    return relying_party.build_apple_association(context.settings)


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    return relying_party.build_android_asset_links(context.settings)
