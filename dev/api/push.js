import {findCustomer, pushCustomer} from './customers';
import {HttpError} from './HttpError';
import {findOwnOrder, pushOrder} from './orders';

const MAX_ENTRY_COUNT = 100;

const ENTITY_HANDLERS = {
  customer: {applyEntry: pushCustomer, findRecord: findCustomer},
  order: {applyEntry: pushOrder, findRecord: findOwnOrder},
};

const FAILED_RESULT = {
  status: 'failed',
  code: 'unavailable',
  params: null,
  reason: null,
  erpNumber: null,
  record: null,
};

/** Applies `entry` once per (user, entry id). A repeat replays the outcome with the current record. */
function pushEntry(database, user, entry) {
  const {applyEntry, findRecord} = ENTITY_HANDLERS[entry.entity];
  const outcomeId = `${user.id}/${entry.id}`;
  const {violation} =
    database.get('pushOutcome', outcomeId) ??
    database.save('pushOutcome', {
      id: outcomeId,
      violation: applyEntry(database, user, entry),
    });
  const record = findRecord(database, user, entry.recordId);
  return {
    id: entry.id,
    status: violation ? 'rejected' : 'uploaded',
    code: violation?.code ?? null,
    params: violation ? (violation.params ?? {}) : null,
    reason: record?.rejectReason ?? null,
    erpNumber: record?.erpNumber ?? null,
    record,
  };
}

export function pushEntries({user, body}, api) {
  if (body.entries.length > MAX_ENTRY_COUNT) {
    throw new HttpError(413, 'payload_too_large');
  }
  const failedRecordIds = new Set();
  const results = body.entries.map(entry => {
    if (
      api.failingRecordIds.has(entry.recordId) ||
      failedRecordIds.has(entry.payload?.customerId)
    ) {
      failedRecordIds.add(entry.recordId);
      return {id: entry.id, ...FAILED_RESULT};
    }
    return pushEntry(api.database, user, entry);
  });
  api.runWorker();
  return {body: {results}};
}
