import {v4 as createUuid} from 'uuid';
import {pickCustomerValues} from '../../domain/customerSchema';

function describeRejection({code, params, reason}) {
  return {
    rejectCode: code,
    rejectParams: params ?? null,
    rejectReason: reason ?? null,
  };
}

function createRefusedOrder({record: order}, result) {
  if (order.status === 'draft') {
    // A draft of an order that was submitted elsewhere is obsolete.
    return result.code === 'order_already_submitted' ? null : order;
  }
  return {
    ...order,
    ...describeRejection(result),
    // The server's version of the order, if it has one, keeps the id.
    id: result.record ? createUuid() : order.id,
    status: 'rejected',
    syncState: 'uploaded',
    closedAt: new Date().toISOString(),
  };
}

function createRefusedCustomer({record: customer}, result) {
  const erpCustomer = result.record?.erpCode ? result.record : null;
  return {
    ...(erpCustomer ?? customer),
    ...describeRejection(result),
    syncState: 'rejected',
    rejectedAt: new Date().toISOString(),
    rejectedChanges:
      erpCustomer && pickCustomerValues(customer, customer.editedFields),
  };
}

function createRefusedEmail({record: email}, {code}) {
  return {...email, status: 'failed', failureCode: code, syncState: 'uploaded'};
}

const REFUSED_RECORD_FACTORIES = {
  order: createRefusedOrder,
  customer: createRefusedCustomer,
  mirrorEmail: createRefusedEmail,
};

// With these codes, the result's record does not hold the entry's values.
const UNSTORED_REJECTION_CODES = ['invalid_payload', 'order_already_submitted'];

/** The rejected values that only the phone has, as zero or one refused record. */
function findRefusedRecords({entry, result}, outbox) {
  const isUnstored =
    !result.record || UNSTORED_REJECTION_CODES.includes(result.code);
  const isSuperseded = outbox.getRecordEntries(entry.recordId).length > 1;
  if (
    result.status !== 'rejected' ||
    !isUnstored ||
    isSuperseded ||
    entry.op === 'delete'
  ) {
    return [];
  }
  const record = REFUSED_RECORD_FACTORIES[entry.entity](entry, result);
  return record ? [{id: record.id, entity: entry.entity, record}] : [];
}

async function storeServerRecords(transaction, replica, outcomes) {
  for (const entity of new Set(outcomes.map(({entry}) => entry.entity))) {
    const entityOutcomes = outcomes.filter(
      ({entry}) => entry.entity === entity,
    );
    const records = entityOutcomes
      .map(({result}) => result.record)
      .filter(Boolean);
    const deletedIds = entityOutcomes
      .filter(({result}) => !result.record)
      .map(({entry}) => entry.recordId);
    await replica.writeRecords(transaction, entity, records, deletedIds);
  }
}

export function recordFailedAttempt(
  transaction,
  outbox,
  entry,
  {code, params, status},
) {
  outbox.put(transaction, {
    ...entry,
    attempts: entry.attempts + 1,
    lastError: {code, params: params ?? {}, status: status ?? null},
    failedAt: Date.now(),
  });
}

/** Replaces each answered entry with the server's record, in one write. */
export function applyPushResults(database, batch, results) {
  const {outbox, replica, refusedRecords} = database;
  return database.transact(async transaction => {
    const outcomes = [];
    batch.forEach((entry, index) => {
      const result = results[index];
      if (['uploaded', 'rejected'].includes(result.status)) {
        outbox.remove(transaction, entry);
        outcomes.push({entry, result});
      } else {
        recordFailedAttempt(transaction, outbox, entry, {
          code: result.code,
          params: result.params,
        });
      }
    });
    await storeServerRecords(transaction, replica, outcomes);
    const refused = outcomes.flatMap(outcome =>
      findRefusedRecords(outcome, outbox),
    );
    await refusedRecords.write(transaction, refused, []);
  });
}
