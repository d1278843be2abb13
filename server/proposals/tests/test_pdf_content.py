import re
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pypdfium2
import pytest
from PIL import ExifTags, Image

from proposals.tests.helpers import (
    SPECIAL_TEXT,
    create_logo,
    extract_images,
    preview_pdf,
    preview_text,
    request_preview,
    update_record,
    upload_logo,
)
from test_support.factories import create_item, create_transcript


def read_dates(text):
    return [
        datetime.strptime(match, "%B %d, %Y").replace(tzinfo=UTC).date()
        for match in re.findall(r"[A-Z][a-z]+ \d{1,2}, \d{4}", text)
    ]


def test_pages_are_us_letter(client, job):
    with pypdfium2.PdfDocument(preview_pdf(client, job)) as document:
        assert document[0].get_size() == (612, 792)


@pytest.mark.parametrize(
    "expected",
    [
        "Ridgeline Builders",
        "418 Foundry Street, Portland",
        "(503) 555-0142",
        "office@ridgeline.example",
        "License CCB 214870",
        "Dana Whitfield",
        "12 Alder Lane",
        "Painting Paint walls 400 sq ft",
        "Revision 1",
        "Page 1 of 1",
        "Acceptance",
    ],
)
def test_prints_each_detail(client, job, expected):
    assert expected in preview_text(client, job)


def test_prints_the_contractors_terms(client, job, profile):
    update_record(profile, proposal_terms="Half is due at signing.\r\nThe rest on completion.")

    assert "Terms Half is due at signing. The rest on completion." in preview_text(client, job)


def test_omits_empty_sections(client, job):
    assert not re.search(r"Terms|Not included|total|\$", preview_text(client, job))


def test_is_valid_for_the_profiles_period(client, job, profile):
    update_record(profile, validity_days=45)

    issue_date, expiry_date = read_dates(preview_text(client, job))

    assert expiry_date - issue_date == timedelta(days=45)


def test_is_dated_in_the_contractors_time_zone(client, job, user):
    def read_issue_date(time_zone):
        user.time_zone = time_zone
        user.save()
        return read_dates(preview_text(client, job))[0]

    # These zones are 25 hours apart, so their dates always differ.
    assert read_issue_date("Pacific/Pago_Pago") < read_issue_date("Pacific/Kiritimati")


def test_groups_items_by_area_then_trade_in_their_order(client, empty_job):
    rows = [
        ("Kitchen", "Tile", "First"),
        ("Bath", "Plumbing", "Fourth"),
        ("kitchen ", "Painting", "Third"),
        ("Kitchen", "tile", "Second"),
    ]
    for index, (area, trade, description) in enumerate(rows):
        create_item(empty_job, area=area, trade=trade, description=description, sort_order=index)

    words = re.findall("Kitchen|Bath|First|Second|Third|Fourth", preview_text(client, empty_job))

    assert words == ["Kitchen", "First", "Second", "Third", "Bath", "Fourth"]


def test_lists_an_excluded_item_only_under_not_included(client, job):
    create_item(job, description="Replace windows", is_excluded=True)

    scope_text, exclusions_text = preview_text(client, job).split("Not included")

    assert "Replace windows" not in scope_text
    assert "Replace windows" in exclusions_text


def test_omits_flag_reasons_and_transcript_text(client, job):
    create_transcript(job, ["Our budget is confidential"])
    create_item(job, flag_reason="Confidential doubt", source_segment_idx=0)

    assert "confidential" not in preview_text(client, job).lower()


def test_prints_markup_characters_as_typed(client, job):
    create_item(job, description=SPECIAL_TEXT)

    assert SPECIAL_TEXT in preview_text(client, job)


def test_prints_markup_characters_in_the_business_name_as_typed(client, job, profile):
    update_record(profile, name=SPECIAL_TEXT)

    assert SPECIAL_TEXT in preview_text(client, job)


@pytest.mark.parametrize("description", ["Плитка", "Πλακάκια", "Done ✓ 👍", "2x4 -> 5/8\" 8'"])
def test_prints_other_scripts_and_symbols(client, job, description):
    create_item(job, description=description)

    assert description in preview_text(client, job)


def test_prints_invisible_characters_from_pasted_text_as_spaces(client, job):
    create_item(job, description="\ufeffHang\tdoor\x07and\ufffctrim")

    assert "Hang door and trim" in preview_text(client, job)


def test_refuses_text_that_no_font_covers_and_names_it(client, job):
    create_item(job, description="Install 畳 mats and 障子 screens")

    response = request_preview(client, job)

    assert response.status_code == 400
    assert response.json()["message"].startswith("“畳” can’t be printed")


def test_prints_a_fractional_quantity_without_trailing_zeros(client, job):
    create_item(job, quantity=Decimal("1600.500"))

    assert "1,600.5 sq ft" in preview_text(client, job)


def test_has_no_image_without_a_logo(client, job):
    assert extract_images(preview_pdf(client, job)) == []


def test_prints_a_transparent_logo_on_white_at_600_pixels(client, job):
    image = Image.new("RGBA", (2400, 600), (0, 0, 0, 0))
    image.paste((200, 0, 0, 255), (1000, 200, 1400, 400))
    upload_logo(client, image)

    [logo] = extract_images(preview_pdf(client, job))

    assert (logo.size, logo.getpixel((5, 5))) == ((600, 150), (255, 255, 255))


def test_prints_a_photo_with_exif_rotation_upright(client, job):
    image = Image.new("RGB", (400, 200), "white")
    image.paste("black", (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The stored left edge is the top.
    upload_logo(client, image, "JPEG", exif=exif)

    [logo] = extract_images(preview_pdf(client, job))

    assert logo.size == (200, 400)
    assert max(logo.getpixel((100, 20))) < 20


def test_takes_its_accent_color_from_the_logo(client, job):
    upload_logo(client, create_logo("#7a1f2b"))

    with pypdfium2.PdfDocument(preview_pdf(client, job)) as document:
        page = document[0].render(scale=3).to_pil().convert("RGB")

    right_half = page.crop((page.width // 2, 0, page.width, page.height))
    assert (0x7A, 0x1F, 0x2B) in [color for _, color in right_half.getcolors(100_000)]
