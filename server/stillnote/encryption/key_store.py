"""Per-practice keys, held outside PostgreSQL and wrapped by the master key.

    <directory>/<practice id>/audit.key
    <directory>/<practice id>/data-<version>.key

Files appear atomically and their keys never change, so several processes can share the directory.
"""

import base64
import os
import re
from collections.abc import Iterator
from contextlib import suppress
from functools import cache, partial
from pathlib import Path
from typing import Self
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from stillnote.encryption.cipher import NONCE_BYTES, PracticeCipher
from stillnote.files import write_file_atomically
from stillnote.settings import Settings

KEY_BYTES = 32
AUDIT_KEY_FILE_NAME = "audit.key"
DATA_KEY_FILE_PATTERN = re.compile(r"data-(\d+)\.key")


class KeyStoreError(Exception):
    pass


class KeyStore:
    def __init__(
        self, directory: Path, master_key: bytes, previous_master_key: bytes | None = None
    ) -> None:
        self.directory = directory
        self._master_keys = [AESGCM(key) for key in (master_key, previous_master_key) if key]
        self._get_key = cache(self._read_key)
        self._get_data_key = cache(self._read_data_key)

    @classmethod
    def from_settings(cls, settings: Settings) -> Self:
        master_keys = (settings.master_key, settings.previous_master_key)
        return cls(
            settings.key_directory,
            *(base64.b64decode(key.get_secret_value()) for key in master_keys if key),
        )

    def create_practice_keys(self, practice_id: UUID) -> None:
        """Create the keys of a new practice. Raises FileExistsError if it has keys."""
        self._write_key(practice_id, AUDIT_KEY_FILE_NAME, os.urandom(KEY_BYTES))
        self._write_key(practice_id, "data-1.key", os.urandom(KEY_BYTES))

    def add_data_key(self, practice_id: UUID) -> int:
        """Add a data key version and return it. Every process uses it from its next request."""
        version = self.get_latest_key_version(practice_id) + 1
        self._write_key(practice_id, f"data-{version}.key", os.urandom(KEY_BYTES))
        return version

    def get_latest_key_version(self, practice_id: UUID) -> int:
        versions = [
            int(match[1])
            for file_name in self._list_key_files(practice_id)
            if (match := DATA_KEY_FILE_PATTERN.fullmatch(file_name))
        ]
        if not versions:
            raise KeyStoreError(f"{self.directory} has no data key for practice {practice_id}.")
        return max(versions)

    def get_cipher(self, practice_id: UUID) -> PracticeCipher:
        key_version = self.get_latest_key_version(practice_id)
        return PracticeCipher(practice_id, key_version, partial(self._get_data_key, practice_id))

    def get_audit_key(self, practice_id: UUID) -> bytes:
        return self._get_key(practice_id, AUDIT_KEY_FILE_NAME)

    def list_practice_ids(self) -> Iterator[UUID]:
        for path in sorted(self.directory.glob(f"*/{AUDIT_KEY_FILE_NAME}")):
            yield UUID(path.parent.name)

    def rewrap_practice_keys(self, practice_id: UUID) -> None:
        """Wrap each of the practice's keys with the current master key. Safe to repeat."""
        for file_name in self._list_key_files(practice_id):
            key = self._read_key(practice_id, file_name)
            self._write_key(practice_id, file_name, key, overwrite=True)

    def _list_key_files(self, practice_id: UUID) -> list[str]:
        try:
            file_names = os.listdir(f"{self.directory}/{practice_id}")
        except FileNotFoundError:
            return []
        return [file_name for file_name in file_names if file_name.endswith(".key")]

    def _read_data_key(self, practice_id: UUID, version: int) -> AESGCM:
        return AESGCM(self._read_key(practice_id, f"data-{version}.key"))

    def _read_key(self, practice_id: UUID, file_name: str) -> bytes:
        relative_path = f"{practice_id}/{file_name}"
        try:
            content = (self.directory / relative_path).read_bytes()
        except FileNotFoundError:
            raise KeyStoreError(f"{self.directory} has no {relative_path}.") from None
        nonce, wrapped_key = content[:NONCE_BYTES], content[NONCE_BYTES:]
        for master_key in self._master_keys:
            with suppress(InvalidTag, ValueError):
                return master_key.decrypt(nonce, wrapped_key, relative_path.encode())
        raise KeyStoreError(f"MASTER_KEY does not unwrap {relative_path}.")

    def _write_key(
        self, practice_id: UUID, file_name: str, key: bytes, *, overwrite: bool = False
    ) -> None:
        relative_path = f"{practice_id}/{file_name}"
        nonce = os.urandom(NONCE_BYTES)
        wrapped_key = self._master_keys[0].encrypt(nonce, key, relative_path.encode())
        write_file_atomically(
            self.directory / relative_path, [nonce, wrapped_key], overwrite=overwrite
        )
