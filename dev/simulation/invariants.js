import {getPriceTableName} from '../api/Database';
import {getPriceTableId, getUserId} from '../api/loadCompany';
import {serializeCustomer} from '../api/customers';
import {ITEM_IDS} from './company';
import {pickSellerValues} from './History';

const USER_ID = getUserId('ana');
const PRICE_TABLE_ID = getPriceTableId('WHOLESALE');
const ALLOWED_COUNTS = {saved: [1], refused: [0], unknown: [0, 1]};

const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

function listServerOrders(api) {
  return api.database.list('order').filter(order => order.sellerId === USER_ID);
}

/** The phone's full orders, split into the server's and those only it has. */
async function loadPhoneOrders({api, stores: {orders}}) {
  await orders.loadSummaries();
  const phoneOrders = await Promise.all(
    orders.summaries.map(({id}) => orders.loadOrder(id)),
  );
  const isOnServer = ({id}) => api.database.get('order', id);
  return {
    sharedOrders: phoneOrders.filter(isOnServer),
    localOrders: phoneOrders.filter(order => !isOnServer(order)),
  };
}

/** A saved submission exists once, on the server or as a visible rejection. */
export async function assertSubmissionsExistOnce({api, history}) {
  for (const {phone, values, outcome} of history.listWrites('submission')) {
    const {localOrders} = await loadPhoneOrders(phone);
    const orders = [...listServerOrders(api), ...localOrders].filter(
      order => order.status !== 'draft' && order.notes === values.notes,
    );
    expect(ALLOWED_COUNTS[outcome]).toContain(orders.length);
    for (const order of orders) {
      expect(pickSellerValues(order)).toEqual(values);
      // This code would mean that the order overtook its new customer.
      expect(order.rejectCode).not.toBe('customer_not_found');
      expect(
        order.status === 'rejected' ? order.rejectCode : order.erpNumber,
      ).toBeTruthy();
    }
  }
}

/** A draft that one phone alone touched ends with its last saved edit. */
export function assertDraftsKeepLastEdit({api, history}) {
  for (const edit of history.listWrites('edit')) {
    const orderWrites = history.writes.filter(
      ({orderId, outcome}) => orderId === edit.orderId && outcome !== 'refused',
    );
    const isLastWrite = orderWrites.at(-1) === edit && edit.outcome === 'saved';
    const hasOneAuthor = orderWrites.every(({phone}) => phone === edit.phone);
    if (isLastWrite && hasOneAuthor) {
      expect(api.database.get('order', edit.orderId)).toMatchObject({
        status: 'draft',
        notes: edit.notes,
      });
    }
  }
}

export function assertCustomersAndEmailsExistOnce({api, history}) {
  for (const {legalName, outcome} of history.listWrites('customer')) {
    const customers = api.database
      .list('customer')
      .filter(row => row.legalName === legalName);
    expect(ALLOWED_COUNTS[outcome]).toContain(customers.length);
  }
  for (const {phone, orderId, to, outcome} of history.listWrites('email')) {
    const failedEmails = phone.stores.mirrorEmails
      .getOrderEmails(orderId)
      .filter(email => email.status === 'failed');
    const emails = [...api.database.list('mirrorEmail'), ...failedEmails];
    expect(ALLOWED_COUNTS[outcome]).toContain(
      emails.filter(email => email.to === to).length,
    );
  }
}

export async function assertPhoneAgreesWithServer(phone) {
  const {api} = phone;
  const {catalog, customers, orders, sync} = phone.stores;
  await Promise.all([
    catalog.load(),
    catalog.loadPrices(PRICE_TABLE_ID),
    customers.load(),
  ]);
  const {sharedOrders, localOrders} = await loadPhoneOrders(phone);
  const serverOrders = listServerOrders(api);
  const serverCustomers = api.database
    .list('customer')
    .map(row => serializeCustomer(row, {id: USER_ID}))
    .filter(Boolean);

  expect(sync.error).toBeNull();
  expect(sync.pendingUploads).toEqual([]);
  expect(indexById(sharedOrders)).toEqual(indexById(serverOrders));
  expect(
    localOrders.filter(order => order.rejectCode !== 'order_already_submitted'),
  ).toEqual([]);
  expect(orders.draftSummaries.map(({id}) => id).sort()).toEqual(
    serverOrders
      .filter(({status}) => status === 'draft')
      .map(({id}) => id)
      .sort(),
  );
  expect(indexById(customers.searchCustomers({}))).toEqual(
    indexById(serverCustomers),
  );
  expect(catalog.itemCount).toBe(api.database.list('item').length);
  for (const itemId of ITEM_IDS) {
    const {unitPrice} = api.database.get(
      getPriceTableName(PRICE_TABLE_ID),
      itemId,
    );
    expect(catalog.getPrice(PRICE_TABLE_ID, itemId).unitPrice).toBe(unitPrice);
  }
}
