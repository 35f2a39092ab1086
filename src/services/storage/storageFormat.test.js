import {
  getCustomerId,
  getItemId,
  getPriceTableId,
} from '../../../dev/api/loadCompany';
import {getLogin} from '../../../dev/testing/createTestPhone';
import {setUpSellerPhones} from '../../../dev/testing/SellerPhone';
import format1 from './fixtures/format1.json';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');

// A fixture is a phone's storage as a release left it. Never edit one: a new
// format adds a fixture and a migration in Database.open.
describe.each([['format 1', format1]])('storage in %s', (_, databases) => {
  async function openFixture() {
    const phone = await startPhone({loginKey: null, isOnline: false});
    const {storage, keychain} = phone.services;
    for (const [name, values] of Object.entries(databases)) {
      await storage.openDatabase(name).setMany(values);
    }
    await keychain.saveTokens(
      phone.api.sessions.signIn(getLogin('ana')).tokens,
    );
    await phone.restart();
    return phone;
  }

  it('restores the session and the preferences', async () => {
    const {session, preferences, sync} = (await openFixture()).stores;

    expect(session).toMatchObject({
      status: 'signedIn',
      user: {name: 'Ana Ribeiro'},
    });
    expect(preferences.language).toBe('pt-BR');
    expect(sync.hasCompletedFirstSync).toBe(true);
  });

  it('opens the catalog', async () => {
    const {catalog} = (await openFixture()).stores;
    const priceTableId = getPriceTableId('WHOLESALE');

    await Promise.all([
      catalog.load(),
      catalog.loadPrices(priceTableId),
      catalog.loadItemDetail(SUGAR_ID),
    ]);

    expect(catalog.itemCount).toBe(2);
    expect(catalog.searchItems({text: 'acucar'})).toMatchObject([
      {erpCode: 'PA-101'},
    ]);
    expect(catalog.getItemDetail(SUGAR_ID).name).toBe('Açúcar Cristal 5kg');
    expect(catalog.getStock(SUGAR_ID).stockQty).toBe('7');
    expect(catalog.getPrice(priceTableId, SUGAR_ID).unitPrice).toBe(1000);
  });

  it('opens customers, orders and the active draft', async () => {
    const {customers, orders} = (await openFixture()).stores;

    await Promise.all([customers.load(), orders.loadSummaries()]);

    expect(customers.customerCount).toBe(2);
    expect(customers.getOpenAccounts(getCustomerId('C-001'))).toHaveLength(2);
    expect(orders.summaries.map(({status}) => status).sort()).toEqual([
      'draft',
      'invoiced',
      'rejected',
      'submitted',
    ]);
    expect(orders.getOrder(orders.activeOrderId)).toMatchObject({
      status: 'draft',
      total: 66000,
    });
  });

  it('uploads the unsent work', async () => {
    const phone = await openFixture();
    const {orders, sync} = phone.stores;
    const uploads = sync.pendingUploads;
    expect(uploads.map(({entity}) => entity)).toEqual([
      'order',
      'mirrorEmail',
      'customer',
      'order',
    ]);

    phone.setOnline(true);
    await phone.sync();

    expect(sync.pendingUploadCount).toBe(0);
    expect(orders.getOrder(uploads[0].recordId)).toMatchObject({
      status: 'received',
      total: 60000,
    });
  });
});
