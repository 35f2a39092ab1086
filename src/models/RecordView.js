import {compareShallow, computed, makeObservable} from 'mobx';

/**
 * One entity as the seller sees it: unsent and refused records take the place
 * of the server's. A pull therefore never overwrites the seller's work.
 */
export class RecordView {
  constructor(database, entity) {
    this.database = database;
    this.entity = entity;
    // Compared by content, so that other entities' edits invalidate nothing.
    makeObservable(this, {
      localRecordsById: computed({equals: compareShallow, keepAlive: true}),
    });
  }

  /** A deleted record maps to undefined. */
  get localRecordsById() {
    const {outbox, refusedRecords} = this.database;
    const changes = [...refusedRecords.values, ...outbox.entries];
    return new Map(
      changes
        .filter(({entity}) => entity === this.entity)
        .map(({op, record}) => [
          record.id,
          op === 'delete' ? undefined : record,
        ]),
    );
  }

  /** Observers react only when this record changes. */
  getRecord(serverTable, id) {
    return computed(() =>
      this.localRecordsById.has(id)
        ? this.localRecordsById.get(id)
        : serverTable.get(id),
    ).get();
  }

  get localRecords() {
    return [...this.localRecordsById.values()].filter(Boolean);
  }

  removeOverridden(serverRecords) {
    const {localRecordsById} = this;
    return serverRecords.filter(({id}) => !localRecordsById.has(id));
  }

  merge(serverRecords) {
    return [...this.removeOverridden(serverRecords), ...this.localRecords];
  }
}

/** Inserts a few `records` into `sortedRecords`, without sorting them all again. */
export function insertSorted(sortedRecords, records, compare) {
  for (const record of records) {
    const index = sortedRecords.findIndex(other => compare(record, other) <= 0);
    sortedRecords.splice(
      index === -1 ? sortedRecords.length : index,
      0,
      record,
    );
  }
  return sortedRecords;
}

/** Orders by code unit, which is far faster than `localeCompare`. */
export function compareText(a, b) {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
