"""Run the API, the worker and the stand-ins on loopback."""

import argparse
import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

import uvicorn
from aiosmtpd.controller import Controller
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import add_database_suffix, prepare_database, replace_redis_index
from dev.serving import serve_in_thread
from dev.settings import API_PORT, HOST, MAIL_SINK_PORT, STAND_IN_PORT, DevSettings
from dev.stand_ins.mail_sink import MailSink
from dev.stand_ins.model import StandInModel
from dev.stand_ins.server import create_stand_in_app

END_TO_END_REDIS_INDEX = 14


def prepare_storage(settings: DevSettings, *, starts_empty: bool) -> None:
    consequence = "The API is off; the app's offline features still work."
    try:
        prepare_database(settings.database_url, drop_existing=starts_empty)
        redis = Redis.from_url(settings.redis_url, socket_connect_timeout=2)
        redis.ping()
        if starts_empty:
            redis.flushdb()
    except OperationalError as error:
        sys.exit(f"Cannot use MySQL at DATABASE_URL={make_url(settings.database_url)}: {error.orig}. {consequence}")
    except RedisError:
        sys.exit(f"Cannot reach Redis at REDIS_URL={make_url(settings.redis_url)}. {consequence}")


@contextmanager
def run_worker() -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker", "worker", "--pool=threads", "--beat"]
    with TemporaryDirectory() as directory, subprocess.Popen([*command, f"--schedule={directory}/beat"]) as worker:
        try:
            yield
        finally:
            worker.terminate()


def run_dev_server() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--end-to-end", action="store_true", help="use separate, emptied MySQL and Redis databases")
    is_end_to_end = parser.parse_args().end_to_end
    if is_end_to_end:
        os.environ["DATABASE_URL"] = add_database_suffix(DevSettings().database_url, "e2e")
        os.environ["REDIS_URL"] = replace_redis_index(DevSettings().redis_url, END_TO_END_REDIS_INDEX)
    settings = DevSettings()
    prepare_storage(settings, starts_empty=is_end_to_end)

    # uvicorn raises SIGTERM again after its own shutdown. Exiting normally lets the worker be stopped too.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    mail_sink = MailSink()
    Controller(mail_sink, hostname=HOST, port=MAIL_SINK_PORT).start()
    with serve_in_thread(create_stand_in_app(StandInModel(), mail_sink), STAND_IN_PORT), run_worker():
        print(f"API: http://{HOST}:{API_PORT}/docs", flush=True)
        uvicorn.run("dev.api:app", host=HOST, port=API_PORT, log_level="warning")


run_dev_server()
