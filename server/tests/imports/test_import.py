import asyncio
import json

import pytest

from stillnote.audit.verification import find_first_broken_event
from stillnote.imports.service import BATCH_SIZE

CSV = """First name,Last name,DOB,Pronouns,Email,Mobile,Next of kin,Next of kin phone,Status
Siobhán,O’Neill,25/12/1990,she/her,siobhan@example.com,0491 570 006,Niamh,0491 570 156,Archived
Tom,Nguyen,09/03/1984,,,,,,
Jo,Russo,not a date,,,,,,
"""
AMBIGUOUS_CSV = "Name,DOB\nTom Nguyen,09/03/1984"


def post_csv(web, text, path="/client-imports", **options):
    return web.post(path, params={"options": json.dumps(options)}, content=text.encode())


async def list_names(web):
    return [client["fullName"] for client in (await web.get("/clients")).json()]


async def read_first_client(web):
    client_id = (await web.get("/clients")).json()[0]["id"]
    return (await web.get(f"/clients/{client_id}")).json()


async def test_preview_saves_nothing(web):
    response = await post_csv(web, CSV, "/client-imports/preview")

    assert [row["outcome"] for row in response.json()["rows"]] == ["ready", "ready", "problem"]
    assert await list_names(web) == []


async def test_import_saves_only_the_ready_rows(web):
    response = await post_csv(web, CSV)

    assert response.json() == {"importedCount": 2, "skippedCount": 1}
    assert await list_names(web) == ["Siobhán O’Neill", "Tom Nguyen"]


async def test_imported_client_has_every_mapped_field_and_no_consent(web):
    await post_csv(web, CSV)

    expected_fields = {
        "dateOfBirth": "1990-12-25",
        "pronouns": "she/her",
        "email": "siobhan@example.com",
        "phone": "0491 570 006",
        "emergencyContact": "Niamh, 0491 570 156",
        "status": "closed",
        "consents": [],
    }
    assert (await read_first_client(web)).items() >= expected_fields.items()


async def test_each_imported_client_is_audited(web, factory):
    await post_csv(web, CSV)

    assert len(await factory.list_audit_events(action="edit", entity="client")) == 2


async def test_concurrent_imports_create_each_client_once(web):
    await asyncio.gather(post_csv(web, CSV), post_csv(web, CSV))

    assert len(await list_names(web)) == 2


async def test_client_of_another_practice_is_not_a_duplicate(web, other_factory):
    await other_factory.create_client(full_name="Ruth Adler")

    assert (await post_csv(web, "Name\nRuth Adler")).json()["importedCount"] == 1


async def test_import_needs_an_answer_for_ambiguous_dates(web):
    response = await post_csv(web, AMBIGUOUS_CSV)

    assert response.json()["code"] == "import_date_order_required"


async def test_import_uses_the_chosen_date_order(web):
    await post_csv(web, AMBIGUOUS_CSV, dateOrder="monthFirst")

    assert (await read_first_client(web))["dateOfBirth"] == "1984-09-03"


async def test_import_needs_a_name_column(web):
    response = await post_csv(web, CSV, mapping={"email": 4})

    assert response.json()["code"] == "import_name_required"


@pytest.mark.parametrize(
    "options", [{"mapping": {"fullName": 9}}, {"mapping": {"age": 0}}, {"headerRowNumber": 99}]
)
async def test_option_that_does_not_fit_the_file_is_refused(web, options):
    assert (await post_csv(web, CSV, **options)).json()["code"] == "invalid_request"


async def test_import_of_several_batches_keeps_the_audit_chain_valid(web, factory, database):
    row_count = 2 * BATCH_SIZE + 1
    rows = "".join(f"Client {index},active\n" for index in range(row_count))
    audit_key = factory.context.key_store.get_audit_key(factory.practice.id)

    await post_csv(web, f"Name,Status\n{rows}")

    assert len(await factory.list_audit_events(action="edit")) == row_count
    assert await find_first_broken_event(database, factory.practice.id, audit_key) is None
