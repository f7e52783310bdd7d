"""Files arrive as raw bodies, because the multipart parser spools plaintext to disk."""

from typing import Annotated

from fastapi import Depends, Request

from stillnote.dependencies import Database, WebCaller
from stillnote.errors import ApiError

MAX_UPLOAD_BYTES = 25 * 1024 * 1024

UPLOAD_OPENAPI_EXTRA = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}


async def read_upload(request: Request, database: Database, _caller: WebCaller) -> bytes:
    """Read the body, which happens only after the caller is authenticated."""
    # Returns the connection to the pool for the duration of a slow upload.
    await database.rollback()
    content = await request.body()
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(413, "body_too_large", f"The file exceeds {MAX_UPLOAD_BYTES} bytes.")
    return content


UploadedContent = Annotated[bytes, Depends(read_upload)]
