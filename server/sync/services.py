"""The account lock, change numbers, tombstones and last-write-wins.

Every write to a synced record happens inside `lock_account`. The lock is held until the commit, so
an account's change numbers become visible in order and a pull never skips one.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db import connection, transaction
from django.db.models import QuerySet

from config.errors import DeletedError, NotAuthenticatedError, NotFoundError
from config.timestamps import get_current_time
from sync.models import ChangeCounter, RecordType, SyncedRecord, Tombstone, WriteReceipt

RecordT = TypeVar("RecordT", bound=SyncedRecord)


class AccountDeletedError(NotAuthenticatedError):
    """The account was deleted before its lock was acquired."""


@contextmanager
def lock_account(user_id: UUID) -> Iterator[None]:
    """Opens a transaction that holds the account's lock. Take it before any other lock."""
    with transaction.atomic():
        if not ChangeCounter.objects.select_for_update().filter(user_id=user_id).exists():
            raise AccountDeletedError
        yield


def reserve_change_numbers(user_id: UUID, count: int) -> range:
    if not connection.in_atomic_block:
        raise RuntimeError("Change numbers must be reserved inside lock_account")
    with connection.cursor() as cursor:
        cursor.execute(
            "UPDATE sync_changecounter SET value = value + %s WHERE user_id = %s RETURNING value",
            [count, user_id],
        )
        (last_number,) = cursor.fetchone()
    return range(last_number - count + 1, last_number + 1)


def reserve_change_number(user_id: UUID) -> int:
    return reserve_change_numbers(user_id, 1)[0]


def save_record(record: SyncedRecord, update_fields: Iterable[str] | None = None) -> None:
    """Saves `record`, or only its `update_fields`, under a new change number."""
    record.change_number = reserve_change_number(record.user_id)
    if record._state.adding:
        record.save(force_insert=True)
    elif update_fields is None:
        record.save()
    else:
        record.save(update_fields=[*update_fields, "change_number"])


def create_records(records: Sequence[RecordT]) -> None:
    """Inserts `records` of one model and one account, each under its own change number."""
    if records:
        _assign_change_numbers(records)
        type(records[0])._default_manager.bulk_create(records, batch_size=1000)


def update_records(records: Sequence[RecordT], update_fields: Iterable[str]) -> None:
    """Saves `update_fields` of `records` of one model and one account under new change numbers."""
    if records:
        _assign_change_numbers(records)
        type(records[0])._default_manager.bulk_update(
            records, [*update_fields, "change_number"], batch_size=500
        )


def update_matching_records(queryset: QuerySet[RecordT], **values: Any) -> None:
    """Sets `values` on the records of one account that match `queryset`."""
    records = list(queryset.only("user"))
    update_records(records, [])
    queryset.update(**values)


def _assign_change_numbers(records: Sequence[SyncedRecord]) -> None:
    numbers = reserve_change_numbers(records[0].user_id, len(records))
    for record, number in zip(records, numbers, strict=True):
        record.change_number = number


def delete_records(records: Sequence[RecordT]) -> None:
    """Deletes `records` of one model and one account, and leaves a tombstone for each."""
    if records:
        create_tombstones(records)
        type(records[0])._default_manager.filter(pk__in=[each.pk for each in records]).delete()


def create_tombstones(records: Sequence[SyncedRecord]) -> None:
    numbers = reserve_change_numbers(records[0].user_id, len(records))
    Tombstone.objects.bulk_create(
        Tombstone(
            user_id=record.user_id,
            record_type=record.record_type,
            record_id=record.pk,
            job_id=getattr(record, "job_id", None),
            change_number=number,
        )
        for record, number in zip(records, numbers, strict=True)
    )


def is_deleted(user_id: UUID, record_type: RecordType, record_id: UUID) -> bool:
    return Tombstone.objects.filter(
        user_id=user_id, record_type=record_type, record_id=record_id
    ).exists()


def get_record(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT:
    """Returns the account's record for reading. Raises a 404 in every other case."""
    record = find_record(model, user_id, record_id)
    if record is None:
        raise NotFoundError
    return record


def find_record(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT | None:
    """Returns the account's record, or None if no row has that id. Another account's is a 404."""
    try:
        record = model._default_manager.get(pk=record_id)
    except ObjectDoesNotExist:
        return None
    if record.user_id != user_id:
        raise NotFoundError
    return record


def find_record_for_write(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT | None:
    """Like `find_record`, but raises a 410 if the account deleted the record."""
    record = find_record(model, user_id, record_id)
    if record is None and is_deleted(user_id, model.record_type, record_id):
        raise DeletedError(model.record_type.value)
    return record


def get_record_for_write(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT:
    """Returns the target of an action. Raises a 410 if it was deleted, and otherwise a 404."""
    record = find_record_for_write(model, user_id, record_id)
    if record is None:
        raise NotFoundError
    return record


def resolve_reference(model: type[RecordT], user_id: UUID, record_id: UUID | None) -> UUID | None:
    """Returns `record_id`, or None if that record is gone. Another account's is a 404."""
    if record_id is None or find_record(model, user_id, record_id) is None:
        return None
    return record_id


def resolve_write_time(
    user_id: UUID, record_key: str, client_updated_at: datetime, stored_updated_at: datetime | None
) -> datetime | None:
    """Returns the `updated_at` to store, or None if the write is outdated or a repeat."""
    receipt: dict[str, Any] = {
        "user_id": user_id,
        "record_key": record_key,
        "client_updated_at": client_updated_at,
    }
    if stored_updated_at is not None and (
        client_updated_at <= stored_updated_at or WriteReceipt.objects.filter(**receipt).exists()
    ):
        return None
    now = get_current_time()
    if client_updated_at <= now:
        return client_updated_at
    WriteReceipt.objects.get_or_create(**receipt)
    if stored_updated_at is None:
        return now
    return max(now, stored_updated_at + timedelta(milliseconds=1))


def apply_write(record: SyncedRecord, values: Mapping[str, Any]) -> bool:
    """Sets `values`, which include `updated_at`, on a new or stored `record` if the write wins.

    Returns whether it won. The caller then saves the record.
    """
    updated_at = resolve_write_time(
        record.user_id,
        f"{record._meta.model_name}:{record.pk}",
        values["updated_at"],
        None if record._state.adding else record.updated_at,
    )
    if updated_at is None:
        return False
    for name, value in {**values, "updated_at": updated_at}.items():
        setattr(record, name, value)
    return True


def put_record(
    model: type[RecordT], user_id: UUID, record_id: UUID, values: Mapping[str, Any]
) -> tuple[RecordT, bool]:
    """Creates or updates a record that has no rules of its own. Returns it and `is_created`."""
    with lock_account(user_id):
        stored_record = find_record_for_write(model, user_id, record_id)
        record = stored_record or model(id=record_id, user_id=user_id)
        if apply_write(record, values):
            save_record(record)
    return record, stored_record is None
