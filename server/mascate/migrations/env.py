from alembic import context

from mascate.database import get_engine
from mascate.models import load_metadata

with get_engine().connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
