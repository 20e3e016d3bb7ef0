"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = 8
    secret_key: str = Field(min_length=32, repr=False)
    encryption_key: str = Field(min_length=44, max_length=44, repr=False)
    public_url: str | None = None
    trusted_proxy_count: int = 0
    access_token_ttl_seconds: int = 900
    metrics_token: str | None = Field(default=None, repr=False)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    max_requests_per_minute: int = 1200
    worker_concurrency: int = 8

    storage_directory: Path = Path("attachments")
    workspace_storage_quota_mb: int = Field(default=10_240, ge=0)
    s3_endpoint_url: str | None = None
    s3_bucket: str | None = None
    s3_access_key: str | None = Field(default=None, repr=False)
    s3_secret_key: str | None = Field(default=None, repr=False)

    provider_timeout_seconds: float = 20
    meta_graph_url: str = "https://graph.facebook.com/v27.0"
    meta_dialog_url: str = "https://www.facebook.com/v27.0/dialog/oauth"
    meta_sdk_url: str = "https://connect.facebook.net/es_LA/sdk.js"
    meta_app_id: str | None = None
    meta_app_secret: str | None = Field(default=None, repr=False)
    meta_verify_token: str | None = Field(default=None, repr=False)
    whatsapp_signup_config_id: str | None = None
    instagram_graph_url: str = "https://graph.instagram.com/v27.0"
    instagram_authorize_url: str = "https://www.instagram.com/oauth/authorize"
    instagram_token_url: str = "https://api.instagram.com/oauth/access_token"
    instagram_app_id: str | None = None
    instagram_app_secret: str | None = Field(default=None, repr=False)
    telegram_api_url: str = "https://api.telegram.org"

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    smtp_from_address: str | None = None
    inbound_email_domain: str | None = None
    inbound_email_token: str | None = Field(default=None, repr=False)
    inbound_smtp_host: str = "127.0.0.1"
    inbound_smtp_port: int = 2525
    allowed_private_smtp_hosts: list[str] = []

    google_authorize_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_token_url: str = "https://oauth2.googleapis.com/token"
    google_calendar_url: str = "https://www.googleapis.com/calendar/v3"
    google_client_id: str | None = None
    google_client_secret: str | None = Field(default=None, repr=False)

    assistant_reply_delay_seconds: float = 3
    llm_base_url: str | None = None
    llm_model: str = "default"
    llm_api_key: str | None = Field(default=None, repr=False)
    llm_timeout_seconds: float = 20

    voice_host: str = "127.0.0.1"
    voice_port: int = 9092
    voice_dialplan_token: str | None = Field(default=None, repr=False)
    voice_allow_unassigned_numbers: bool = False
    vosk_url: str | None = None
    tts_base_url: str | None = None
    tts_model: str = "default"
    tts_voices: list[str] = []
    tts_api_key: str | None = Field(default=None, repr=False)


def load_config() -> Config:
    """Read the settings from the environment, or exit with one line that names the bad ones."""
    try:
        return Config()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def get_config() -> Config:
    """Return the settings of the current Flask application."""
    config: Config = current_app.extensions["alaorden.config"]
    return config
