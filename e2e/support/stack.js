import {readFileSync} from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY} from '../../dev/stack/paths';
import {getRedisUrl} from '../../dev/stack/redis';
import {formatUrl} from '../../dev/stack/Stack';
import {findFreePort} from '../../dev/stack/TestStack';

export const SHARED_STACK_FILE = path.join(BUILD_DIRECTORY, 'e2e-stack.json');

/** Starts `stack` with two API processes and resolves to the fixtures' configuration. */
export async function startE2eStack(stack, startPreview) {
  await stack.start({
    REDIS_URL: getRedisUrl(),
    ACCESS_TOKEN_LIFETIME_SECONDS: '3600',
  });
  const secondApiPort = await findFreePort();
  const previewPort = await findFreePort();
  await stack.startApi('second-api', secondApiPort);
  await startPreview(previewPort);
  return {
    ...stack.config,
    secondApiUrl: formatUrl(secondApiPort),
    previewUrl: formatUrl(previewPort),
  };
}

/** The configuration of the stack that `npm run e2e:stack` keeps running, or of this run's own. */
export function readStackConfig() {
  return JSON.parse(
    process.env.E2E_STACK_CONFIG ?? readFileSync(SHARED_STACK_FILE, 'utf8'),
  );
}
