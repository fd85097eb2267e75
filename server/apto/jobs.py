"""Every background job and its schedule."""

import asyncio
from datetime import timedelta

from aiosmtplib import SMTPException
from celery import Celery

from apto.ai.retention import delete_expired_ai_data
from apto.auth.codes import delete_expired_codes
from apto.auth.mail import send_code_mail
from apto.auth.sessions import delete_expired_sessions
from apto.clock import get_current_time
from apto.database import Database
from apto.job_queue import IMPORT_NEWS_JOB, SEND_SIGN_IN_CODE_JOB, create_job_queue
from apto.news.importer import import_feeds
from apto.schemas import UiLanguage
from apto.settings import Settings
from apto.subscriptions.recheck import recheck_purchases
from apto.subscriptions.stores.types import StoreVerifiers


def create_worker(settings: Settings, store_verifiers: StoreVerifiers) -> Celery:
    worker = create_job_queue(settings)
    database = Database(settings.database_url)

    @worker.task(name=SEND_SIGN_IN_CODE_JOB, shared=False, autoretry_for=(SMTPException,), retry_backoff=5)
    def send_sign_in_code(email: str, code: str, language: UiLanguage) -> None:
        asyncio.run(send_code_mail(settings, recipient=email, code=code, language=language))

    @worker.task(name="delete_expired_rows", shared=False)
    def delete_expired_rows() -> None:
        now = get_current_time()
        with database.begin() as session:
            delete_expired_codes(session, now=now)
            delete_expired_sessions(session, now=now)
            delete_expired_ai_data(session, now=now)

    @worker.task(name="recheck_store_purchases", shared=False)
    def recheck_store_purchases() -> None:
        recheck_purchases(database, store_verifiers)

    @worker.task(name=IMPORT_NEWS_JOB, shared=False)
    def import_news() -> None:
        import_feeds(database, settings.news_feed_urls)

    worker.add_periodic_task(timedelta(hours=1).total_seconds(), delete_expired_rows.s())
    worker.add_periodic_task(timedelta(minutes=15).total_seconds(), recheck_store_purchases.s())
    worker.add_periodic_task(timedelta(hours=6).total_seconds(), import_news.s())
    return worker
