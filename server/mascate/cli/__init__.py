import typer

from mascate.cli import companies, database, erp, openapi
from mascate.cli.failures import exit_on_failure

app = typer.Typer(
    help="Operate a Mascate server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(database.app)
app.add_typer(companies.app, name="company")
app.add_typer(erp.app, name="erp")
app.add_typer(openapi.app)


@app.callback()
def handle_failures(context: typer.Context) -> None:
    context.with_resource(exit_on_failure())
