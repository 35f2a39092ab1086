import fc from 'fast-check';
import {setLineUnitPrice} from '../../src/domain/orderLine';
import {NEW_CUSTOMER_VALUES} from '../testing/SellerPhone';
import {ITEM_IDS} from './company';
import {pickSellerValues} from './History';

// Few enough for the two phones to register the same one.
const TAX_IDS = ['48291736000192', '71305942000126', '52998224725'];

const index = fc.nat(20);
const quantity = fc.integer({min: 60, max: 300}).map(String);

function pickElement(elements, elementIndex) {
  return elements[elementIndex % elements.length];
}

async function openDraft({orders, drafts}, draftIndex) {
  const summary = pickElement(orders.draftSummaries, draftIndex);
  const editor = summary && drafts.getEditor(summary.id);
  await editor?.load();
  return editor?.order ? editor : null;
}

async function startDraft(stores, action) {
  const customer = pickElement(
    stores.customers.searchCustomers(),
    action.index,
  );
  if (!customer) {
    return null;
  }
  const {id} = await stores.drafts.startOrder(customer);
  return stores.drafts.getEditor(id);
}

/** Returns false when there is no draft or, after a cleared cache, no item. */
async function editDraft({phone, history}, editor, action) {
  const itemId = pickElement(ITEM_IDS, action.index);
  const item = phone.stores.catalog.getItem(itemId);
  if (!editor || !item) {
    return false;
  }
  const notes = history.createMarker();
  await history.recordWrite(
    phone,
    {kind: 'edit', orderId: editor.orderId, notes},
    () => editor.setNotes(notes),
  );
  await editor.setItemQuantity(item, action.quantity);
  const line = editor.getLine(itemId);
  if (line && action.isPriceEdited) {
    await editor.saveLine(setLineUnitPrice(line, line.listUnitPrice - 10));
  }
  return true;
}

async function submitDraft(context, editor, action) {
  const isEdited = await editDraft(context, editor, action);
  if (isEdited && editor.order) {
    const values = pickSellerValues(editor.order);
    const description = {kind: 'submission', orderId: editor.orderId, values};
    await context.history.recordWrite(context.phone, description, () =>
      editor.submit(),
    );
  }
}

const DRAFT_FIELDS = {index, quantity, isPriceEdited: fc.boolean()};

/** By name: `{weight, fields, run({phone, history}, action)}`. */
export const SELLER_ACTIONS = {
  startDraft: {
    weight: 2,
    fields: DRAFT_FIELDS,
    run: async (context, action) =>
      editDraft(
        context,
        await startDraft(context.phone.stores, action),
        action,
      ),
  },
  editDraft: {
    weight: 3,
    fields: DRAFT_FIELDS,
    run: async (context, action) =>
      editDraft(
        context,
        await openDraft(context.phone.stores, action.index),
        action,
      ),
  },
  submitNewOrder: {
    weight: 4,
    fields: DRAFT_FIELDS,
    run: async (context, action) =>
      submitDraft(
        context,
        await startDraft(context.phone.stores, action),
        action,
      ),
  },
  submitDraft: {
    weight: 3,
    fields: DRAFT_FIELDS,
    run: async (context, action) =>
      submitDraft(
        context,
        await openDraft(context.phone.stores, action.index),
        action,
      ),
  },
  deleteDraft: {
    weight: 1,
    fields: {index},
    async run({phone, history}, action) {
      const {orders} = phone.stores;
      const draft = pickElement(orders.draftSummaries, action.index);
      if (draft) {
        await history.recordWrite(
          phone,
          {kind: 'deletion', orderId: draft.id},
          () => orders.deleteDraft(draft.id),
        );
      }
    },
  },
  createCustomer: {
    weight: 2,
    fields: {taxId: fc.constantFrom(...TAX_IDS)},
    run({phone, history}, {taxId}) {
      const legalName = history.createMarker();
      return history.recordWrite(phone, {kind: 'customer', legalName}, () =>
        phone.stores.customers.createCustomer({
          ...NEW_CUSTOMER_VALUES,
          legalName,
          taxId,
        }),
      );
    },
  },
  editCustomer: {
    weight: 1,
    fields: {index},
    async run({phone, history}, action) {
      const customer = pickElement(
        phone.stores.customers.searchCustomers(),
        action.index,
      );
      if (customer) {
        await phone.stores.customers.updateCustomer(customer.id, {
          city: history.createMarker(),
        });
      }
    },
  },
  queueEmail: {
    weight: 1,
    fields: {index},
    async run({phone, history}, action) {
      const {orders, mirrorEmails} = phone.stores;
      const submittedOrders = orders.recentSummaries.filter(
        ({status}) => status !== 'draft',
      );
      const order = pickElement(submittedOrders, action.index);
      if (order) {
        const to = `${history.createMarker()}@customer.example`;
        await history.recordWrite(
          phone,
          {kind: 'email', orderId: order.id, to},
          () => mirrorEmails.queueEmail(order.id, to),
        );
      }
    },
  },
};
