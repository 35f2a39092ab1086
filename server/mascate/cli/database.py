import typer
from sqlalchemy.exc import OperationalError

from mascate.migrations import upgrade_database

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables of the database at DATABASE_URL."""
    try:
        upgrade_database()
    except OperationalError as error:
        typer.echo(f"The database at DATABASE_URL is unavailable: {error.orig}", err=True)
        raise typer.Exit(1) from error
    typer.echo("The database is up to date.")
