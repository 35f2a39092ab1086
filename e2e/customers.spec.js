import {getButton} from './support/catalogSteps';
import {openCustomer, registerCustomer} from './support/customerSteps';
import {expect, test} from './support/fixtures';

function getRow(page, text) {
  return page.getByText(text, {exact: true}).locator('../..');
}

test.beforeEach(({app, company}) => app.signIn(company.users.ana));

test('acceptance 9: customer detail lists open accounts, flags the overdue one and totals them', async ({
  app,
  page,
}) => {
  await openCustomer(app, 'Mercado Boa Vista');

  await expect(getRow(page, 'NF 20418')).toContainText('OverdueR$890.00');
  await expect(getRow(page, 'NF 20577')).toContainText('R$1,240.00');
  await expect(page.getByText('Overdue')).toHaveCount(1);
  await expect(page.getByText('Total open').locator('..')).toHaveText(
    'Total openR$2,130.00',
  );
});

test('acceptance 10: a customer blocked in the ERP cannot get a new order', async ({
  app,
  page,
  erp,
}) => {
  await erp.updateCustomer('C-001', {isBlocked: true});
  await erp.runImport();
  await page.getByRole('button', {name: 'Sync now'}).click();
  await openCustomer(app, 'Mercado Boa Vista');
  await expect(
    page.getByText('The office is not taking new orders'),
  ).toBeVisible();

  await getButton(app, 'Start order').click();

  await expect(page.getByText('Customer blocked', {exact: true})).toBeVisible();
  await expect(getButton(app, 'Submit')).toBeHidden();
});

test('an edit that conflicts with the ERP is reported and not applied', async ({
  app,
  page,
  erp,
}) => {
  await app.setAirplaneMode(true);
  await openCustomer(app, 'Café do Largo');
  await getButton(app, 'Edit').click();
  await page.getByRole('textbox', {name: 'City'}).fill('Valinhos');
  await getButton(app, 'Save customer').click();
  await erp.updateCustomer('C-002', {city: 'Jundiaí'});
  await erp.runImport();

  await app.setAirplaneMode(false);

  await expect(page.getByRole('alert')).toContainText(
    /Your changes were not applied.*City: Valinhos/s,
  );
  await expect(page.getByText('Jundiaí, SP')).toBeVisible();
});

test('a tax ID that another seller registered first is rejected at sync', async ({
  app,
  page,
  company,
  openSecondApp,
}) => {
  await app.setAirplaneMode(true);
  await registerCustomer(app, {legalName: 'Mercearia Sol'});
  const secondApp = await openSecondApp();
  await secondApp.signIn(company.users.bruno);
  await registerCustomer(secondApp, {legalName: 'Sol Nascente Ltda'});
  await expect(secondApp.page.getByText('Total open')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(page.getByRole('alert')).toContainText(
    'This tax ID already belongs to Sol Nascente Ltda',
  );
  await expect(getButton(app, 'Open the existing customer')).toBeVisible();
});
