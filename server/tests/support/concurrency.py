import threading
import time
from concurrent.futures import ThreadPoolExecutor

from tests.support.client import TIMEOUT_SECONDS


def wait_until(get_value):
    """Poll until `get_value` returns a truthy value, and return it."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy value within {TIMEOUT_SECONDS} s"
        time.sleep(0.01)
    return value


def run_concurrently(calls):
    """Start each call in its own thread at the same moment, and return the results in order."""
    barrier = threading.Barrier(len(calls))

    def run_call(call):
        barrier.wait(TIMEOUT_SECONDS)
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
