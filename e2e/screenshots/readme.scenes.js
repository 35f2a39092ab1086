import {
  browseWithOrder,
  getButton,
  searchCatalog,
} from '../support/catalogSteps';
import {addItems, openActiveOrder, openLine} from '../support/orderSteps';
import {scene} from '../support/scenes';

const HONEY = 'Wildflower honey 500 g';
const MESSAGE = '6 wine\n2,5 kg canastra\n12 honey 500g';

// docs/images/screens.png joins these five pictures.
scene('readme', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await capture('readme-1-home');

  await browseWithOrder(app);
  await getButton(app, t('catalog:showLayout.list')).click();
  await addItems(app, [
    ['Canastra cheese, aged 60 days', '10'],
    [HONEY, '12'],
    ['Apple juice 1 L, 12 pack', '10'],
  ]);
  await searchCatalog(app, '');
  await getButton(app, t('catalog:usuallyBuys')).click();
  await capture('readme-2-catalog');

  await openActiveOrder(app);
  await openLine(app, HONEY);
  await page
    .getByRole('textbox', {name: t('orders:line.unitPrice')})
    .fill('23');
  await getButton(app, t('common:done')).click();
  await capture('readme-3-editor');

  await getButton(app, t('orders:editor.submit')).click();
  await page.getByRole('heading', {name: '#10520'}).waitFor();
  await getButton(app, t('orders:detail.sendMirror')).click();
  await capture('readme-5-mirror');

  await app.restart();
  await browseWithOrder(app);
  await getButton(app, t('paste:title')).click();
  await app.setClipboardText(MESSAGE);
  await getButton(app, t('paste:form.paste')).click();
  await getButton(app, t('paste:form.submit')).click();
  await capture('readme-4-paste');
});
