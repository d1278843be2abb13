from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from test_support.api import get_cursor, pull_changes
from test_support.factories import create_profile


@pytest.fixture(autouse=True)
def profile(user):
    return create_profile(user)


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


SMALL_LOGO = encode_image(Image.new("RGB", (40, 20), "purple"))


def upload_logo(client, content=SMALL_LOGO):
    return client.post("/profile/logo", {"file": SimpleUploadedFile("logo", content)}, "multipart")


def fetch_logo(client, upload_response):
    return Image.open(BytesIO(client.get(upload_response.json()["logoUrl"]).getvalue()))


def test_large_transparent_logo_is_resized_onto_white(client):
    content = encode_image(Image.new("RGBA", (2400, 600), (0, 0, 0, 0)))

    logo = fetch_logo(client, upload_logo(client, content))

    assert (logo.size, logo.getpixel((0, 0))) == ((600, 150), (255, 255, 255))


def test_rotated_photo_is_stored_upright_without_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (400, 200)), "JPEG", exif=exif)

    logo = fetch_logo(client, upload_logo(client, content))

    assert (logo.size, dict(logo.getexif())) == ((200, 400), {})


def test_16_bit_gray_logo_keeps_its_tone(client):
    content = encode_image(Image.new("I;16", (10, 10), 128 * 257))

    logo = fetch_logo(client, upload_logo(client, content))

    assert logo.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("content", [b"", b"<svg/>", SMALL_LOGO[:60]], ids=["empty", "svg", "cut"])
def test_unreadable_image_is_refused(client, content):
    assert "could not be read" in upload_logo(client, content).json()["message"]


def test_image_over_40_megapixels_is_refused(client):
    assert upload_logo(client, encode_image(Image.new("1", (8000, 5001)))).status_code == 413


def test_file_over_10_megabytes_is_refused(client):
    assert upload_logo(client, bytes(10 * 1024 * 1024 + 1)).json()["code"] == "too_large"


def test_logo_needs_a_profile(other_client):
    assert upload_logo(other_client).status_code == 409


def test_logo_url_needs_no_access_token(client, anonymous_client):
    assert fetch_logo(anonymous_client, upload_logo(client)).size == (40, 20)


def test_altered_logo_url_answers_404(client, anonymous_client):
    assert anonymous_client.get(upload_logo(client).json()["logoUrl"] + "x").status_code == 404


def test_deleted_logo_can_no_longer_be_fetched(client, django_capture_on_commit_callbacks):
    logo_url = upload_logo(client).json()["logoUrl"]

    with django_capture_on_commit_callbacks(execute=True):
        response = client.delete("/profile/logo")

    assert (response.json()["logoUrl"], client.get(logo_url).status_code) == (None, 404)


def test_new_logo_reaches_the_feed_under_a_new_url(client):
    previous_url = upload_logo(client).json()["logoUrl"]
    cursor = get_cursor(client)

    upload_logo(client)

    assert pull_changes(client, cursor)["profile"]["logoUrl"] not in (None, previous_url)
