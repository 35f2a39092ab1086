import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from mascate.cli import app
from mascate.users.models import Role
from tests.factories import PASSWORD, create_user

CREATE_ARGUMENTS = [
    "create",
    "--name=Serra Verde Tools",
    "--manager-name=Clara Nunes",
    "--manager-email= Clara@Example.com",
    "--url=http://127.0.0.1/erp",
    "--token=erp-token",
]


def run_command(*arguments):
    return CliRunner().invoke(app, ["company", *map(str, arguments)], env={"COLUMNS": "200"})


def accept_invitation(client, mailbox):
    body = {"token": mailbox.receive_token(), "password": PASSWORD}
    return client.post("/auth/invite/accept", json=body).json()


def test_create_invites_first_manager(client, mailbox):
    run_command(*CREATE_ARGUMENTS, "--currency=usd")

    body = accept_invitation(client, mailbox)

    assert (body["user"]["email"], body["user"]["role"]) == ("clara@example.com", "manager")
    assert (body["company"]["name"], body["company"]["currency"]) == ("Serra Verde Tools", "USD")


def test_create_starts_erp_import(enqueued_tasks):
    company_id = re.search(r"Company id: (\S+)", run_command(*CREATE_ARGUMENTS).output)[1]

    assert ("mascate.erp.tasks.import_company", (company_id,)) in enqueued_tasks


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--name", " "),
        ("--manager-email", "clara"),
        ("--currency", "reais"),
        ("--time-zone", "Sao Paulo"),
        ("--url", "erp"),
    ],
)
def test_create_names_invalid_option_and_stores_nothing(option, value):
    result = run_command(*CREATE_ARGUMENTS, option, value)

    assert f"Invalid value for {option}:" in re.sub(r"\x1b\[[\d;]*m", "", result.output)
    assert run_command("list").output == ""


def test_list_prints_id_and_name(company):
    assert run_command("list").output == f"{company.id}  Aurora Foods\n"


def test_support_contact_reaches_seller(company, seller_client):
    run_command("set-support", company.id, "--name=Help desk", "--phone=+55 (11) 99999-0000")

    record = seller_client.get("/sync/status").json()["company"]

    assert (record["supportName"], record["supportPhone"]) == ("Help desk", "+55 (11) 99999-0000")


@pytest.mark.parametrize("options", [[], ["--phone=ask Rui"]])
def test_support_contact_needs_email_or_valid_phone(company, options):
    assert run_command("set-support", company.id, "--name=Help desk", *options).exit_code == 2


def test_unknown_company_is_reported():
    company_id = uuid4()

    result = run_command("invite-manager", company_id, "--name=Rui", "--email=rui@example.com")

    assert (result.exit_code, result.output) == (1, f"No company has the id {company_id}\n")


def test_another_manager_can_be_invited(client, company, manager, mailbox):
    run_command("invite-manager", company.id, "--name=Rui", "--email=rui@example.com")

    assert accept_invitation(client, mailbox)["user"]["role"] == "manager"


def test_removed_manager_loses_access(company, manager, manager_client):
    create_user(company, role=Role.MANAGER)

    run_command("remove-manager", company.id, "--email", manager.email.upper())

    assert manager_client.get("/sellers").status_code == 401


def test_last_manager_who_can_sign_in_is_kept(company, manager, manager_client):
    create_user(company, role=Role.MANAGER, password_hash=None)

    result = run_command("remove-manager", company.id, "--email", manager.email)

    assert (result.exit_code, manager_client.get("/sellers").status_code) == (1, 200)


def test_manager_has_no_discount_limit(client, mailbox):
    run_command(*CREATE_ARGUMENTS)

    assert accept_invitation(client, mailbox)["user"]["maxDiscountPct"] == "100"
