import os
import subprocess
import sys
from pathlib import Path

from sqlalchemy import make_url

from tests.temporary_database import create_temporary_database


def list_companies(database_url):
    return subprocess.run(
        [Path(sys.executable).with_name("mascate"), "company", "list"],
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


def test_command_on_an_empty_database_asks_for_the_migration():
    with create_temporary_database() as database_url:
        result = list_companies(database_url)

    assert (result.returncode, result.stderr) == (
        1,
        "The database at DATABASE_URL is not up to date. Run: mascate migrate\n",
    )


def test_command_names_an_unavailable_database():
    url = make_url(os.environ["DATABASE_URL"])
    missing_url = url.set(database=f"{url.database}_missing")

    result = list_companies(missing_url.render_as_string(hide_password=False))

    assert result.returncode == 1
    assert result.stderr.startswith("The database at DATABASE_URL is unavailable")
