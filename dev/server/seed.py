"""Seeds fictional practices."""

import os
from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlmodel import select

from dev.server import seed_content as content
from dev.server.seed_calendar import (
    book_surrounding_weeks,
    book_today,
    get_next_start,
    get_time_of_day,
)
from dev.server.seed_documents import render_referral_pdf, render_sleep_diary_png
from dev.server.seed_writer import SeedWriter, build_risk_assessment
from dev.server.settings import EMPTY_LOGIN, FULL_LOGIN
from stillnote.appointments.models import AppointmentStatus
from stillnote.audit.models import AuditAction
from stillnote.audit.service import Actor, AuditEntry, append_audit_events
from stillnote.audit_log.models import Device
from stillnote.auth.models import User
from stillnote.clients.models import CLIENT_FULL_NAME, Client
from stillnote.context import ServerContext
from stillnote.drafting.generation import build_generation
from stillnote.drafting.splitting import NumberedLine
from stillnote.notes.content import Draft, Sections
from stillnote.notes.models import NOTE_DRAFT, NoteState
from stillnote.notes.repository import mark_note_approved, store_risk_assessment
from stillnote.practices.service import add_practice


class Scenario(StrEnum):
    FULL = "full"
    EMPTY = "empty"


SCENARIO_LOGINS = {Scenario.FULL: FULL_LOGIN, Scenario.EMPTY: EMPTY_LOGIN}
PRACTICE_NAMES = {Scenario.FULL: "Riverbend Counselling", Scenario.EMPTY: "Harbour Counselling"}


@dataclass(frozen=True)
class SeededPractice:
    user: User
    colleague: User | None
    client_ids: dict[str, UUID]


def get_local_time_zone() -> ZoneInfo:
    """Return this machine's zone, so that the seeded day is the browser's day."""
    location = os.environ.get("TZ") or str(Path("/etc/localtime").resolve())
    name = location.rpartition("zoneinfo/")[2]
    return ZoneInfo(name if name in available_timezones() else "UTC")


async def seed_test_logins(context: ServerContext, now: datetime) -> None:
    """Seed the practices of testLogins.json once, and book today's appointments on every start."""
    for scenario, login in SCENARIO_LOGINS.items():
        async with context.session_factory() as database:
            user = (await database.exec(select(User).filter_by(email=login.email))).first()
        if user is None:
            await seed_practice(context, scenario, now)
        elif scenario is Scenario.FULL:
            await refresh_today(context, user, now)


async def refresh_today(context: ServerContext, user: User, now: datetime) -> None:
    cipher = context.key_store.get_cipher(user.practice_id)
    async with context.session_factory.begin() as database:
        clients = await database.exec(select(Client).filter_by(practice_id=user.practice_id))
        client_ids = {
            cipher.decrypt(CLIENT_FULL_NAME, client.id, client.full_name): client.id
            for client in clients
        }
        writer = SeedWriter(database, cipher, context.document_storage, now, client_ids)
        await book_today(writer, user)


async def seed_practice(
    context: ServerContext, scenario: Scenario, now: datetime, email_suffix: str = ""
) -> SeededPractice:
    """Seed a practice in the time zone of `now`. `email_suffix` keeps its logins unique."""
    login = SCENARIO_LOGINS[scenario]
    async with context.session_factory.begin() as database:
        practice = await add_practice(
            database,
            context.key_store,
            name=PRACTICE_NAMES[scenario],
            region=context.settings.region,
            time_zone=str(now.tzinfo),
        )
        cipher = context.key_store.get_cipher(practice.id)
        writer = SeedWriter(database, cipher, context.document_storage, now)
        email = login.email.replace("@", f"{email_suffix}@")
        user = await writer.add_user(login.display_name, email, is_admin=True)
        if scenario is Scenario.EMPTY:
            return SeededPractice(user, None, {})

        colleague_email = f"sarah{email_suffix}@example.com"
        colleague = await writer.add_user("Sarah Whitford", colleague_email, is_admin=False)
        await writer.add_clients()
        add_documents(writer)
        book_surrounding_weeks(writer, user, colleague)
        await add_awaiting_notes(writer, user)
        await book_today(writer, user)
        approvals = await add_summaries(writer, user)
        device = Device(user_id=user.id, id="seed", name="Hannah’s iPhone")
        database.add(device)
        actor = Actor(practice.id, context.key_store.get_audit_key(practice.id), user.id, device.id)
        await append_audit_events(database, actor, approvals)
        return SeededPractice(user, colleague, writer.client_ids)


def add_documents(writer: SeedWriter) -> None:
    name = content.NEXT_CLIENT_NAME
    pdf, png = render_referral_pdf(), render_sleep_diary_png()
    writer.add_document(name, "GP referral", "application/pdf", pdf, timedelta(days=63))
    writer.add_document(name, "Sleep diary", "image/png", png, timedelta(days=7))


async def add_awaiting_notes(writer: SeedWriter, counsellor: User) -> None:
    """Add yesterday's note, which needs its risk screen, and the latest one, which is drafted."""
    yesterday = get_time_of_day(writer.now, -1, 16.5)
    appointment = writer.add_appointment(
        counsellor, content.TRANSCRIBED_CLIENT_NAME, yesterday, AppointmentStatus.DONE
    )
    await writer.add_note(appointment, content.TRANSCRIBED_LINES)

    drafted = content.DRAFTED_NOTE
    starts_at = get_next_start(writer.now) - timedelta(minutes=90)
    appointment = writer.add_appointment(
        counsellor, content.DRAFTED_CLIENT_NAME, starts_at, AppointmentStatus.DONE
    )
    note = await writer.add_note(appointment, drafted.lines)
    assessment = build_risk_assessment(drafted, drafted.lines)
    await store_risk_assessment(writer.database, writer.cipher, note.id, assessment)
    lines = [NumberedLine(index, text) for index, text in enumerate(drafted.lines)]
    generation = build_generation([lines], [drafted.draft])
    sections = Sections(risk="", **generation.sections.model_dump())
    note.state = NoteState.DRAFTED
    note.draft = writer.cipher.encrypt(
        NOTE_DRAFT, note.id, Draft(sections=sections, generation=generation)
    )


async def add_summaries(writer: SeedWriter, counsellor: User) -> list[AuditEntry]:
    """Add the approved summaries, and return their audit entries, oldest first."""
    entries = []
    booking_counts: Counter[int] = Counter()
    for summary in sorted(content.SUMMARIES, key=lambda summary: -summary.weeks_ago):
        hour = 10 + booking_counts[summary.weeks_ago]
        booking_counts[summary.weeks_ago] += 1
        starts_at = get_time_of_day(writer.now, -7 * summary.weeks_ago, hour)
        appointment = writer.add_appointment(
            counsellor, summary.client_name, starts_at, AppointmentStatus.DONE
        )
        line_texts = ["How have things been?", summary.quote or "A little steadier this week."]
        note = await writer.add_note(appointment, line_texts)
        assessment = build_risk_assessment(summary, line_texts)
        await store_risk_assessment(writer.database, writer.cipher, note.id, assessment)
        await writer.database.flush()

        approved_at = appointment.ends_at + timedelta(minutes=4)
        draft = Draft(sections=summary.sections, generation=None)
        mark_note_approved(writer.cipher, note, appointment, draft, assessment, approved_at)
        if summary.addendum:
            writer.add_addendum(note, summary.addendum)
        entries.append(
            AuditEntry(AuditAction.APPROVE, "note", note.id, note.client_id, at=approved_at)
        )
    return entries
