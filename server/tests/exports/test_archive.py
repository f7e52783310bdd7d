import os
import tracemalloc
from datetime import UTC, datetime

import pytest

from stillnote.exports.archive import build_document_path, stream_archive

CHUNK_BYTES = 256 * 1024


@pytest.mark.parametrize(
    ("title", "expected_path"),
    [
        ("GP referral", "documents/007 GP referral.pdf"),
        ("../../etc/passwd", "documents/007 .._.._etc_passwd.pdf"),
        ('C:\\scan?"1"\n', "documents/007 C_scan_1_.pdf"),
    ],
)
def test_document_path_is_safe_to_extract(title, expected_path):
    assert build_document_path(7, title, "application/pdf") == expected_path


def test_memory_does_not_grow_with_the_entries():
    entries = ((f"{i}.pdf", (os.urandom(CHUNK_BYTES) for _ in range(8))) for i in range(8))

    tracemalloc.start()
    archive_bytes = sum(map(len, stream_archive(entries, datetime(2027, 1, 1, tzinfo=UTC))))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_bytes > 64 * CHUNK_BYTES
    assert peak_bytes < 10 * CHUNK_BYTES
