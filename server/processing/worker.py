"""Runs procrastinate's worker until SIGINT or SIGTERM, and lets its running tasks finish.

procrastinate's own handlers restore the defaults after one signal, and supervisors send several:
`npm run dev` follows the terminal's SIGINT with a SIGINT and a SIGTERM. The default handler of
SIGTERM would abandon the running tasks and leak the recognizer pool's semaphores.
"""

import asyncio
import logging
import signal
from contextlib import suppress

from procrastinate.contrib.django import app
from procrastinate.contrib.django.django_connector import DjangoConnector

from processing.processor import get_processor

logger = logging.getLogger(__name__)


def run_worker() -> None:
    # psycopg needs a selector loop, which is not the default on Windows.
    with (
        suppress(asyncio.CancelledError),
        asyncio.Runner(loop_factory=asyncio.SelectorEventLoop) as runner,
    ):
        runner.run(_run_until_signal())


async def _run_until_signal() -> None:
    task = asyncio.create_task(_run_tasks())
    loop = asyncio.get_running_loop()

    def cancel_once() -> None:
        # procrastinate waits for its running tasks when it is cancelled, but only the first time.
        if not task.cancelling():
            task.cancel()

    def handle_signal(*_: object) -> None:
        if not loop.is_closed():
            loop.call_soon_threadsafe(cancel_once)

    # Unlike the handlers of `loop.add_signal_handler`, these stay while the pool is being closed.
    signal.signal(signal.SIGINT, handle_signal)
    signal.signal(signal.SIGTERM, handle_signal)
    await task


async def _run_tasks() -> None:
    await asyncio.to_thread(get_processor().warm_up)
    logger.info("Worker ready")
    with app.replace_connector(DjangoConnector().get_worker_connector()):
        async with app.open_async():
            await app.run_worker_async(install_signal_handlers=False)
