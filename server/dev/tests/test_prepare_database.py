import os
import socket
import subprocess
import sys

from django.conf import settings


def test_unreachable_server_gives_one_line_that_says_what_to_do():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgres://postgres@127.0.0.1:{closed_socket.getsockname()[1]}/missing"
        result = subprocess.run(
            [sys.executable, settings.BASE_DIR / "dev" / "manage.py", "prepare_database"],
            env={**os.environ, "DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "Start the server, or set DATABASE_URL" in line
