"""Keeps exported text from being read by a spreadsheet as a formula, a number or a date."""

import re

_NON_TEXT_PATTERN = re.compile(r"""[=+\-@'＝＋－＠].*|[\d\W_e]+|true|false""", re.IGNORECASE)


def escape_cell(text: str) -> str:
    return f"'{text}" if _NON_TEXT_PATTERN.fullmatch(text) else text


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and _NON_TEXT_PATTERN.fullmatch(text[1:]) else text
