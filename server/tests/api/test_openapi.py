import json
from pathlib import Path

from typer.testing import CliRunner

from mascate.cli import app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_committed_openapi_file_is_current():
    result = CliRunner().invoke(app, ["openapi"])

    assert json.loads(result.stdout) == json.loads(OPENAPI_PATH.read_text()), (
        "openapi.json is stale; run `npm run generate:api`"
    )
