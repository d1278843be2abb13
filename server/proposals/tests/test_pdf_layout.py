import re
from decimal import Decimal

import pytest

from proposals.tests.helpers import (
    extract_page_texts,
    extract_text,
    extract_text_boxes,
    find_overlapping_boxes,
    preview_pdf,
    update_record,
)
from test_support.factories import create_item, create_quote

LONG_DESCRIPTION = "\n".join(f"Step {number:02} of the sequence" for number in range(45))
RIGHT_MARGIN_POINTS = 612 - 0.8 * 72


@pytest.fixture
def long_pdf(client, empty_job):
    """60 items in 12 areas, one of them with a 45-line description."""
    for index in range(60):
        description = f"Task {index:02}" + (f"\n{LONG_DESCRIPTION}" if index == 7 else "")
        create_item(
            empty_job, area=f"Room {index // 5:02}", description=description, sort_order=index
        )
    create_quote(empty_job, tax_rate_pct=Decimal(8))
    return preview_pdf(client, empty_job)


def test_a_long_scope_loses_no_item(long_pdf):
    assert re.findall(r"Task (\d\d)", extract_text(long_pdf)) == [f"{n:02}" for n in range(60)]


def test_a_long_description_loses_no_line(long_pdf):
    assert re.findall(r"Step (\d\d)", extract_text(long_pdf)) == [f"{n:02}" for n in range(45)]


def test_a_long_scope_has_no_overlapping_text(long_pdf):
    assert find_overlapping_boxes(long_pdf) == []


def test_a_long_scope_prints_its_totals_once(long_pdf):
    assert re.findall("Subtotal|Quote total", extract_text(long_pdf)) == ["Subtotal", "Quote total"]


def test_a_long_scope_numbers_every_page(long_pdf):
    texts = extract_page_texts(long_pdf)

    assert len(texts) > 2
    assert all(f"Page {index + 1} of {len(texts)}" in text for index, text in enumerate(texts))


def test_no_heading_ends_a_page_wherever_the_page_breaks(client, job, profile):
    update_record(profile, proposal_terms="Net 30.")
    create_item(job, area="Garage", sort_order=1)
    create_item(job, is_excluded=True, sort_order=2)
    last_lines = set()

    # Each added line moves every later heading down by less than the height of a heading.
    for line_count in range(8, 38):
        update_record(job.items.first(), description="\n".join(["Line"] * line_count))
        first_page_text = extract_page_texts(preview_pdf(client, job))[0]
        last_lines.add(first_page_text.split("\r\nRidgeline Builders Proposal")[0].splitlines()[-1])

    # The break moved from after the exclusions to after the first item.
    assert {"Kitchen Paint walls", "400 sq ft"} <= last_lines
    assert not [line for line in last_lines if re.match("Garage|Not included|Terms|Accept", line)]


def test_short_terms_stay_on_the_page_of_the_signatures(client, job, profile):
    update_record(profile, proposal_terms="Net 30.")
    update_record(job.items.get(), description="\n".join(["Line"] * 24))

    _, last_page_text = extract_page_texts(preview_pdf(client, job))

    assert last_page_text.startswith("Terms")


def list_page_openings(client, job):
    """Returns the first lines of the later pages, while added items move the page breaks."""
    openings = set()
    for index in range(1, 24):
        create_item(job, sort_order=index)
        _, *later_page_texts = extract_page_texts(preview_pdf(client, job))
        openings.update(text.splitlines()[0] for text in later_page_texts)
    return openings


def test_the_signatures_share_their_page_with_the_last_item(client, job):
    assert list_page_openings(client, job) == {"Kitchen QUANTITY"}


def test_the_signatures_share_their_page_with_the_total(client, job):
    for index in range(1, 13):
        create_item(job, sort_order=index)
    create_quote(job)

    _, last_page_text = extract_page_texts(preview_pdf(client, job))

    assert last_page_text.startswith("Quote total")


def test_the_signatures_share_their_page_with_the_end_of_long_terms(client, job, profile):
    update_record(profile, proposal_terms="\n".join(["Clause."] * 12))

    assert list_page_openings(client, job) == {"Clause.", "Terms", "Kitchen QUANTITY"}


def test_exclusions_on_the_page_of_the_signatures_keep_their_heading(client, job):
    for _ in range(4):
        create_item(job, is_excluded=True)

    assert list_page_openings(client, job) == {"Not included", "Kitchen QUANTITY"}


def test_long_terms_lose_no_line(client, job, profile):
    update_record(profile, proposal_terms="\n".join(f"Clause {n}." for n in range(150)))

    assert extract_text(preview_pdf(client, job)).count("Clause") == 150


@pytest.fixture
def extreme_pdf(client, empty_job, profile):
    update_record(profile, name="W" * 200, address="W" * 200)
    update_record(empty_job, customer_name="W" * 200, site_address="W" * 300)
    item = create_item(
        empty_job,
        area="W" * 60,
        trade="W" * 60,
        unit="W" * 60,
        description="W" * 2000,
        quantity=Decimal("999999.125"),
    )
    create_quote(empty_job, {item.id: 1_000_000_000}, tax_rate_pct=Decimal(8))
    return preview_pdf(client, empty_job)


def test_the_longest_values_do_not_overlap(extreme_pdf):
    assert find_overlapping_boxes(extreme_pdf) == []


def test_the_longest_values_stay_inside_the_margin(extreme_pdf):
    right_edges = [box[2] for boxes in extract_text_boxes(extreme_pdf) for box in boxes]

    assert max(right_edges) <= RIGHT_MARGIN_POINTS + 3
