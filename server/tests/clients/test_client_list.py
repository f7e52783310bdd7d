from datetime import date, datetime, timedelta

from stillnote.appointments.models import AppointmentStatus
from stillnote.clock import get_current_time


async def test_clients_are_sorted_by_name_whatever_the_case_or_accent(phone, factory):
    for full_name in ("Zara Ali", "Élodie Roy", "de Vries", "Finn Walsh"):
        await factory.create_client(consents=[], full_name=full_name)

    clients = (await phone.get("/clients")).json()

    expected = ["de Vries", "Élodie Roy", "Finn Walsh", "Zara Ali"]
    assert [client["fullName"] for client in clients] == expected


async def test_only_clients_who_share_a_name_are_listed_with_a_date_of_birth(phone, factory):
    for full_name, year in (("Ann Lee", 1970), ("Sam Roy", 1980), ("Sam Roy", 1990)):
        await factory.create_client(full_name=full_name, date_of_birth=date(year, 3, 4))

    clients = (await phone.get("/clients")).json()

    assert {(client["fullName"], client["dateOfBirth"]) for client in clients} == {
        ("Ann Lee", None),
        ("Sam Roy", "1980-03-04"),
        ("Sam Roy", "1990-03-04"),
    }


async def test_another_practices_clients_are_not_listed(phone, other_factory):
    await other_factory.create_client()

    assert (await phone.get("/clients")).json() == []


async def test_next_appointment_is_the_first_that_is_scheduled_and_ahead(phone, factory):
    client = await factory.create_client()
    await factory.create_appointment(client, starts_at=get_current_time() - timedelta(days=1))
    await factory.create_appointment(client, status=AppointmentStatus.CANCELLED)
    expected = await factory.create_appointment(client)
    await factory.create_appointment(client)

    [listed] = (await phone.get("/clients")).json()

    assert datetime.fromisoformat(listed["nextAppointmentAt"]) == expected.starts_at


async def test_listing_clients_is_audited(phone, factory):
    await phone.get("/clients")

    assert [event.entity for event in await factory.list_audit_events()] == ["clientList"]
