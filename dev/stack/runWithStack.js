import {reportError} from './SetupError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `action`, then stops `stack`. A signal, or the exit of one of the stack's
 * processes, stops it early.
 */
export async function runWithStack(stack, action) {
  const interruption = new Promise((resolve, reject) => {
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve));
    stack.onCrash = reject;
  });
  await Promise.race([action(), interruption]).catch(reportError);
  await stack.stop();
  process.exit();
}

export function waitForInterruption() {
  return new Promise(() => {});
}
