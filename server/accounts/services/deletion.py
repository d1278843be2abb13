"""Deleting an account with everything that it owns."""

from django.db import connection

from accounts.models import User
from billing.services.subscriptions import delete_billing_customer
from config.errors import ApiError
from jobs import storage
from sync.services import lock_account
from throttling.services import delete_account_windows

# A running task finds the account gone, and its worker then deletes the row.
DELETE_QUEUED_TASKS_SQL = (
    "DELETE FROM procrastinate_jobs WHERE status <> 'doing' AND args ->> 'user_id' = %s"
)


def delete_account(user: User, password: str) -> None:
    """Deletes nothing unless the subscription, if any, could be cancelled."""
    if not user.check_password(password):
        message = "Wrong password."
        raise ApiError(401, "invalid_credentials", message, {"password": [message]})
    with lock_account(user.id):
        delete_billing_customer(user)
        delete_account_windows(user.email)
        with connection.cursor() as cursor:
            cursor.execute(DELETE_QUEUED_TASKS_SQL, [str(user.id)])
        storage.delete_directory_on_commit(storage.get_account_directory(user.id))
        user.delete()
