import {z} from 'zod';
import {getCustomerName} from '../../src/domain/customer';
import {isValidTaxId, normalizeTaxId} from '../../src/domain/taxId';

const optionalText = z
  .string()
  .nullish()
  .transform(text => text || null);

const payloadSchema = z.object({
  legalName: z.string().min(1),
  tradeName: optionalText,
  taxId: optionalText,
  email: optionalText,
  phone: optionalText,
  street: optionalText,
  number: optionalText,
  city: optionalText,
  state: optionalText,
  postalCode: optionalText,
  priceTableId: optionalText,
  erpVersion: z.int().nullish(),
  editedFields: z.array(z.string()).nullish(),
});

/**
 * `pendingEdit` is `{userId, changes}` until the ERP takes the edit, and
 * `rejection` is `{userId, code, params, reason, rejectedAt, changes}`, where
 * `changes` is null for a rejected registration.
 */
export function createCustomerRow(values) {
  return {
    erpCode: null,
    erpVersion: 0,
    policyId: null,
    creditLimit: null,
    status: 'pending',
    createdBy: null,
    pendingEdit: null,
    rejection: null,
    ...values,
  };
}

export function isRejectedRegistration(row) {
  return row.rejection?.changes === null;
}

/** The customer as `user` sees it, or null when it is hidden from that user. */
export function serializeCustomer(row, user) {
  const {pendingEdit, rejection, ...customer} = row;
  const ownRejection = rejection?.userId === user.id ? rejection : null;
  if (isRejectedRegistration(row) && !ownRejection) {
    return null;
  }
  return {
    ...customer,
    ...pendingEdit?.changes,
    syncState: ownRejection ? 'rejected' : 'uploaded',
    rejectCode: ownRejection?.code ?? null,
    rejectParams: ownRejection?.params ?? null,
    rejectReason: ownRejection?.reason ?? null,
    rejectedAt: ownRejection?.rejectedAt ?? null,
    rejectedChanges: ownRejection?.changes ?? null,
  };
}

export function findCustomer(database, user, id) {
  const row = database.get('customer', id);
  return row ? serializeCustomer(row, user) : null;
}

export function createRejection(userId, violation, changes = null) {
  return {
    userId,
    params: {},
    reason: null,
    ...violation,
    changes,
    rejectedAt: new Date().toISOString(),
  };
}

function findTaxIdViolation(database, customerId, taxId) {
  if (!isValidTaxId(taxId)) {
    return {code: 'tax_id_invalid'};
  }
  const duplicate = database
    .list('customer')
    .find(
      row =>
        row.id !== customerId &&
        row.taxId === taxId &&
        !isRejectedRegistration(row),
    );
  if (!duplicate) {
    return null;
  }
  return {
    code: 'tax_id_duplicate',
    params: {
      customerId: duplicate.id,
      customerName: getCustomerName(duplicate),
    },
  };
}

/** Checks only the fields present in `changes`. */
function findViolation(database, user, customerId, changes) {
  const taxIdViolation =
    'taxId' in changes
      ? findTaxIdViolation(database, customerId, changes.taxId ?? '')
      : null;
  if (taxIdViolation) {
    return taxIdViolation;
  }
  if (
    changes.priceTableId &&
    !user.allowedPriceTableIds.includes(changes.priceTableId)
  ) {
    return {code: 'price_table_not_allowed'};
  }
  return null;
}

function saveRegistration(database, user, id, values) {
  const violation = findViolation(database, user, id, values);
  const rejection = violation && createRejection(user.id, violation);
  database.save(
    'customer',
    createCustomerRow({id, ...values, createdBy: user.id, rejection}),
  );
  return violation;
}

function saveEdit(database, user, row, {erpVersion, editedFields, ...values}) {
  const {id, pendingEdit} = row;
  const currentValues = {...row, ...pendingEdit?.changes};
  const changedEntries = Object.entries(values).filter(
    ([field, value]) =>
      (editedFields?.includes(field) ?? true) && value !== currentValues[field],
  );
  const changes = Object.fromEntries(changedEntries);
  const isStale =
    changedEntries.length > 0 && (erpVersion ?? 0) !== row.erpVersion;
  const violation = isStale
    ? {code: 'customer_changed_in_erp'}
    : findViolation(database, user, id, changes);
  const edit = {
    userId: user.id,
    changes: {...pendingEdit?.changes, ...changes},
  };

  if (violation) {
    const rejection = createRejection(user.id, violation, edit.changes);
    database.save('customer', {id, rejection, pendingEdit: null});
  } else if (row.erpCode && changedEntries.length > 0) {
    database.save('customer', {id, rejection: null, pendingEdit: edit});
  } else {
    database.save('customer', {id, rejection: null, ...changes});
  }
  return violation;
}

/** Applies one outbox entry. Returns the `{code, params}` that rejects it, or null. */
export function pushCustomer(database, user, {recordId, op, payload}) {
  const {data} = payloadSchema.safeParse(payload);
  const row = database.get('customer', recordId);
  if (op !== 'upsert' || !data || (row && !serializeCustomer(row, user))) {
    return {code: 'invalid_payload'};
  }
  const {erpVersion, editedFields, ...values} = {
    ...data,
    taxId: data.taxId && normalizeTaxId(data.taxId),
  };
  if (!row || isRejectedRegistration(row)) {
    return saveRegistration(database, user, recordId, values);
  }
  return saveEdit(database, user, row, {...values, erpVersion, editedFields});
}
