import {computed, makeObservable} from 'mobx';
import {findCustomerPolicy} from '../domain/customer';
import {
  createDraft,
  filterAllowedPaymentTerms,
  priceDraft,
  selectOption,
} from '../domain/orderDraft';
import {copyLine, createRepeatedLine} from '../domain/orderLine';
import {findCustomerViolation, RuleError} from '../domain/orderRules';
import {isSale} from '../domain/orderStatus';
import {DraftEditor} from './DraftEditor';

/** Creates drafts and gives access to the active one. */
export class DraftStore {
  editorsByOrderId = new Map();

  constructor(stores) {
    this.stores = stores;
    makeObservable(this, {activeEditor: computed});
  }

  /**
   * The active draft's editor, or null. It needs `load()` before its `order`
   * and `priceTableId` are known.
   */
  get activeEditor() {
    const {activeOrderId, draftSummaries} = this.stores.orders;
    const isDraft = draftSummaries.some(({id}) => id === activeOrderId);
    return isDraft ? this.getEditor(activeOrderId) : null;
  }

  getEditor(orderId) {
    if (!this.editorsByOrderId.has(orderId)) {
      this.editorsByOrderId.set(orderId, new DraftEditor(orderId, this.stores));
    }
    return this.editorsByOrderId.get(orderId);
  }

  /** Loads the draft and makes it the active order. */
  async openDraft(orderId) {
    const editor = this.getEditor(orderId);
    await editor.load();
    if (editor.draft) {
      await this.stores.orders.setActiveOrderId(orderId);
    }
  }

  /** Stores the draft at current prices and leaves no order active. */
  async closeDraft(orderId) {
    await this.getEditor(orderId).edit(draft => draft);
    await this.stores.orders.setActiveOrderId(null);
  }

  /** Reuses the customer's draft that has no lines, so retries leave no clutter. */
  async startOrder(customer) {
    const {orders} = this.stores;
    assertCanOrder(customer);
    const emptyDraft = orders.draftSummaries.find(
      draft => draft.customerId === customer.id && draft.lineCount === 0,
    );
    if (emptyDraft) {
      await orders.setActiveOrderId(emptyDraft.id);
      return orders.loadOrder(emptyDraft.id);
    }
    await orders.loadSummaries();
    const lastSale = orders.summaries.find(
      order => order.customerId === customer.id && isSale(order),
    );
    return this.saveNewDraft(customer, {
      priceTableIds: [customer.priceTableId],
      paymentTermId: lastSale?.paymentTermId,
    });
  }

  /** A new draft with the items and quantities of `order`, at today's prices. */
  async repeatOrder(order) {
    const customer = await this.loadCustomer(order.customerId);
    assertCanOrder(customer);
    return this.saveNewDraft(customer, {
      priceTableIds: [customer.priceTableId, order.priceTableId],
      paymentTermId: order.paymentTermId,
      lines: order.lines.map(createRepeatedLine),
    });
  }

  /**
   * A new draft with everything the seller entered in `order`. The customer is
   * not checked here: the editor reports it and lets the seller pick another.
   */
  async copyRejectedOrder(order) {
    const customer = await this.loadCustomer(order.customerId);
    return this.saveNewDraft(
      customer ?? {id: order.customerId, legalName: order.customerName},
      {
        priceTableIds: [order.priceTableId, customer?.priceTableId],
        paymentTermId: order.paymentTermId,
        lines: order.lines.map(copyLine),
        notes: order.notes,
        replacesOrderId: order.id,
      },
    );
  }

  async loadCustomer(customerId) {
    await this.stores.customers.load();
    return this.stores.customers.getCustomer(customerId);
  }

  /** `priceTableIds` is in order of preference; any usable table comes after them. */
  async saveNewDraft(customer, {priceTableIds, paymentTermId, ...fields}) {
    const {session, catalog, orders} = this.stores;
    const policy = findCustomerPolicy(customer, catalog.policies);
    const paymentTerms = filterAllowedPaymentTerms(
      catalog.paymentTerms,
      policy,
    );
    const priceTable = selectOption(
      catalog.usablePriceTables,
      ...priceTableIds,
    );
    if (!priceTable) {
      throw new RuleError({code: 'no_usable_price_table'});
    }
    await catalog.loadPrices(priceTable.id);

    const emptyDraft = createDraft({
      seller: session.user,
      customer,
      priceTable,
      paymentTerm: selectOption(paymentTerms, paymentTermId),
      now: new Date(),
    });
    const draft = priceDraft(
      {...emptyDraft, ...fields},
      {policy, getPrice: itemId => catalog.getPrice(priceTable.id, itemId)},
    );
    await orders.saveOrder(draft);
    await orders.setActiveOrderId(draft.id);
    return draft;
  }
}

function assertCanOrder(customer) {
  const violation = findCustomerViolation(customer);
  if (violation) {
    throw new RuleError(violation);
  }
}
