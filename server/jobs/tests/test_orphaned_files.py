from datetime import timedelta

import pytest
from django.utils import timezone

from jobs import storage
from jobs.models import Job
from jobs.tasks import delete_orphaned_files
from test_support.factories import create_job, create_recording


@pytest.fixture
def audio_path(job):
    return storage.get_path(create_recording(job).remote_key)


@pytest.fixture
def run_task_later(time_machine):
    def run_task():
        time_machine.move_to(timezone.now() + timedelta(hours=2))
        delete_orphaned_files(timestamp=0)

    return run_task


def test_only_the_files_of_a_missing_job_are_deleted(user, job, audio_path, run_task_later):
    kept_path = storage.get_path(create_recording(create_job(user)).remote_key)
    Job.objects.filter(id=job.id).delete()

    run_task_later()

    assert (audio_path.exists(), kept_path.exists()) == (False, True)


def test_files_of_a_missing_account_are_deleted(user, other_user, audio_path, run_task_later):
    user.delete()

    run_task_later()

    assert not audio_path.exists()


def test_empty_database_deletes_no_recordings(user, audio_path, run_task_later):
    user.delete()

    run_task_later()

    assert audio_path.exists()


def test_stray_file_does_not_stop_the_task(job, audio_path, run_task_later):
    storage.get_path("accounts/.DS_Store").touch()
    job.delete()

    run_task_later()

    assert not audio_path.exists()


def test_recent_directory_is_kept(job, audio_path):
    job.delete()

    delete_orphaned_files(timestamp=0)

    assert audio_path.exists()


def test_abandoned_temporary_directory_is_deleted(db, run_task_later):
    directory = storage.get_path("tmp/abandoned")
    directory.mkdir(parents=True)

    run_task_later()

    assert not directory.exists()
