"""Identify an uploaded file by its content, never by its name or declared type."""

from io import BytesIO

from PIL import Image
from pypdf import PdfReader

from stillnote.errors import ApiError

PDF_MIME_TYPE = "application/pdf"
# The formats that both the phone's viewer and browsers display.
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_MIME_TYPES = {
    "JPEG": "image/jpeg",
    # Pillow's name for a JPEG with extra frames, such as a phone camera's depth map.
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
}
MAX_PIXEL_COUNT = 64_000_000
# PDF readers accept the signature anywhere in the first kilobyte.
PDF_SIGNATURE_RANGE = 1024


def detect_mime_type(content: bytes) -> str:
    """Return the MIME type of `content`, or raise ApiError unless it is a readable PDF or image."""
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError:
        raise _create_image_size_error() from None
    except (OSError, ValueError):
        if b"%PDF-" not in content[:PDF_SIGNATURE_RANGE]:
            raise ApiError(
                422, "unsupported_document", "The body is not a PDF, JPEG, PNG or WebP file."
            ) from None
        _verify_pdf(content)
        return PDF_MIME_TYPE
    with image:
        _verify_image(image)
        return IMAGE_MIME_TYPES[str(image.format)]


def _verify_pdf(content: bytes) -> None:
    try:
        reader = PdfReader(BytesIO(content))
        # A PDF that only restricts printing or editing opens with the empty password.
        needs_password = reader.is_encrypted and not reader.decrypt("")
        page_count = 0 if needs_password else len(reader.pages)
    except Exception as error:  # pypdf raises many built-in exception types on malformed input.
        raise ApiError(422, "damaged_document", "The PDF cannot be parsed.") from error
    if needs_password:
        raise ApiError(422, "password_protected_document", "The PDF requires a password.")
    if page_count == 0:
        raise ApiError(422, "damaged_document", "The PDF has no pages.")


def _verify_image(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise _create_image_size_error()
    try:
        # Decoding finds truncation. `draft` makes a JPEG decode at an eighth of its size.
        image.draft(None, (1, 1))
        image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "damaged_document", "The image cannot be decoded.") from error


def _create_image_size_error() -> ApiError:
    return ApiError(422, "image_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels.")
