"""Reads the pages of a stored PDF."""

import threading
from contextlib import closing
from io import BytesIO

import pypdfium2

PAGE_IMAGE_DPI = 200
POINTS_PER_INCH = 72

# PDFium is not thread-safe, even across separate documents.
pdfium_lock = threading.Lock()


def count_pages(pdf: bytes) -> int:
    with pdfium_lock, closing(pypdfium2.PdfDocument(pdf)) as document:
        return len(document)


def render_page_image(pdf: bytes, page_index: int) -> bytes:
    """Return the page at the zero-based `page_index` as a PNG."""
    with pdfium_lock, closing(pypdfium2.PdfDocument(pdf)) as document:
        bitmap = document[page_index].render(scale=PAGE_IMAGE_DPI / POINTS_PER_INCH)
        # The copy detaches the image from the bitmap, which must be released under the lock.
        image = bitmap.to_pil().copy()
        bitmap.close()
    output = BytesIO()
    image.save(output, "PNG", compress_level=3)
    return output.getvalue()
