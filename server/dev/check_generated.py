"""Fails when the migrations, openapi.json or the app's API client differ from their sources."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from dev.settings import SERVER_DIRECTORY
from dev.write_openapi import write_openapi

ROOT_DIRECTORY = SERVER_DIRECTORY.parent


def read_files(directory: Path) -> dict[Path, bytes]:
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.ts")}


def check_migrations() -> None:
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        command.check(build_alembic_config(database_url))


def check_api_contract() -> None:
    # Inside the repository, so that the generator finds the same tsconfig.json.
    with TemporaryDirectory(dir=ROOT_DIRECTORY) as directory:
        openapi_path, client_directory = Path(directory, "openapi.json"), Path(directory, "client")
        write_openapi(openapi_path)
        if openapi_path.read_text() != (SERVER_DIRECTORY / "openapi.json").read_text():
            raise SystemExit("server/openapi.json is out of date. Run `npm run generate`.")
        subprocess.run(
            ["npx", "openapi-ts", "--output", client_directory], cwd=ROOT_DIRECTORY, check=True
        )
        if read_files(client_directory) != read_files(ROOT_DIRECTORY / "src/api/generated"):
            raise SystemExit("src/api/generated is out of date. Run `npm run generate`.")


if __name__ == "__main__":
    check_migrations()
    check_api_contract()
