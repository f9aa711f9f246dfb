"""Writes the OpenAPI document: `python -m dev.write_openapi [output_path]`."""

import json
import sys
from pathlib import Path

from dev.settings import SERVER_DIRECTORY, build_dev_settings
from vitrin.app import create_app
from vitrin.core.openapi import openapi


def write_openapi(output_path: Path) -> None:
    with create_app(build_dev_settings()).app_context():
        output_path.write_text(json.dumps(openapi.spec, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    write_openapi(Path(sys.argv[1]) if len(sys.argv) > 1 else SERVER_DIRECTORY / "openapi.json")
