import hashlib
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from jobs.models import JobStatus
from proposals.models import Proposal
from proposals.tests.helpers import (
    download_pdf,
    extract_text,
    request_preview,
    request_send,
    update_record,
)
from test_support.factories import create_item, create_job, create_quote


def test_stores_the_pdf_that_its_url_returns(client, anonymous_client, job):
    files = request_preview(client, job).json()

    pdf = download_pdf(anonymous_client, files)

    assert hashlib.sha256(pdf).hexdigest() == files["proposal"]["pdfSha256"]


def test_has_an_image_for_each_page(client, anonymous_client, job):
    create_item(job, description="\n".join(["Line"] * 40))

    page_urls = request_preview(client, job).json()["pageUrls"]

    sizes = [Image.open(BytesIO(anonymous_client.get(url).content)).size for url in page_urls]
    assert sizes == [(1700, 2200), (1700, 2200)]


def test_repeating_it_keeps_the_same_pdf(client, job):
    first = request_preview(client, job).json()["proposal"]

    assert request_preview(client, job, first["id"]).json()["proposal"] == first


def test_repeating_it_after_a_change_renders_the_change(client, job):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    update_record(job, customer_name="Robin Ashby")

    files = request_preview(client, job, proposal_id).json()

    assert "Robin Ashby" in extract_text(download_pdf(client, files))


@pytest.mark.parametrize("is_same_id", [True, False])
def test_deletes_the_superseded_pdf(
    client, job, media_root, django_capture_on_commit_callbacks, is_same_id
):
    first_id = request_preview(client, job).json()["proposal"]["id"]
    update_record(job, customer_name="Robin Ashby")

    with django_capture_on_commit_callbacks(execute=True):
        files = request_preview(client, job, first_id if is_same_id else None).json()

    assert list(media_root.rglob("*.pdf")) == [media_root / files["proposal"]["pdfKey"]]


def test_a_superseded_draft_leaves_a_tombstone_in_the_feed(client, job):
    first_id = request_preview(client, job).json()["proposal"]["id"]

    request_preview(client, job)

    assert [each["id"] for each in client.get("/changes").json()["tombstones"]] == [first_id]


def test_keeps_sent_revisions(client, job):
    sent_id = request_send(client, job).json()["id"]

    request_preview(client, job)

    assert Proposal.objects.filter(id=sent_id).exists()


def test_needs_an_approved_job(client, job):
    update_record(job, status=JobStatus.REVIEW)

    assert request_preview(client, job).json()["code"] == "invalid_status"


def test_needs_a_business_name(client, job, profile):
    profile.delete()

    assert "businessName" in request_preview(client, job).json()["fields"]


def test_needs_a_current_quote(client, job):
    create_quote(job)
    create_item(job)

    assert request_preview(client, job).json()["code"] == "scope_changed"


def test_refuses_a_quote_whose_total_holds_a_line_that_is_not_printed(client, job):
    quote = create_quote(job)
    update_record(quote, lines=[{**quote.lines[0], "scope_item_id": str(uuid4())}])

    assert request_preview(client, job).json()["code"] == "scope_changed"


def test_needs_no_customer_name(client, job):
    update_record(job, customer_name="", site_address=None)

    assert request_preview(client, job).status_code == 200


def test_refuses_a_pdf_over_the_size_limit(client, job, monkeypatch):
    monkeypatch.setattr("proposals.services.drafts.MAX_PDF_SIZE_BYTES", 1000)

    assert request_preview(client, job).status_code == 413


def test_another_account_cannot_preview_the_job(other_client, job):
    assert request_preview(other_client, job).status_code == 404


def test_refuses_the_proposal_of_another_job(client, job, user):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    other_job = create_job(user, status=JobStatus.APPROVED)

    assert request_preview(client, other_job, proposal_id).status_code == 404


@pytest.mark.parametrize("path", ["pdf", "pages/1"])
def test_a_file_needs_its_token(client, anonymous_client, job, path):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]

    assert anonymous_client.get(f"/proposals/{proposal_id}/{path}").status_code == 404


def test_a_token_opens_no_other_proposal(client, job):
    sent_id = request_send(client, job).json()["id"]
    files = request_preview(client, job).json()

    assert client.get(files["pdfUrl"].replace(files["proposal"]["id"], sent_id)).status_code == 404


def test_a_token_expires(client, job, monkeypatch):
    files = request_preview(client, job).json()
    monkeypatch.setattr("proposals.services.files.URL_LIFETIME", timedelta(seconds=-1))

    assert client.get(files["pdfUrl"]).status_code == 404


@pytest.mark.parametrize("page_number", [0, 2])
def test_a_page_outside_the_pdf_is_not_found(client, job, page_number):
    [page_url] = request_preview(client, job).json()["pageUrls"]

    assert client.get(page_url.replace("/pages/1", f"/pages/{page_number}")).status_code == 404


def test_deleting_the_job_removes_its_pdf(
    client, job, media_root, django_capture_on_commit_callbacks
):
    request_send(client, job)

    with django_capture_on_commit_callbacks(execute=True):
        client.delete(f"/jobs/{job.id}")

    assert list(media_root.rglob("*.pdf")) == []
