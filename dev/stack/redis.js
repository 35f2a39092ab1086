import {Redis} from 'ioredis';
import {readUrlSetting, SetupError} from './SetupError';

export function getRedisUrl() {
  return readUrlSetting('REDIS_URL', 'redis://127.0.0.1:6379');
}

async function runWithRedis(redisUrl, action) {
  const redis = new Redis(redisUrl, {lazyConnect: true, retryStrategy: null});
  let connectionError;
  redis.on('error', error => {
    connectionError = error;
  });
  try {
    await redis.connect();
    await action(redis);
  } catch (error) {
    const {message, code} = connectionError ?? error;
    throw new SetupError(
      `Redis at ${new URL(redisUrl).host} is not usable (${message || code}). Start it, or set REDIS_URL.`,
    );
  } finally {
    redis.disconnect();
  }
}

export function checkRedis(redisUrl) {
  return runWithRedis(redisUrl, redis => redis.ping());
}

export function deleteRedisKeys(redisUrl, keyPrefix) {
  return runWithRedis(redisUrl, async redis => {
    const keys = await redis.keys(`${keyPrefix}*`);
    await Promise.all(keys.map(key => redis.del(key)));
  });
}
