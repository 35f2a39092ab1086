from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from mascate.settings import get_settings

# Requests go on without Redis, so an outage should delay them as little as possible.
REDIS_TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        str(get_settings().redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )
