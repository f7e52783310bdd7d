import hashlib
import json
import os

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

from tests.factories import PASSWORD

USER_PRESENT = 0x01
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """One passkey. Its signature counter stays at 0, as that of a synced passkey does."""

    def __init__(self, origin):
        self.origin = origin
        self.credential_id = os.urandom(16)
        self.private_key = Ed25519PrivateKey.generate()
        self.sign_count = 0

    def create_credential(self, options):
        public_key = self.private_key.public_key().public_bytes_raw()
        authenticator_data = (
            self._build_header(options["rp"]["id"], USER_PRESENT | HAS_CREDENTIAL_DATA)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor({1: 1, 3: -8, -1: 6, -2: public_key})  # COSE: OKP, EdDSA, Ed25519
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_header(options["rpId"], USER_PRESENT)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data),
        )

    def _build_header(self, relying_party_id, flags):
        id_hash = hashlib.sha256(relying_party_id.encode()).digest()
        return id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


async def start_registration(web, password=PASSWORD):
    return await web.post("/account/passkeys/options", json={"password": password})


async def submit_credential(web, credential):
    return await web.post("/account/passkeys", json={"name": "Laptop", "credential": credential})


async def register_passkey(web, authenticator):
    options = (await start_registration(web)).json()
    return await submit_credential(web, authenticator.create_credential(options))
