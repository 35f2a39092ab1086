import {autorun} from 'mobx';
import {getItemId, getPriceTableId} from '../../dev/api/loadCompany';
import {setUpSellerPhones} from '../../dev/testing/SellerPhone';

const startPhone = setUpSellerPhones();
const SUGAR_ID = getItemId('PA-101');
const HONEY_ID = getItemId('PA-220');

async function openCatalog() {
  const phone = await startPhone();
  await phone.stores.catalog.load();
  return {phone, catalog: phone.stores.catalog};
}

const listCodes = items => items.map(item => item.erpCode);

it.each(['acucar 5kg', '5KG AÇÚCAR', '  pa-101 ', 'pantry cristal'])(
  'finds the sugar by "%s"',
  async text => {
    const {catalog} = await openCatalog();

    expect(catalog.searchItems({text}).map(item => item.name)).toEqual([
      'Açúcar Cristal 5kg',
    ]);
  },
);

it('sorts names without regard to accents', async () => {
  const {catalog} = await openCatalog();

  const names = catalog.searchItems({}).map(item => item.name);

  expect(names.slice(0, 3)).toEqual([
    'Açaí sorbet 5 L',
    'Açúcar Cristal 5kg',
    'Apple juice 1 L, 12 pack',
  ]);
});

it('lists an exact code first', async () => {
  const {phone, catalog} = await openCatalog();
  phone.api.database.save('item', {id: SUGAR_ID, erpCode: 'PA-2201'});
  await phone.sync();

  expect(listCodes(catalog.searchItems({text: 'pa-220'}))).toEqual([
    'PA-220',
    'PA-2201',
  ]);
});

it('filters by category and stock', async () => {
  const {catalog} = await openCatalog();

  expect(
    listCodes(catalog.searchItems({text: 'PA-118', category: 'Pantry'})),
  ).toEqual(['PA-118']);
  expect(catalog.searchItems({text: 'PA-118', category: 'Dairy'})).toEqual([]);
  expect(catalog.searchItems({text: 'PA-118', inStockOnly: true})).toEqual([]);
});

it('drops a withdrawn item from the list and the open detail', async () => {
  const {phone, catalog} = await openCatalog();
  await catalog.loadItemDetail(SUGAR_ID);

  phone.api.database.remove('item', SUGAR_ID);
  await phone.sync();

  expect(catalog.searchItems({text: 'PA-101'})).toEqual([]);
  expect(catalog.getItemDetail(SUGAR_ID)).toBeUndefined();
});

it('notifies only the row whose stock changed, and not the list', async () => {
  const {phone, catalog} = await openCatalog();
  const readList = jest.fn(() => catalog.searchItems({text: 'pa'}));
  const readSugar = jest.fn(() => catalog.getStock(SUGAR_ID).stockQty);
  const readHoney = jest.fn(() => catalog.getStock(HONEY_ID).stockQty);
  const readers = [readList, readSugar, readHoney];
  const disposers = readers.map(read => autorun(read));

  phone.api.database.save('stock', {id: SUGAR_ID, stockQty: '7'});
  phone.api.database.save('company', {
    id: phone.stores.session.company.id,
    lastErpSyncAt: '2099-01-01T12:00:00Z',
  });
  await phone.sync();

  expect(readers.map(read => read.mock.calls.length)).toEqual([1, 2, 1]);
  disposers.forEach(dispose => dispose());
});

it("dates unchanged stock by the ERP's last check", async () => {
  const {phone, catalog} = await openCatalog();

  phone.api.database.save('company', {
    id: phone.stores.session.company.id,
    lastErpSyncAt: '2099-01-01T12:00:00Z',
  });
  await phone.sync();

  expect(catalog.getStock(SUGAR_ID).asOf).toBe('2099-01-01T12:00:00Z');
});

it('does not offer an expired price table', async () => {
  const {phone, catalog} = await openCatalog();

  phone.api.database.save('priceTable', {
    id: getPriceTableId('RETAIL'),
    validTo: '2020-01-31',
  });
  await phone.sync();

  expect(catalog.usablePriceTables.map(({name}) => name)).toEqual([
    'Wholesale',
  ]);
});
