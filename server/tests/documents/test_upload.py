from io import BytesIO
from urllib.parse import quote

import pytest
from PIL import Image
from pypdf import PdfWriter

from stillnote.uploads import MAX_UPLOAD_BYTES


def build_pdf(page_count=1, **encryption):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(100, 100)
    if encryption:
        writer.encrypt(**encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_image(image_format):
    output = BytesIO()
    Image.linear_gradient("L").save(output, image_format)
    return output.getvalue()


@pytest.fixture
async def client(factory):
    return await factory.create_client()


@pytest.fixture
def upload(web, client):
    def post_content(content, title="GP referral"):
        headers = {"Document-Title": quote(title), "Content-Type": "application/pdf"}
        return web.post(f"/clients/{client.id}/documents", content=content, headers=headers)

    return post_content


async def test_uploaded_content_is_served_unchanged(web, upload):
    document = (await upload(build_pdf())).json()

    assert (await web.get(f"/documents/{document['id']}/content")).content == build_pdf()


async def test_title_keeps_its_accents(web, client, upload):
    await upload(build_pdf(), title="Thư của Hương, 100%")

    [document] = (await web.get(f"/clients/{client.id}")).json()["documents"]
    assert document["title"] == "Thư của Hương, 100%"


async def test_content_is_stored_encrypted(settings, factory, upload):
    await upload(build_pdf())

    [path] = (settings.document_directory / str(factory.practice.id)).iterdir()
    assert b"%PDF" not in path.read_bytes()


async def test_upload_is_audited(factory, client, upload):
    await upload(build_pdf())

    assert len(await factory.list_audit_events(entity="document", client_id=client.id)) == 1


@pytest.mark.parametrize("image_format", ["jpeg", "png", "webp"])
async def test_type_comes_from_the_content_not_the_header(upload, image_format):
    response = await upload(build_image(image_format))

    assert response.json()["mimeType"] == f"image/{image_format}"


async def test_pdf_that_only_restricts_editing_is_accepted(upload):
    response = await upload(build_pdf(user_password="", owner_password="owner"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_document", id="empty"),
        pytest.param(b"<html><script></script></html>", "unsupported_document", id="html"),
        pytest.param(
            b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unsupported_document", id="svg"
        ),
        pytest.param(b"%PDF-1.7 and nothing else", "damaged_document", id="pdf signature only"),
        pytest.param(build_pdf()[:200], "damaged_document", id="truncated pdf"),
        pytest.param(build_pdf(page_count=0), "damaged_document", id="pdf without pages"),
        pytest.param(build_image("png")[:100], "damaged_document", id="truncated png"),
        pytest.param(build_image("jpeg")[:-300], "damaged_document", id="truncated jpeg"),
        pytest.param(build_pdf(user_password="x"), "password_protected_document", id="password"),
    ],
)
async def test_unreadable_content_is_refused(web, client, upload, content, expected_code):
    response = await upload(content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert (await web.get(f"/clients/{client.id}")).json()["documents"] == []


async def test_image_with_too_many_pixels_is_refused(upload):
    output = BytesIO()
    Image.new("1", (8001, 8000)).save(output, "png")

    assert (await upload(output.getvalue())).json()["code"] == "image_too_large"


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413)]
)
async def test_size_limit_is_25_megabytes(upload, size_bytes, expected_status):
    response = await upload(build_image("png").ljust(size_bytes, b"\0"))

    assert response.status_code == expected_status


@pytest.mark.parametrize("title", [" ", "a\0b", "x" * 201])
async def test_invalid_title_is_refused(upload, title):
    assert (await upload(build_pdf(), title)).json()["code"] == "invalid_request"
