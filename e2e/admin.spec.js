import {getField, openMenuItem} from './support/accountSteps';
import {getButton} from './support/catalogSteps';
import {registerCustomer} from './support/customerSteps';
import {expect, test} from './support/fixtures';

const GREEN = 'rgb(11, 122, 85)';

/** The pixels of the logo on screen, as a data URL. Null until it has loaded. */
function readLogoPixels({page}) {
  return page
    .getByTestId('company-logo')
    .filter({visible: true})
    .locator('img')
    .evaluate(image => {
      const canvas = image.ownerDocument.createElement('canvas');
      canvas
        .getContext('2d')
        .drawImage(image, 0, 0, canvas.width, canvas.height);
      return image.naturalWidth > 0 ? canvas.toDataURL() : null;
    });
}

test.beforeEach(({app, company}) => app.signIn(company.users.rui));

test('acceptance 11: sellers see a new colour and logo after their next sync', async ({
  app,
  page,
  company,
  openSecondApp,
}) => {
  const sellerApp = await openSecondApp();
  await sellerApp.signIn(company.users.ana);
  await expect.poll(() => readLogoPixels(sellerApp)).not.toBeNull();
  const oldLogo = await readLogoPixels(sellerApp);
  await sellerApp.setAirplaneMode(true);

  await openMenuItem(app, 'branding');
  await app.pickImage(getButton(app, 'Change logo'));
  await expect
    .poll(async () => (await readLogoPixels(app)) ?? oldLogo)
    .not.toBe(oldLogo);
  const newLogo = await readLogoPixels(app);
  await getField(app, 'Primary colour').fill('0b7a55');
  await getButton(app, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Menu'})).toBeVisible();
  await sellerApp.setAirplaneMode(false);

  await expect.poll(() => readLogoPixels(sellerApp)).toBe(newLogo);
  await expect(
    sellerApp.page.getByRole('tab', {name: 'Home'}).getByText('Home'),
  ).toHaveCSS('color', GREEN);
});

test('new limits reach the seller', async ({
  app,
  page,
  company,
  openSecondApp,
}) => {
  const sellerApp = await openSecondApp();
  await sellerApp.signIn(company.users.ana);
  await openMenuItem(sellerApp, 'settings');

  await openMenuItem(app, 'sellers');
  await page.getByRole('button', {name: 'Ana Ribeiro'}).click();
  await getField(app, 'Maximum discount').fill('7,5');
  await page.getByRole('checkbox', {name: 'Retail'}).click();
  await page.getByRole('checkbox', {name: 'Key accounts'}).click();
  await getButton(app, 'Save').click();

  await expect(sellerApp.page.getByText('7.5%')).toBeVisible();
  await expect(
    sellerApp.page.getByText('Key accounts, Wholesale'),
  ).toBeVisible();
});

test('a removed seller is warned about pending uploads and signed out', async ({
  app,
  page,
  company,
  openSecondApp,
}) => {
  const sellerApp = await openSecondApp();
  await sellerApp.signIn(company.users.ana);
  await sellerApp.setAirplaneMode(true);
  await registerCustomer(sellerApp, {legalName: 'Mercearia Sol'});

  await openMenuItem(app, 'sellers');
  await page.getByRole('button', {name: 'Ana Ribeiro'}).click();
  await getButton(app, 'Remove seller').click();
  await getButton(app, 'Remove').click();
  await expect(
    page.getByRole('button', {name: /Ana Ribeiro.*Removed/}),
  ).toBeVisible();
  await sellerApp.setAirplaneMode(false);

  await expect(
    sellerApp.page.getByText('1 pending upload will be lost'),
  ).toBeVisible();
  await getButton(sellerApp, 'Erase and sign out').click();
  await expect(sellerApp.page.getByText('Welcome to Mascate')).toBeVisible();
});

test('team sales opens another seller’s order', async ({app, page}) => {
  await openMenuItem(app, 'teamSales');
  await getField(app, 'Seller').selectOption({label: 'Ana Ribeiro'});
  await getField(app, 'Period').selectOption({label: 'Today'});
  await expect(page.getByText('R$3,364.39').first()).toBeVisible();

  await page.getByRole('button', {name: 'Restaurante Maré'}).click();

  await expect(page.getByRole('heading', {name: '#10517'})).toBeVisible();
});

test('Import now reports a row that was skipped', async ({app, page, erp}) => {
  await openMenuItem(app, 'erpConnection');
  await erp.setPrice('WHOLESALE', 'PA-101', {unitPrice: -1});

  await getButton(app, 'Import now').click();

  await expect(
    page.getByText('Missing or invalid field: unitPrice'),
  ).toBeVisible();
});
