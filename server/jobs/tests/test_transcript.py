from jobs.services.transcripts import delete_transcript
from sync.services import lock_account
from test_support.api import pull_changes
from test_support.factories import create_transcript


def test_transcript_holds_its_segments_in_order(client, job):
    create_transcript(job, ["First.", "Second."])

    assert client.get(f"/jobs/{job.id}/transcript").json()["segments"] == [
        {"startSec": 0, "endSec": 5, "speaker": None, "text": "First."},
        {"startSec": 5, "endSec": 10, "speaker": None, "text": "Second."},
    ]


def test_job_without_a_transcript_answers_404(client, job):
    assert client.get(f"/jobs/{job.id}/transcript").status_code == 404


def test_new_transcript_replaces_the_tombstone_of_the_old_one(client, job):
    create_transcript(job)
    with lock_account(job.user_id):
        delete_transcript(job)

    create_transcript(job)

    changes = pull_changes(client)
    assert (len(changes["transcripts"]), changes["tombstones"]) == (1, [])
