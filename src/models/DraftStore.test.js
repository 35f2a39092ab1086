import {
  getCustomerId,
  getItemId,
  getPaymentTermId,
  getPriceTableId,
} from '../../dev/api/loadCompany';
import {
  createTestPhone,
  startSignedInStore,
} from '../../dev/testing/createTestPhone';
import {setLineUnitPrice} from '../domain/orderLine';

const SUGAR_ID = getItemId('PA-101');
const WHOLESALE_ID = getPriceTableId('WHOLESALE');

let phone;
let stores;

async function startOrder(customerCode = 'C-001') {
  const {customers, drafts} = stores;
  await customers.load();
  const draft = await drafts.startOrder(
    customers.getCustomer(getCustomerId(customerCode)),
  );
  await drafts.openDraft(draft.id);
  return drafts.getEditor(draft.id);
}

function getItem(code) {
  return stores.catalog.getItem(getItemId(code));
}

async function startSugarOrder(quantity) {
  const editor = await startOrder();
  await editor.setItemQuantity(getItem('PA-101'), quantity);
  return editor;
}

async function setSugarListPrice(unitPrice) {
  phone.api.setPrice(WHOLESALE_ID, SUGAR_ID, {unitPrice, minUnitPrice: 800});
  await stores.sync.syncNow();
}

async function loadLatestOrder(customerCode) {
  const [order] = await stores.orders.loadCustomerOrders(
    getCustomerId(customerCode),
  );
  return order;
}

beforeEach(async () => {
  phone = createTestPhone();
  stores = await startSignedInStore(phone.services, 'ana');
});

afterEach(() => stores.dispose());

describe('starting an order', () => {
  it("uses the customer's price table", async () => {
    const editor = await startOrder('C-009');

    expect(editor.order.priceTableName).toBe('Retail');
  });

  it("uses an allowed table when the customer's is not", async () => {
    const editor = await startOrder('C-010');

    expect(['Wholesale', 'Retail']).toContain(editor.order.priceTableName);
  });

  it("uses the payment term of the customer's last order", async () => {
    const editor = await startOrder('C-001');

    expect(editor.order.paymentTermLabel).toBe('30/60 days');
  });

  it('refuses a blocked customer', async () => {
    await expect(startOrder('C-003')).rejects.toMatchObject({
      code: 'customer_blocked',
    });
  });

  it("reuses the customer's empty draft", async () => {
    const firstEditor = await startOrder();

    const secondEditor = await startOrder();

    expect(secondEditor.orderId).toBe(firstEditor.orderId);
  });
});

describe('editing', () => {
  it('keeps an edited price through a payment term, quantity, list price change and restart', async () => {
    const editor = await startSugarOrder('2');
    await editor.saveLine(setLineUnitPrice(editor.getLine(SUGAR_ID), 900));

    await editor.setPaymentTerm({id: getPaymentTermId('30'), label: '30 days'});
    await editor.setItemQuantity(getItem('PA-101'), '5');
    await setSugarListPrice(1100);
    await stores.dispose();
    stores = await startSignedInStore(phone.services, 'ana');
    await stores.drafts.activeEditor.load();

    expect(stores.drafts.activeEditor.getLine(SUGAR_ID)).toMatchObject({
      listUnitPrice: 1100,
      unitPrice: 900,
      lineTotal: 4500,
    });
  });

  it('keeps an edited price when the price table changes', async () => {
    const editor = await startSugarOrder('2');
    await editor.saveLine(setLineUnitPrice(editor.getLine(SUGAR_ID), 900));

    await editor.setPriceTable({id: getPriceTableId('RETAIL'), name: 'Retail'});

    expect(editor.getLine(SUGAR_ID)).toMatchObject({
      listUnitPrice: 1100,
      unitPrice: 900,
    });
  });

  it('moves an unedited line to a synced list price', async () => {
    const editor = await startSugarOrder('2');

    await setSugarListPrice(1100);

    expect(editor.getLine(SUGAR_ID)).toMatchObject({
      unitPrice: 1100,
      previousUnitPrice: 1000,
    });
  });

  it('keeps every edit made before the previous one was stored', async () => {
    const editor = await startOrder();

    await Promise.all([
      editor.setItemQuantity(getItem('PA-101'), '1'),
      editor.setItemQuantity(getItem('PA-220'), '2'),
    ]);

    expect(stores.orders.getOrder(editor.orderId).lines).toMatchObject([
      {itemCode: 'PA-101'},
      {itemCode: 'PA-220'},
    ]);
  });

  it("adds to an item's existing line", async () => {
    const editor = await startSugarOrder('2');

    await editor.addItems([{item: getItem('PA-101'), quantity: '0.5'}]);

    expect(editor.order.lines).toMatchObject([{quantity: '2.5'}]);
  });

  it('refuses an item that the price table lacks', async () => {
    const editor = await startOrder();

    await expect(
      editor.setItemQuantity(getItem('PA-305'), '1'),
    ).rejects.toMatchObject({code: 'item_not_priced'});
  });

  it('shows the stored quantity again after a failed write', async () => {
    const editor = await startSugarOrder('2');
    phone.services.storage.setWriteFailing(true);

    const error = await editor
      .setItemQuantity(getItem('PA-101'), '5')
      .catch(writeError => writeError);

    expect([error.code, editor.getLine(SUGAR_ID).quantity]).toEqual([
      'storage_error',
      '2',
    ]);
  });
});

describe('submitting', () => {
  it('refuses an order below the minimum', async () => {
    const editor = await startSugarOrder('42');

    await expect(editor.submit()).rejects.toMatchObject({
      code: 'below_minimum_order',
      params: {minOrderTotal: 50000},
    });
  });

  it('includes an edit whose write is still in progress', async () => {
    const editor = await startSugarOrder('50');

    await Promise.all([
      editor.setItemQuantity(getItem('PA-101'), '60'),
      editor.submit(),
    ]);

    expect(stores.orders.getOrder(editor.orderId)).toMatchObject({
      status: 'submitted',
      total: 60000,
    });
  });

  it('makes one upload of a double tap', async () => {
    phone.services.connectivity.setOnline(false);
    const editor = await startSugarOrder('50');

    await Promise.all([editor.submit(), editor.submit()]);

    expect(stores.sync.pendingUploadCount).toBe(1);
  });

  it('refuses an edit afterwards', async () => {
    const editor = await startSugarOrder('50');
    await editor.submit();

    await expect(editor.setNotes('Too late')).rejects.toMatchObject({
      code: 'order_not_editable',
    });
  });
});

describe('copying an order', () => {
  it("repeats a negotiated line at today's price", async () => {
    const draft = await stores.drafts.repeatOrder(
      await loadLatestOrder('C-001'),
    );

    expect(draft.lines.find(line => line.itemCode === 'PA-220')).toMatchObject({
      unitPrice: 2450,
      previousUnitPrice: 2350,
    });
  });

  it("repeats an order on the customer's current price table", async () => {
    const order = await loadLatestOrder('C-001');
    phone.api.erp.changeCustomer(order.customerId, {
      priceTableId: getPriceTableId('RETAIL'),
    });
    await stores.sync.syncNow();

    const draft = await stores.drafts.repeatOrder(order);

    expect(draft.priceTableName).toBe('Retail');
  });

  it('links the copy of a rejected order to the original', async () => {
    const rejectedOrder = await loadLatestOrder('C-005');

    const draft = await stores.drafts.copyRejectedOrder(rejectedOrder);

    expect(draft).toMatchObject({
      status: 'draft',
      replacesOrderId: rejectedOrder.id,
      total: rejectedOrder.total,
    });
  });
});
