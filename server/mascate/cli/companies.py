from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from mascate.auth.invitations import invite_user
from mascate.cli import erp
from mascate.cli.failures import report_invalid_option
from mascate.companies import service
from mascate.companies.models import Company, Language
from mascate.companies.schemas import NewCompany, NewManager, SupportContact
from mascate.database import open_session
from mascate.erp.connections import save_connection
from mascate.erp.connector import ConnectorName
from mascate.erp.tasks import request_import
from mascate.users.models import Role
from mascate.users.service import remove_manager

app = typer.Typer(help="Manage companies and their managers.", no_args_is_help=True)


@app.command("create")
def create_company(
    name: Annotated[str, typer.Option(help="As sellers and their customers see it.")],
    manager_name: Annotated[str, typer.Option()],
    manager_email: Annotated[str, typer.Option(help="Receives the invitation.")],
    url: erp.UrlOption,
    token: erp.TokenOption,
    connector: erp.ConnectorOption = ConnectorName.REST,
    username: erp.UsernameOption = None,
    webhook_secret: erp.WebhookSecretOption = None,
    language: Annotated[Language, typer.Option(help="Of the invitations.")] = Language.PORTUGUESE,
    currency: Annotated[str, typer.Option(help="An ISO 4217 code.")] = "BRL",
    time_zone: Annotated[str, typer.Option(help="An IANA name.")] = "America/Sao_Paulo",
) -> None:
    """Create a company, start importing from its ERP and invite its first manager."""
    with report_invalid_option():
        values = NewCompany(name=name, language=language, currency=currency, time_zone=time_zone)
    with report_invalid_option("--manager-"):
        manager = NewManager(name=manager_name, email=manager_email)
    connection = erp.build_connection_settings(connector, url, token, username, webhook_secret)

    with open_session() as session:
        company = Company(**values.model_dump(by_alias=False))
        session.add(company)
        session.flush()
        save_connection(session, company.id, connection)
        invite_user(session, company, email=manager.email, name=manager.name, role=Role.MANAGER)
        request_import(session, company.id)
    typer.echo(f"Company id: {company.id}")
    typer.echo(f"The worker will import from the ERP and e-mail the invitation to {manager.email}.")


@app.command("list")
def list_companies() -> None:
    """Print each company's id and name."""
    with open_session() as session:
        for company in session.scalars(select(Company).order_by(Company.name)):
            typer.echo(f"{company.id}  {company.name}")


@app.command("set-support")
def set_support_contact(
    company_id: UUID,
    name: Annotated[str, typer.Option(help="The person or team.")],
    email: Annotated[str | None, typer.Option()] = None,
    phone: Annotated[str | None, typer.Option(help="Used for calls and WhatsApp.")] = None,
) -> None:
    """Set the one contact that supports both the app and the ERP."""
    with report_invalid_option():
        contact = SupportContact(name=name, email=email, phone=phone)
    with open_session() as session:
        service.set_support_contact(session, service.get_company(session, company_id), contact)
    typer.echo("The support contact is saved. Phones get it at their next sync.")


@app.command("invite-manager")
def invite_manager(
    company_id: UUID,
    name: Annotated[str, typer.Option()],
    email: Annotated[str, typer.Option()],
) -> None:
    """Invite another manager, or send a manager's invitation again."""
    with report_invalid_option():
        manager = NewManager(name=name, email=email)
    with open_session() as session:
        company = service.get_company(session, company_id)
        invite_user(session, company, email=manager.email, name=manager.name, role=Role.MANAGER)
    typer.echo(f"The worker will e-mail the invitation to {manager.email}.")


@app.command("remove-manager")
def remove_company_manager(company_id: UUID, email: Annotated[str, typer.Option()]) -> None:
    """End a manager's access, or revoke the invitation. A company keeps at least one manager."""
    with open_session() as session:
        remove_manager(session, company_id, email.strip().lower())
    typer.echo("The manager is removed.")
