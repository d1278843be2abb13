from django.db import models


class ThrottleWindow(models.Model):
    """The number of requests that one account or address has made in its current window."""

    # A keyed hash, so that the table holds no email or IP address.
    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()
