from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar, Concatenate, ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Dialect, Engine, MetaData, String, TypeDecorator, create_engine, make_url
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# PyMySQL is pure Python, so more threads only contend for the GIL. Scale with more processes.
DATABASE_THREAD_COUNT = 4

# A server can default to utf8mb3, and its default collation makes "josé" equal "JOSE".
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

UuidText = Annotated[str, mapped_column(String(36))]
Sha256Text = Annotated[str, mapped_column(String(64))]
IdentifierText = Annotated[str, mapped_column(String(100))]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores microseconds, because plain DATETIME rounds 23:59:59.6 into the next day."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime}
    __table_args__: Any = TABLE_OPTIONS


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, a count taken after waiting for a row lock reads a snapshot from before the wait.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        # Every transaction already ends with a commit or a rollback, so the pool's own rollback is redundant.
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={"charset": "utf8mb4", "connect_timeout": 3, "read_timeout": 60},
    )


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url)
        self.begin = sessionmaker(self.engine, expire_on_commit=False).begin
        self._thread_limiter = CapacityLimiter(DATABASE_THREAD_COUNT)

    async def run_transaction(
        self,
        function: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Call function on a worker thread. Commit if it returns and roll back if it raises."""

        def call_function() -> Result:
            with self.begin() as session:
                return function(session, *args, **kwargs)

        return await to_thread.run_sync(call_function, limiter=self._thread_limiter)
