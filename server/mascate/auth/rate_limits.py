import math
import time
from functools import cache

import limits
import structlog
from fastapi import Request
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from mascate.auth.hashing import hash_token
from mascate.errors import RateLimitedError
from mascate.redis_client import get_redis
from mascate.settings import get_settings

logger = structlog.get_logger()

# While Redis is down, each process counts attempts on its own.
fallback_limiter = FixedWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> FixedWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        str(settings.redis_url),
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{settings.redis_key_prefix}rate-limit",
    )
    return FixedWindowRateLimiter(storage)


def count_attempt(limiter: FixedWindowRateLimiter, rate_limit: str, *identifiers: str) -> None:
    limit = limits.parse(rate_limit)
    if limiter.hit(limit, *identifiers):
        return
    reset_time = limiter.get_window_stats(limit, *identifiers).reset_time
    raise RateLimitedError(
        f"The number of attempts exceeds {rate_limit}",
        {"retryAfterSeconds": max(1, math.ceil(reset_time - time.time()))},
    )


def enforce_rate_limit(rate_limit: str, *identifiers: str) -> None:
    try:
        count_attempt(get_shared_limiter(), rate_limit, *identifiers)
    except RedisError as error:
        logger.warning("rate_limit_not_shared", error=str(error))
        count_attempt(fallback_limiter, rate_limit, *identifiers)


def limit_attempts(request: Request, action: str, account: str) -> None:
    """Count one attempt at `action`, for the client's address and for `account`."""
    settings = get_settings()
    address = request.client.host if request.client else "unknown"
    enforce_rate_limit(settings.rate_limit_per_address, action, "address", address)
    enforce_rate_limit(settings.rate_limit_per_account, action, "account", hash_token(account))


def reset_attempts(action: str, account: str) -> None:
    limit = limits.parse(get_settings().rate_limit_per_account)
    identifiers = (action, "account", hash_token(account))
    fallback_limiter.clear(limit, *identifiers)
    try:
        get_shared_limiter().clear(limit, *identifiers)
    except RedisError as error:
        logger.warning("rate_limit_not_reset", error=str(error))
