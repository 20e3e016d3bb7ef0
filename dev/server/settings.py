"""Development addresses and secrets."""

import json
import os
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from alaorden.config import Config
from dev.providers import credentials

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/alaorden"


@dataclass(frozen=True)
class Ports:
    api: int
    providers: int
    fake_smtp: int
    inbound_smtp: int
    voice: int


def get_port_offset() -> int:
    return int(os.environ.get("DEV_PORT_OFFSET", 0))


def get_ports(extra_offset: int = 0) -> Ports:
    offset = get_port_offset() + extra_offset
    return Ports(*(port + offset for port in (8000, 8025, 8026, 2525, 9092)))


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_settings(database_url: str, ports: Ports) -> dict[str, Any]:
    """Return the fields of a `Config` whose providers are the fakes on `ports`."""
    providers_url = f"http://127.0.0.1:{ports.providers}"
    return {
        "database_url": database_url,
        "secret_key": "development-secret-key-that-is-not-a-secret",
        "encryption_key": "ZGV2ZWxvcG1lbnQtZW5jcnlwdGlvbi1rZXktMDAwMDA=",
        "log_level": "WARNING",
        "public_url": f"http://127.0.0.1:{ports.api}",
        "storage_directory": str(ROOT_DIRECTORY / ".data" / Path(database_url).name.split("?")[0]),
        "meta_graph_url": f"{providers_url}/meta/graph",
        "meta_dialog_url": f"{providers_url}/meta/dialog/oauth",
        "meta_sdk_url": f"{providers_url}/meta/sdk.js",
        "meta_app_id": credentials.META_APP_ID,
        "meta_app_secret": credentials.META_APP_SECRET,
        "meta_verify_token": credentials.META_VERIFY_TOKEN,
        "whatsapp_signup_config_id": credentials.WHATSAPP_SIGNUP_CONFIG_ID,
        "instagram_graph_url": f"{providers_url}/instagram/graph",
        "instagram_authorize_url": f"{providers_url}/instagram/oauth/authorize",
        "instagram_token_url": f"{providers_url}/instagram/oauth/access_token",
        "instagram_app_id": credentials.INSTAGRAM_APP_ID,
        "instagram_app_secret": credentials.INSTAGRAM_APP_SECRET,
        "telegram_api_url": f"{providers_url}/telegram",
        "smtp_host": "127.0.0.1",
        "smtp_port": ports.fake_smtp,
        "smtp_security": "none",
        "smtp_from_address": "no-responder@alaorden.test",
        "inbound_email_domain": credentials.INBOUND_EMAIL_DOMAIN,
        "inbound_email_token": credentials.INBOUND_EMAIL_TOKEN,
        "inbound_smtp_port": ports.inbound_smtp,
        "allowed_private_smtp_hosts": ["127.0.0.1"],
        "google_authorize_url": f"{providers_url}/google/authorize",
        "google_token_url": f"{providers_url}/google/token",
        "google_calendar_url": f"{providers_url}/google/calendar/v3",
        "google_client_id": credentials.GOOGLE_CLIENT_ID,
        "google_client_secret": credentials.GOOGLE_CLIENT_SECRET,
        "voice_port": ports.voice,
        "voice_dialplan_token": credentials.VOICE_DIALPLAN_TOKEN,
        "voice_allow_unassigned_numbers": True,
    }


def build_environment(settings: dict[str, Any]) -> dict[str, str]:
    """Return the settings as variables. One that is already set wins, except `DATABASE_URL`."""
    variables = {
        name.upper(): value if isinstance(value, str) else json.dumps(value)
        for name, value in settings.items()
    }
    python_path = os.pathsep.join([str(ROOT_DIRECTORY / "server"), str(ROOT_DIRECTORY)])
    fixed_variables = {"DATABASE_URL": settings["database_url"], "PYTHONPATH": python_path}
    return variables | dict(os.environ) | fixed_variables


def build_config(settings: dict[str, Any]) -> Config:
    """Return the `Config` that a process started with `build_environment` reads."""
    defaults = {name: value for name, value in settings.items() if name.upper() not in os.environ}
    return Config(**defaults | {"database_url": settings["database_url"]})
