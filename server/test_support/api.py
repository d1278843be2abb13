"""Builds request bodies and reads the change feed, as the app does."""

from datetime import UTC, timedelta

from django.utils import timezone


def format_time(value):
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_timestamp(**offset):
    """Returns the current time plus `offset`, such as `minutes=-5`, in the API's format."""
    return format_time(timezone.now() + timedelta(**offset))


def get_next_timestamp(record):
    """Returns an `updatedAt` just later than that of the stored `record`."""
    return format_time(record.updated_at + timedelta(milliseconds=1))


def create_item_body(job, **values):
    return {
        "jobId": str(job.id),
        "area": "Kitchen",
        "trade": "Painting",
        "description": "Paint walls",
        "updatedAt": get_timestamp(),
        **values,
    }


def create_edit_body(item, **values):
    """Returns a body that edits the stored `item`."""
    texts = {"area": item.area, "trade": item.trade, "description": item.description}
    return create_item_body(item.job, **{**texts, "updatedAt": get_next_timestamp(item), **values})


def pull_pages(client, cursor=0):
    pages = [client.get("/changes", {"cursor": cursor}).json()]
    while pages[-1]["hasMore"]:
        pages.append(client.get("/changes", {"cursor": pages[-1]["cursor"]}).json())
    return pages


def get_cursor(client):
    return pull_pages(client)[-1]["cursor"]


def pull_changes(client, cursor=0):
    (page,) = pull_pages(client, cursor)
    return page
