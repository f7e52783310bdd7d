from zoneinfo import ZoneInfo

from stillnote.exports.formatting import format_date_time, write_profile
from stillnote.exports.pdf import RecordPdf
from stillnote.intake.content import Submission


def render_intake_pdf(submission: Submission, practice_name: str, time_zone: ZoneInfo) -> bytes:
    """Blocks: call it in a worker thread."""
    pdf = RecordPdf(
        title="Intake form", practice_name=practice_name, client_name=submission.profile.full_name
    )
    pdf.write_caption(f"Submitted online on {format_date_time(submission.submitted_at, time_zone)}")

    pdf.write_heading("Details")
    write_profile(pdf, submission.profile)

    pdf.write_heading("What brings them to counselling")
    pdf.write_paragraph(submission.reason or "Not answered")

    pdf.write_heading("Consents")
    pdf.write_caption("Each answer is followed by the wording that the client saw.")
    for decision in submission.consents:
        pdf.write_subheading(
            f"{decision.title}: {'agreed' if decision.is_agreed else 'not agreed'}"
        )
        pdf.write_paragraph(" ".join(decision.points))
    return pdf.to_bytes()
