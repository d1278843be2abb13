"""Deletes the files that a crash leaves between a database commit and a file operation."""

import shutil
import time
from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from procrastinate.contrib.django import app

from accounts.models import User
from jobs import storage
from jobs.models import Job

# A newer directory can belong to a request that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


@app.periodic(cron="41 * * * *")
@app.task
def delete_orphaned_files(timestamp: int) -> None:
    _delete_old_directories(storage.get_path(storage.TEMPORARY_DIRECTORY_NAME), [])
    user_ids = list(User.objects.values_list("id", flat=True))
    # No accounts at all more likely means the wrong or an unrestored database than orphans.
    if not user_ids:
        return
    _delete_old_directories(storage.get_path(storage.ACCOUNTS_DIRECTORY_NAME), user_ids)
    for user_id in user_ids:
        _delete_old_directories(
            storage.get_account_directory(user_id) / storage.JOBS_DIRECTORY_NAME,
            Job.objects.filter(user_id=user_id).values_list("id", flat=True),
        )


def _delete_old_directories(parent_directory: Path, kept_ids: Iterable[object]) -> None:
    kept_names = {str(kept_id) for kept_id in kept_ids}
    cutoff = time.time() - MIN_ORPHAN_AGE.total_seconds()
    for directory in parent_directory.glob("*/"):
        with suppress(FileNotFoundError):
            if directory.name not in kept_names and directory.stat().st_mtime < cutoff:
                shutil.rmtree(directory)
