import Big from 'big.js';
import {makeObservable, observable, runInAction} from 'mobx';
import * as orderDraft from '../domain/orderDraft';
import {createOrderLine, setLineQuantity} from '../domain/orderLine';
import {
  findLineCountViolation,
  findOrderViolation,
  RuleError,
} from '../domain/orderRules';
import {DraftView} from './DraftView';

/**
 * Edits one draft. Every edit is saved at once and returns the write's promise;
 * after a failed write the editor shows the stored draft again.
 */
export class DraftEditor extends DraftView {
  isSubmitting = false;

  constructor(orderId, stores) {
    super(orderId, stores);
    makeObservable(this, {isSubmitting: observable});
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

  saveLine(line) {
    return this.edit(draft => orderDraft.upsertLine(draft, line));
  }

  removeLines(itemIds) {
    return this.edit(draft => orderDraft.removeLines(draft, itemIds));
  }

  /** `removals` is `[{line, index}]`, in ascending order of the former `index`. */
  restoreLines(removals) {
    return this.edit(initialDraft =>
      removals.reduce(
        (draft, {line, index}) => orderDraft.upsertLine(draft, line, index),
        initialDraft,
      ),
    );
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
