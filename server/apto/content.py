"""Read-only access to the content database that the app also ships."""

import json
import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any, Literal

from apto.errors import ApiError, ErrorCode
from apto.schemas import Level

Document = dict[str, Any]


class ContentLibrary:
    def __init__(self, database_path: Path) -> None:
        self.database_path = database_path.resolve()

    def _query_rows(self, statement: str, *parameters: str) -> list[Any]:
        # A connection per query picks up a replaced file without a restart.
        with closing(sqlite3.connect(f"{self.database_path.as_uri()}?immutable=1&mode=ro", uri=True)) as connection:
            return connection.execute(statement, parameters).fetchall()

    def get_document(self, table: Literal["grammar_item", "oral_card", "mock_exam"], document_id: str) -> Document:
        rows = self._query_rows(f"SELECT body_hant FROM {table} WHERE id = ?", document_id)
        if not rows:
            raise ApiError(ErrorCode.NOT_FOUND, f"{table} has no row with id {document_id!r}")
        document: Document = json.loads(rows[0][0])
        return document

    def list_grammar_ids(self) -> list[str]:
        return [row[0] for row in self._query_rows("SELECT id FROM grammar_item")]

    def list_criteria(self, level: Level, test: Literal["writing", "speaking"]) -> list[str]:
        rows = self._query_rows("SELECT criterion FROM rating_criterion WHERE level = ? AND test = ?", level, test)
        return [row[0] for row in rows]

    def get_versions(self) -> tuple[int, int]:
        """Return the schema version and the content version."""
        schema_version, content_version = self._query_rows("SELECT schema_version, content_version FROM metadata")[0]
        return schema_version, content_version
