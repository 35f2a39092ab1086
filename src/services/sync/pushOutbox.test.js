import {HttpError} from '../../../dev/api/HttpError';
import {getCustomerId, getItemId} from '../../../dev/api/loadCompany';
import {
  NEW_CUSTOMER_VALUES,
  setUpSellerPhones,
} from '../../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const CUSTOMER_IDS = ['C-001', 'C-002', 'C-004'].map(getCustomerId);
const SUGAR_ID = getItemId('PA-101');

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

describe('a draft submitted on two phones', () => {
  async function openDraftOnTwoPhones() {
    const firstPhone = await startPhone();
    const firstEditor = await firstPhone.startDraft();
    await firstPhone.sync();
    const phone = await startPhone({api: firstPhone.api});
    phone.setOnline(false);
    await firstEditor.submit();
    await firstPhone.sync();
    const editor = phone.stores.drafts.getEditor(firstEditor.orderId);
    await editor.load();
    await editor.setItemQuantity(phone.stores.catalog.getItem(SUGAR_ID), '70');
    return {phone, editor};
  }

  it('keeps the later submission as a rejected copy', async () => {
    const {phone, editor} = await openDraftOnTwoPhones();
    await editor.submit();

    phone.setOnline(true);
    await phone.sync();
    await phone.restart();

    const {orders} = phone.stores;
    const copy = orders.rejectedSummaries.find(
      ({rejectCode}) => rejectCode === 'order_already_submitted',
    );
    expect(await orders.loadOrder(copy.id)).toMatchObject({
      lines: [{quantity: '70'}],
    });
    expect(await orders.loadOrder(editor.orderId)).toMatchObject({
      status: 'received',
      lines: [{quantity: '60'}],
    });
  });

  it('replaces an edited draft with the submitted order', async () => {
    const {phone, editor} = await openDraftOnTwoPhones();

    phone.setOnline(true);
    await phone.sync();

    expect(phone.stores.orders.getOrder(editor.orderId)).toMatchObject({
      status: 'received',
      total: 60000,
    });
  });
});

it.each([
  ['submitted', {status: 'rejected', rejectCode: 'invalid_payload'}],
  ['draft', {status: 'draft'}],
])(
  'keeps a %s order that the server refuses without storing',
  async (status, expectedOrder) => {
    const phone = await startPhone();
    const {order} = await phone.startDraft();
    await phone.stores.orders.saveOrder({
      ...order,
      status,
      createdAt: 'not a timestamp',
    });

    await phone.sync();

    expect(phone.stores.orders.getOrder(order.id)).toMatchObject({
      ...expectedOrder,
      total: 60000,
    });
    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  },
);

describe('a mirror e-mail', () => {
  async function queueEmail() {
    const phone = await startPhone();
    const orderId = await phone.submitOrder();
    await phone.stores.mirrorEmails.load();
    await phone.stores.mirrorEmails.queueEmail(
      orderId,
      'compras@boavista.example',
    );
    return {phone, orderId};
  }

  it('waits for its order', async () => {
    const {phone, orderId} = await queueEmail();
    phone.api.failingRecordIds.add(orderId);

    await phone.sync();

    expect(phone.stores.sync.pendingUploads[1].state).toBe(
      'waitingForDependency',
    );
    expect(phone.api.database.list('mirrorEmail')).toEqual([]);
  });

  it('is sent once when the response is lost', async () => {
    const {phone, orderId} = await queueEmail();
    phone.failRequests(`/orders/${orderId}/mirror-email`, 'lostResponse');
    await phone.sync();

    phone.clearFaults();
    await phone.sync();

    expect(phone.api.database.list('mirrorEmail')).toHaveLength(1);
    expect(phone.stores.mirrorEmails.getOrderEmails(orderId)).toMatchObject([
      {status: 'sent'},
    ]);
  });

  it('shows a refusal on the e-mail and leaves the outbox', async () => {
    const {phone, orderId} = await queueEmail();
    phone.api.setRoute('POST /orders/:id/mirror-email', () => {
      throw new HttpError(422, 'mirror_email_limit_reached');
    });

    await phone.sync();

    expect(phone.stores.mirrorEmails.getOrderEmails(orderId)).toMatchObject([
      {status: 'failed', failureCode: 'mirror_email_limit_reached'},
    ]);
    expect(phone.stores.sync.pendingUploadCount).toBe(0);
  });
});
