"""Sends valid note requests, with any field replaced by a keyword argument."""

from uuid import uuid4

from stillnote.clock import get_current_time
from tests.factories import LINES, RISK_ASSESSMENT, SECTIONS


def dump_json(model):
    return model.model_dump(mode="json", by_alias=True)


def build_line(text="She said this at the door.", input_type="typed"):
    return {"text": text, "offsetMs": 9000, "inputType": input_type}


class NoteApi:
    """`note` is a SessionNote, or any object with the attributes that the request needs."""

    def __init__(self, http_client, session):
        self.http_client = http_client
        self.session = session

    async def send_write(self, method, path, body):
        return await self.http_client.request(method, path, json={"requestId": str(uuid4())} | body)

    async def get_note(self, note_id):
        return (await self.http_client.get(f"/notes/{note_id}")).json()

    async def start_note(self, appointment, **fields):
        now = get_current_time().isoformat()
        body = {
            "id": str(uuid4()),
            "appointmentId": str(appointment.id),
            "version": 0,
            "startedAt": now,
            "recordingStartedAt": now,
            "state": "recording",
            "firstLineIndex": 0,
            "lines": [dump_json(line) for line in LINES],
        }
        return await self.send_write("POST", "/notes", body | fields)

    async def append_lines(self, note, **fields):
        body = {
            "id": str(note.id),
            "appointmentId": str(note.appointment_id),
            "version": note.version,
            "startedAt": get_current_time().isoformat(),
            "state": "transcribed",
            "firstLineIndex": note.line_count,
            "lines": [build_line()],
        }
        return await self.send_write("POST", "/notes", body | fields)

    async def save_risk_screen(self, note, **fields):
        body = {"noteId": str(note.id), "version": note.version, **dump_json(RISK_ASSESSMENT)}
        return await self.send_write("POST", "/risk", body | fields)

    async def save_sections(self, note, **fields):
        body = {"version": note.version, "sections": dump_json(SECTIONS)}
        return await self.send_write("PUT", f"/notes/{note.id}/sections", body | fields)

    async def draft_note(self, note, **fields):
        body = {"version": note.version}
        return await self.send_write("POST", f"/notes/{note.id}/draft", body | fields)

    async def approve_note(self, note, **fields):
        body = {"version": note.version, **self.session.create_signature()}
        return await self.send_write("POST", f"/notes/{note.id}/approve", body | fields)

    async def add_addendum(self, note, **fields):
        body = {"text": "Her sister, not her brother.", **self.session.create_signature()}
        return await self.send_write("POST", f"/notes/{note.id}/addenda", body | fields)

    async def discard_note(self, note, **fields):
        body = {"appointmentId": str(note.appointment_id)}
        return await self.send_write("POST", f"/notes/{note.id}/discard", body | fields)
