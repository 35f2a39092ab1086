import {ApiError} from '../api/ApiError';
import {applyPushResults, recordFailedAttempt} from './pushResults';
import {getRetryDelay, isExhausted} from './retrySchedule';
import {sendBatch} from './sendBatch';
import {findUnblockedEntries, selectBatch} from './uploadOrder';

function isDue(entry) {
  return !isExhausted(entry) && getRetryDelay(entry, Date.now()) === 0;
}

/** Marks the next batch as sent, which makes its entries immutable. */
function reserveBatch(database, isEligible) {
  const {outbox} = database;
  return database.transact(transaction => {
    const entries = findUnblockedEntries(outbox.entries).filter(isEligible);
    const batch = selectBatch(entries).map(entry => ({...entry, isSent: true}));
    batch.forEach(entry => outbox.put(transaction, entry));
    return batch;
  });
}

function recordFailedRequest(database, batch, error) {
  return database.transact(transaction =>
    batch.forEach(entry =>
      recordFailedAttempt(transaction, database.outbox, entry, error),
    ),
  );
}

/**
 * Attempts every due entry once; a manual sync ignores the retry schedule.
 * Returns the error of the last failed request, or null.
 */
export async function pushOutbox({api, database, signal, isManual, isOnline}) {
  const attemptedIds = new Set();
  const isEligible = entry =>
    !attemptedIds.has(entry.id) && (isManual || isDue(entry));
  let requestError = null;

  for (;;) {
    const batch = await reserveBatch(database, isEligible);
    if (batch.length === 0) {
      return requestError;
    }
    batch.forEach(entry => attemptedIds.add(entry.id));
    try {
      await applyPushResults(
        database,
        batch,
        await sendBatch(api, batch, signal),
      );
    } catch (error) {
      // Being offline or signed out is not a failed attempt.
      if (!(error instanceof ApiError) || signal.aborted || !isOnline()) {
        throw error;
      }
      await recordFailedRequest(database, batch, error);
      if (error.code === 'network_error') {
        return error;
      }
      requestError = error;
    }
  }
}
