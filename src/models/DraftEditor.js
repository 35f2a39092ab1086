import Big from 'big.js';
import {
  compareStructural,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import {calculateAvailableCredit, findCustomerPolicy} from '../domain/customer';
import {formatLocalDate} from '../domain/dates';
import * as orderDraft from '../domain/orderDraft';
import {createOrderLine, setLineQuantity} from '../domain/orderLine';
import {
  findLineCountViolation,
  findOrderViolation,
  RuleError,
} from '../domain/orderRules';

/**
 * Edits one draft. Every edit is saved at once and returns the write's promise;
 * after a failed write the editor shows the stored draft again.
 */
export class DraftEditor {
  /** The latest edit while its write is in progress; the next edit builds on it. */
  unsavedDraft = null;
  isSubmitting = false;

  constructor(orderId, stores) {
    this.orderId = orderId;
    this.stores = stores;
    makeObservable(this, {
      unsavedDraft: observableRef,
      isSubmitting: observable,
      draft: computed,
      isReady: computed,
      customerId: computed,
      priceTableId: computed,
      paymentTermId: computed,
      notes: computed,
      isSubmitted: computed,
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

  get unavailableItemIds() {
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

  /** A `quantity` of "0" removes the item's line. */
  setItemQuantity(item, quantity) {
    if (Big(quantity).eq(0)) {
      return this.removeLines([item.id]);
    }
    return this.edit(draft => this.upsertItem(draft, item, quantity));
  }

  /** Quantities add to the line that an item already has. */
  addItems(entries) {
    return this.edit(initialDraft =>
      entries.reduce((draft, {item, quantity}) => {
        const line = draft.lines.find(({itemId}) => itemId === item.id);
        const totalQuantity = Big(quantity).plus(line?.quantity ?? 0);
        return this.upsertItem(draft, item, totalQuantity.toFixed());
      }, initialDraft),
    );
  }

  saveLine(line, index) {
    return this.edit(draft => orderDraft.upsertLine(draft, line, index));
  }

  removeLines(itemIds) {
    return this.edit(draft => orderDraft.removeLines(draft, itemIds));
  }

  async setPriceTable(priceTable) {
    await this.stores.catalog.loadPrices(priceTable.id);
    await this.edit(draft => orderDraft.setPriceTable(draft, priceTable));
  }

  setPaymentTerm(paymentTerm) {
    return this.edit(draft => orderDraft.setPaymentTerm(draft, paymentTerm));
  }

  setCustomer(customer) {
    return this.edit(draft => orderDraft.setCustomer(draft, customer));
  }

  setNotes(notes) {
    return this.edit(draft => ({...draft, notes}));
  }

  /** Calling it again, as a double tap does, submits nothing more. */
  async submit() {
    if (!this.isReady) {
      await this.load();
    }
    if (this.isSubmitting || !this.draft) {
      return;
    }
    const violation = findOrderViolation(this.order, this.ruleContext);
    if (violation) {
      throw new RuleError(violation);
    }
    const order = orderDraft.submitDraft(this.order, new Date());
    runInAction(() => (this.isSubmitting = true));
    try {
      await this.stores.orders.saveOrder(order);
    } finally {
      runInAction(() => (this.isSubmitting = false));
    }
  }

  priceDraft(draft) {
    return orderDraft.priceDraft(draft, {
      getPrice: itemId => this.getPrice(draft.priceTableId, itemId),
      policy: this.policy,
    });
  }

  upsertItem(draft, item, quantity) {
    const line = draft.lines.find(({itemId}) => itemId === item.id);
    if (line) {
      return orderDraft.upsertLine(draft, setLineQuantity(line, quantity));
    }
    const price = this.getPrice(draft.priceTableId, item.id);
    if (!price) {
      throw new RuleError({
        code: 'item_not_priced',
        params: {itemName: item.name},
      });
    }
    const newLine = createOrderLine({
      item,
      listUnitPrice: price.unitPrice,
      quantity,
    });
    return orderDraft.upsertLine(draft, newLine);
  }

  async edit(updateDraft) {
    if (!this.isReady) {
      await this.load();
    }
    if (this.isSubmitting || !this.draft) {
      throw new RuleError({code: 'order_not_editable'});
    }
    const draft = this.priceDraft(updateDraft(this.order));
    const violation = findLineCountViolation(draft.lines);
    if (violation) {
      throw new RuleError(violation);
    }
    runInAction(() => (this.unsavedDraft = draft));
    try {
      await this.stores.orders.saveOrder(draft);
    } finally {
      if (this.unsavedDraft === draft) {
        runInAction(() => (this.unsavedDraft = null));
      }
    }
  }
}
