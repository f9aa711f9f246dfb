from uuid import uuid4

import click
from flask import Blueprint
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from vitrin.admin.organizations import add_organization
from vitrin.admin.schemas import OrganizationCreation
from vitrin.core.database import db
from vitrin.core.errors import ValidationFailedError
from vitrin.organizations.models import Language

blueprint = Blueprint("admin_commands", __name__, cli_group=None)


@blueprint.cli.command("create-organization")
@click.option("--name", required=True)
@click.option("--admin-name", required=True)
@click.option("--admin-email", required=True)
@click.option("--currency", default="TRY", show_default=True, help="ISO 4217 code.")
@click.option("--timezone", default="Europe/Istanbul", show_default=True, help="IANA name.")
@click.option(
    "--language",
    "default_language",
    type=click.Choice([language.value for language in Language]),
    default=Language.TURKISH.value,
    show_default=True,
)
def create_organization(**options: str) -> None:
    """Create an organization and invite its first admin."""
    try:
        creation = OrganizationCreation.model_validate({"id": uuid4(), **options})
        add_organization(creation)
    except ValidationError as error:
        details = error.errors()[0]
        option_name = to_snake(str(details["loc"][0])).replace("_", "-")
        raise click.BadParameter(details["msg"], param_hint=f"--{option_name}") from None
    except ValidationFailedError:
        raise click.BadParameter("a user has this email", param_hint="--admin-email") from None
    db.session.commit()
    click.echo(f"Created organization {creation.id}. {creation.admin_email} can sign in now.")
