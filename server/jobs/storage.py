"""The layout of MEDIA_ROOT. A key is a file's path relative to it.

accounts/<user id>/logo-<random>.png
accounts/<user id>/jobs/<job id>/    the job's audio, PDFs and page images
tmp/                                 files that are still being written
"""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.conf import settings
from django.db import transaction

from jobs.models import Job

ACCOUNTS_DIRECTORY_NAME = "accounts"
JOBS_DIRECTORY_NAME = "jobs"
TEMPORARY_DIRECTORY_NAME = "tmp"


def get_path(key: str) -> Path:
    return Path(settings.MEDIA_ROOT) / key


def get_key(path: Path) -> str:
    return path.relative_to(settings.MEDIA_ROOT).as_posix()


def get_account_directory(user_id: UUID) -> Path:
    return get_path(ACCOUNTS_DIRECTORY_NAME) / str(user_id)


def get_job_directory(job: Job) -> Path:
    return get_account_directory(job.user_id) / JOBS_DIRECTORY_NAME / str(job.id)


@contextmanager
def create_temporary_directory() -> Iterator[Path]:
    """Yields a directory on the media volume, from which `move_into_storage` is atomic."""
    parent_directory = get_path(TEMPORARY_DIRECTORY_NAME)
    parent_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=parent_directory) as directory:
        yield Path(directory)


def move_into_storage(source_path: Path, destination_path: Path) -> str:
    """Moves a finished file, flushed to disk, and returns its key.

    Call it inside `lock_account`, so that it cannot recreate a deleted job's directory.
    """
    destination_path.parent.mkdir(parents=True, exist_ok=True)
    with source_path.open("rb+") as file:
        os.fsync(file.fileno())
    source_path.replace(destination_path)
    key = get_key(destination_path)
    # The app deletes its audio on the reply, so the file's name must survive a power loss too.
    for parent in Path(key).parents:
        _flush_directory(get_path(str(parent)))
    return key


def _flush_directory(directory: Path) -> None:
    # Windows cannot open a directory.
    if os.name == "nt":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_directory_on_commit(directory: Path) -> None:
    """Errors are ignored because `jobs.tasks.delete_orphaned_files` repeats the deletion."""
    transaction.on_commit(partial(shutil.rmtree, directory, ignore_errors=True))


def delete_file_on_commit(key: str) -> None:
    transaction.on_commit(partial(get_path(key).unlink, missing_ok=True))
