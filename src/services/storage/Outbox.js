import {makeObservable, observableRef} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {recoverFromCorruption} from './StorageError';

const INDEX_KEY = 'outbox';
const ENTRY_KEY_PREFIX = 'outbox/';

const getEntryKey = ({sequence}) => ENTRY_KEY_PREFIX + sequence;
const compareSequences = (a, b) => a.sequence - b.sequence;

/**
 * The seller's unsent work, in creation order. An entry holds the edited record
 * itself, so the two cannot be stored apart. Each entry has a key of its own.
 */
export class Outbox {
  entries = [];

  constructor(database) {
    this.database = database;
    makeObservable(this, {entries: observableRef});
  }

  load() {
    return this.database.transact(async transaction => {
      const keys = await recoverFromCorruption(
        () => transaction.read(INDEX_KEY),
        () => transaction.findKeys(ENTRY_KEY_PREFIX),
      );
      const entries = [];
      // Read one by one, so that a corrupt entry does not hide the others.
      for (const key of keys ?? []) {
        entries.push(
          await recoverFromCorruption(
            () => transaction.read(key),
            () => null,
          ),
        );
      }
      transaction.onCommit(() => {
        this.entries = entries.filter(Boolean).sort(compareSequences);
      });
    });
  }

  getRecordEntries(recordId) {
    return this.entries.filter(entry => entry.recordId === recordId);
  }

  /** Adds an entry, in the position of the record's unsent one if there is one. */
  enqueue(transaction, {entity, op, record, id = createUuid()}) {
    const unsentEntry = this.getRecordEntries(record.id).find(
      entry => !entry.isSent,
    );
    const lastSequence = this.entries[this.entries.length - 1]?.sequence ?? 0;
    this.put(transaction, {
      id,
      sequence: unsentEntry?.sequence ?? lastSequence + 1,
      entity,
      recordId: record.id,
      op,
      record,
      isSent: false,
      attempts: 0,
      lastError: null,
      failedAt: null,
    });
  }

  put(transaction, entry) {
    const key = getEntryKey(entry);
    const keys = this.getKeys(transaction);
    transaction.write(key, entry);
    if (!keys.includes(key)) {
      transaction.write(INDEX_KEY, [...keys, key]);
    }
    transaction.onCommit(() => {
      this.entries = [...this.getOtherEntries(entry), entry].sort(
        compareSequences,
      );
    });
  }

  remove(transaction, entry) {
    const key = getEntryKey(entry);
    transaction.write(
      INDEX_KEY,
      this.getKeys(transaction).filter(otherKey => otherKey !== key),
    );
    transaction.write(key, null);
    transaction.discard([key]);
    transaction.onCommit(() => {
      this.entries = this.getOtherEntries(entry);
    });
  }

  getKeys(transaction) {
    return (
      transaction.readUncommitted(INDEX_KEY) ?? this.entries.map(getEntryKey)
    );
  }

  getOtherEntries({sequence}) {
    return this.entries.filter(entry => entry.sequence !== sequence);
  }
}
