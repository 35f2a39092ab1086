"""Runs a throwaway trytond on SQLite, bound to loopback."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from tests.erp.support.polling import wait_until

ADMIN_PASSWORD = "tryton-admin-password"
DATABASE_NAME = "erp"
LAUNCHER = [sys.executable, "-m", "tests.erp.tryton.launch"]
MODULES = ["sale_credit_limit", "sale_discount", "sale_price_list", "product_attribute"]


@contextmanager
def run_trytond(directory: Path) -> Iterator[str]:
    """Yield the URL of a new database with the modules that the connector needs."""
    port = find_free_port()
    config_path = directory / "trytond.conf"
    config_path.write_text(
        f"[database]\nuri = sqlite://\npath = {directory}\n[web]\nlisten = 127.0.0.1:{port}\n"
    )
    options = ["--config", config_path, "--database", DATABASE_NAME]
    initialize_database(directory, options)

    with (directory / "trytond.log").open("w") as log_file:
        process = subprocess.Popen([*LAUNCHER, "trytond.cli", *options], stderr=log_file)
        try:
            wait_until(lambda: is_listening(port), timeout_seconds=120)
            yield f"http://127.0.0.1:{port}/{DATABASE_NAME}"
        finally:
            process.terminate()
            process.wait()


def initialize_database(directory: Path, options: list) -> None:
    (directory / f"{DATABASE_NAME}.sqlite").touch()
    password_path = directory / "password"
    password_path.write_text(ADMIN_PASSWORD)
    module_options = ["--activate-dependencies", "--update", *MODULES]
    subprocess.run(
        [*LAUNCHER, "trytond.cli.admin", *options, "--email", "admin@example.com", *module_options],
        env=os.environ | {"TRYTONPASSFILE": str(password_path)},
        check=True,
    )


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
