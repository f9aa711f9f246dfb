import psycopg
import pytest
from alembic import command

from dev.databases import build_alembic_config, create_temporary_database


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def upgrade_to(database_url):
    return lambda revision: command.upgrade(build_alembic_config(database_url), revision)


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection
