"""A local HTTP server that follows the documented behavior of Meta's Graph API."""

import importlib
import pkgutil

from flask import Flask

import dev.fake_meta

MAX_FORM_BYTES = 32 * 1024 * 1024


def create_fake_meta() -> Flask:
    app = Flask(__name__)
    # Ad images arrive as one base64 form field.
    app.config["MAX_FORM_MEMORY_SIZE"] = MAX_FORM_BYTES
    for module in pkgutil.iter_modules(dev.fake_meta.__path__, "dev.fake_meta."):
        if module.name.endswith("_edges"):
            importlib.import_module(module.name)
        elif module.name.endswith("_routes"):
            app.register_blueprint(importlib.import_module(module.name).blueprint)
    return app
