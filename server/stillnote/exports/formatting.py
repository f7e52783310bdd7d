"""Dates and profiles as every PDF writes them."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from stillnote.clients.profile import ClientProfile
from stillnote.exports.pdf import RecordPdf


def format_date(day: date) -> str:
    """Return text such as "9 Mar 1984"."""
    return f"{day.day} {day:%b %Y}"


def format_local_date(time: datetime, time_zone: ZoneInfo) -> str:
    return format_date(time.astimezone(time_zone))


def format_date_time(time: datetime, time_zone: ZoneInfo) -> str:
    """Return text such as "12 Jan 2027, 9:00 am"."""
    local_time = time.astimezone(time_zone)
    period = "am" if local_time.hour < 12 else "pm"
    return f"{format_date(local_time)}, {local_time.hour % 12 or 12}:{local_time:%M} {period}"


def write_profile(pdf: RecordPdf, profile: ClientProfile) -> None:
    fields = {
        "Full name": profile.full_name,
        "Date of birth": format_date(profile.date_of_birth) if profile.date_of_birth else "",
        "Pronouns": profile.pronouns,
        "Phone": profile.phone,
        "Email": profile.email,
        "Emergency contact": profile.emergency_contact,
    }
    for label, value in fields.items():
        pdf.write_field(label, value or "Not given")
