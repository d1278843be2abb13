import json
import re
from functools import cache
from pathlib import Path
from typing import Final

import typst

from proposals.pdf.accent_color import get_accent_color
from proposals.pdf.document import ProposalDocument

TEMPLATE_PATH = Path(__file__).with_name("proposal.typ")
FONT_DIRECTORY = Path(__file__).with_name("fonts")
# PDF/A forbids the placeholder glyph, so Typst raises an error for text that is in no font
# instead of printing a box.
PDF_STANDARD: Final = "a-2b"
MISSING_GLYPH_MESSAGE = re.compile(r'the text `?"(?P<text>.+)"`? could not be displayed')


class MissingGlyphError(Exception):
    def __init__(self, text: str) -> None:
        super().__init__(f"No font in {FONT_DIRECTORY} has a glyph for {text!r}")
        self.text = text


@cache
def load_fonts() -> typst.Fonts:
    return typst.Fonts(
        include_system_fonts=False, include_embedded_fonts=False, font_paths=[str(FONT_DIRECTORY)]
    )


def render_pdf(document: ProposalDocument, logo: bytes | None) -> bytes:
    """Render `document`. Its text reaches Typst only as JSON data, so it is never markup."""
    inputs = {
        "document": document.model_dump_json(),
        "accent-color": get_accent_color(logo),
        "logo": json.dumps(list(logo) if logo else None),
    }
    try:
        return typst.compile(
            str(TEMPLATE_PATH),
            font_paths=load_fonts(),
            sys_inputs=inputs,
            pdf_standards=PDF_STANDARD,
        )
    except typst.TypstError as error:
        if match := MISSING_GLYPH_MESSAGE.search(error.message):
            raise MissingGlyphError(match["text"]) from error
        raise
