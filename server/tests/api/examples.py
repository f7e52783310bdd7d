"""Who may call each operation of the OpenAPI document, and a request that succeeds.

A string that starts with `$` names a value that `Arrangement` provides. A path parameter takes the
value of its own name, unless `path` gives another.
"""

from dataclasses import dataclass, field
from enum import StrEnum

from stillnote.app import create_api
from tests.factories import PASSWORD, RISK_ASSESSMENT, SECTIONS
from tests.intake.forms import ANSWERS
from tests.notes.note_api import build_line, dump_json

OPENAPI_DOCUMENT = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method.upper(), "path": path}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


class Access(StrEnum):
    PUBLIC = "public"
    SIGNED_IN = "signed in"
    PHONE = "phone"
    WEB = "web"
    ADMIN = "admin"


@dataclass(frozen=True)
class Example:
    access: Access
    json: dict | None = None
    path: dict = field(default_factory=dict)
    params: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    content: str | None = None


PUBLIC, SIGNED_IN, PHONE, WEB, ADMIN = Access

DEVICE = {"deviceId": "device-1", "deviceName": "Pixel 9"}
TIME_RANGE = {"startsAt": "$now", "endsAt": "$in_one_hour"}
WRITE = {"requestId": "$request_uuid", "version": 1}
SIGNATURE = {"signedAt": "$signed_at", "signature": "$signature"}
CLIENT = {
    "fullName": "Ruth Adler",
    "dateOfBirth": "1971-11-02",
    "pronouns": "she/her",
    "emergencyContact": "Sam Adler",
    "email": "ruth@example.com",
    "phone": "0491 570 110",
}
BOOKING = {
    "counsellorId": "$user_id",
    "startsAt": "2040-03-05T09:00:00Z",
    "endsAt": "2040-03-05T09:50:00Z",
    "type": "Review",
}
AUDIT_FILTER = {"userId": "$user_id", "clientId": "$client_id", "action": "view", **TIME_RANGE}
IMPORT = Example(WEB, params={"options": "{}"}, content="$csv_file")

EXAMPLES = {
    "get_health": Example(PUBLIC),
    "get_apple_association": Example(PUBLIC),
    "get_android_asset_links": Example(PUBLIC),
    "start_sign_in": Example(
        PUBLIC, {"email": "$email", "password": PASSWORD, "kind": "phone", **DEVICE}
    ),
    "complete_sign_in": Example(
        PUBLIC, {"challengeId": "$challenge_uuid", "code": "$code", "passkeyAssertion": None}
    ),
    "open_invitation": Example(PUBLIC, {"token": "$invitation_token"}),
    "accept_invitation": Example(
        PUBLIC,
        {
            "token": "$invitation_token",
            "password": PASSWORD,
            "authenticatorSecret": "$authenticator_secret",
            "code": "$code",
            **DEVICE,
        },
    ),
    "open_intake_link": Example(PUBLIC, {"token": "$intake_token"}),
    "submit_intake_answers": Example(PUBLIC, {"token": "$intake_token", "answers": ANSWERS}),
    "get_current_session": Example(SIGNED_IN),
    "sign_out": Example(SIGNED_IN),
    "get_practice": Example(SIGNED_IN),
    "list_clients": Example(SIGNED_IN),
    "get_client_file": Example(SIGNED_IN),
    "get_document_content": Example(SIGNED_IN),
    "get_note": Example(SIGNED_IN, path={"note_id": "$approved_note_id"}),
    "register_biometric_key": Example(PHONE, {"publicKey": "$public_key"}),
    "get_today": Example(PHONE, params=TIME_RANGE),
    "save_transcript": Example(
        PHONE,
        {
            **WRITE,
            "id": "$note_id",
            "appointmentId": "$appointment_id",
            "startedAt": "$now",
            "recordingStartedAt": "$now",
            "state": "transcribed",
            "firstLineIndex": 2,
            "lines": [build_line()],
        },
    ),
    "save_risk_screen": Example(
        PHONE, {**WRITE, "noteId": "$note_id", **dump_json(RISK_ASSESSMENT)}
    ),
    "save_sections": Example(
        PHONE, {**WRITE, "sections": dump_json(SECTIONS), "isModelDrafted": False}
    ),
    "draft_note": Example(PHONE, WRITE),
    "approve_note": Example(PHONE, {**WRITE, **SIGNATURE}),
    "add_addendum": Example(
        PHONE,
        {"requestId": "$request_uuid", "text": "Her sister.", **SIGNATURE},
        path={"note_id": "$approved_note_id"},
    ),
    "discard_note": Example(
        PHONE, {"requestId": "$request_uuid", "appointmentId": "$appointment_id"}
    ),
    "record_offline_views": Example(
        PHONE,
        {
            "events": [
                {"id": "$request_uuid", "entity": "client", "entityId": "$client_id", "at": "$now"}
            ]
        },
    ),
    "create_client": Example(WEB, CLIENT),
    "update_client": Example(WEB, {**CLIENT, "status": "closed"}),
    "grant_consent": Example(WEB, {"kind": "recording", "expiresOn": "$next_year_date"}),
    "revoke_consent": Example(WEB, path={"kind": "recording"}),
    "list_client_summaries": Example(WEB, params={"offset": 0}),
    "upload_document": Example(WEB, headers={"document-title": "Referral"}, content="$png_file"),
    "preview_client_import": IMPORT,
    "import_clients": IMPORT,
    "export_client_record": Example(
        WEB,
        {
            "format": "zip",
            "startsOn": "2020-01-01",
            "endsOn": "$next_year_date",
            "includesTranscripts": True,
        },
    ),
    "create_intake_link": Example(WEB, {"clientId": "$client_id"}),
    "list_intake_forms": Example(WEB, params={"clientId": "$client_id"}),
    "get_intake_form": Example(WEB),
    "accept_intake_form": Example(WEB),
    "dismiss_intake_form": Example(WEB),
    "cancel_intake_link": Example(WEB, path={"form_id": "$sent_form_id"}),
    "list_counsellors": Example(WEB),
    "list_appointments": Example(WEB, params={**TIME_RANGE, "counsellorId": "$user_id"}),
    "create_appointments": Example(
        WEB,
        {
            **BOOKING,
            "clientId": "$client_id",
            "recurrence": {"intervalWeeks": 1, "occurrenceCount": 4},
        },
    ),
    "update_appointments": Example(WEB, {**BOOKING, "scope": "following"}),
    "cancel_appointments": Example(WEB, {"scope": "following"}),
    "get_attention_items": Example(WEB),
    "change_password": Example(
        WEB, {"currentPassword": PASSWORD, "newPassword": "a new and long password"}
    ),
    "list_devices": Example(WEB),
    "sign_out_device": Example(WEB),
    "list_passkeys": Example(WEB),
    "start_passkey_registration": Example(WEB, {"password": PASSWORD}),
    "register_passkey": Example(WEB, {"name": "Laptop", "credential": "$passkey_credential"}),
    "remove_passkey": Example(WEB),
    "list_members": Example(ADMIN),
    "invite_member": Example(
        ADMIN, {"displayName": "Sam Nguyen", "email": "$unused_email", "isPracticeAdmin": False}
    ),
    "reinvite_member": Example(ADMIN),
    "deactivate_member": Example(ADMIN),
    "unlock_member": Example(ADMIN),
    "set_member_admin": Example(ADMIN, {"isPracticeAdmin": True}),
    "replace_crisis_lines": Example(
        ADMIN, {"crisisLines": [{"label": "Lifeline", "phone": "13 11 14"}]}
    ),
    "view_audit_log": Example(ADMIN, params={**AUDIT_FILTER, "cursor": 1}),
    "export_audit_log": Example(ADMIN, AUDIT_FILTER),
}
