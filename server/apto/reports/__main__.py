"""Print the content error reports, oldest first, as one JSON object per line: python -m apto.reports"""

import json

from sqlalchemy import select

from apto.database import Database
from apto.reports.models import ContentReport
from apto.settings import DatabaseSettings

with Database(DatabaseSettings().database_url).begin() as session:
    for report in session.execute(select(ContentReport.__table__).order_by(ContentReport.received_at)).mappings():
        print(json.dumps(dict(report), ensure_ascii=False, default=str))
