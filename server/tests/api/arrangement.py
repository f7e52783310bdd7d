import base64
import io
import os
from datetime import timedelta
from uuid import uuid4

from PIL import Image
from webauthn.helpers import bytes_to_base64url

from stillnote.accounts.models import Invitation
from stillnote.auth.models import SessionKind, SignInChallenge
from stillnote.auth.tokens import generate_token, hash_token
from stillnote.clock import get_current_time
from stillnote.intake.models import IntakeForm
from stillnote.notes.models import NoteState
from stillnote.passkeys.models import Passkey, PasskeyRegistration
from stillnote.passkeys.relying_party import get_relying_party_id
from tests.api.examples import EXAMPLES, Access
from tests.api.templates import find_placeholders, get_template, replace_node
from tests.factories import (
    AUTHENTICATOR_SECRET,
    BIOMETRIC_KEY,
    export_public_key,
    generate_current_code,
)
from tests.intake.forms import create_received_form
from tests.passkeys.authenticator import SoftwareAuthenticator


def create_png_file():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


class Arrangement:
    """A new admin in a practice, and the values that an example names, created on first use.

    `$name` is an entry of `values` or the result of `create_<name>`. A name ends in `_id` if and
    only if it identifies one of the practice's rows.
    """

    def __init__(self, factory, user, session):
        self.factory = factory
        self.user = user
        self.session = session
        now = get_current_time()
        self.expires_at = now + timedelta(hours=1)
        signature = session.create_signature()
        self.values = {
            "now": now.isoformat(),
            "in_one_hour": self.expires_at.isoformat(),
            "next_year_date": (now + timedelta(days=365)).date().isoformat(),
            "request_uuid": str(uuid4()),
            "email": user.email,
            "unused_email": f"{uuid4().hex}@example.com",
            "code": generate_current_code(),
            "authenticator_secret": base64.b32encode(AUTHENTICATOR_SECRET).decode(),
            "public_key": base64.b64encode(export_public_key(BIOMETRIC_KEY)).decode(),
            "signed_at": signature["signedAt"],
            "signature": signature["signature"],
            "csv_file": f"Name,Date of birth\nRuth {uuid4().hex},25/03/1971\n".encode(),
            "png_file": create_png_file(),
        }

    @classmethod
    async def create(cls, factory, operation_id, **user_columns):
        user = await factory.create_user(is_practice_admin=True, **user_columns)
        is_web = EXAMPLES[operation_id].access in (Access.WEB, Access.ADMIN)
        kind = SessionKind.WEB if is_web else SessionKind.PHONE
        return cls(factory, user, await factory.create_session(kind, user))

    async def get_value(self, name):
        if name not in self.values:
            self.values[name] = await getattr(self, f"create_{name}")()
        return self.values[name]

    async def fill_template(self, operation_id):
        parts = get_template(operation_id)
        for location, name in find_placeholders(parts).items():
            parts = replace_node(parts, location, await self.get_value(name))
        return parts

    async def create_client(self):
        return await self.factory.create_client()

    async def create_client_id(self):
        return str((await self.get_value("client")).id)

    async def create_user_id(self):
        return str((await self.factory.create_user()).id)

    async def create_session_id(self):
        return str((await self.factory.create_session(SessionKind.PHONE, self.user)).id)

    async def create_document_id(self):
        return str((await self.factory.create_document(await self.get_value("client"))).id)

    async def create_appointment(self):
        return await self.factory.create_appointment(await self.get_value("client"), self.user)

    async def create_appointment_id(self):
        return str((await self.get_value("appointment")).id)

    async def create_note_id(self):
        appointment = await self.get_value("appointment")
        return str((await self.factory.create_note(NoteState.DRAFTED, appointment=appointment)).id)

    async def create_approved_note_id(self):
        appointment = await self.get_value("appointment")
        return str((await self.factory.create_note(NoteState.APPROVED, appointment=appointment)).id)

    async def create_challenge_uuid(self):
        challenge = SignInChallenge(
            user_id=self.user.id,
            kind=SessionKind.PHONE,
            device_id="device-1",
            device_name="Pixel 9",
            passkey_challenge=os.urandom(32),
            expires_at=self.expires_at,
        )
        return str((await self.factory.save(challenge)).id)

    async def create_invitation_token(self):
        token = generate_token()
        user = await self.factory.create_user(password_hash=None, authenticator_secret=None)
        await self.factory.save(
            Invitation(user_id=user.id, token_hash=hash_token(token), expires_at=self.expires_at)
        )
        return token

    async def create_sent_form(self, token):
        form = IntakeForm(
            practice_id=self.factory.practice.id,
            client_id=(await self.get_value("client")).id,
            token_hash=hash_token(token),
            expires_at=self.expires_at,
        )
        return await self.factory.save(form)

    async def create_intake_token(self):
        token = generate_token()
        await self.create_sent_form(token)
        return token

    async def create_sent_form_id(self):
        return str((await self.create_sent_form(generate_token())).id)

    async def create_form_id(self):
        return str((await create_received_form(self.factory, await self.get_value("client"))).id)

    async def create_passkey_id(self):
        passkey = Passkey(
            user_id=self.user.id,
            name="Laptop",
            credential_id=os.urandom(16),
            public_key=b"",
            sign_count=0,
            transports=[],
        )
        return str((await self.factory.save(passkey)).id)

    async def create_passkey_credential(self):
        registration = PasskeyRegistration(
            user_id=self.user.id, challenge=os.urandom(32), expires_at=self.expires_at
        )
        await self.factory.save(registration)
        settings = self.factory.context.settings
        options = {
            "rp": {"id": get_relying_party_id(settings)},
            "challenge": bytes_to_base64url(registration.challenge),
        }
        return SoftwareAuthenticator(settings.public_url).create_credential(options)
