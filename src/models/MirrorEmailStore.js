import {v4 as createUuid} from 'uuid';
import {compareText, RecordView} from './RecordView';

export class MirrorEmailStore {
  constructor({database}) {
    this.database = database;
    this.view = new RecordView(database, 'mirrorEmail');
  }

  load() {
    return this.database.replica.mirrorEmails.load();
  }

  /** Newest first. */
  getOrderEmails(orderId) {
    return this.view
      .merge(this.database.replica.mirrorEmails.values)
      .filter(email => email.orderId === orderId)
      .sort((a, b) => compareText(b.createdAt, a.createdAt));
  }

  queueEmail(orderId, to) {
    const record = {
      id: createUuid(),
      orderId,
      to,
      status: 'queued',
      failureCode: null,
      createdAt: new Date().toISOString(),
      sentAt: null,
      syncState: 'local',
    };
    // The entry id is the idempotency key, which the server takes as the record id.
    const change = {id: record.id, entity: 'mirrorEmail', op: 'upsert', record};
    return this.database.transact(transaction =>
      this.database.enqueueChange(transaction, change),
    );
  }
}
