from importlib import import_module

from alembic import context

from apto.database import Base, create_database_engine
from apto.settings import DatabaseSettings

# Importing the routes registers every model with Base.metadata.
import_module("apto.application")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
