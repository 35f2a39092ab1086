import {computed, makeObservable, observable, runInAction} from 'mobx';
import {findCustomerViolation} from '../domain/orderRules';
import {findDueCustomers, rankPurchases} from '../domain/purchaseHistory';

const NO_PURCHASES = [];

/** What customers usually buy, and who is due to reorder. */
export class PurchaseHistoryStore {
  purchasesByCustomerId = observable.map({}, {deep: false});

  constructor(stores) {
    this.stores = stores;
    makeObservable(this, {dueCustomers: computed});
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

  get dueCustomers() {
    const {orders, customers} = this.stores;
    if (!orders.hasLoadedSummaries || !customers.isLoaded) {
      return [];
    }
    return findDueCustomers(orders.summaries, new Date()).filter(
      ({customerId}) =>
        !findCustomerViolation(customers.getCustomer(customerId)),
    );
  }

  async loadDueCustomers() {
    const {orders, customers} = this.stores;
    await Promise.all([orders.loadSummaries(), customers.load()]);
  }
}
