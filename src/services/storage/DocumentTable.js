import {RecordMap} from './RecordMap';
import {recoverFromCorruption} from './StorageError';

/** Large records, each under its own key and loaded by id. */
export class DocumentTable {
  recordMap = new RecordMap();
  loadedIds = new Set();

  /** A corrupt record reads as missing, with `onCorruption(transaction)`. */
  constructor(database, name, onCorruption) {
    this.database = database;
    this.keyPrefix = `${name}/`;
    this.onCorruption = onCorruption;
  }

  /** Undefined until the record is loaded; from then on it follows writes. */
  get(id) {
    return this.recordMap.get(id);
  }

  load(id) {
    return this.database.transact(transaction =>
      this.loadInTransaction(transaction, id),
    );
  }

  async loadInTransaction(transaction, id) {
    if (this.loadedIds.has(id)) {
      return this.get(id);
    }
    const [record] = await this.readMany(transaction, [id]);
    transaction.onCommit(() => {
      this.loadedIds.add(id);
      this.recordMap.set(id, record);
    });
    return record;
  }

  /** Reads the existing records among `ids` without keeping them in memory. */
  async readMany(transaction, ids) {
    const records = await recoverFromCorruption(
      () => transaction.readMany(ids.map(id => this.keyPrefix + id)),
      () => {
        this.onCorruption(transaction);
        return [];
      },
    );
    return records.filter(Boolean);
  }

  write(transaction, records, deletedIds) {
    const deletedKeys = deletedIds.map(id => this.keyPrefix + id);
    records.forEach(record =>
      transaction.write(this.keyPrefix + record.id, record),
    );
    // Null makes the deletion atomic; discarding then frees the key.
    deletedKeys.forEach(key => transaction.write(key, null));
    transaction.discard(deletedKeys);
    transaction.onCommit(() => {
      records
        .filter(record => this.loadedIds.has(record.id))
        .forEach(record => this.recordMap.set(record.id, record));
      deletedIds.forEach(id => this.recordMap.delete(id));
    });
  }

  async clear(transaction) {
    transaction.discard(await transaction.findKeys(this.keyPrefix));
    transaction.onCommit(() => this.recordMap.replace(new Map()));
  }
}
