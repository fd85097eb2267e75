import json
import subprocess
import sys
from uuid import uuid4


def test_command_lists_a_repeated_report_once(client, settings):
    report = {
        "id": str(uuid4()),
        "content_id": "w00019",
        "content_version": 1,
        "category": "other",
        "comment": "錯\n😀",
    }
    client.post("/reports", json=report)
    client.post("/reports", json=report)

    output = subprocess.check_output(
        [sys.executable, "-m", "apto.reports"], env={"DATABASE_URL": settings.database_url}
    )

    assert [json.loads(line)["comment"] for line in output.splitlines()] == ["錯\n😀"]
