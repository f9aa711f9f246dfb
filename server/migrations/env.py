import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import create_engine

from vitrin.core.database import Base
from vitrin.core.encryption import EncryptedText
from vitrin.core.modules import import_modules
from vitrin.core.settings import Settings


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    # A migration must not import application code, which can change after it is released.
    return "sa.LargeBinary()" if kind == "type" and isinstance(item, EncryptedText) else False


import_modules("vitrin", "*models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(Settings.select_psycopg_driver(database_url))
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
