import {autorun} from 'mobx';
import {InMemoryApi} from '../../../dev/api/InMemoryApi';
import {
  getCustomerId,
  getItemId,
  getPaymentTermId,
  getPriceTableId,
  getUserId,
} from '../../../dev/api/loadCompany';
import {getLogin} from '../../../dev/testing/createTestPhone';
import {setUpSellerPhones} from '../../../dev/testing/SellerPhone';
import {setLineUnitPrice} from '../../domain/orderLine';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');
const CUSTOMER_ID = getCustomerId('C-001');
const [WHOLESALE_ID, RETAIL_ID, KEY_ID] = ['WHOLESALE', 'RETAIL', 'KEY'].map(
  getPriceTableId,
);

it('makes one request when nothing has changed', async () => {
  const phone = await startPhone();
  phone.network.requests.length = 0;

  await phone.sync();

  expect(phone.network.requests.map(({path}) => path)).toEqual([
    '/sync/status',
  ]);
});

it('reports first-sync progress that only rises and ends at 1', async () => {
  const phone = await startPhone({
    api: new InMemoryApi({pageSize: 10}),
    loginKey: null,
  });
  await phone.stores.session.signIn(getLogin('ana'));
  const {sync} = phone.stores;
  const fractions = [];
  const dispose = autorun(
    () => sync.progress && fractions.push(sync.progress.fraction),
  );

  await phone.sync();

  dispose();
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.pop()).toBe(1);
  expect(sync.hasCompletedFirstSync).toBe(true);
});

it('resumes an interrupted first sync after a restart', async () => {
  const phone = await startPhone({
    api: new InMemoryApi({pageSize: 10}),
    loginKey: null,
  });
  const listItemPulls = () =>
    phone
      .listRequests('/sync/pull')
      .filter(({query}) => query.entity === 'item');
  phone.network.selectFault = () =>
    listItemPulls().length >= 3 ? 'lostRequest' : undefined;
  await phone.signIn();
  expect(phone.stores.sync.hasCompletedFirstSync).toBe(false);
  phone.clearFaults();
  phone.network.requests.length = 0;

  await phone.restart();
  await phone.sync();

  await phone.stores.catalog.load();
  expect(phone.stores.catalog.itemCount).toBe(50);
  expect(listItemPulls()).toHaveLength(3);
});

it('pulls changes after the clock was set back', async () => {
  const phone = await startPhone();
  await phone.stores.catalog.load();
  jest.setSystemTime(Date.now() - 60 * 60 * 1000);

  phone.api.database.save('stock', {id: SUGAR_ID, stockQty: '7'});
  await phone.sync();

  expect(phone.stores.catalog.getStock(SUGAR_ID).stockQty).toBe('7');
});

it('removes a paid open account', async () => {
  const phone = await startPhone();
  const {customers} = phone.stores;
  await customers.load();

  phone.api.database.remove(
    'openAccount',
    customers.getOpenAccounts(CUSTOMER_ID)[0].id,
  );
  await phone.sync();

  expect(customers.getOpenAccounts(CUSTOMER_ID)).toMatchObject([
    {amount: 124000},
  ]);
});

it('downloads a newly allowed price table and drops a revoked one', async () => {
  const phone = await startPhone();
  const {catalog} = phone.stores;
  await Promise.all([
    catalog.loadPrices(RETAIL_ID),
    catalog.loadPrices(KEY_ID),
  ]);

  phone.api.database.save('user', {
    id: getUserId('ana'),
    allowedPriceTableIds: [WHOLESALE_ID, KEY_ID],
  });
  await phone.sync();

  expect(catalog.getPrice(KEY_ID, SUGAR_ID).unitPrice).toBe(950);
  expect(catalog.getPrice(RETAIL_ID, SUGAR_ID)).toBeUndefined();
  expect(catalog.usablePriceTables.map(({name}) => name)).toEqual([
    'Key accounts',
    'Wholesale',
  ]);
});

it('does not overwrite a customer that has an unsent edit', async () => {
  const phone = await startPhone();
  const {customers} = phone.stores;
  phone.api.failingRecordIds.add(CUSTOMER_ID);
  await customers.updateCustomer(CUSTOMER_ID, {city: 'Santos'});

  phone.api.erp.changeCustomer(CUSTOMER_ID, {city: 'Recife'});
  await phone.sync();

  expect(customers.getCustomer(CUSTOMER_ID)).toMatchObject({
    city: 'Santos',
    syncState: 'local',
  });
});

it('keeps an edited price through a term change, a new list price and a restart', async () => {
  const phone = await startPhone();
  const {catalog} = phone.stores;
  const editor = await phone.startDraft();
  await editor.saveLine(setLineUnitPrice(editor.getLine(SUGAR_ID), 900));

  await editor.setPaymentTerm(
    catalog.paymentTerms.find(({id}) => id === getPaymentTermId('30')),
  );
  await editor.setItemQuantity(catalog.getItem(SUGAR_ID), '5');
  phone.api.setPrice(WHOLESALE_ID, SUGAR_ID, {unitPrice: 1100});
  await phone.sync();
  await phone.restart();

  const {activeEditor} = phone.stores.drafts;
  await activeEditor.load();
  expect(activeEditor.getLine(SUGAR_ID)).toMatchObject({
    listUnitPrice: 1100,
    unitPrice: 900,
    lineTotal: 4500,
  });
});

describe('clearing the cache', () => {
  it('downloads master data again and keeps unsent work', async () => {
    const phone = await startPhone();
    const orderId = await phone.submitOrder();
    phone.api.failingRecordIds.add(orderId);
    phone.network.requests.length = 0;

    await phone.stores.sync.clearCache();

    expect(
      phone.listRequests('/sync/pull').map(({query}) => query),
    ).toContainEqual({entity: 'item'});
    expect(phone.stores.catalog.itemCount).toBe(50);
    expect(phone.stores.sync.pendingUploads).toMatchObject([
      {recordId: orderId},
    ]);
    expect(phone.stores.orders.draftSummaries).toHaveLength(1);
  });

  it('removes nothing without a connection', async () => {
    const phone = await startPhone();
    phone.setOnline(false);

    await expect(phone.stores.sync.clearCache()).rejects.toMatchObject({
      code: 'network_error',
    });

    await phone.stores.catalog.load();
    expect(phone.stores.catalog.itemCount).toBe(50);
  });

  it('leaves no gap when a page arrives after the data was removed', async () => {
    const phone = await startPhone();
    const {sync, catalog} = phone.stores;
    phone.network.selectFault = async ({query}) => {
      if (query.entity === 'item') {
        phone.clearFaults();
        await sync.database.replica.clearMasterData();
      }
    };

    phone.api.database.save('item', {id: SUGAR_ID, name: 'Açúcar 5 kg'});
    await phone.sync();

    await catalog.load();
    expect(catalog.itemCount).toBe(50);
  });
});
