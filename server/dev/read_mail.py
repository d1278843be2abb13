"""Prints the messages for one recipient in a Maildir as JSON, for the browser tests."""

import argparse
import json
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

import pypdfium2


def describe_pdf(content: bytes) -> dict[str, object]:
    pages = list(pypdfium2.PdfDocument(content))
    text = " ".join(page.get_textpage().get_text_range() for page in pages)
    image_types = [pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]
    image_count = sum(len(list(page.get_objects(filter=image_types))) for page in pages)
    return {"pdfText": " ".join(text.split()), "pdfImageCount": image_count}


def describe_message(message: EmailMessage) -> dict[str, object]:
    body = message.get_body(preferencelist=["plain"])
    pdf_parts = [part for part in message.walk() if part.get_content_type() == "application/pdf"]
    no_pdf = {"pdfText": None, "pdfImageCount": 0}
    return {
        "sender": message["From"],
        "replyTo": message["Reply-To"],
        "subject": message["Subject"],
        "text": body.get_content() if body else "",
        **(describe_pdf(pdf_parts[0].get_content()) if pdf_parts else no_pdf),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("mail_directory", type=Path)
    parser.add_argument("recipient")
    arguments = parser.parse_args()
    paths = sorted(arguments.mail_directory.glob("new/*"), key=lambda path: path.stat().st_mtime)
    messages = [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]
    received = [message for message in messages if arguments.recipient in message["X-RcptTo"]]
    print(json.dumps([describe_message(message) for message in received]))


if __name__ == "__main__":
    main()
