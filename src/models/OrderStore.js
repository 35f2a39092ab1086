import {computed, makeObservable} from 'mobx';
import {getOrderTimestamp} from '../domain/orderStatus';
import {
  RECENT_ORDER_AGE_MS,
  summarizeOrder,
} from '../services/storage/projections';
import {compareText, insertSorted, RecordView} from './RecordView';

function compareNewestFirst(a, b) {
  return compareText(getOrderTimestamp(b), getOrderTimestamp(a));
}

function assertDraft(order) {
  if (order && order.status !== 'draft') {
    const message = `Order ${order.id} must be a draft, got ${order.status}`;
    throw Object.assign(new Error(message), {code: 'order_already_submitted'});
  }
}

export class OrderStore {
  constructor({database}) {
    this.database = database;
    this.replica = database.replica;
    this.view = new RecordView(database, 'order');
    makeObservable(this, {
      activeOrderId: computed,
      currentSummaries: computed,
      recentSummaries: computed,
      draftSummaries: computed,
      rejectedSummaries: computed,
      serverSummaries: computed({keepAlive: true}),
      summaries: computed({keepAlive: true}),
    });
  }

  /** Loads the active and unsent orders, so `getOrder` has them before and after upload. */
  async open() {
    const ids = [this.activeOrderId, ...this.view.localRecordsById.keys()];
    await Promise.all(ids.filter(Boolean).map(id => this.loadOrder(id)));
  }

  get activeOrderId() {
    return this.database.viewState.value.activeOrderId;
  }

  async setActiveOrderId(activeOrderId) {
    await this.database.transact(async transaction => {
      if (activeOrderId) {
        await this.replica.orders.loadInTransaction(transaction, activeOrderId);
      }
      this.database.viewState.update(transaction, () => ({activeOrderId}));
    });
  }

  addLocalSummaries(sortedSummaries) {
    return insertSorted(
      this.view.removeOverridden(sortedSummaries),
      this.view.localRecords.map(summarizeOrder),
      compareNewestFirst,
    );
  }

  get currentSummaries() {
    return this.addLocalSummaries(
      [...this.replica.currentOrders.values].sort(compareNewestFirst),
    );
  }

  get recentSummaries() {
    const startTime = Date.now() - RECENT_ORDER_AGE_MS;
    return this.currentSummaries.filter(
      summary => Date.parse(getOrderTimestamp(summary)) >= startTime,
    );
  }

  get draftSummaries() {
    return this.currentSummaries.filter(summary => summary.status === 'draft');
  }

  /** Rejected orders that the seller has neither dismissed nor replaced. */
  get rejectedSummaries() {
    const resolvedIds = new Set([
      ...this.database.viewState.value.dismissedRejections,
      ...this.currentSummaries.map(summary => summary.replacesOrderId),
    ]);
    return this.currentSummaries.filter(
      summary => summary.status === 'rejected' && !resolvedIds.has(summary.id),
    );
  }

  dismissRejection(id) {
    return this.database.dismissRejection(id);
  }

  loadSummaries() {
    return this.replica.orderSummaries.load();
  }

  get hasLoadedSummaries() {
    return this.replica.orderSummaries.isLoaded;
  }

  get serverSummaries() {
    return [...this.replica.orderSummaries.values].sort(compareNewestFirst);
  }

  /** The whole history, newest first. */
  get summaries() {
    return this.addLocalSummaries(this.serverSummaries);
  }

  async loadOrder(id) {
    await this.replica.orders.load(id);
    return this.getOrder(id);
  }

  getOrder(id) {
    return this.view.getRecord(this.replica.orders, id);
  }

  /** The customer's full orders, newest first. */
  async loadCustomerOrders(customerId) {
    await this.loadSummaries();
    return this.database.transact(async transaction => {
      const isCustomerOrder = order => order.customerId === customerId;
      const ids = this.replica.orderSummaries.values
        .filter(isCustomerOrder)
        .map(({id}) => id);
      const serverOrders = await this.replica.orders.readMany(transaction, ids);
      return this.view
        .merge(serverOrders)
        .filter(isCustomerOrder)
        .sort(compareNewestFirst);
    });
  }

  /** Stores a draft or a submission. Rejects if the stored order is not a draft. */
  saveOrder(order) {
    return this.database.transact(async transaction => {
      const {currentOrder} = await this.readVersions(transaction, order.id);
      assertDraft(currentOrder);
      const record = {
        ...order,
        syncState: 'local',
        updatedAt: new Date().toISOString(),
      };
      await this.database.enqueueChange(transaction, {
        entity: 'order',
        op: 'upsert',
        record,
      });
    });
  }

  deleteDraft(id) {
    const {outbox, viewState} = this.database;
    return this.database.transact(async transaction => {
      const {currentOrder, serverOrder} = await this.readVersions(
        transaction,
        id,
      );
      assertDraft(currentOrder);
      const entries = outbox.getRecordEntries(id);
      const mayExistOnServer =
        serverOrder || entries.some(entry => entry.isSent);
      if (currentOrder && mayExistOnServer) {
        outbox.enqueue(transaction, {
          entity: 'order',
          op: 'delete',
          record: currentOrder,
        });
      } else if (currentOrder) {
        entries.forEach(entry => outbox.remove(transaction, entry));
      }
      await this.database.removeRefusedRecords(transaction, [id]);
      if (this.activeOrderId === id) {
        viewState.update(transaction, () => ({activeOrderId: null}));
      }
    });
  }

  async readVersions(transaction, id) {
    const serverOrder = await this.replica.orders.loadInTransaction(
      transaction,
      id,
    );
    const {localRecordsById} = this.view;
    const currentOrder = localRecordsById.has(id)
      ? localRecordsById.get(id)
      : serverOrder;
    return {currentOrder, serverOrder};
  }
}
