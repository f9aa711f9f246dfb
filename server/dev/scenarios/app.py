"""Serves the exported preview, and the routes with which end-to-end tests arrange data."""

import json
import logging

from flask import Flask, Response, send_from_directory

from dev.settings import SERVER_DIRECTORY
from vitrin.app import create_app
from vitrin.core.modules import import_modules
from vitrin.core.settings import Settings

PREVIEW_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "dist"


def create_scenario_app(settings: Settings) -> Flask:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    scenario_app = create_app(settings)
    for module in import_modules("dev.scenarios", "*_routes"):
        scenario_app.register_blueprint(module.blueprint, url_prefix="/scenarios")

    app = Flask(__name__, static_folder=None)

    @app.get("/")
    @app.get("/<path:path>")
    def serve_preview(path: str = "") -> Response:
        if path.startswith(("_expo/", "assets/", "favicon")):
            return send_from_directory(PREVIEW_DIRECTORY, path)
        script = f"<script>VITRIN_API_URL = {json.dumps(settings.public_url)}</script></head>"
        return Response((PREVIEW_DIRECTORY / "index.html").read_text().replace("</head>", script))

    @app.route("/scenarios/<path:_path>", methods=["GET", "POST"])
    def forward_to_scenarios(_path: str) -> Flask:
        return scenario_app

    return app
