from django.utils import timezone
from procrastinate.contrib.django import app

from accounts.models import Session


@app.periodic(cron="23 3 * * *")
@app.task
def delete_expired_sessions(timestamp: int) -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()
