import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate, timeout_seconds=20):
    """Return the first true value of predicate()."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := predicate()):
        assert time.monotonic() < deadline, f"predicate was still false after {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
