import typer

app = typer.Typer(help="Manage companies.", no_args_is_help=True)
