"""Development entry point of the API: the product, plus CORS for the browser preview."""

from flask import Flask
from flask_cors import CORS

from vitrin.app import create_app


def create_dev_api() -> Flask:
    app = create_app()
    CORS(app, max_age=600)
    return app
