import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import create_engine, make_url, text

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


@contextmanager
def create_temporary_database():
    name = f"mascate_test_{uuid4().hex}"
    admin_url = SERVER_URL.set(drivername="postgresql+psycopg", database="postgres")
    admin_engine = create_engine(admin_url, isolation_level="AUTOCOMMIT")
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    admin_engine.dispose()
