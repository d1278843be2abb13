from django.db import OperationalError, connection


def test_health_ignores_the_host_and_tls_checks(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]
    settings.SECURE_SSL_REDIRECT = True

    response = anonymous_client.get("/health", HTTP_HOST="192.0.2.7")

    assert (response.status_code, response.json()) == (200, {"database": True, "media": True})


def test_missing_media_volume_answers_503(anonymous_client, media_root):
    media_root.rmdir()

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["media"]) == (503, False)


def test_database_failure_answers_503(anonymous_client):
    def fail_query(*arguments):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, False)
