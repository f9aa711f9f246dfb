"""A local HTTP server that follows the documented behavior of Meta's Graph API."""

from flask import Flask

from vitrin.core.modules import import_modules

MAX_FORM_BYTES = 32 * 1024 * 1024


def create_fake_meta() -> Flask:
    app = Flask(__name__)
    # Ad images arrive as one base64 form field.
    app.config["MAX_FORM_MEMORY_SIZE"] = MAX_FORM_BYTES
    import_modules("dev.fake_meta", "*_edges")
    for module in import_modules("dev.fake_meta", "*_routes"):
        app.register_blueprint(module.blueprint)
    return app
