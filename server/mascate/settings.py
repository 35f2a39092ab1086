import re
from email.utils import parseaddr
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


def parse_sender_address(value: str) -> str:
    """Drop the display name, if there is one: each e-mail carries its company's."""
    _, address = parseaddr(value)
    if not re.fullmatch(r"[^@\s]+@[^@\s]+", address):
        raise ValueError(f"must be an address such as orders@example.com, got {value}")
    return address


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    """Read from environment variables of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    database_pool_size: PositiveInt = 10
    redis_url: RedisDsn
    redis_key_prefix: str = "mascate:"
    signing_key: SecretKey
    encryption_key: SecretKey
    public_url: HttpUrl
    media_directory: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: Annotated[str, AfterValidator(parse_sender_address)]
    mail_sweep_interval_seconds: PositiveFloat = 30
    mail_retry_delay_seconds: PositiveFloat = 30

    access_token_lifetime_seconds: PositiveInt = 900
    session_lifetime_days: PositiveInt = 90
    rate_limit_per_account: RateLimit = "10/15 minutes"
    rate_limit_per_address: RateLimit = "300/15 minutes"

    erp_import_interval_seconds: PositiveFloat = 900
    erp_stock_interval_seconds: PositiveFloat = 120
    erp_order_status_interval_seconds: PositiveFloat = 60
    erp_sweep_interval_seconds: PositiveFloat = 30
    erp_retry_delay_seconds: PositiveFloat = 10
    erp_timeout_seconds: PositiveFloat = 30


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(each['loc'][0]).upper()}: {each['msg']}" for each in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
