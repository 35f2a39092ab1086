"""Routes the changes published on Redis to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import anyio
import structlog
from redis import RedisError
from redis.asyncio import Redis

from mascate.redis_client import REDIS_TIMEOUT_SECONDS
from mascate.settings import get_settings
from mascate.sync.models import Entity
from mascate.sync.notifications import Change, Topic, get_change_channel

logger = structlog.get_logger()

ALL_TOPICS: tuple[Topic, ...] = (*Entity, "user", "company")
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30


class Subscriber:
    """Holds a set, not a queue, so a slow phone costs a bounded amount of memory."""

    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.changed_topics: set[Topic] = set()
        self.has_changes = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self.changed_topics.update(topics)
        self.has_changes.set()

    async def wait_for_topics(self) -> list[Topic]:
        await self.has_changes.wait()
        self.has_changes.clear()
        topics, self.changed_topics = self.changed_topics, set()
        return sorted(topics)


class LiveHub:
    def __init__(self) -> None:
        self.subscribers_by_company: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        # Set once the first attempt to subscribe to Redis has succeeded or failed.
        self.has_started = asyncio.Event()

    @contextmanager
    def subscribe(self, company_id: UUID, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self.subscribers_by_company[company_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers_by_company[company_id].remove(subscriber)

    def dispatch_change(self, change: Change) -> None:
        for subscriber in self.subscribers_by_company[change.company_id]:
            if change.user_id in (None, subscriber.user_id):
                subscriber.add_topics([change.topic])

    def handle_subscription(self) -> None:
        # Changes published while Redis was unreachable are lost, so every phone checks.
        for subscribers in self.subscribers_by_company.values():
            for subscriber in subscribers:
                subscriber.add_topics(ALL_TOPICS)
        self.has_started.set()

    async def receive_changes(self) -> None:
        redis = Redis.from_url(
            str(get_settings().redis_url),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_change_channel())
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    self.handle_subscription()
                elif message and message["type"] == "message":
                    self.dispatch_change(Change.model_validate_json(message["data"]))

    async def run(self) -> None:
        while True:
            try:
                await self.receive_changes()
            except (RedisError, OSError) as error:
                logger.warning("live_updates_interrupted", error=str(error))
                self.has_started.set()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_live_hub() -> AsyncIterator[LiveHub]:
    hub = LiveHub()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(hub.run)
        await hub.has_started.wait()
        yield hub
        tasks.cancel_scope.cancel()
