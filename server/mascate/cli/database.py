import typer

from mascate.migrations import upgrade_database

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables of the database at DATABASE_URL."""
    upgrade_database()
    typer.echo("The database is up to date.")
