"""Sample documents, drawn in code."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from stillnote.exports.pdf import BORDER_COLOR, PRIMARY_COLOR, TEXT_COLOR, RecordPdf

HOURS_SLEPT = {"Mon": 4.5, "Tue": 5, "Wed": 3.5, "Thu": 5.5, "Fri": 4, "Sat": 6, "Sun": 6.5}


@cache
def render_referral_pdf() -> bytes:
    pdf = RecordPdf(
        title="GP referral", practice_name="Wattle Street Medical", client_name="Maya Okafor"
    )
    pdf.write_field("To", "Hannah Lee, Riverbend Counselling")
    pdf.write_field("From", "Dr Anita Rao, Wattle Street Medical")
    pdf.write_heading("Reason for referral")
    pdf.write_paragraph(
        "Thank you for seeing Maya for grief counselling after the sudden death of her husband. "
        "She reports broken sleep, little appetite and difficulty concentrating. She cares for "
        "two school-aged children and is well supported by her sister."
    )
    pdf.write_heading("History")
    pdf.write_paragraph("No previous mental health care. No regular medication.")
    pdf.write_heading("Request")
    pdf.write_paragraph("I would be grateful for a short update after six sessions.")
    pdf.write_caption("This is a fictional sample document.")
    return pdf.to_bytes()


@cache
def render_sleep_diary_png() -> bytes:
    image = Image.new("RGB", (1000, 760), "white")
    draw = ImageDraw.Draw(image)
    label_font = ImageFont.load_default(28)
    draw.text((60, 50), "Sleep diary: hours slept", TEXT_COLOR, ImageFont.load_default(48))
    baseline = 660
    draw.line((60, baseline, 940, baseline), BORDER_COLOR, 3)
    for index, (day, hours) in enumerate(HOURS_SLEPT.items()):
        centre, top = 125 + index * 125, baseline - hours * 70
        draw.rounded_rectangle((centre - 40, top, centre + 40, baseline - 8), 12, PRIMARY_COLOR)
        draw.text((centre, top - 24), f"{hours:g}", TEXT_COLOR, label_font, "mm")
        draw.text((centre, baseline + 36), day, TEXT_COLOR, label_font, "mm")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
