from datetime import UTC, datetime

from test_support.factories import create_client


def test_usage_resets_at_midnight_in_the_reported_time_zone(user, time_machine):
    time_machine.move_to(datetime(2026, 3, 5, tzinfo=UTC))

    response = create_client(user).get("/account", HTTP_X_TIME_ZONE="America/Chicago")

    assert response.json()["usage"] == {
        "jobCount": 0,
        "monthlyJobLimit": 3,
        "resetsAt": "2026-04-01T05:00:00.000Z",
    }


def test_unknown_time_zone_keeps_the_stored_one(client, user):
    client.get("/account", HTTP_X_TIME_ZONE="America/Chicago")

    client.get("/account", HTTP_X_TIME_ZONE="Mars/Olympus")

    user.refresh_from_db()
    assert user.time_zone == "America/Chicago"
