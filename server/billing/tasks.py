from contextlib import suppress

from procrastinate.contrib.django import app

from accounts.models import User
from billing.services.usage import release_over_limit_jobs
from sync.services import AccountDeletedError


# Every time zone's midnight falls on a quarter of an hour.
@app.periodic(cron="*/15 * * * *")
@app.task
def release_all_over_limit_jobs(timestamp: int) -> None:
    for user in User.objects.filter(job__is_over_limit=True).distinct():
        with suppress(AccountDeletedError):
            release_over_limit_jobs(user)
