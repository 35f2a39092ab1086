import json

import typer

app = typer.Typer()


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Imported here so that the other commands start without loading every route.
    from mascate.main import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2))
