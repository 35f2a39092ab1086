export const RETRY_DELAYS_MS = [30 * 1000, 2 * 60 * 1000, 10 * 60 * 1000];

/** An exhausted entry is retried only by a manual sync. */
export function isExhausted(entry) {
  return entry.attempts > RETRY_DELAYS_MS.length;
}

/** Milliseconds from `now` until an entry that is not exhausted may be sent. */
export function getRetryDelay({attempts, failedAt}, now) {
  // A failure in the future means that the clock was set back since.
  if (attempts === 0 || now < failedAt) {
    return 0;
  }
  return Math.max(0, failedAt + RETRY_DELAYS_MS[attempts - 1] - now);
}
