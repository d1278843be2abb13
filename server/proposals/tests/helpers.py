from io import BytesIO
from itertools import combinations
from uuid import uuid4

import pypdfium2
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from test_support.factories import store_record

SPECIAL_TEXT = "Nguyễn & Peña, ¾″ oak <b>#1</b> $5 *net*"


def request_preview(client, job, proposal_id=None):
    return client.post(f"/jobs/{job.id}/preview", {"proposalId": str(proposal_id or uuid4())})


def request_send(client, job, proposal_id=None, **values):
    body = {
        "proposalId": str(proposal_id or uuid4()),
        "recipientEmail": "dana@example.com",
        "message": "Hi Dana, here it is.",
    }
    return client.post(f"/jobs/{job.id}/send", {**body, **values})


def update_record(record, **values):
    record.refresh_from_db()
    for name, value in values.items():
        setattr(record, name, value)
    return store_record(record)


def upload_logo(client, image, image_format="PNG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    file = SimpleUploadedFile(f"logo.{image_format.lower()}", output.getvalue())
    assert client.post("/profile/logo", {"file": file}, format="multipart").status_code == 200


def create_logo(color="navy"):
    return Image.new("RGB", (300, 100), color)


def download_pdf(client, files):
    return client.get(files["pdfUrl"]).getvalue()


def preview_pdf(client, job):
    response = request_preview(client, job)
    assert response.status_code == 200, response.json()
    return download_pdf(client, response.json())


def preview_text(client, job):
    return extract_text(preview_pdf(client, job))


def get_attached_pdf(message):
    [attachment] = message.iter_attachments()
    assert attachment.get_content_type() == "application/pdf"
    return attachment.get_content()


def extract_page_texts(pdf):
    with pypdfium2.PdfDocument(pdf) as document:
        return [page.get_textpage().get_text_range() for page in document]


def extract_text(pdf):
    """Returns the text of all pages, with each run of whitespace as one space."""
    return " ".join(" ".join(extract_page_texts(pdf)).split())


def extract_images(pdf):
    with pypdfium2.PdfDocument(pdf) as document:
        images = document[0].get_objects([pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
        return [image.get_bitmap().to_pil().convert("RGB") for image in images]


def extract_text_boxes(pdf):
    """Returns, for each page, the (left, bottom, right, top) of each run of text."""
    with pypdfium2.PdfDocument(pdf) as document:
        return [
            [text.get_bounds() for text in page.get_objects([pypdfium2.raw.FPDF_PAGEOBJ_TEXT])]
            for page in document
        ]


def find_overlapping_boxes(pdf):
    tolerance = 1
    return [
        (first, second)
        for boxes in extract_text_boxes(pdf)
        for first, second in combinations(boxes, 2)
        if min(first[2], second[2]) - max(first[0], second[0]) > tolerance
        and min(first[3], second[3]) - max(first[1], second[1]) > tolerance
    ]
