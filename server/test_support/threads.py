"""Runs test code on its own database connections. Needs `django_db(transaction=True)`."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_SEC = 30


def call_and_disconnect(function):
    try:
        return function()
    finally:
        connection.close()


def run_concurrently(functions):
    """Starts every function at the same moment, and returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait(TIMEOUT_SEC)
        return call_and_disconnect(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
