"""The tests use real MySQL and Redis servers, in databases of their own, and serve the API on loopback."""

from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from celery.contrib.testing.worker import start_worker
from redis import Redis

from apto.application import create_app
from apto.database import Base, Database
from apto.jobs import create_worker
from dev.databases import add_database_suffix, prepare_database, replace_redis_index
from dev.serving import find_free_port, serve_in_thread
from dev.settings import HOST, DevSettings
from dev.stand_ins.mail_sink import MailSink
from dev.stand_ins.model import ModelBehaviour, StandInModel
from dev.stand_ins.server import create_stand_in_app
from dev.stand_ins.stores import STAND_IN_STORE_VERIFIERS
from tests.support.client import ApiClient

TEST_REDIS_INDEX = 15


@pytest.fixture(scope="session")
def model():
    return StandInModel()


@pytest.fixture(scope="session")
def mail_sink():
    return MailSink()


@pytest.fixture(scope="session")
def stand_in_url(model, mail_sink):
    with serve_in_thread(create_stand_in_app(model, mail_sink)) as url:
        yield url


@pytest.fixture(scope="session")
def settings(stand_in_url, tmp_path_factory):
    """Only the MySQL and Redis addresses come from the developer's configuration."""
    configured_settings = DevSettings()
    return DevSettings(
        _env_file=None,
        database_url=add_database_suffix(configured_settings.database_url, "test"),
        redis_url=replace_redis_index(configured_settings.redis_url, TEST_REDIS_INDEX),
        model_base_url=f"{stand_in_url}/v1",
        smtp_host=HOST,
        smtp_port=find_free_port(),
        pack_directory=tmp_path_factory.mktemp("packs"),
    )


@pytest.fixture(scope="session")
def database(settings):
    prepare_database(settings.database_url, drop_existing=True)
    return Database(settings.database_url)


@pytest.fixture(scope="session")
def redis(settings):
    with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture(autouse=True)
def _reset_state(database, redis, model, mail_sink):
    with database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    redis.flushdb()
    model.behaviour = ModelBehaviour()
    model.requests.clear()
    mail_sink.messages.clear()


@pytest.fixture(scope="session")
def worker(settings, mail_sink, database):
    smtp_server = Controller(mail_sink, hostname=HOST, port=settings.smtp_port)
    smtp_server.start()
    celery_app = create_worker(settings, STAND_IN_STORE_VERIFIERS)
    with start_worker(celery_app, perform_ping_check=False):
        yield celery_app
    smtp_server.stop()


@pytest.fixture(scope="session")
def api_url(settings, database):
    with serve_in_thread(create_app(settings, STAND_IN_STORE_VERIFIERS)) as url:
        yield url


@pytest.fixture
def start_api(settings):
    """Starts another API instance with changed settings, and returns its URL."""
    with ExitStack() as stack:

        def start_instance(store_verifiers=STAND_IN_STORE_VERIFIERS, **changes):
            app = create_app(settings.model_copy(update=changes), store_verifiers)
            return stack.enter_context(serve_in_thread(app))

        yield start_instance


@pytest.fixture
def create_client(api_url, settings, database):
    with ExitStack() as stack:
        yield lambda url=api_url: stack.enter_context(ApiClient(url, settings, database))


@pytest.fixture
def client(create_client):
    return create_client()
