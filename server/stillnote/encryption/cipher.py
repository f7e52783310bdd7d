"""AES-256-GCM for single values.

A ciphertext is: format version (1 byte), key version (2), nonce (12), encrypted value, tag (16).
The associated data binds it to its practice, row and column, so it decrypts nowhere else.
"""

import os
import struct
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from stillnote.encryption.fields import Ciphertext, EncryptedField, T

FORMAT_VERSION = 1
HEADER = struct.Struct(">BH")
NONCE_BYTES = 12
TAG_BYTES = 16
NONCE_END = HEADER.size + NONCE_BYTES
OVERHEAD_BYTES = NONCE_END + TAG_BYTES


class DecryptionError(Exception):
    pass


@dataclass(frozen=True)
class PracticeCipher:
    """Encrypts with `key_version`, and decrypts with the version that a ciphertext names."""

    practice_id: UUID
    key_version: int
    get_data_key: Callable[[int], AESGCM]

    def encrypt(self, field: EncryptedField[T], row_id: UUID, value: T) -> Ciphertext:
        header = HEADER.pack(FORMAT_VERSION, self.key_version)
        nonce = os.urandom(NONCE_BYTES)
        encrypted_value = self.get_data_key(self.key_version).encrypt(
            nonce, field.encode(value), self._build_associated_data(header, field.name, row_id)
        )
        return Ciphertext(header + nonce + encrypted_value)

    def decrypt(self, field: EncryptedField[T], row_id: UUID, ciphertext: Ciphertext) -> T:
        if len(ciphertext) < OVERHEAD_BYTES or ciphertext[0] != FORMAT_VERSION:
            raise DecryptionError(f"{field.name} of row {row_id} has an unknown format.")
        header = ciphertext[: HEADER.size]
        _, key_version = HEADER.unpack(header)
        try:
            plaintext = self.get_data_key(key_version).decrypt(
                ciphertext[HEADER.size : NONCE_END],
                ciphertext[NONCE_END:],
                self._build_associated_data(header, field.name, row_id),
            )
        except InvalidTag:
            raise DecryptionError(f"{field.name} of row {row_id} failed authentication.") from None
        return field.decode(plaintext)

    def encrypt_optional(
        self, field: EncryptedField[T], row_id: UUID, value: T | None
    ) -> Ciphertext | None:
        return None if value is None else self.encrypt(field, row_id, value)

    def decrypt_optional(
        self, field: EncryptedField[T], row_id: UUID, ciphertext: Ciphertext | None
    ) -> T | None:
        return None if ciphertext is None else self.decrypt(field, row_id, ciphertext)

    def _build_associated_data(self, header: bytes, field_name: str, row_id: UUID) -> bytes:
        return header + self.practice_id.bytes + row_id.bytes + field_name.encode()
