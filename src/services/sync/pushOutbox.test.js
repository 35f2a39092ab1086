import {getCustomerId} from '../../../dev/api/loadCompany';
import {
  NEW_CUSTOMER_VALUES,
  setUpSellerPhones,
} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const CUSTOMER_IDS = ['C-001', 'C-002', 'C-004'].map(getCustomerId);

async function submitThreeOrders(phone) {
  const orderIds = [];
  for (const customerId of CUSTOMER_IDS) {
    orderIds.push(await phone.submitOrder(customerId));
  }
  return orderIds;
}

function getStatuses(phone, orderIds) {
  return orderIds.map(id => phone.stores.orders.getOrder(id).status);
}

function listPushedEntities(phone) {
  return phone
    .listRequests('/sync/push')
    .map(({body}) => body.entries.map(entry => entry.entity));
}

it('uploads an order that was submitted offline before a restart', async () => {
  const phone = await startPhone();
  phone.setOnline(false);
  const orderId = await phone.submitOrder();
  await phone.restart();

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.stores.orders.getOrder(orderId)).toMatchObject({
    status: 'received',
    erpNumber: '10520',
  });
  expect(phone.stores.sync.pendingUploadCount).toBe(0);
});

it('creates one order when the response is lost and two syncs start together', async () => {
  const phone = await startPhone();
  const initialOrderCount = phone.api.database.list('order').length;
  const orderId = await phone.submitOrder();
  phone.failRequests('/sync/push', 'lostResponse');
  await phone.sync();
  phone.setOnline(false);
  phone.clearFaults();

  phone.setOnline(true);
  await phone.sync();

  const [firstPush, ...laterPushes] = phone.listRequests('/sync/push');
  expect(laterPushes.map(push => push.body)).toEqual([firstPush.body]);
  expect(phone.api.database.list('order')).toHaveLength(initialOrderCount + 1);
  expect(phone.stores.orders.getOrder(orderId).erpNumber).toBe('10520');
  expect(phone.stores.sync.pendingUploadCount).toBe(0);
});

it('uploads the other orders when the first is rejected', async () => {
  const phone = await startPhone();
  phone.setOnline(false);
  const orderIds = await submitThreeOrders(phone);
  phone.api.erp.changeCustomer(CUSTOMER_IDS[0], {status: 'blocked'});

  phone.setOnline(true);
  await phone.sync();

  expect(getStatuses(phone, orderIds)).toEqual([
    'rejected',
    'received',
    'received',
  ]);
  expect(phone.stores.orders.getOrder(orderIds[0])).toMatchObject({
    rejectCode: 'customer_blocked',
    lines: [{quantity: '60'}],
  });
});

it('uploads the other orders when the first keeps failing', async () => {
  const phone = await startPhone();
  const orderIds = await submitThreeOrders(phone);
  phone.api.failingRecordIds.add(orderIds[0]);

  await phone.sync();

  expect(getStatuses(phone, orderIds)).toEqual([
    'submitted',
    'received',
    'received',
  ]);
  expect(phone.stores.sync.pendingUploads).toMatchObject([
    {state: 'retrying', attempts: 1},
  ]);
});

it('uploads the other orders when the first fails every request that holds it', async () => {
  const phone = await startPhone();
  const orderIds = await submitThreeOrders(phone);
  phone.network.selectFault = ({body}) =>
    body?.entries.some(entry => entry.recordId === orderIds[0])
      ? 'serverError'
      : undefined;
  await phone.sync();

  await jest.advanceTimersByTimeAsync(30000);

  expect(getStatuses(phone, orderIds)).toEqual([
    'submitted',
    'received',
    'received',
  ]);
});

it.each([
  ['serverError', 'internal_error'],
  ['lostRequest', 'network_error'],
  ['captivePortal', 'unexpected_response'],
  ['proxyUnauthorized', 'unexpected_response'],
])('keeps the entry and the session after a %s', async (fault, code) => {
  const phone = await startPhone();
  await phone.submitOrder();
  phone.network.selectFault = () => fault;

  await phone.sync();

  expect(phone.stores.sync.pendingUploads).toMatchObject([
    {attempts: 1, lastError: {code}},
  ]);
  expect(phone.stores.session.status).toBe('signedIn');
});

it('keeps the entry when a JSON answer has no result for it', async () => {
  const phone = await startPhone();
  await phone.submitOrder();
  phone.api.setRoute('POST /sync/push', () => ({body: {results: []}}));

  await phone.sync();

  expect(phone.stores.sync.pendingUploads).toMatchObject([
    {lastError: {code: 'unexpected_response'}},
  ]);
});

it('sends an order after its new customer has a result', async () => {
  const phone = await startPhone();
  const customer =
    await phone.stores.customers.createCustomer(NEW_CUSTOMER_VALUES);
  await phone.submitOrder(customer.id);
  expect(phone.stores.sync.pendingUploads).toMatchObject([
    {label: 'Mercearia Nova Ltda', state: 'waiting'},
    {entity: 'order', state: 'waitingForDependency'},
  ]);

  await phone.sync();

  expect(listPushedEntities(phone)).toEqual([['customer'], ['order']]);
});

it('uploads an edit made during the upload of the same draft', async () => {
  const phone = await startPhone();
  const editor = await phone.startDraft();
  phone.network.selectFault = async () => {
    phone.clearFaults();
    await editor.setNotes('Deliver on Monday');
  };

  await phone.sync();

  expect(phone.api.database.get('order', editor.orderId).notes).toBe(
    'Deliver on Monday',
  );
  expect(phone.stores.orders.getOrder(editor.orderId).notes).toBe(
    'Deliver on Monday',
  );
});

it('splits an outbox of 101 entries into two requests', async () => {
  const phone = await startPhone();
  for (let index = 0; index < 101; index++) {
    await phone.submitOrder();
  }

  await phone.sync();

  expect(listPushedEntities(phone).map(entities => entities.length)).toEqual([
    100, 1,
  ]);
});
