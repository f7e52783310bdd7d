import hashlib
import json
import os
import struct
from urllib.parse import urlsplit

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT_WITH_CREDENTIAL_FLAGS = 0x41


def create_registration_credential(origin, challenge):
    """Return the JSON of a WebAuthn registration with an Ed25519 key and no attestation."""
    credential_id = os.urandom(16)
    public_key = Ed25519PrivateKey.generate().public_key().public_bytes_raw()
    authenticator_data = (
        hashlib.sha256(urlsplit(origin).hostname.encode()).digest()
        + struct.pack(">BI16xH", USER_PRESENT_WITH_CREDENTIAL_FLAGS, 0, len(credential_id))
        + credential_id
        + encode_cbor({1: 1, 3: -8, -1: 6, -2: public_key})
    )
    client_data = {
        "type": "webauthn.create",
        "challenge": bytes_to_base64url(challenge),
        "origin": origin,
    }
    attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
    return {
        "id": bytes_to_base64url(credential_id),
        "rawId": bytes_to_base64url(credential_id),
        "type": "public-key",
        "response": {
            "clientDataJSON": bytes_to_base64url(json.dumps(client_data).encode()),
            "attestationObject": bytes_to_base64url(encode_cbor(attestation)),
            "transports": ["internal"],
        },
    }
