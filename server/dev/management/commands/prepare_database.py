from pathlib import Path
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from dev.fake_stripe.state import store_fake_prices

CONNECT_TIMEOUT_SEC = 5


class Command(BaseCommand):
    help = "Creates the database at DATABASE_URL if it is missing, and migrates it."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        parameters = connection.get_connection_params()
        try:
            _create_missing_database(parameters)
        except psycopg.Error as error:
            address = f"{parameters.get('host') or 'localhost'}:{parameters.get('port') or 5432}"
            reason = str(error).splitlines()[0].rpartition("failed: ")[2].strip()
            raise CommandError(
                f"Cannot use PostgreSQL at {address} ({reason}). Start the server, or set "
                "DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE."
            ) from error
        call_command("migrate", verbosity=0)
        store_fake_prices()
        Path(settings.MEDIA_ROOT).mkdir(parents=True, exist_ok=True)


def _create_missing_database(parameters: dict[str, Any]) -> None:
    name = parameters["dbname"]
    overrides = {"dbname": "postgres", "autocommit": True, "connect_timeout": CONNECT_TIMEOUT_SEC}
    with psycopg.connect(**{**parameters, **overrides}) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
