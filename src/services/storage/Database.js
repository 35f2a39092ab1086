import {StorageError} from './StorageError';
import {Transaction} from './Transaction';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** One AsyncStorage database, accessed by one transaction at a time. */
export class Database {
  queue = Promise.resolve();
  isClosed = false;

  constructor(storage) {
    this.storage = storage;
  }

  open() {
    return this.transact(async transaction => {
      const version = await transaction.read(FORMAT_VERSION_KEY);
      if (version === null) {
        transaction.write(FORMAT_VERSION_KEY, FORMAT_VERSION);
      } else if (version !== FORMAT_VERSION) {
        throw new StorageError(
          `Storage format must be ${FORMAT_VERSION}, got ${version}`,
        );
      }
    });
  }

  /**
   * Runs `operation(transaction)` after all earlier ones and commits it unless
   * it throws. `operation` must not await another `transact`.
   */
  transact(operation) {
    if (this.isClosed) {
      return Promise.reject(new StorageError('The database is closed'));
    }
    const result = this.queue.then(async () => {
      const transaction = new Transaction(this.storage);
      const value = await operation(transaction);
      await transaction.commit();
      return value;
    });
    this.queue = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  /** Refuses new transactions and waits for the queued ones. */
  async close() {
    this.isClosed = true;
    await this.queue;
  }

  async erase() {
    await this.close();
    await new Transaction(this.storage).callStorage('clear');
  }
}
