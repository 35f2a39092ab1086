import {Collection} from './Collection';
import {Database} from './Database';
import {Outbox} from './Outbox';
import {Replica} from './Replica';
import {StoredValue} from './StoredValue';

/** Everything that the phone stores for one user. */
export class UserDatabase extends Database {
  constructor(storage, userId) {
    super(storage.openDatabase(`user-${userId}`));
    this.replica = new Replica(this);
    this.outbox = new Outbox(this);
    // `{id, entity, record}` for uploads that the server refused without storing.
    this.refusedRecords = new Collection(this, 'refusedRecord');
    this.viewState = new StoredValue(this, 'viewState', {
      activeOrderId: null,
      dismissedRejections: [],
    });
  }

  async open() {
    await super.open();
    await Promise.all([
      this.replica.open(),
      this.outbox.load(),
      this.refusedRecords.load(),
      this.viewState.load(),
    ]);
  }

  /** Queues `change` (`{entity, op, record}`) for upload. */
  async enqueueChange(transaction, change) {
    this.outbox.enqueue(transaction, change);
    await this.removeRefusedRecords(transaction, [change.record.id]);
  }

  removeRefusedRecords(transaction, ids) {
    const storedIds = ids.filter(id => this.refusedRecords.get(id));
    return this.refusedRecords.write(transaction, [], storedIds);
  }

  dismissRejection(rejectionKey) {
    return this.viewState.save(({dismissedRejections}) => ({
      dismissedRejections: [...dismissedRejections, rejectionKey],
    }));
  }

  /** Stores a page and its cursor together, if `since` is still the feed's cursor. */
  applyPullPage({feed, since, page, version}) {
    return this.transact(async transaction => {
      if (this.replica.getPosition(feed).cursor !== since) {
        return;
      }
      // Set first: if a write below meets corruption, its rewind must prevail.
      this.replica.setPosition(transaction, feed, {
        cursor: page.cursor,
        version: page.hasMore ? null : version,
      });
      await this.replica.writeRecords(
        transaction,
        feed,
        page.records,
        page.deletedIds,
      );
      await this.removeRefusedRecords(
        transaction,
        this.findSupersededIds(feed, page.records),
      );
    });
  }

  /** A newer server record replaces a refused edit, but never a refused order. */
  findSupersededIds(entity, records) {
    return this.refusedRecords.values
      .filter(
        refused =>
          refused.entity === entity && refused.record.status !== 'rejected',
      )
      .map(({id}) => id)
      .filter(id => records.some(record => record.id === id));
  }
}
