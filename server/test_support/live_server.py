"""Runs the real API and worker as separate processes, and calls the API over HTTP."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import uuid4

import httpx
import psutil

from test_support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]
REQUEST_TIMEOUT_SEC = 300
PASSWORD = "plumb-level-square"


class LiveServer:
    def __init__(self, database_url: str, media_root: Path) -> None:
        self._environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DATABASE_URL": database_url,
            "MEDIA_ROOT": str(media_root),
        }
        self._processes: list[subprocess.Popen[bytes]] = []
        # The socket outlives an API process, so a restarted API keeps its address.
        self._socket = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self._socket.getsockname()[1]}"

    def prepare_database(self) -> None:
        if self._start_process(["dev/manage.py", "prepare_database"], {}).wait():
            raise RuntimeError("prepare_database failed")

    def start_api(self, **environment: str) -> subprocess.Popen[bytes]:
        descriptor = self._socket.fileno()
        options = [f"--bind=fd://{descriptor}", "--workers=1", "--threads=4", "--no-control-socket"]
        arguments = ["-m", "gunicorn", *options, "config.wsgi"]
        return self._start_process(arguments, environment, pass_fds=(descriptor,))

    def start_worker(self, **environment: str) -> subprocess.Popen[bytes]:
        return self._start_process(["dev/manage.py", "run_worker"], environment)

    def close(self) -> None:
        for process in self._processes:
            kill_process_group(process)
        self._socket.close()

    def _start_process(
        self, arguments: list[str], environment: dict[str, str], pass_fds: tuple[int, ...] = ()
    ) -> subprocess.Popen[bytes]:
        process = subprocess.Popen(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env={**self._environment, **environment},
            stdout=2,
            pass_fds=pass_fds,
            start_new_session=True,
        )
        self._processes.append(process)
        return process


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def has_exited(process: psutil.Process) -> bool:
    with suppress(psutil.NoSuchProcess):
        return process.status() == psutil.STATUS_ZOMBIE
    return True


class LiveJob:
    """A new job in a new account."""

    def __init__(self, server: LiveServer) -> None:
        self.client = httpx.Client(
            base_url=server.url,
            timeout=REQUEST_TIMEOUT_SEC,
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        )
        credentials = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD}
        tokens = self.client.post("/auth/signup", json=credentials).raise_for_status().json()
        self.client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        self.path = f"/jobs/{uuid4()}"
        self._recording_id = str(uuid4())
        body = {"customerName": "Dana Whitfield", "updatedAt": datetime.now(UTC).isoformat()}
        self.client.put(self.path, json=body).raise_for_status()

    def build_upload(self, audio_path: Path) -> httpx.Request:
        return self.client.build_request(
            "POST",
            f"{self.path}/recording",
            data={"recordingId": self._recording_id},
            files={"file": (audio_path.name, audio_path.read_bytes())},
        )

    def upload_recording(self, audio_path: Path) -> None:
        self.client.send(self.build_upload(audio_path)).raise_for_status()

    def get_json(self, subpath: str = "") -> Any:
        return self.client.get(self.path + subpath).raise_for_status().json()

    def wait_for_review(self, timeout_sec: float = 120) -> None:
        wait_until(lambda: self.get_json()["status"] in ("review", "failed"), timeout_sec)
        if failure_reason := self.get_json()["failureReason"]:
            raise RuntimeError(f"Processing failed: {failure_reason}")
