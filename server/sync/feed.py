"""Reads one page of an account's change feed."""

from typing import Any, NamedTuple

from django.db.models import Expression, F, Func, IntegerField, QuerySet, Value

from accounts.models import BusinessProfile, User
from job_templates.models import Template
from job_templates.services import list_starter_templates
from jobs.models import Job, ScopeItem, Transcript
from pricing.models import Quote, Rate
from proposals.models import Proposal
from sync.models import ChangeCounter, Tombstone
from sync.services import AccountDeletedError

MAX_PAGE_RECORD_COUNT = 500
# A record weighs 1, plus 1 for each of its segments, tasks or lines.
MAX_PAGE_WEIGHT = 2_000


class Source(NamedTuple):
    queryset: QuerySet[Any]
    child_count: Expression | F = Value(0)


def _count_elements(field_name: str) -> Func:
    return Func(field_name, function="jsonb_array_length", output_field=IntegerField())


SOURCES = {
    "profiles": Source(BusinessProfile.objects.all()),
    "jobs": Source(Job.objects.select_related("recording")),
    "items": Source(ScopeItem.objects.defer("search_vector")),
    "transcripts": Source(Transcript.objects.prefetch_related("segments"), F("segment_count")),
    "rates": Source(Rate.objects.all()),
    "templates": Source(Template.objects.all(), _count_elements("tasks")),
    "quotes": Source(Quote.objects.all(), _count_elements("lines")),
    "proposals": Source(Proposal.objects.all()),
    "tombstones": Source(Tombstone.objects.all()),
}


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
        records[name] = list(_select_changes(SOURCES[name], user, cursor, next_cursor))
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


def _select_changes(source: Source, user: User, cursor: int, last_number: int) -> QuerySet[Any]:
    return source.queryset.filter(
        user=user, change_number__gt=cursor, change_number__lte=last_number
    ).order_by("change_number")


def _plan_page(user: User, cursor: int, latest_number: int) -> tuple[int, set[str]]:
    """Returns the page's last change number, and the names of the sources that it draws on."""
    if cursor == latest_number:
        return cursor, set()
    row_limit = MAX_PAGE_RECORD_COUNT + 1
    first_query, *other_queries = (
        _select_changes(source, user, cursor, latest_number).values_list(
            "change_number", Value(name), source.child_count
        )[:row_limit]
        for name, source in SOURCES.items()
    )
    rows = first_query.union(*other_queries, all=True).order_by("change_number")[:row_limit]

    page_weight = 0
    source_names: set[str] = set()
    for index, (change_number, source_name, child_count) in enumerate(rows):
        page_weight += 1 + child_count
        if index == MAX_PAGE_RECORD_COUNT or (index > 0 and page_weight > MAX_PAGE_WEIGHT):
            return change_number - 1, source_names
        source_names.add(source_name)
    return latest_number, source_names
