/**
 * Rows by table and id. Each write takes an `updatedAt` later than every earlier
 * one, as the server's watermark does, and a deletion leaves a tombstone.
 */
export class Database {
  tables = new Map();
  listeners = new Set();
  lastWriteTime = 0;

  getTable(tableName) {
    if (!this.tables.has(tableName)) {
      this.tables.set(tableName, new Map());
    }
    return this.tables.get(tableName);
  }

  /** Rows and tombstones, oldest write first. */
  listChanges(tableName) {
    return [...this.getTable(tableName).values()];
  }

  list(tableName) {
    return this.listChanges(tableName).filter(row => !row.isDeleted);
  }

  get(tableName, id) {
    const row = this.getTable(tableName).get(id);
    return row?.isDeleted ? undefined : row;
  }

  /** Merges `values` into the row with `values.id`, or inserts them. */
  save(tableName, values) {
    return this.writeRow(tableName, {
      ...this.get(tableName, values.id),
      ...values,
    });
  }

  remove(tableName, id) {
    this.writeRow(tableName, {...this.get(tableName, id), id, isDeleted: true});
  }

  /** Calls `listener(tableName)` after each write. Returns the unsubscribe function. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  writeRow(tableName, values) {
    this.lastWriteTime = Math.max(Date.now(), this.lastWriteTime + 1);
    const row = {
      ...values,
      updatedAt: new Date(this.lastWriteTime).toISOString(),
    };
    const table = this.getTable(tableName);
    // Reinsertion keeps the map's iteration order equal to the write order.
    table.delete(row.id);
    table.set(row.id, row);
    this.listeners.forEach(listener => listener(tableName));
    return row;
  }
}

export function getPriceTableName(priceTableId) {
  return `price:${priceTableId}`;
}
