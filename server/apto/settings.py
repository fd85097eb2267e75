"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    # A validation error would otherwise print the secrets that were set.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    content_database_path: FilePath
    pack_directory: Path

    model_base_url: str
    model_name: str
    model_api_key: SecretStr
    model_timeout_seconds: float = 25

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    news_feed_urls: dict[str, str] = {
        "buenos-dias-america": "https://www.vozdeamerica.com/podcast/?zoneId=537",
        "avance-informativo": "https://www.vozdeamerica.com/podcast/?zoneId=544",
        "el-mundo-al-dia": "https://www.vozdeamerica.com/podcast/?zoneId=4557",
    }

    # Mobile carriers put many phones behind one address, so the per-address limits are generous.
    new_devices_per_address_limit: str = "120/hour"
    code_mails_per_address_limit: str = "30/hour"
    code_mails_total_limit: str = "5000/hour"
    ai_requests_per_caller_limit: str = "20/minute"
    free_ai_uses_total_limit: str = "20000/day"
