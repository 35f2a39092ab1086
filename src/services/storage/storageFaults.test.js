import {getItemId, getPriceTableId} from '../../../dev/api/loadCompany';
import {
  NEW_CUSTOMER_VALUES,
  setUpSellerPhones,
} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');

describe('with a full disk', () => {
  it('refuses a submission and keeps the draft', async () => {
    const phone = await startPhone();
    const editor = await phone.startDraft();
    phone.services.storage.setWriteFailing(true);

    await expect(editor.submit()).rejects.toMatchObject({
      code: 'storage_error',
    });

    expect(phone.stores.orders.getOrder(editor.orderId).status).toBe('draft');
  });

  it('refuses a new customer and does not list it', async () => {
    const {services, stores} = await startPhone();
    await stores.customers.load();
    services.storage.setWriteFailing(true);

    await expect(
      stores.customers.createCustomer(NEW_CUSTOMER_VALUES),
    ).rejects.toMatchObject({code: 'storage_error'});

    expect(stores.customers.customerCount).toBe(12);
    expect(stores.sync.pendingUploadCount).toBe(0);
  });

  it('reports the failed sync, and uploads once space is free', async () => {
    const phone = await startPhone();
    const orderId = await phone.submitOrder();
    phone.services.storage.setWriteFailing(true);
    await phone.sync();
    expect(phone.stores.sync.error.code).toBe('storage_error');

    phone.services.storage.setWriteFailing(false);
    await jest.advanceTimersByTimeAsync(30000);

    expect(phone.stores.orders.getOrder(orderId).status).toBe('received');
  });

  it('still starts and shows the catalog', async () => {
    const phone = await startPhone();
    phone.services.storage.setWriteFailing(true);

    await phone.restart();
    await phone.stores.catalog.load();

    expect(phone.stores.catalog.itemCount).toBe(50);
  });
});

describe('with a corrupt value', () => {
  async function restartWithCorruptValue(key) {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await startPhone();
    phone.setOnline(false);
    const orderIds = [await phone.submitOrder(), await phone.submitOrder()];
    await phone.stop();
    expect(phone.getStoredValues().has(key)).toBe(true);
    phone.getStoredValues().set(key, '[{"id":"trunc');
    await phone.start();
    return {phone, orderIds};
  }

  it('downloads an item chunk again and leaves the outbox untouched', async () => {
    const {phone, orderIds} = await restartWithCorruptValue('itemSummary#0');
    const {catalog, sync} = phone.stores;
    await catalog.load();
    expect(sync.pendingUploads.map(upload => upload.recordId)).toEqual(
      orderIds,
    );

    phone.setOnline(true);
    await phone.sync();

    expect(catalog.itemCount).toBe(50);
  });

  it('downloads an item detail again without a manual sync', async () => {
    const {phone} = await restartWithCorruptValue(`item/${SUGAR_ID}`);
    phone.setOnline(true);
    await phone.sync();

    await phone.stores.catalog.loadItemDetail(SUGAR_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.stores.catalog.getItemDetail(SUGAR_ID).erpCode).toBe('PA-101');
  });

  it('rebuilds the outbox index from the entries', async () => {
    const {phone, orderIds} = await restartWithCorruptValue('outbox');

    expect(
      phone.stores.sync.pendingUploads.map(upload => upload.recordId),
    ).toEqual(orderIds);
  });

  it('keeps the other outbox entries', async () => {
    const {phone, orderIds} = await restartWithCorruptValue('outbox/1');

    expect(
      phone.stores.sync.pendingUploads.map(upload => upload.recordId),
    ).toEqual([orderIds[1]]);
  });

  it('still opens offline when the cursors are lost', async () => {
    const {phone} = await restartWithCorruptValue('syncState');

    expect(phone.stores.session.status).toBe('signedIn');
    expect(phone.stores.sync.pendingUploadCount).toBe(2);
  });
});

it('leaves a database of a later format unchanged', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await startPhone();
  await phone.stop();
  phone.getStoredValues().set('formatVersion', '2');
  const storedValues = new Map(phone.getStoredValues());

  await phone.start();

  await expect(phone.signIn()).rejects.toMatchObject({code: 'storage_error'});
  expect(phone.getStoredValues()).toEqual(storedValues);
});

it('loads 5,000 items, 15,000 prices and a pending order after an offline restart', async () => {
  const phone = await startPhone({loginKey: null});
  const {api} = phone;
  api.pageSize = 500;
  const tableIds = ['WHOLESALE', 'RETAIL', 'KEY'].map(getPriceTableId);
  const sugar = api.database.get('item', SUGAR_ID);
  for (let index = 0; index < 4950; index++) {
    const id = `item-${index}`;
    api.database.save('item', {...sugar, id, erpCode: `X-${index}`});
    tableIds.forEach(tableId =>
      api.setPrice(tableId, id, {unitPrice: index, minUnitPrice: 0}),
    );
  }
  await phone.signIn('bruno');
  phone.setOnline(false);
  const orderId = await phone.submitOrder();

  await phone.restart();
  const {catalog, orders} = phone.stores;
  await Promise.all([
    catalog.load(),
    ...tableIds.map(id => catalog.loadPrices(id)),
  ]);

  expect(catalog.itemCount).toBe(5000);
  expect(
    tableIds.map(id => catalog.getPrice(id, 'item-4949').unitPrice),
  ).toEqual([4949, 4949, 4949]);
  expect(orders.getOrder(orderId)).toMatchObject({
    status: 'submitted',
    total: 60000,
  });
  const byteCounts = [...phone.getStoredValues('bruno').values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(500000);
});

it('reads neither the catalog, the customers nor the order history at start', async () => {
  const phone = await startPhone();
  phone.setOnline(false);
  const getValue = jest.spyOn(phone.getStoredValues(), 'get');

  await phone.restart();

  const tableNames = getValue.mock.calls.map(([key]) => key.split(/[#/]/)[0]);
  expect([...new Set(tableNames)].sort()).toEqual([
    'currentOrder',
    'formatVersion',
    'outbox',
    'paymentTerm',
    'policy',
    'priceTable',
    'refusedRecord',
    'rejectedCustomer',
    'syncState',
    'viewState',
  ]);
});
