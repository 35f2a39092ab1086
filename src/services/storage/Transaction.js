import {runInAction} from 'mobx';
import {CorruptValueError, StorageError} from './StorageError';

// SQLite binds at most 999 parameters in a statement.
const MAX_BATCH_KEY_COUNT = 900;

function splitIntoBatches(keys) {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(start, start + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

function parseValue(key, json) {
  try {
    return JSON.parse(json ?? 'null');
  } catch (error) {
    throw new CorruptValueError(key, error);
  }
}

/**
 * Collects writes for one `setMany`, the only atomic operation AsyncStorage
 * has. Memory changes through `onCommit`, so it never shows a refused write.
 */
export class Transaction {
  writes = new Map();
  discardedKeys = new Set();
  commitListeners = [];

  constructor(storage) {
    this.storage = storage;
  }

  async callStorage(methodName, argument) {
    try {
      return await this.storage[methodName](argument);
    } catch (cause) {
      throw new StorageError(`${methodName} failed: ${cause.message}`, {cause});
    }
  }

  /** Returns the parsed values in the order of `keys`; null for a missing one. */
  async readMany(keys) {
    const values = [];
    for (const batch of splitIntoBatches(keys)) {
      const jsonByKey = await this.callStorage('getMany', batch);
      for (const key of batch) {
        values.push(parseValue(key, this.writes.get(key) ?? jsonByKey[key]));
      }
    }
    return values;
  }

  async read(key) {
    const [value] = await this.readMany([key]);
    return value;
  }

  /** The value that this transaction has written to `key`, or null. */
  readUncommitted(key) {
    return parseValue(key, this.writes.get(key));
  }

  async findKeys(prefix) {
    const keys = await this.callStorage('getAllKeys');
    return keys.filter(key => key.startsWith(prefix));
  }

  write(key, value) {
    this.writeJson(key, JSON.stringify(value));
  }

  writeJson(key, json) {
    this.writes.set(key, json);
    this.discardedKeys.delete(key);
  }

  /** Frees `keys` after the commit. Not atomic: they may survive a crash. */
  discard(keys) {
    keys.forEach(key => this.discardedKeys.add(key));
  }

  onCommit(listener) {
    this.commitListeners.push(listener);
  }

  async commit() {
    if (this.writes.size > 0) {
      await this.callStorage('setMany', Object.fromEntries(this.writes));
    }
    runInAction(() => this.commitListeners.forEach(listener => listener()));
    for (const batch of splitIntoBatches([...this.discardedKeys])) {
      // The commit has succeeded; a failure here only leaves unused keys.
      await this.callStorage('removeMany', batch).catch(console.warn);
    }
  }
}
