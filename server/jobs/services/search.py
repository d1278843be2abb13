"""Full-text search over an account's transcripts and items."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.search import SearchQuery
from django.db.models import BooleanField, F, Func, Q, Window
from django.db.models.functions import RowNumber

from jobs.models import STEM_SEARCH_CONFIG, WORD_SEARCH_CONFIG, Job, ScopeItem, TranscriptSegment

MAX_JOB_COUNT = 30
MAX_MATCH_COUNT_PER_KIND = 3
# A common word fills the results from these jobs alone, and the index finds a rare word quickly.
RECENT_JOB_COUNT = 120
WORD_PATTERN = re.compile(r"\w+(?:[./]\w+)*")


@dataclass(frozen=True)
class SearchResult:
    job_id: UUID
    text: str
    segment_index: int | None = None
    start_sec: float | None = None
    item_id: UUID | None = None


def search_jobs(user_id: UUID, text: str) -> list[SearchResult]:
    """Returns the first matching lines and items of the newest jobs that have any."""
    # WORD_PATTERN would split a word at a combining accent.
    words = WORD_PATTERN.findall(unicodedata.normalize("NFC", text))
    if not words:
        return []
    # Every word must match. The last one may be unfinished, so it also matches as a prefix.
    *first_words, last_word = words
    query = SearchQuery(" ".join(first_words), config=STEM_SEARCH_CONFIG) & (
        SearchQuery(last_word, config=STEM_SEARCH_CONFIG)
        | SearchQuery(f"{last_word}:*", search_type="raw", config=WORD_SEARCH_CONFIG)
    )
    # The index covers every account, so for a common word it is slower than reading a few jobs.
    # ts_match_vq is the function behind the @@ operator, and does not use the index.
    row_match = Q(Func("search_vector", query, function="ts_match_vq", output_field=BooleanField()))
    all_ids = (
        Job.objects.filter(user_id=user_id).order_by("-created_at").values_list("id", flat=True)
    )
    recent_ids = list(all_ids[:RECENT_JOB_COUNT])
    job_ids = _find_newest_matching_ids(recent_ids, row_match)
    if len(job_ids) < MAX_JOB_COUNT and len(recent_ids) == RECENT_JOB_COUNT:
        job_ids = _find_newest_matching_ids(all_ids, Q(search_vector=query))

    segments = TranscriptSegment.objects.filter(row_match, transcript_id__in=job_ids).annotate(
        position=Window(RowNumber(), partition_by=F("transcript_id"), order_by="index")
    )
    items = ScopeItem.objects.filter(row_match, job_id__in=job_ids).annotate(
        position=Window(RowNumber(), partition_by=F("job_id"), order_by=["sort_order", "id"])
    )
    results = [
        SearchResult(segment.transcript_id, segment.text, segment.index, segment.start_sec)
        for segment in segments.filter(position__lte=MAX_MATCH_COUNT_PER_KIND)
    ] + [
        SearchResult(item.job_id, item.description, item_id=item.id)
        for item in items.filter(position__lte=MAX_MATCH_COUNT_PER_KIND)
    ]
    return sorted(results, key=lambda result: job_ids.index(result.job_id))


def _find_newest_matching_ids(job_ids: Iterable[UUID], match: Q) -> list[UUID]:
    segments = TranscriptSegment.objects.filter(match, transcript_id__in=job_ids)
    items = ScopeItem.objects.filter(match, job_id__in=job_ids)
    matching_ids = (
        segments.order_by().values("transcript_id").union(items.order_by().values("job_id"))
    )
    jobs = Job.objects.filter(id__in=matching_ids).order_by("-created_at")
    return list(jobs.values_list("id", flat=True)[:MAX_JOB_COUNT])
