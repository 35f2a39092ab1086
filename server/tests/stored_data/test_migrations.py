from alembic import command

from mascate.migrations import build_alembic_config


def test_models_and_migrations_agree():
    command.check(build_alembic_config())
