"""Saving, deleting and ordering scope items."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from config.errors import ApiError, InvalidInputError, NotFoundError
from drafting.schema import MAX_ITEM_COUNT
from jobs.models import APPROVED_STATUSES, ItemFlag, Job, JobStatus, ScopeItem
from jobs.scope_hash import compute_item_hash
from pricing.models import Rate
from sync import services as sync


def put_item(user_id: UUID, item_id: UUID, values: Mapping[str, Any]) -> tuple[ScopeItem, bool]:
    values = dict(values)
    with sync.lock_account(user_id):
        stored_item = sync.find_record_for_write(ScopeItem, user_id, item_id)
        job = sync.get_record_for_write(Job, user_id, values["job_id"])
        if "rate_id" in values:
            values["rate_id"] = sync.resolve_reference(Rate, user_id, values["rate_id"])
        if stored_item is None:
            return _create_item(job, item_id, values), True
        _update_item(job, stored_item, values)
    return stored_item, False


def delete_item(user_id: UUID, item_id: UUID) -> None:
    with sync.lock_account(user_id):
        item = sync.find_record(ScopeItem, user_id, item_id)
        if item is not None:
            sync.delete_records([item])
            _return_to_review(item.job)


def put_item_order(
    user_id: UUID, job_id: UUID, item_ids: Sequence[UUID], updated_at: datetime
) -> None:
    with sync.lock_account(user_id):
        job = sync.get_record_for_write(Job, user_id, job_id)
        if ScopeItem.objects.filter(id__in=item_ids).exclude(user_id=user_id).exists():
            raise NotFoundError
        write_time = sync.resolve_write_time(
            user_id, f"item-order:{job.id}", updated_at, job.item_order_updated_at
        )
        if write_time is None:
            return
        indexes_by_id = {item_id: index for index, item_id in enumerate(item_ids)}
        moved_items = []
        for item in job.items.only("job", "user", "sort_order"):
            sort_order = indexes_by_id.get(item.id, item.sort_order)
            if sort_order != item.sort_order:
                item.sort_order = sort_order
                moved_items.append(item)
        sync.update_records(moved_items, ["sort_order"])
        job.item_order_updated_at = write_time
        sync.save_record(job, ["item_order_updated_at"])


def _create_item(job: Job, item_id: UUID, values: Mapping[str, Any]) -> ScopeItem:
    item_count = job.items.count()
    if item_count >= MAX_ITEM_COUNT:
        raise ApiError(400, "invalid_input", f"A job can have up to {MAX_ITEM_COUNT:,} items.")
    item = ScopeItem(id=item_id, user_id=job.user_id, sort_order=item_count)
    sync.apply_write(item, values)
    sync.save_record(item)
    _return_to_review(job)
    return item


def _update_item(job: Job, item: ScopeItem, values: Mapping[str, Any]) -> None:
    if item.job_id != job.id:
        raise InvalidInputError("job_id", "An item can't be moved to another job.")
    previous_hash = compute_item_hash(item)
    # Only put_item_order moves an item, so that an edit cannot undo another phone's reorder.
    if not sync.apply_write(item, {**values, "sort_order": item.sort_order}):
        return
    sync.save_record(item)
    if compute_item_hash(item) != previous_hash or item.flag != ItemFlag.NONE:
        _return_to_review(job)


def _return_to_review(job: Job) -> None:
    if job.status in APPROVED_STATUSES:
        job.status = JobStatus.REVIEW
        job.approved_at = None
        sync.save_record(job, ["status", "approved_at"])
