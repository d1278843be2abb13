"""Reads one page of an account's change feed."""

from collections.abc import Callable
from typing import Any, NamedTuple

from django.db import connection
from django.db.models import QuerySet

from accounts.models import BusinessProfile, User
from job_templates.models import Template
from job_templates.services import list_starter_templates
from jobs.models import Job, ScopeItem, Transcript
from jobs.services.transcripts import load_segments
from pricing.models import Quote, Rate
from proposals.models import Proposal
from sync.models import ChangeCounter, Tombstone
from sync.services import AccountDeletedError

MAX_PAGE_RECORD_COUNT = 500
# A record weighs 1, plus 1 for each of its segments, tasks or lines.
MAX_PAGE_WEIGHT = 2_000


class Source(NamedTuple):
    queryset: QuerySet[Any]
    child_count_sql: str = "0"
    load_records: Callable[[QuerySet[Any]], list[Any]] = list


SOURCES = {
    "profiles": Source(BusinessProfile.objects.all()),
    "jobs": Source(Job.objects.select_related("recording")),
    "items": Source(ScopeItem.objects.defer("search_vector")),
    "transcripts": Source(Transcript.objects.all(), "segment_count", load_segments),
    "rates": Source(Rate.objects.all()),
    "templates": Source(Template.objects.all(), "jsonb_array_length(tasks)"),
    "quotes": Source(Quote.objects.all(), "jsonb_array_length(lines)"),
    "proposals": Source(Proposal.objects.all()),
    "tombstones": Source(Tombstone.objects.all()),
}

# Written as SQL because compiling nine querysets would cost more than the rest of a small pull.
PAGE_PLAN_SQL = (
    " UNION ALL ".join(
        f"""(
            SELECT change_number, '{name}', {source.child_count_sql}
            FROM {source.queryset.model._meta.db_table}
            WHERE user_id = %(user_id)s AND change_number BETWEEN %(first)s AND %(last)s
            ORDER BY change_number LIMIT %(limit)s
        )"""
        for name, source in SOURCES.items()
    )
    + " ORDER BY change_number LIMIT %(limit)s"
)


def get_changes(user: User, cursor: int) -> dict[str, Any]:
    """Returns the records numbered after `cursor`, in the shape of `ChangesSerializer`."""
    # Every number up to the committed counter belongs to a committed transaction.
    latest_number = _get_latest_number(user)
    if cursor > latest_number:
        # The database was restored from a backup, so the cursor means nothing here.
        cursor = 0
    next_cursor, source_names = _plan_page(user, cursor, latest_number)
    records: dict[str, list[Any]] = {name: [] for name in SOURCES}
    for name in source_names:
        source = SOURCES[name]
        queryset = source.queryset.filter(
            user=user, change_number__gt=cursor, change_number__lte=next_cursor
        )
        records[name] = source.load_records(queryset.order_by("change_number"))
    if cursor == 0:
        records["templates"] = [*list_starter_templates(), *records["templates"]]
    if cursor < latest_number:
        # A record that was written meanwhile has moved past this page, so another must follow.
        latest_number = _get_latest_number(user)
    return {
        **records,
        "cursor": next_cursor,
        "has_more": next_cursor < latest_number,
        "account": user,
        "profile": next(iter(records["profiles"]), None),
    }


def _get_latest_number(user: User) -> int:
    try:
        return ChangeCounter.objects.get(user=user).value
    except ChangeCounter.DoesNotExist as error:
        raise AccountDeletedError from error


def _plan_page(user: User, cursor: int, latest_number: int) -> tuple[int, set[str]]:
    """Returns the page's last change number, and the names of the sources that it draws on."""
    if cursor == latest_number:
        return cursor, set()
    parameters: dict[str, Any] = {
        "user_id": user.id,
        "first": cursor + 1,
        "last": latest_number,
        "limit": MAX_PAGE_RECORD_COUNT + 1,
    }
    with connection.cursor() as database_cursor:
        database_cursor.execute(PAGE_PLAN_SQL, parameters)
        rows = database_cursor.fetchall()

    page_weight = 0
    source_names: set[str] = set()
    for index, (change_number, source_name, child_count) in enumerate(rows):
        page_weight += 1 + child_count
        if index == MAX_PAGE_RECORD_COUNT or (index > 0 and page_weight > MAX_PAGE_WEIGHT):
            return change_number - 1, source_names
        source_names.add(source_name)
    return latest_number, source_names
