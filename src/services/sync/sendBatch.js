import {pickCustomerValues} from '../../domain/customerSchema';
import {sendMirrorEmail} from '../api/orders';
import {pushEntries} from '../api/sync';

// An expired token or a timeout says nothing about the e-mail itself.
const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 408];
const NON_REFUSAL_CODES = [
  'unexpected_response',
  'session_expired',
  'account_removed',
];

function createPayload({entity, op, record}) {
  if (op === 'delete') {
    return {};
  }
  if (entity === 'customer') {
    const {erpVersion, editedFields} = record;
    return {...pickCustomerValues(record), erpVersion, editedFields};
  }
  return record;
}

function isRefusal({status, code}) {
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_ERROR_STATUSES.includes(status) &&
    !NON_REFUSAL_CODES.includes(code)
  );
}

async function sendEmailEntry(api, entry, signal) {
  try {
    const record = await sendMirrorEmail(api, entry.record, signal);
    return {status: 'uploaded', record};
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return {status: 'rejected', code: error.code, record: null};
  }
}

/** Sends one request and returns a push result for each entry of `batch`. */
export async function sendBatch(api, batch, signal) {
  if (batch[0].entity === 'mirrorEmail') {
    return [await sendEmailEntry(api, batch[0], signal)];
  }
  const entries = batch.map(entry => ({
    id: entry.id,
    entity: entry.entity,
    recordId: entry.recordId,
    op: entry.op,
    payload: createPayload(entry),
  }));
  return pushEntries(api, entries, signal);
}
