import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/paths';
import {startLivePreview} from '../../dev/stack/preview';
import {runWithStack, waitForInterruption} from '../../dev/stack/runWithStack';
import {TestStack} from '../../dev/stack/TestStack';
import {SHARED_STACK_FILE, startE2eStack} from './stack';

const VITE_OVERRIDES = {
  // Saving a file must not reload the page under a running test.
  server: {hmr: false},
  // `npm run dev` may be running too, and would overwrite a shared cache.
  cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite/e2e'),
};

async function serveStack(stack) {
  const config = await startE2eStack(stack, port =>
    startLivePreview(stack, port, VITE_OVERRIDES),
  );
  await writeFile(SHARED_STACK_FILE, JSON.stringify(config));
  stack.addCleanup(() => rm(SHARED_STACK_FILE));
  console.log(
    `The stack is running at ${config.previewUrl}. Set REUSE_STACK=1 to test against it.`,
  );
  await waitForInterruption();
}

TestStack.create('e2e-stack').then(stack =>
  runWithStack(stack, () => serveStack(stack)),
);
