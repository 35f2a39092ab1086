from uuid import uuid4

import pytest
from pydantic import SecretStr
from typer.testing import CliRunner

from mascate.cli import app
from mascate.erp.connections import decrypt_settings
from mascate.erp.models import ErpConnection
from tests.erp.support.fake_erp import TOKEN
from tests.erp.support.records import get_row


def run_command(*arguments, **environment):
    return CliRunner().invoke(
        app, ["erp", *map(str, arguments)], env={"COLUMNS": "200"} | environment
    )


def test_saved_connection_passes_the_test(company, fake_erp):
    run_command("connect", company.id, "--url", fake_erp.settings.url, ERP_TOKEN=TOKEN)

    result = run_command("test", company.id)

    assert (result.exit_code, result.output) == (0, "Connected to Aurora Foods Ltda.\n")


def test_connection_is_stored_encrypted(connected_erp):
    stored_text = get_row(ErpConnection).encrypted_settings

    assert TOKEN not in stored_text
    assert "127.0.0.1" not in stored_text


def test_connect_replaces_the_credentials(company, connected_erp):
    run_command("connect", company.id, "--url", connected_erp.settings.url, "--token", "wrong")

    result = run_command("test", company.id)

    assert (result.exit_code, result.output) == (
        1,
        "erp_bad_credentials: GET /aurora/connection returned 401\n",
    )


def test_connect_names_an_invalid_url(company):
    result = run_command("connect", company.id, "--url", "erp.local", "--token", TOKEN)

    assert result.exit_code == 2
    assert "valid URL" in result.output


def test_connect_names_an_unknown_company(fake_erp):
    result = run_command("connect", uuid4(), "--url", fake_erp.settings.url, "--token", TOKEN)

    assert result.exit_code == 2
    assert "no company has the id" in result.output


def test_changed_encryption_key_asks_for_a_new_connection(
    company, connected_erp, override_settings
):
    override_settings(encryption_key=SecretStr(uuid4().hex))

    assert "run `mascate erp connect`" in run_command("test", company.id).output


def test_import_prints_counts(company, connected_erp):
    result = run_command("import", company.id)

    assert result.exit_code == 0
    assert "items: 3 records, 3 changed, 0 deleted, 0 skipped" in result.output


def test_failed_import_exits_with_an_error(company, connected_erp):
    connected_erp.set_response("prices", 500)

    result = run_command("import", company.id)

    assert result.exit_code == 1
    assert "prices: erp_unavailable (GET /aurora/prices returned 500)" in result.output


def test_import_without_connection_exits_with_an_error(company):
    result = run_command("import", company.id)

    assert result.exit_code == 1
    assert result.output.startswith("erp_not_connected")


@pytest.mark.parametrize("token", ["first-line\nsecond-line", "Bearer secret", "señha"])
def test_connect_refuses_a_token_that_a_header_cannot_hold(company, fake_erp, token):
    result = run_command("connect", company.id, "--url", fake_erp.settings.url, ERP_TOKEN=token)

    assert result.exit_code == 2
    assert "printable ASCII without spaces" in result.output


def test_connect_to_tryton_needs_a_username(company, fake_erp):
    result = run_command(
        "connect", company.id, "--connector=tryton", "--url", fake_erp.settings.url, ERP_TOKEN=TOKEN
    )

    assert result.exit_code == 2
    assert "needs a username" in result.output


def test_connect_trims_the_webhook_secret(company, fake_erp):
    environment = {"ERP_TOKEN": TOKEN, "ERP_WEBHOOK_SECRET": "secret\r\n"}

    run_command("connect", company.id, "--url", fake_erp.settings.url, **environment)

    assert decrypt_settings(get_row(ErpConnection)).webhook_secret == "secret"
