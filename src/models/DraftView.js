import {
  compareStructural,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
} from 'mobx';
import {calculateAvailableCredit, findCustomerPolicy} from '../domain/customer';
import {formatLocalDate} from '../domain/dates';
import * as orderDraft from '../domain/orderDraft';
import {findLineViolation, findOrderViolation} from '../domain/orderRules';

/** One draft at the current prices and rules. DraftEditor adds the edits. */
export class DraftView {
  /** The latest edit while its write is in progress; the next edit builds on it. */
  unsavedDraft = null;

  constructor(orderId, stores) {
    this.orderId = orderId;
    this.stores = stores;
    makeObservable(this, {
      unsavedDraft: observableRef,
      draft: computed,
      isReady: computed,
      customerId: computed,
      priceTableId: computed,
      paymentTermId: computed,
      notes: computed,
      isSubmitted: computed,
      isPriceTableAllowed: computed,
      changedPriceCount: computed,
      unavailableItemIds: computedStruct,
      amountOverCredit: computed,
      order: computed,
      itemIds: computedStruct,
      linesByItemId: computed,
      violation: computedStruct,
    });
  }

  /** Null once the order is submitted or deleted, here or on another phone. */
  get draft() {
    const storedOrder = this.stores.orders.getOrder(this.orderId);
    return storedOrder?.status === 'draft'
      ? (this.unsavedDraft ?? storedOrder)
      : null;
  }

  get customerId() {
    return this.draft?.customerId ?? null;
  }

  get priceTableId() {
    return this.draft?.priceTableId ?? null;
  }

  get paymentTermId() {
    return this.draft?.paymentTermId ?? null;
  }

  get notes() {
    return this.draft?.notes ?? '';
  }

  get isSubmitted() {
    const storedOrder = this.stores.orders.getOrder(this.orderId);
    return Boolean(storedOrder) && storedOrder.status !== 'draft';
  }

  get isReady() {
    const {catalog, customers} = this.stores;
    const hasPrices =
      !this.priceTableId || catalog.hasLoadedPrices(this.priceTableId);
    return (
      this.draft !== null && catalog.isLoaded && customers.isLoaded && hasPrices
    );
  }

  get customer() {
    return this.stores.customers.getCustomer(this.customerId);
  }

  get policy() {
    return findCustomerPolicy(this.customer, this.stores.catalog.policies);
  }

  get allowedPaymentTerms() {
    return orderDraft.filterAllowedPaymentTerms(
      this.stores.catalog.paymentTerms,
      this.policy,
    );
  }

  get availableCredit() {
    const openAccounts = this.stores.customers.getOpenAccounts(this.customerId);
    return this.customer
      ? calculateAvailableCredit(this.customer, openAccounts)
      : null;
  }

  /** The draft at current list prices and policy; null until `load` resolves. */
  get order() {
    return this.isReady ? this.priceDraft(this.draft) : null;
  }

  get itemIds() {
    return this.order?.lines.map(line => line.itemId) ?? [];
  }

  get linesByItemId() {
    return new Map(this.order?.lines.map(line => [line.itemId, line]));
  }

  get changedPriceCount() {
    const lines = this.order?.lines ?? [];
    return lines.filter(line => line.previousUnitPrice !== null).length;
  }

  /** A revoked table has no prices on the phone, which is no fault of the lines. */
  get isPriceTableAllowed() {
    return this.stores.session.user.allowedPriceTableIds.includes(
      this.priceTableId,
    );
  }

  get unavailableItemIds() {
    if (!this.isPriceTableAllowed) {
      return [];
    }
    return this.itemIds.filter(
      itemId => !this.getPrice(this.priceTableId, itemId),
    );
  }

  get amountOverCredit() {
    if (this.availableCredit === null || this.itemIds.length === 0) {
      return 0;
    }
    return Math.max(this.order.total - this.availableCredit, 0);
  }

  get ruleContext() {
    const {session, catalog} = this.stores;
    return {
      user: session.user,
      customer: this.customer,
      policy: this.policy,
      priceTable: catalog.priceTables.find(({id}) => id === this.priceTableId),
      paymentTerms: catalog.paymentTerms,
      getPrice: itemId => this.getPrice(this.priceTableId, itemId),
      today: formatLocalDate(new Date()),
    };
  }

  get violation() {
    return this.order && findOrderViolation(this.order, this.ruleContext);
  }

  /** The caller is notified only when this item's line changes. */
  getLine(itemId) {
    return computed(() => this.linesByItemId.get(itemId), {
      equals: compareStructural,
    }).get();
  }

  findLineViolation(line) {
    return this.isPriceTableAllowed
      ? findLineViolation(line, this.ruleContext)
      : null;
  }

  getPrice(priceTableId, itemId) {
    const {catalog} = this.stores;
    const isAvailable = priceTableId && catalog.getItem(itemId);
    return isAvailable ? catalog.getPrice(priceTableId, itemId) : undefined;
  }

  async load() {
    const {orders, catalog, customers} = this.stores;
    await Promise.all([
      orders.loadOrder(this.orderId),
      catalog.load(),
      customers.load(),
    ]);
    if (this.priceTableId) {
      await catalog.loadPrices(this.priceTableId);
    }
  }

  priceDraft(draft) {
    return orderDraft.priceDraft(draft, {
      getPrice: itemId => this.getPrice(draft.priceTableId, itemId),
      policy: this.policy,
    });
  }
}
