import {
  browseWithOrder,
  getButton,
  openItem,
  searchCatalog,
  startOrder,
  swipeLeft,
} from '../support/catalogSteps';
import {scene} from '../support/scenes';

const MESSAGE = `[10/01/2027 09:12] Sônia: Good morning, Ana!
- 2,5 kg canastra
- 12 honey 500g
- 6 wine
- 3 boxes of rice
- PA-101 x 20
- 4 detergent
- 2 olives
Thanks!`;

scene('catalog browsing', async ({app, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await app.openTab(t('common:tabs.catalog'));
  await capture('catalog-grid');

  await getButton(app, t('catalog:showLayout.list')).click();
  await app.setAirplaneMode(true);
  await searchCatalog(app, 'pantry');
  await capture('catalog-list-offline');

  await searchCatalog(app, 'detergent');
  await capture('catalog-no-results');
});

scene('catalog with an order', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await browseWithOrder(app);
  await getButton(app, t('catalog:addItem', {name: 'Açaí sorbet 5 L'})).click();
  await capture('catalog-grid-order');

  await getButton(app, t('catalog:showLayout.list')).click();
  await capture('catalog-list-order');

  await getButton(app, t('catalog:usuallyBuys')).click();
  await page
    .getByRole('button', {name: t('catalog:addQuantity', {quantity: ''})})
    .first()
    .click();
  await capture('catalog-usually-buys');
});

scene('catalog item', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await openItem(app, 'DA-104');
  await capture('catalog-item');

  await swipeLeft(page, page.getByRole('slider'));
  await getButton(app, t('catalog:photos.open')).click();
  await capture('catalog-photo');

  await page.getByRole('slider').dblclick();
  await capture('catalog-photo-zoomed');

  await getButton(app, t('common:back')).click();
  await getButton(app, t('catalog:addToCart')).click();
  await page.getByRole('button', {name: 'Mercado Boa Vista'}).click();
  await page.getByRole('dialog').getByRole('textbox').fill('150');
  await capture('catalog-quantity');

  await getButton(app, t('catalog:addToOrder')).click();
  await capture('catalog-item-in-order');

  await getButton(app, t('common:back')).click();
  await openItem(app, 'PA-305');
  await capture('catalog-item-not-priced');
});

scene('catalog pasted order', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await startOrder(app);
  await getButton(app, t('orders:editor.pasteOrder')).click();
  await getButton(app, t('paste:form.submit')).waitFor();
  await capture('paste-empty');

  await app.setClipboardText(MESSAGE);
  await getButton(app, t('paste:form.paste')).click();
  await getButton(app, t('paste:form.submit')).click();
  await capture('paste-review');

  await page.getByRole('button', {name: 'Merlot'}).click();
  await getButton(app, t('paste:skip')).first().click();
  await capture('paste-decided');

  await getButton(app, t('paste:search')).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('water');
  await capture('paste-search');

  await getButton(app, t('common:close')).click({position: {x: 5, y: 5}});
  await page.getByText('Thanks!').scrollIntoViewIfNeeded();
  await capture('paste-matched');
});

scene.describe(() => {
  scene.use({companyKey: 'serra-verde'});

  scene(
    'catalog before the first import',
    async ({app, company, capture, t}) => {
      await app.signIn(company.users.clara);
      await app.openTab(t('common:tabs.catalog'));
      await capture('catalog-unpublished');
    },
  );
});
