"""Document content, encrypted in chunks so that reading it takes constant memory.

Every method blocks: call it in a worker thread.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from stillnote.documents.models import Document
from stillnote.encryption.cipher import OVERHEAD_BYTES, PracticeCipher
from stillnote.encryption.fields import Ciphertext, EncryptedField, define_bytes_field
from stillnote.files import write_file_atomically

CHUNK_BYTES = 256 * 1024


def get_chunk_fields(size_bytes: int) -> dict[int, EncryptedField[bytes]]:
    """Each chunk authenticates its offset and the total size, against reordering and truncation."""
    return {
        offset: define_bytes_field(f"documents.content:{offset}/{size_bytes}")
        for offset in range(0, size_bytes, CHUNK_BYTES)
    }


@dataclass(frozen=True)
class DocumentStorage:
    directory: Path

    def write_content(self, cipher: PracticeCipher, document_id: UUID, content: bytes) -> str:
        """Store `content` and return its storage key."""
        storage_key = f"{cipher.practice_id}/{document_id}"
        chunks = (
            cipher.encrypt(field, document_id, content[offset : offset + CHUNK_BYTES])
            for offset, field in get_chunk_fields(len(content)).items()
        )
        write_file_atomically(self.directory / storage_key, chunks)
        return storage_key

    def read_chunks(self, cipher: PracticeCipher, document: Document) -> Iterator[bytes]:
        with (self.directory / document.storage_key).open("rb") as file:
            for field in get_chunk_fields(document.size_bytes).values():
                ciphertext = Ciphertext(file.read(CHUNK_BYTES + OVERHEAD_BYTES))
                yield cipher.decrypt(field, document.id, ciphertext)
