from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from apto.database import create_database_engine


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def replace_redis_index(redis_url: str, database_index: int) -> str:
    return make_url(redis_url).set(database=str(database_index)).render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=Path(__file__).parents[1] / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database that database_url names, and migrate it."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name}"))
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS {quoted_name}"))
    engine.dispose()
    command.upgrade(create_alembic_config(database_url), "head")
