"""Every background job and its schedule."""

import asyncio
from datetime import timedelta
from typing import Any

from aiosmtplib import SMTPException
from celery import Celery, Task
from celery.signals import beat_init
from redis import Redis

from apto.ai.retention import delete_expired_ai_data
from apto.auth.codes import delete_expired_codes
from apto.auth.mail import send_code_mail
from apto.auth.sessions import delete_expired_sessions
from apto.clock import get_current_time
from apto.database import Database
from apto.events.hub import CHANNEL_NAME, PublishedEvent
from apto.job_queue import SEND_SIGN_IN_CODE_JOB, create_job_queue
from apto.news.importer import import_feeds
from apto.schemas import UiLanguage
from apto.settings import Settings
from apto.subscriptions.recheck import recheck_due_purchases
from apto.subscriptions.stores.types import StoreVerifiers


def create_worker(settings: Settings, store_verifiers: StoreVerifiers) -> Celery:
    worker = create_job_queue(settings)
    database = Database(settings.database_url)

    @worker.task(name=SEND_SIGN_IN_CODE_JOB, shared=False, bind=True)
    def send_sign_in_code(task: "Task[Any, None]", email: str, code: str, language: UiLanguage) -> None:
        try:
            asyncio.run(send_code_mail(settings, recipient=email, code=code, language=language))
        except SMTPException as error:
            # The error's message and the task's arguments contain the address, and Celery logs both.
            error_name = type(error).__name__
        else:
            return
        raise task.retry(
            exc=RuntimeError(f"SMTP delivery failed: {error_name}"),
            countdown=10,
            argsrepr="(redacted)",  # type: ignore[call-arg]  # An apply_async option that the stubs omit.
        )

    @worker.task(name="delete_expired_rows", shared=False)
    def delete_expired_rows() -> None:
        now = get_current_time()
        with database.begin() as session:
            delete_expired_codes(session, now=now)
            delete_expired_sessions(session, now=now)
            delete_expired_ai_data(session, now=now)

    @worker.task(name="recheck_store_purchases", shared=False)
    def recheck_store_purchases() -> None:
        recipient_ids = recheck_due_purchases(database, store_verifiers)
        event = PublishedEvent(type="entitlement_changed", recipient_ids=recipient_ids)
        with Redis.from_url(settings.redis_url) as redis:
            redis.publish(CHANNEL_NAME, event.model_dump_json())

    @worker.task(name="import_news", shared=False)
    def import_news() -> None:
        import_feeds(database, settings.news_feed_urls)

    worker.add_periodic_task(timedelta(hours=1).total_seconds(), delete_expired_rows.s())
    worker.add_periodic_task(timedelta(minutes=15).total_seconds(), recheck_store_purchases.s())
    worker.add_periodic_task(timedelta(hours=6).total_seconds(), import_news.s())
    beat_init.connect(lambda **_: import_news.delay(), weak=False)
    return worker
