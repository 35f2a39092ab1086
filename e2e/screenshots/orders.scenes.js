import {getButton, startOrder} from '../support/catalogSteps';
import {openCustomer} from '../support/customerSteps';
import {
  buildOrder,
  getQuantityField,
  openLine,
  SUGAR,
} from '../support/orderSteps';
import {scene} from '../support/scenes';

const HONEY = 'Wildflower honey 500 g';

scene('order editor', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await buildOrder(app, [
    ['Canastra cheese, aged 60 days', '10'],
    [HONEY, '12'],
    ['Apple juice 1 L, 12 pack', '10'],
  ]);
  await openLine(app, HONEY);
  const unitPriceField = page.getByRole('textbox', {
    name: t('orders:line.unitPrice'),
  });
  await unitPriceField.fill('19.50');
  await capture('order-line-editor');

  await unitPriceField.fill('23');
  await getButton(app, t('common:done')).click();
  await capture('order-editor');

  await app.setAirplaneMode(true);
  await getButton(app, t('orders:editor.submit')).click();
  await capture('order-detail-offline');

  await app.setAirplaneMode(false);
  await page.getByRole('heading', {name: '#10520'}).waitFor();
  await capture('order-detail');
});

scene('order editor violations', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await buildOrder(app, [[SUGAR, '42']]);
  await capture('order-editor-minimum');

  await getQuantityField(app, SUGAR).fill('900000');
  await openLine(app, SUGAR);
  await page
    .getByRole('textbox', {name: t('orders:line.unitPrice')})
    .fill('7,50');
  await getButton(app, t('common:done')).click();
  await capture('order-editor-violations');

  await getButton(app, t('common:discard')).click();
  await capture('order-discard');
});

scene('order start', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await getButton(app, t('orders:newOrder')).click();
  await capture('order-customer-picker');

  await getButton(app, t('common:back')).click();
  await startOrder(app);
  await page.getByText(t('orders:editor.emptyTitle')).waitFor();
  await capture('order-editor-empty');
});

scene('order repeat', async ({app, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await openCustomer(app, 'Mercado Boa Vista');
  await getButton(app, t('customers:detail.repeatLast')).click();
  await capture('order-editor-repeat');
});

scene('order list', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await app.setAirplaneMode(true);
  await app.openTab(t('common:tabs.orders'));
  await capture('orders');

  const searchField = page.getByRole('searchbox', {
    name: t('orders:list.search'),
  });
  await searchField.fill('farmácia');
  await capture('orders-no-results');

  await app.setAirplaneMode(false);
  await searchField.fill('padaria');
  await page.getByRole('button', {name: 'Padaria Central'}).first().click();
  await capture('order-detail-rejected');
});
