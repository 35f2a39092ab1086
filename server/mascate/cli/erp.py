import typer

app = typer.Typer(help="Manage ERP connections.", no_args_is_help=True)
