import {computed, makeObservable, observable, runInAction} from 'mobx';
import {findCustomerViolation} from '../domain/orderRules';
import {findDueCustomers, rankPurchases} from '../domain/purchaseHistory';

const NO_PURCHASES = [];

/** The edits of a draft's lines, which come at every tap, count as no change. */
function isSameHistory(orders, otherOrders) {
  return (
    orders.length === otherOrders.length &&
    orders.every(({id, status, customerId}, index) => {
      const other = otherOrders[index];
      return (
        id === other.id &&
        status === other.status &&
        customerId === other.customerId
      );
    })
  );
}

/** What customers usually buy, and who is due to reorder. */
export class PurchaseHistoryStore {
  purchasesByCustomerId = observable.map({}, {deep: false});

  constructor(stores) {
    this.stores = stores;
    makeObservable(this, {history: computed({equals: isSameHistory})});
  }

  getPurchases(customerId) {
    return this.purchasesByCustomerId.get(customerId) ?? NO_PURCHASES;
  }

  async loadPurchases(customerId) {
    const customerOrders =
      await this.stores.orders.loadCustomerOrders(customerId);
    const purchases = rankPurchases(customerOrders, new Date());
    runInAction(() => this.purchasesByCustomerId.set(customerId, purchases));
  }

  get history() {
    return this.stores.orders.summaries;
  }

  getDueCustomers(now) {
    const {orders, customers} = this.stores;
    if (!orders.hasLoadedSummaries || !customers.isLoaded) {
      return [];
    }
    return findDueCustomers(this.history, now).filter(
      ({customerId}) =>
        !findCustomerViolation(customers.getCustomer(customerId)),
    );
  }

  async loadDueCustomers() {
    const {orders, customers} = this.stores;
    await Promise.all([orders.loadSummaries(), customers.load()]);
  }
}
