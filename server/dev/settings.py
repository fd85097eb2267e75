"""Development defaults. The environment and the repository's .env file override them."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from apto.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
HOST = "127.0.0.1"
DOTENV_CONFIG = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")


class PortSettings(BaseSettings):
    model_config = DOTENV_CONFIG

    api_port: int = 8000


API_PORT = PortSettings().api_port
STAND_IN_PORT = API_PORT + 1
STAND_IN_URL = f"http://{HOST}:{STAND_IN_PORT}"
MAIL_SINK_PORT = API_PORT + 2


class DevSettings(Settings):
    model_config = DOTENV_CONFIG

    database_url: str = f"mysql://root@{HOST}:3306/apto"
    redis_url: str = f"redis://{HOST}:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    content_database_path: Path = REPOSITORY_DIRECTORY / "assets/content/content.db"
    pack_directory: Path = REPOSITORY_DIRECTORY / "build/packs"

    model_base_url: str = f"{STAND_IN_URL}/v1"
    model_name: str = "stand-in"
    model_api_key: SecretStr = SecretStr("none")

    smtp_host: str = HOST
    smtp_port: int = MAIL_SINK_PORT
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_sender: str = "Apto <sign-in@apto.example>"

    news_feed_urls: dict[str, str] = Field({name: f"{STAND_IN_URL}/feeds/{name}" for name in ("matinal", "nocturno")})
    new_devices_per_address_limit: str = "10000/hour"
    code_mails_per_address_limit: str = "10000/hour"
