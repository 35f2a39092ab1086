import {getCustomerId} from '../../dev/api/loadCompany';
import {
  NEW_CUSTOMER_VALUES,
  setUpSellerPhones,
} from '../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const CUSTOMER_ID = getCustomerId('C-001');

async function openCustomers(options) {
  const phone = await startPhone(options);
  await phone.stores.customers.load();
  return {phone, customers: phone.stores.customers};
}

async function registerDuplicate() {
  const {phone, customers} = await openCustomers();
  const {taxId} = customers.getCustomer(CUSTOMER_ID);
  const {id} = await customers.createCustomer({...NEW_CUSTOMER_VALUES, taxId});
  await phone.sync();
  return {phone, customers, id, taxId};
}

it.each([
  [{text: 'LARGO cafe'}, 'Café do Largo'],
  [{text: '12.ABC.345/01DE-35'}, 'Armazém São Jorge'],
  [{text: '12abc345'}, 'Armazém São Jorge'],
  [{status: 'blocked'}, 'Empório da Vila'],
])('searches by %j', async (query, expectedName) => {
  const {customers} = await openCustomers();

  expect(
    customers.searchCustomers(query).map(({tradeName}) => tradeName),
  ).toEqual([expectedName]);
});

it('lists a customer registered offline as pending, also after a restart', async () => {
  const {phone, customers} = await openCustomers();
  phone.setOnline(false);
  await customers.createCustomer(NEW_CUSTOMER_VALUES);

  await phone.restart();

  expect(
    phone.stores.customers.findCustomerByTaxId('48.291.736/0001-92'),
  ).toMatchObject({
    status: 'pending',
    syncState: 'local',
  });
});

it('shows a duplicate as rejected from the start, without loading the list', async () => {
  const {phone} = await registerDuplicate();

  await phone.restart();

  expect(phone.stores.customers.rejectedCustomers).toMatchObject([
    {rejectCode: 'tax_id_duplicate'},
  ]);
});

it('accepts a corrected registration', async () => {
  const {phone, customers, id} = await registerDuplicate();

  await customers.updateCustomer(id, NEW_CUSTOMER_VALUES);
  await phone.sync();

  expect(customers.getCustomer(id).status).toBe('active');
  expect(customers.rejectedCustomers).toEqual([]);
});

it('shows a dismissed customer again when it is rejected again', async () => {
  const {phone, customers, id, taxId} = await registerDuplicate();
  await customers.dismissRejection(id);
  expect(customers.rejectedCustomers).toEqual([]);
  await jest.advanceTimersByTimeAsync(1000);

  await customers.updateCustomer(id, {taxId});
  await phone.sync();

  expect(customers.rejectedCustomers).toHaveLength(1);
});

it("keeps the ERP's version of a customer edited on both sides", async () => {
  const {phone, customers} = await openCustomers();
  await customers.updateCustomer(CUSTOMER_ID, {city: 'Santos'});

  phone.api.erp.changeCustomer(CUSTOMER_ID, {city: 'Recife'});
  await phone.sync();

  expect(customers.getCustomer(CUSTOMER_ID)).toMatchObject({
    city: 'Recife',
    rejectCode: 'customer_changed_in_erp',
    rejectedChanges: {city: 'Santos'},
  });
});

it('reports only the fields that the seller changed as not applied', async () => {
  const {phone, customers} = await openCustomers();
  await customers.updateCustomer(CUSTOMER_ID, {city: 'Santos'});
  await customers.updateCustomer(CUSTOMER_ID, {number: '125'});

  phone.api.erp.changeCustomer(CUSTOMER_ID, {street: 'Rua Nova'});
  await phone.sync();

  expect(customers.getCustomer(CUSTOMER_ID).rejectedChanges).toEqual({
    city: 'Santos',
    number: '125',
  });
});

it('reports an edit that the server cannot read', async () => {
  const {phone, customers} = await openCustomers();
  await customers.updateCustomer(CUSTOMER_ID, {legalName: ''});

  await phone.sync();

  expect(customers.rejectedCustomers).toMatchObject([
    {rejectCode: 'invalid_payload', rejectedChanges: {legalName: ''}},
  ]);
});

it("replaces an unreadable edit with the ERP's next change", async () => {
  const {phone, customers} = await openCustomers();
  await customers.updateCustomer(CUSTOMER_ID, {legalName: ''});
  await phone.sync();

  phone.api.erp.changeCustomer(CUSTOMER_ID, {status: 'blocked'});
  await phone.sync();

  expect(customers.getCustomer(CUSTOMER_ID)).toMatchObject({
    status: 'blocked',
    syncState: 'uploaded',
  });
});
