from celery import Celery

from apto.settings import Settings

SEND_SIGN_IN_CODE_JOB = "send_sign_in_code"


def create_job_queue(settings: Settings) -> Celery:
    job_queue = Celery("apto", broker=settings.redis_url)
    job_queue.conf.update(
        # With these options a publish fails in about a second if Redis is down, instead of blocking the request.
        task_publish_retry=False,
        broker_transport_options={"max_retries": 0, "socket_timeout": 2, "socket_connect_timeout": 1},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    return job_queue
