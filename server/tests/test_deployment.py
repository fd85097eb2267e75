import subprocess
import sys

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from apto.database import Base
from dev.databases import create_alembic_config


def import_in_subprocess(module_name, environment):
    return subprocess.run(
        [sys.executable, "-c", f"import {module_name}"], env=environment, capture_output=True, text=True
    )


@pytest.mark.parametrize("module_name", ["apto.main", "apto.worker"])
def test_production_entry_refuses_to_start_without_its_secrets(module_name):
    result = import_in_subprocess(module_name, {})

    assert result.returncode != 0
    assert "secret_key\n  Field required" in result.stderr


def test_configuration_error_does_not_print_secrets():
    assert "private-value" not in import_in_subprocess("apto.main", {"MODEL_API_KEY": "private-value"}).stderr


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table(settings, database):
    config = create_alembic_config(settings.database_url)

    command.downgrade(config, "base")
    table_names = inspect(database.engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
