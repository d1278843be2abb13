from io import BytesIO

import pytest
from PIL import Image, ImageColor

from proposals.pdf.accent_color import NEUTRAL_ACCENT_COLOR, get_accent_color


def encode_logo(color):
    output = BytesIO()
    Image.new("RGB", (60, 20), color).save(output, "PNG")
    return output.getvalue()


def compute_contrast_on_white(color):
    def linearize_channel(channel):
        value = channel / 255
        return value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4

    red, green, blue = map(linearize_channel, ImageColor.getrgb(color))
    return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)


@pytest.mark.parametrize("color", ["yellow", "lime", "cyan", "orange", "pink", "red"])
def test_a_bright_logo_gives_a_readable_accent(color):
    assert compute_contrast_on_white(get_accent_color(encode_logo(color))) >= 4.5


def test_a_grayscale_logo_gives_the_neutral_accent():
    assert get_accent_color(encode_logo("gray")) == NEUTRAL_ACCENT_COLOR
