"""Write a ZIP archive as a stream, holding one chunk at a time."""

import re
from collections.abc import Iterable, Iterator
from datetime import datetime
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

EXTENSIONS = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
}
# At four bytes a character, a file name stays under the usual limit of 255 bytes.
MAX_STEM_LENGTH = 56
# Path separators, control characters, and the others that Windows forbids in a file name.
UNSAFE_CHARACTERS = re.compile(r'[\x00-\x1f<>:"/\\|?*]+')

ArchiveEntry = tuple[str, Iterable[bytes]]


def build_document_path(number: int, title: str, mime_type: str) -> str:
    """Return a path that is unique by `number`, and safe to extract whatever `title` holds."""
    stem = UNSAFE_CHARACTERS.sub("_", title)[:MAX_STEM_LENGTH]
    return f"documents/{number:03} {stem}.{EXTENSIONS.get(mime_type, 'bin')}"


class ChunkBuffer(RawIOBase):
    """An unseekable file, which makes `ZipFile` write sequentially."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:  # noqa: ANN401 (the buffer protocol has no type in 3.11)
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def drain_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def stream_archive(entries: Iterable[ArchiveEntry], modified_at: datetime) -> Iterator[bytes]:
    """Blocks: iterate it in a worker thread."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for path, chunks in entries:
            info = ZipInfo(path, modified_at.timetuple()[:6])
            # Some readers refuse an uncompressed entry whose size follows its content.
            info.compress_type = ZIP_DEFLATED
            with archive.open(info, "w") as file:
                for chunk in chunks:
                    file.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
