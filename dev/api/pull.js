import {serializeCustomer} from './customers';
import {getPriceTableName} from './Database';
import {HttpError} from './HttpError';

const STATUS_ENTITIES = [
  'item',
  'stock',
  'priceTable',
  'paymentTerm',
  'policy',
  'openAccount',
  'customer',
  'order',
  'mirrorEmail',
];
const PRIVATE_ENTITIES = ['order', 'mirrorEmail'];

function omitTimestamp({updatedAt, ...record}) {
  return record;
}

export function serializeUser(database, {password, updatedAt, ...user}) {
  if (user.role !== 'manager') {
    return user;
  }
  return {
    ...user,
    allowedPriceTableIds: database.list('priceTable').map(({id}) => id),
  };
}

export function serializeCompany(database) {
  return omitTimestamp(database.list('company')[0]);
}

export function serializeMirrorEmail({sellerId, updatedAt, ...mirrorEmail}) {
  return mirrorEmail;
}

const SERIALIZERS = {
  customer: serializeCustomer,
  order: row => row,
  mirrorEmail: serializeMirrorEmail,
};

function listUserChanges(database, user, tableName) {
  const rows = database.listChanges(tableName);
  return PRIVATE_ENTITIES.includes(tableName)
    ? rows.filter(row => row.sellerId === user.id)
    : rows;
}

export function getStatus(database, user) {
  const getLatestTimestamp = tableName =>
    listUserChanges(database, user, tableName).at(-1)?.updatedAt ?? null;
  const company = serializeCompany(database);
  return {
    user,
    company,
    stockCheckedAt: company.lastErpSyncAt,
    entities: Object.fromEntries(
      STATUS_ENTITIES.map(entity => [entity, getLatestTimestamp(entity)]),
    ),
    prices: Object.fromEntries(
      user.allowedPriceTableIds.map(id => [
        id,
        getLatestTimestamp(getPriceTableName(id)),
      ]),
    ),
  };
}

function resolveTableName(user, {entity, priceTableId}) {
  if (STATUS_ENTITIES.includes(entity)) {
    return entity;
  }
  if (entity !== 'price') {
    throw new HttpError(422, 'invalid_request');
  }
  if (!user.allowedPriceTableIds.includes(priceTableId)) {
    throw new HttpError(403, 'price_table_not_allowed');
  }
  return getPriceTableName(priceTableId);
}

/** The cursor is the last row's `updatedAt`, which is unique in this database. */
export function pullPage(database, user, query, pageSize) {
  const since = query.since || new Date(0).toISOString();
  const changes = listUserChanges(
    database,
    user,
    resolveTableName(user, query),
  ).filter(row => row.updatedAt > since);
  const pageRows = changes.slice(0, pageSize);
  const serialize = SERIALIZERS[query.entity] ?? omitTimestamp;

  const records = [];
  const deletedIds = [];
  for (const row of pageRows) {
    const record = row.isDeleted ? null : serialize(row, user);
    if (record) {
      records.push(record);
    } else {
      deletedIds.push(row.id);
    }
  }
  return {
    records,
    deletedIds,
    cursor: pageRows.at(-1)?.updatedAt ?? since,
    hasMore: changes.length > pageRows.length,
    remainingCount: changes.length - pageRows.length,
  };
}
