from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

SYDNEY = ZoneInfo("Australia/Sydney")
# Sydney's daylight saving ends on 1 April 2040.
TUESDAY = datetime(2040, 3, 20, 10, tzinfo=SYDNEY)


def build_details(counsellor_id, starts_at=TUESDAY, minutes=50, **fields):
    return {
        "counsellorId": str(counsellor_id),
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(minutes=minutes)).isoformat(),
        "type": "Grief counselling",
    } | fields


class Calendar:
    """Calls the calendar routes for the factory's user and one client, unless told otherwise."""

    def __init__(self, web, counsellor, client):
        self.web = web
        self.counsellor = counsellor
        self.client = client

    async def book(self, counsellor=None, client=None, **details):
        body = build_details((counsellor or self.counsellor).id, **details)
        body["clientId"] = str((client or self.client).id)
        return await self.web.post("/appointments", json=body)

    async def book_series(self, occurrence_count=3, interval_weeks=1, **details):
        recurrence = {"intervalWeeks": interval_weeks, "occurrenceCount": occurrence_count}
        return await self.book(recurrence=recurrence, **details)

    async def update(self, appointment_id, counsellor=None, **details):
        body = build_details((counsellor or self.counsellor).id, **details)
        return await self.web.put(f"/appointments/{appointment_id}", json=body)

    async def cancel(self, appointment_id, **body):
        return await self.web.post(f"/appointments/{appointment_id}/cancel", json=body)

    async def request_range(self, counsellor=None, starts_at=TUESDAY - timedelta(days=7), days=60):
        parameters = {
            "counsellorId": str((counsellor or self.counsellor).id),
            "startsAt": starts_at.isoformat(),
            "endsAt": (starts_at + timedelta(days=days)).isoformat(),
        }
        return await self.web.get("/appointments", params=parameters)

    async def list_values(self, name, **range_options):
        return [item[name] for item in (await self.request_range(**range_options)).json()]

    async def list_local_starts(self):
        starts = map(datetime.fromisoformat, await self.list_values("startsAt"))
        return [f"{start.astimezone(SYDNEY):%m-%d %H:%M}" for start in starts]
