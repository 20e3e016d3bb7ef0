"""Writes `openapi.json` in the current directory from the routes and their schemas."""

import json
import secrets
from pathlib import Path
from typing import Any

from cryptography.fernet import Fernet

from alaorden.app import create_app
from alaorden.config import Config


def build_openapi_document() -> dict[str, Any]:
    config = Config(
        database_url="postgresql://",
        secret_key=secrets.token_hex(),
        encryption_key=Fernet.generate_key().decode(),
    )
    document: dict[str, Any] = create_app(config).extensions["alaorden.api"].spec.to_dict()
    return document


if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
