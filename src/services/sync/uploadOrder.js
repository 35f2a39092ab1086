import {getRetryDelay, isExhausted} from './retrySchedule';

const MAX_BATCH_ENTRY_COUNT = 100;
// Far below the API's 5 MB, so that a slow connection finishes before the timeout.
const MAX_BATCH_LENGTH = 500000;

function dependsOn({entity, record}, otherEntry) {
  if (entity === 'order') {
    return (
      otherEntry.recordId === record.customerId && !otherEntry.record.erpCode
    );
  }
  return entity === 'mirrorEmail' && otherEntry.recordId === record.orderId;
}

/** An order waits for its new customer, and an e-mail for its order. */
export function isWaitingForDependency(entry, entries) {
  return entries.some(otherEntry => dependsOn(entry, otherEntry));
}

/** The oldest entry of each record. */
export function findFirstEntries(entries) {
  const entriesByRecordId = new Map();
  for (const entry of entries) {
    if (!entriesByRecordId.has(entry.recordId)) {
      entriesByRecordId.set(entry.recordId, entry);
    }
  }
  return [...entriesByRecordId.values()];
}

export function findUnblockedEntries(entries) {
  return findFirstEntries(entries).filter(
    entry => !isWaitingForDependency(entry, entries),
  );
}

/** Milliseconds until the next automatic upload; Infinity if there is none. */
export function getNextUploadDelay(entries, now) {
  const delays = findUnblockedEntries(entries)
    .filter(entry => !isExhausted(entry))
    .map(entry => getRetryDelay(entry, now));
  return Math.min(...delays);
}

/**
 * An e-mail has its own endpoint. An entry whose request got an error status
 * may have caused it, and must not fail the others again.
 */
function needsOwnRequest(entry) {
  return entry.entity === 'mirrorEmail' || entry.lastError?.status >= 400;
}

/** The leading `entries` that go in one request. */
export function selectBatch(entries) {
  const batch = [];
  let length = 0;
  for (const entry of entries.slice(0, MAX_BATCH_ENTRY_COUNT)) {
    length += JSON.stringify(entry.record).length;
    const isFull =
      batch.length > 0 &&
      (length > MAX_BATCH_LENGTH ||
        needsOwnRequest(batch[0]) ||
        needsOwnRequest(entry));
    if (isFull) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
