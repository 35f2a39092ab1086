import os
from uuid import uuid4

from mascate.redis_client import get_redis
from mascate.settings import get_settings


def set_environment(database_url, media_directory):
    os.environ.update(
        DATABASE_URL=database_url,
        REDIS_URL=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
        REDIS_KEY_PREFIX=f"mascate-test-{uuid4().hex}:",
        SIGNING_KEY=uuid4().hex,
        ENCRYPTION_KEY=uuid4().hex,
        PUBLIC_URL="https://mascate.example.com",
        MEDIA_DIRECTORY=str(media_directory),
        SMTP_HOST="127.0.0.1",
        SMTP_SECURITY="none",
        MAIL_FROM="orders@mascate.example.com",
    )


def delete_redis_keys():
    redis = get_redis()
    for key in redis.scan_iter(f"{get_settings().redis_key_prefix}*", count=1000):
        redis.delete(key)
