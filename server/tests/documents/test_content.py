import os

import pytest

from stillnote.audit.models import AuditAction
from stillnote.documents.storage import CHUNK_BYTES
from stillnote.encryption.cipher import OVERHEAD_BYTES, DecryptionError


@pytest.mark.parametrize("size_bytes", [0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1])
async def test_content_is_returned_unchanged(phone, factory, size_bytes):
    content = os.urandom(size_bytes)
    document = await factory.create_document(await factory.create_client(), content)

    response = await phone.get(f"/documents/{document.id}/content")

    assert response.headers["content-type"] == "application/pdf"
    assert response.content == content


async def test_reading_content_is_audited(web, factory):
    client = await factory.create_client()
    document = await factory.create_document(client)

    await web.get(f"/documents/{document.id}/content")

    [event] = await factory.list_audit_events(entity_id=document.id)
    assert (event.action, event.client_id) == (AuditAction.VIEW, client.id)


async def test_stored_file_holds_no_plaintext(factory, settings):
    document = await factory.create_document(await factory.create_client(), b"%PDF referral")

    assert b"referral" not in (settings.document_directory / document.storage_key).read_bytes()


async def test_file_truncated_at_a_chunk_boundary_fails_to_decrypt(factory, context, settings):
    document = await factory.create_document(await factory.create_client(), bytes(2 * CHUNK_BYTES))
    os.truncate(settings.document_directory / document.storage_key, CHUNK_BYTES + OVERHEAD_BYTES)

    with pytest.raises(DecryptionError):
        list(context.document_storage.read_chunks(factory.cipher, document))
