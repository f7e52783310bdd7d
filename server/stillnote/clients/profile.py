from datetime import date
from uuid import UUID

from stillnote.clients.models import (
    CLIENT_DATE_OF_BIRTH,
    CLIENT_EMAIL,
    CLIENT_EMERGENCY_CONTACT,
    CLIENT_FULL_NAME,
    CLIENT_PHONE,
    CLIENT_PRONOUNS,
    Client,
)
from stillnote.encryption.cipher import PracticeCipher
from stillnote.encryption.fields import Ciphertext
from stillnote.schemas import ApiModel


class ClientReference(ApiModel):
    id: UUID
    full_name: str
    pronouns: str


class ClientProfile(ApiModel):
    """The plaintext of a client's encrypted columns."""

    full_name: str
    date_of_birth: date | None
    pronouns: str
    emergency_contact: str
    email: str
    phone: str


def encrypt_profile(
    cipher: PracticeCipher, client_id: UUID, profile: ClientProfile
) -> dict[str, Ciphertext | None]:
    """Return the values of the encrypted columns of `Client`, by column name."""
    return {
        "full_name": cipher.encrypt(CLIENT_FULL_NAME, client_id, profile.full_name),
        "date_of_birth": cipher.encrypt_optional(
            CLIENT_DATE_OF_BIRTH, client_id, profile.date_of_birth
        ),
        "pronouns": cipher.encrypt(CLIENT_PRONOUNS, client_id, profile.pronouns),
        "emergency_contact": cipher.encrypt(
            CLIENT_EMERGENCY_CONTACT, client_id, profile.emergency_contact
        ),
        "email": cipher.encrypt(CLIENT_EMAIL, client_id, profile.email),
        "phone": cipher.encrypt(CLIENT_PHONE, client_id, profile.phone),
    }


def decrypt_profile(cipher: PracticeCipher, client: Client) -> ClientProfile:
    return ClientProfile(
        full_name=cipher.decrypt(CLIENT_FULL_NAME, client.id, client.full_name),
        date_of_birth=cipher.decrypt_optional(
            CLIENT_DATE_OF_BIRTH, client.id, client.date_of_birth
        ),
        pronouns=cipher.decrypt(CLIENT_PRONOUNS, client.id, client.pronouns),
        emergency_contact=cipher.decrypt(
            CLIENT_EMERGENCY_CONTACT, client.id, client.emergency_contact
        ),
        email=cipher.decrypt(CLIENT_EMAIL, client.id, client.email),
        phone=cipher.decrypt(CLIENT_PHONE, client.id, client.phone),
    )


def decrypt_client_reference(
    cipher: PracticeCipher, client_id: UUID, full_name: Ciphertext, pronouns: Ciphertext
) -> ClientReference:
    return ClientReference(
        id=client_id,
        full_name=cipher.decrypt(CLIENT_FULL_NAME, client_id, full_name),
        pronouns=cipher.decrypt(CLIENT_PRONOUNS, client_id, pronouns),
    )
