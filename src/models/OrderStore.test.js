import {getCustomerId} from '../../dev/api/loadCompany';
import {setUpSellerPhones} from '../../dev/testing/SellerPhone';
import {summarizeSales} from '../domain/salesSummary';

const startPhone = setUpSellerPhones();
const CUSTOMER_ID = getCustomerId('C-001');

it('counts a record once however often it is edited', async () => {
  const phone = await startPhone();
  const editor = await phone.startDraft();
  phone.failRequests('/sync/push', 'lostRequest');
  await phone.sync();

  await editor.setNotes('Deliver on Monday');
  await editor.submit();

  expect(phone.stores.sync.pendingUploadCount).toBe(1);
});

it('refuses to change or delete a submitted order', async () => {
  const phone = await startPhone();
  const {orders} = phone.stores;
  const order = orders.getOrder(await phone.submitOrder());

  await expect(
    orders.saveOrder({...order, status: 'draft'}),
  ).rejects.toMatchObject({code: 'order_already_submitted'});
  await expect(orders.deleteDraft(order.id)).rejects.toMatchObject({
    code: 'order_already_submitted',
  });
});

it('uploads nothing for a draft that was discarded before it was sent', async () => {
  const phone = await startPhone();
  const {orderId} = await phone.startDraft();

  await phone.stores.orders.deleteDraft(orderId);

  expect(phone.stores.sync.pendingUploadCount).toBe(0);
  expect(phone.stores.orders.activeOrderId).toBeNull();
});

it('deletes on the server a draft whose upload had no response', async () => {
  const phone = await startPhone();
  const {orderId} = await phone.startDraft();
  phone.failRequests('/sync/push', 'lostResponse');
  await phone.sync();

  await phone.stores.orders.deleteDraft(orderId);
  phone.clearFaults();
  await phone.sync();

  expect(phone.api.database.get('order', orderId)).toBeUndefined();
  expect(phone.stores.orders.getOrder(orderId)).toBeUndefined();
});

it("lists an unsent order first in the history and in its customer's orders", async () => {
  const phone = await startPhone();
  const {orders} = phone.stores;
  await jest.advanceTimersByTimeAsync(1000);
  const orderId = await phone.submitOrder();

  const customerOrders = await orders.loadCustomerOrders(CUSTOMER_ID);

  expect(orders.summaries[0]).toMatchObject({
    id: orderId,
    lineCount: 1,
    syncState: 'local',
  });
  expect(customerOrders.map(order => order.erpNumber)).toEqual([
    null,
    '10505',
    '10500',
  ]);
});

it('stops listing a rejected order once it is copied to a new draft', async () => {
  const {stores} = await startPhone();
  const rejectedOrder = await stores.orders.loadOrder(
    stores.orders.rejectedSummaries[0].id,
  );

  await stores.drafts.copyRejectedOrder(rejectedOrder);

  expect(stores.orders.rejectedSummaries).toEqual([]);
});

it('remembers a dismissed rejection after a restart', async () => {
  const phone = await startPhone();
  const {orders} = phone.stores;

  await orders.dismissRejection(orders.rejectedSummaries[0].id);
  await phone.restart();

  expect(phone.stores.orders.rejectedSummaries).toEqual([]);
});

it('counts an order on the local day of its submission, not of its upload', async () => {
  jest.setSystemTime(new Date('2026-03-10T22:30:00-03:00'));
  const phone = await startPhone();
  const orderId = await phone.submitOrder();

  jest.setSystemTime(new Date('2026-03-12T09:00:00-03:00'));
  await phone.sync();

  const summaries = phone.stores.orders.recentSummaries.filter(
    ({id}) => id === orderId,
  );
  const {days} = summarizeSales(summaries, new Date());
  expect(days.filter(day => day.orderCount > 0)).toEqual([
    {date: '2026-03-10', orderCount: 1, total: 60000},
  ]);
});
