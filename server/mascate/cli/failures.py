"""Ends a command with one line that names the cause, in place of a traceback."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import OperationalError, ProgrammingError

from mascate.erp.connections import ErpNotConnectedError
from mascate.erp.errors import ErpError
from mascate.errors import AppError


def create_failure_exit(message: str) -> typer.Exit:
    typer.echo(message, err=True)
    return typer.Exit(1)


@contextmanager
def exit_on_failure() -> Iterator[None]:
    try:
        yield
    except (ErpError, ErpNotConnectedError) as error:
        raise create_failure_exit(f"{error.code}: {error}") from error
    except AppError as error:
        raise create_failure_exit(str(error)) from error
    except OperationalError as error:
        message = f"The database at DATABASE_URL is unavailable: {error.orig}"
        raise create_failure_exit(message) from error
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        message = "The database at DATABASE_URL is not up to date. Run: mascate migrate"
        raise create_failure_exit(message) from error


@contextmanager
def report_invalid_option(option_prefix: str = "--") -> Iterator[None]:
    """Turn a validation error into a usage error that names the option of the invalid field."""
    try:
        yield
    except ValidationError as error:
        first_error = error.errors()[0]
        field_name = "".join(to_snake(str(part)) for part in first_error["loc"])
        option = option_prefix + field_name.replace("_", "-") if field_name else None
        message = first_error["msg"].removeprefix("Value error, ")
        raise typer.BadParameter(message, param_hint=option) from error
