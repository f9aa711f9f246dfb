import os
import subprocess
import sys

from flask import Blueprint, Response, jsonify

from dev.processes import build_environment
from dev.seed.network import generate_email_domain
from dev.settings import SERVER_DIRECTORY
from vitrin.core.settings import get_settings

blueprint = Blueprint("admin_scenarios", __name__)


@blueprint.post("/organizations")
def run_create_organization_command() -> Response:
    """Run the CLI in a process of its own, as an operator does."""
    email_domain = generate_email_domain()
    admin_email = f"admin@{email_domain}"
    command = [sys.executable, "-m", "flask", "--app", "vitrin.app", "create-organization"]
    options = ["--name", "Anadolu Motor", "--language", "en"]
    admin_options = ["--admin-name", "Selin Aydın", "--admin-email", admin_email]
    subprocess.run(
        [*command, *options, *admin_options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | build_environment(get_settings()),
        check=True,
    )
    return jsonify(adminEmail=admin_email, emailDomain=email_domain)
