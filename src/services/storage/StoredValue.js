import {makeObservable, observableRef} from 'mobx';
import {recoverFromCorruption} from './StorageError';

/** A small observable object under one key. */
export class StoredValue {
  constructor(database, key, defaultValue) {
    this.database = database;
    this.key = key;
    this.value = defaultValue;
    makeObservable(this, {value: observableRef});
  }

  /** A corrupt value reads as the default. */
  load() {
    return this.database.transact(async transaction => {
      const storedValue = await recoverFromCorruption(
        () => transaction.read(this.key),
        () => null,
      );
      transaction.onCommit(() => {
        this.value = {...this.value, ...storedValue};
      });
    });
  }

  /** Merges `getChanges(currentValue)` into the value. */
  update(transaction, getChanges) {
    const currentValue = transaction.readUncommitted(this.key) ?? this.value;
    const value = {...currentValue, ...getChanges(currentValue)};
    transaction.write(this.key, value);
    transaction.onCommit(() => {
      this.value = value;
    });
  }

  /** `update` in a transaction of its own. */
  save(getChanges) {
    return this.database.transact(transaction =>
      this.update(transaction, getChanges),
    );
  }
}
