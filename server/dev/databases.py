"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DATABASE_URL, SERVER_DIRECTORY


def build_database_url(database_name: str, server_url: str = DATABASE_URL) -> str:
    url = make_url(server_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_on_server(template: str, database_name: str, server_url: str = DATABASE_URL) -> None:
    with psycopg.connect(build_database_url("postgres", server_url), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def create_database(database_name: str, server_url: str = DATABASE_URL) -> None:
    template = "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'"
    execute_on_server(template, database_name, server_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str = DATABASE_URL) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_name = f"vitrin_test_{uuid4().hex[:12]}"
    create_database(database_name, server_url)
    try:
        yield build_database_url(database_name, server_url)
    finally:
        execute_on_server("DROP DATABASE {} WITH (FORCE)", database_name, server_url)
