"""Takes the proposal's accent color from the contractor's logo."""

import colorsys
from collections import Counter
from io import BytesIO

from PIL import Image

Rgb = tuple[int, int, int]

NEUTRAL_ACCENT_COLOR = "#2b3440"
SAMPLE_SIZE = (48, 48)
HUE_BIN_COUNT = 12
MIN_CHROMA = 28
MIN_COLORED_PIXEL_RATIO = 0.01
# The relative luminance that gives a WCAG contrast of 5.5:1 on white.
MAX_LUMINANCE = 0.14


def get_accent_color(logo: bytes | None) -> str:
    """Return the dominant color of `logo` as hex, darkened until it is readable as text."""
    color = find_dominant_color(logo) if logo else None
    if color is None:
        return NEUTRAL_ACCENT_COLOR
    while get_luminance(color) > MAX_LUMINANCE:
        red, green, blue = (int(channel * 0.95) for channel in color)
        color = (red, green, blue)
    return "#" + bytes(color).hex()


def find_dominant_color(logo: bytes) -> Rgb | None:
    """Return the most frequent color of the most frequent hue, or None for a grayscale logo."""
    with Image.open(BytesIO(logo)) as image:
        data = image.convert("RGB").resize(SAMPLE_SIZE, Image.Resampling.NEAREST).tobytes()
    pixels = list(zip(data[0::3], data[1::3], data[2::3], strict=True))
    colored_pixels = [pixel for pixel in pixels if max(pixel) - min(pixel) >= MIN_CHROMA]
    if len(colored_pixels) < len(pixels) * MIN_COLORED_PIXEL_RATIO:
        return None
    [(hue_bin, _)] = Counter(map(get_hue_bin, colored_pixels)).most_common(1)
    [(color, _)] = Counter(
        pixel for pixel in colored_pixels if get_hue_bin(pixel) == hue_bin
    ).most_common(1)
    return color


def get_hue_bin(color: Rgb) -> int:
    hue, _, _ = colorsys.rgb_to_hsv(*color)
    return round(hue * HUE_BIN_COUNT) % HUE_BIN_COUNT


def get_luminance(color: Rgb) -> float:
    """Approximate the WCAG relative luminance with a gamma of 2.2."""
    red, green, blue = ((channel / 255) ** 2.2 for channel in color)
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)
