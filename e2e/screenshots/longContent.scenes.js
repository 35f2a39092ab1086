import {createDemoCompany} from '../../dev/data/companies';
import {browseWithOrder, getButton} from '../support/catalogSteps';
import {openCustomer} from '../support/customerSteps';
import {addItems, openActiveOrder, openLine} from '../support/orderSteps';
import {scene} from '../support/scenes';

const CUSTOMER_NAME =
  'Mercado Boa Vista Comércio Atacadista de Gêneros Alimentícios do Interior';
const ITEM_NAME =
  'Aged Canastra raw milk cheese, washed rind, gift crate of 12 wheels 1.1 kg';

const {feeds} = createDemoCompany('aurora');

function replaceFields(feedName, matches, changes) {
  return feeds[feedName].map(record =>
    matches(record) ? {...record, ...changes} : record,
  );
}

const isCheese = ({code, itemCode}) => (code ?? itemCode) === 'DA-104';

scene.use({
  companyOverrides: ({companyOverrides}, use) =>
    use({
      ...companyOverrides,
      name: 'Distribuidora Aurora de Alimentos e Bebidas do Sudeste',
      feeds: {
        ...feeds,
        items: replaceFields('items', isCheese, {name: ITEM_NAME}),
        stock: replaceFields('stock', isCheese, {quantity: '125000.75'}),
        prices: replaceFields('prices', isCheese, {unitPrice: 1248990}),
        customers: replaceFields('customers', ({code}) => code === 'C-001', {
          tradeName: CUSTOMER_NAME,
          creditLimit: 2500000000,
        }),
        'open-accounts': replaceFields(
          'open-accounts',
          ({code}) => code === 'NF 20418',
          {amount: 123456789},
        ),
      },
    }),
});

scene(
  'long names and large amounts',
  async ({app, page, company, capture, t}) => {
    await app.signIn(company.users.ana);
    await openCustomer(app, 'Mercado Boa Vista');
    await capture('long-customer');

    await getButton(app, t('common:back')).click();
    await browseWithOrder(app);
    await addItems(app, [[ITEM_NAME, '999.5']]);
    await capture('long-catalog');

    await openActiveOrder(app);
    await capture('long-editor');

    await openLine(app, ITEM_NAME);
    await capture('long-line-editor');

    await getButton(app, t('common:done')).click();
    await getButton(app, t('orders:editor.submit')).click();
    await page.getByRole('heading', {name: '#10520'}).waitFor();
    await capture('long-order-detail');

    await getButton(app, t('orders:detail.sendMirror')).click();
    await capture('long-mirror');

    await app.restart();
    await app.waitForFirstSync();
    await capture('long-home');

    await app.openTab(t('common:tabs.orders'));
    await capture('long-orders');
  },
);
