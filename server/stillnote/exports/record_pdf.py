from datetime import datetime
from zoneinfo import ZoneInfo

from stillnote.appointments.models import AppointmentStatus
from stillnote.clients.models import ConsentKind
from stillnote.clients.schemas import ConsentResponse
from stillnote.exports.formatting import (
    format_date,
    format_date_time,
    format_local_date,
    write_profile,
)
from stillnote.exports.pdf import RecordPdf
from stillnote.exports.schemas import ClientRecord, ExportedSummary
from stillnote.notes.content import Answer, InputType, Line, RiskAssessment

CONSENT_LABELS = {
    ConsentKind.TREATMENT: "Treatment",
    ConsentKind.RECORDING: "Recording",
    ConsentKind.AI_PROCESSING: "AI drafting",
}
APPOINTMENT_STATUS_LABELS = {
    AppointmentStatus.SCHEDULED: "Scheduled",
    AppointmentStatus.IN_PROGRESS: "In progress",
    AppointmentStatus.DONE: "Done",
    AppointmentStatus.CANCELLED: "Cancelled",
}
SECTION_LABELS = {
    "presenting_concerns": "Presenting concerns",
    "session_content": "Session content",
    "interventions": "Interventions",
    "risk": "Risk",
    "plan": "Plan",
}
RISK_ITEM_LABELS = {
    "hopelessness": "Hopelessness",
    "self_harm_thoughts": "Self-harm thoughts",
    "plan": "Plan",
    "means": "Means",
    "past_attempts": "Past attempts",
    "protective_factors": "Protective factors",
}
ANSWER_LABELS = {Answer.YES: "Yes", Answer.NO: "No", Answer.NOT_ASKED: "Not asked"}
LINE_PREFIXES = {
    InputType.SPEECH: "",
    InputType.TYPED: "(Typed) ",
    InputType.INTERRUPTION: "(Interruption) ",
}
TIMESTAMP_WIDTH = 14


def render_record_pdf(record: ClientRecord) -> bytes:
    """Blocks: call it in a worker thread."""
    time_zone = ZoneInfo(record.time_zone)
    pdf = RecordPdf(
        title="Client record",
        practice_name=record.practice_name,
        client_name=record.client.full_name,
    )
    _write_scope(pdf, record, time_zone)

    pdf.write_heading("Profile")
    write_profile(pdf, record.client)
    pdf.write_field("Status", record.client.status.capitalize())

    consents = [
        (CONSENT_LABELS[consent.kind], _describe_consent(consent, record.exported_at, time_zone))
        for consent in record.consents
    ]
    _write_list(pdf, "Consents", consents)

    for form in record.intake_forms:
        pdf.write_heading(f"Intake form, {format_local_date(form.submitted_at, time_zone)}")
        pdf.write_subheading("What brings them to counselling")
        pdf.write_paragraph(form.reason or "Not answered")

    appointments = [
        (
            format_date_time(appointment.starts_at, time_zone),
            f"{appointment.type} · {appointment.counsellor_name} · "
            f"{APPOINTMENT_STATUS_LABELS[appointment.status]}",
        )
        for appointment in record.appointments
    ]
    _write_list(pdf, "Appointments", appointments)

    documents = [
        (format_local_date(document.uploaded_at, time_zone), document.title)
        for document in record.documents
    ]
    _write_list(pdf, "Documents on file", documents)

    if not record.summaries:
        _write_list(pdf, "Approved summaries", [])
    for summary in record.summaries:
        _write_summary(pdf, summary, time_zone)
    return pdf.to_bytes()


def _write_scope(pdf: RecordPdf, record: ClientRecord, time_zone: ZoneInfo) -> None:
    period = "Covers all dates"
    if record.starts_on:
        period += f" from {format_date(record.starts_on)}"
    if record.ends_on:
        period += f" up to and including {format_date(record.ends_on)}"
    transcripts = "included" if record.includes_transcripts else "not included"
    exported_at = format_date_time(record.exported_at, time_zone)
    pdf.write_caption(
        f"{period}. Transcripts are {transcripts}.\n"
        f"Exported by {record.exported_by} on {exported_at}. Times are in {record.time_zone}."
    )


def _write_list(pdf: RecordPdf, heading: str, fields: list[tuple[str, str]]) -> None:
    pdf.write_heading(heading)
    for label, value in fields:
        pdf.write_field(label, value)
    if not fields:
        pdf.write_paragraph("None")


def _describe_consent(consent: ConsentResponse, now: datetime, time_zone: ZoneInfo) -> str:
    if consent.revoked_at:
        end = f"revoked {format_local_date(consent.revoked_at, time_zone)}"
    elif consent.expires_at:
        verb = "ended" if consent.expires_at <= now else "expires"
        end = f"{verb} {format_local_date(consent.expires_at, time_zone)}"
    else:
        end = "no expiry"
    return f"Given {format_local_date(consent.granted_at, time_zone)}, {end}"


def _write_summary(pdf: RecordPdf, summary: ExportedSummary, time_zone: ZoneInfo) -> None:
    pdf.add_page()
    pdf.write_heading(f"Session on {format_date_time(summary.session_starts_at, time_zone)}")
    origin = "Drafted with AI" if summary.is_model_drafted else "Written"
    pdf.write_caption(
        f"{summary.appointment_type} · {origin} and approved by {summary.approved_by.display_name} "
        f"on {format_date_time(summary.approved_at, time_zone)}"
    )
    for section, text in summary.sections:
        pdf.write_subheading(SECTION_LABELS[section])
        if section == "risk":
            _write_risk_screen(pdf, summary.risk_screen)
        if text or section != "risk":
            pdf.write_paragraph(text or "Nothing recorded")

    for addendum in summary.addenda:
        created_at = format_date_time(addendum.created_at, time_zone)
        pdf.write_subheading(f"Addendum by {addendum.author.display_name}, {created_at}")
        pdf.write_paragraph(addendum.text)

    if summary.transcript:
        _write_transcript(pdf, summary.transcript)


def _write_risk_screen(pdf: RecordPdf, risk_screen: RiskAssessment) -> None:
    pdf.write_field("Counsellor’s rating", risk_screen.rating.capitalize())
    for item, answer in risk_screen.answers:
        pdf.write_field(RISK_ITEM_LABELS[item], ANSWER_LABELS[answer])
    for quote in risk_screen.quotes:
        suffix = " (typed by the counsellor)" if quote.input_type is InputType.TYPED else ""
        pdf.write_quote(f"“{quote.text}”{suffix}")


def _write_transcript(pdf: RecordPdf, lines: list[Line]) -> None:
    pdf.write_subheading("Transcript")
    pdf.write_caption(
        "Speech was transcribed automatically. It names no speakers and may hold errors."
    )
    for line in lines:
        minutes, seconds = divmod(line.offset_ms // 1000, 60)
        text = LINE_PREFIXES[line.input_type] + line.text
        pdf.write_field(f"{minutes}:{seconds:02}", text, TIMESTAMP_WIDTH)
