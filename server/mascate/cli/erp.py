from typing import Annotated
from uuid import UUID

import typer

from mascate.cli.failures import create_failure_exit, report_invalid_option
from mascate.companies.models import Company
from mascate.database import open_session
from mascate.erp.connections import open_company_connector, save_connection
from mascate.erp.connector import ConnectionSettings, ConnectorName
from mascate.erp.connectors import open_connector
from mascate.erp.errors import ErpError
from mascate.erp.importer import run_import
from mascate.erp.schemas import FeedReport
from mascate.settings import get_settings

app = typer.Typer(help="Manage ERP connections.", no_args_is_help=True)

ConnectorOption = Annotated[ConnectorName, typer.Option("--connector", help="The kind of ERP.")]
UrlOption = Annotated[
    str, typer.Option("--url", help="The REST base URL, or Tryton's URL with the database name.")
]
UsernameOption = Annotated[str | None, typer.Option("--username", help="Tryton only: the login.")]
TokenOption = Annotated[
    str,
    typer.Option(
        "--token",
        envvar="ERP_TOKEN",
        prompt="ERP token or password",
        hide_input=True,
        help="The REST bearer token, or the Tryton user's password.",
    ),
]
WebhookSecretOption = Annotated[
    str | None,
    typer.Option(
        "--webhook-secret", envvar="ERP_WEBHOOK_SECRET", help="Enables the stock webhook."
    ),
]


def build_connection_settings(
    connector: ConnectorName, url: str, token: str, username: str | None, webhook_secret: str | None
) -> ConnectionSettings:
    """Validate the connection options. Raises typer.BadParameter naming the invalid one."""
    with report_invalid_option():
        settings = ConnectionSettings.model_validate(
            {
                "connector": connector,
                "url": url,
                "token": token.strip(),
                "username": username.strip() if username else None,
                "webhook_secret": webhook_secret.strip() if webhook_secret else None,
            }
        )
    # A connector checks its own settings when it is created, and sends no request until used.
    try:
        with open_connector(settings, get_settings().erp_timeout_seconds):
            return settings
    except ErpError as error:
        raise typer.BadParameter(str(error)) from error


@app.command("connect")
def connect_erp(
    company_id: UUID,
    url: UrlOption,
    token: TokenOption,
    connector: ConnectorOption = ConnectorName.REST,
    username: UsernameOption = None,
    webhook_secret: WebhookSecretOption = None,
) -> None:
    """Set or replace a company's ERP connection."""
    settings = build_connection_settings(connector, url, token, username, webhook_secret)
    with open_session() as session:
        if session.get(Company, company_id) is None:
            raise typer.BadParameter(f"no company has the id {company_id}", param_hint="COMPANY_ID")
        save_connection(session, company_id, settings)
    typer.echo(f"The connection is saved. Check it with: mascate erp test {company_id}")


@app.command("test")
def check_erp_connection(company_id: UUID) -> None:
    """Check that the ERP answers and accepts the credentials."""
    with open_company_connector(company_id) as connector:
        typer.echo(f"Connected to {connector.check_connection()}.")


@app.command("import")
def import_erp_data(company_id: UUID) -> None:
    """Import every feed now, and print what changed."""
    report = run_import(company_id)
    for feed_report in report.feeds:
        print_feed_report(feed_report)
    if report.failure_code:
        raise create_failure_exit(f"The import failed: {report.failure_code}")


def print_feed_report(report: FeedReport) -> None:
    if report.failure_code:
        typer.echo(f"{report.feed}: {report.failure_code} ({report.failure_detail})")
    else:
        typer.echo(
            f"{report.feed}: {report.record_count} records, {report.changed_count} changed, "
            f"{report.deleted_count} deleted, {report.skipped_count} skipped"
        )
    for row in report.skipped_rows:
        typer.echo(f"  {row.code or '(no code)'}: {row.reason} {row.detail}")
