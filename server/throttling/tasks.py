from django.utils import timezone
from procrastinate.contrib.django import app

from throttling.models import ThrottleWindow


@app.periodic(cron="17 * * * *")
@app.task
def delete_expired_throttle_windows(timestamp: int) -> None:
    ThrottleWindow.objects.filter(expires_at__lte=timezone.now()).delete()
