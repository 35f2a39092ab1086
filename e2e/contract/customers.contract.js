import {createUpsertEntry} from '../../dev/stack/SellerClient';
import {expect, test} from './fixtures';

const MERCADO_TAX_ID = '33444555000181';

async function findRecord(seller, entity, id) {
  const {records} = await seller.pull({entity});
  return records.find(record => record.id === id);
}

test('takes an order for a customer registered in the same push', async ({
  ana,
}) => {
  const customer = ana.createCustomer();
  const order = ana.createSubmission({customer});

  await ana.push([
    createUpsertEntry('customer', customer),
    createUpsertEntry('order', order),
  ]);

  await expect
    .poll(() => findRecord(ana, 'order', order.id))
    .toMatchObject({status: 'received'});
});

test('rejects a duplicate tax ID and names the existing customer', async ({
  ana,
}) => {
  const result = await ana.pushRecord(
    'customer',
    ana.createCustomer({taxId: MERCADO_TAX_ID}),
  );

  expect(result).toMatchObject({
    status: 'rejected',
    code: 'tax_id_duplicate',
    params: {
      customerId: ana.findRecord('customer', 'C-001').id,
      customerName: 'Mercado Boa Vista',
    },
    record: {syncState: 'rejected', erpCode: null, rejectedChanges: null},
  });
});

test('hides a rejected registration from other sellers', async ({
  ana,
  bruno,
}) => {
  const customer = ana.createCustomer({taxId: MERCADO_TAX_ID});

  await ana.pushRecord('customer', customer);

  expect(await findRecord(bruno, 'customer', customer.id)).toBeUndefined();
});

test('rejects the order of a rejected registration', async ({ana}) => {
  const customer = ana.createCustomer({taxId: MERCADO_TAX_ID});
  await ana.pushRecord('customer', customer);

  const result = await ana.pushRecord(
    'order',
    ana.createSubmission({customer}),
  );

  expect(result).toMatchObject({
    code: 'customer_rejected',
    params: {customerRejectCode: 'tax_id_duplicate'},
  });
});

test('accepts a corrected registration', async ({ana}) => {
  const customer = ana.createCustomer();
  await ana.pushRecord('customer', {...customer, taxId: MERCADO_TAX_ID});

  const result = await ana.pushRecord('customer', customer);

  expect(result).toMatchObject({
    status: 'uploaded',
    record: {syncState: 'uploaded', rejectCode: null},
  });
});

test('accepts an edit made before the phone learned that the ERP took the registration', async ({
  ana,
}) => {
  const customer = ana.createCustomer();
  await ana.pushRecord('customer', customer);
  await expect
    .poll(() => findRecord(ana, 'customer', customer.id))
    .toMatchObject({status: 'active'});

  const result = await ana.pushRecord('customer', {
    ...customer,
    city: 'Santos',
  });

  expect(result).toMatchObject({status: 'uploaded', record: {city: 'Santos'}});
});

test('serves an edit to other sellers', async ({ana, bruno}) => {
  const customer = ana.findRecord('customer', 'C-001');

  await ana.pushRecord('customer', {...customer, number: '125'});

  expect(await findRecord(bruno, 'customer', customer.id)).toMatchObject({
    number: '125',
  });
});

test("keeps the ERP's values for an edit of another version", async ({ana}) => {
  const customer = ana.findRecord('customer', 'C-001');

  const result = await ana.pushRecord('customer', {
    ...customer,
    number: '125',
    erpVersion: 99,
  });

  expect(result).toMatchObject({
    code: 'customer_changed_in_erp',
    record: {
      number: '120',
      syncState: 'rejected',
      rejectedChanges: {number: '125'},
    },
  });
});

test("does not undo another seller's edit with an outdated field", async ({
  ana,
  bruno,
}) => {
  const customer = ana.findRecord('customer', 'C-001');
  await bruno.pushRecord('customer', {...customer, number: '125'});

  const result = await ana.pushRecord('customer', {
    ...customer,
    city: 'Santos',
    editedFields: ['city'],
  });

  expect(result.record).toMatchObject({number: '125', city: 'Santos'});
});
