import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from proposals.models import Proposal
from test_support.factories import (
    create_item,
    create_job,
    create_quote,
    create_rate,
    create_recording,
    create_template,
    create_transcript,
    store_record,
)


def add_records(user, listed_job):
    job = create_job(user, template=create_template(user))
    create_item(listed_job, rate=create_rate(user))
    for create_child in (create_item, create_quote, create_recording, create_transcript):
        create_child(job)
    store_record(Proposal(user=user, job=job))


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)


@pytest.mark.parametrize(
    "route",
    ["/changes", "/jobs", "/jobs/{id}/items", "/rates", "/templates", "/search?query=paint"],
)
def test_query_count_does_not_grow_with_the_records(client, user, job, route):
    url = route.format(id=job.id)
    add_records(user, job)
    expected_count = count_queries(client, url)

    for _ in range(4):
        add_records(user, job)

    assert count_queries(client, url) == expected_count
