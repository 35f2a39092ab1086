import {normalizeTaxId} from '../src/domain/taxId';
import {getButton} from './support/catalogSteps';
import {
  openCustomer,
  registerCustomer,
  UNUSED_TAX_ID,
} from './support/customerSteps';
import {expect, test} from './support/fixtures';
import {
  addItems,
  buildOrder,
  getQuantityField,
  openActiveOrder,
  openLine,
  SUGAR,
} from './support/orderSteps';

// Sugar is listed at 10.00 with a minimum of 8.00. Ana may discount up to 5%.
test.beforeEach(({app, company}) => app.signIn(company.users.ana));

function getTotal(page, label) {
  return page.getByLabel(label, {exact: true});
}

async function editLineField(app, label, text) {
  await openLine(app, SUGAR);
  await app.page.getByRole('textbox', {name: label}).fill(text);
  await getButton(app, 'Done').click();
}

async function submitSugarOrder(app) {
  await buildOrder(app, [[SUGAR, '60']]);
  await getButton(app, 'Submit').click();
}

test('acceptance 3: a unit price below the minimum shows an error and disables Submit', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '100']]);
  await expect(getButton(app, 'Submit')).toBeEnabled();

  await editLineField(app, 'Unit price', '7.50');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Lowest price allowed is 8.00')).toBeVisible();
  await expect(getButton(app, 'Submit')).toBeDisabled();
});

test('acceptance 4: an edited unit price stays when the quantity changes', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '2']]);
  await editLineField(app, 'Unit price', '9.00');
  await expect(page.getByRole('dialog')).toBeHidden();

  await getQuantityField(app, SUGAR).fill('5');

  await openLine(app, SUGAR);
  await expect(page.getByRole('textbox', {name: 'Unit price'})).toHaveValue(
    '9.00',
  );
  await expect(getTotal(page, 'Line total R$45.00')).toBeVisible();
});

test('acceptance 5: a discount above the limit is rejected with the limit shown', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '100']]);

  await editLineField(app, 'Discount', '6');

  await expect(page.getByText('Highest discount allowed is 5%')).toBeVisible();
  await expect(getTotal(page, 'Line total R$1,000.00')).toBeVisible();
});

test('acceptance 6: an order below the minimum is blocked', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '42']]);

  await expect(getTotal(page, 'Total R$420.00')).toBeVisible();
  await expect(page.getByText('Minimum order 500.00')).toBeVisible();
  await expect(getButton(app, 'Submit')).toBeDisabled();
});

test('acceptance 7: a subtotal in the 3% tier gets the policy discount', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '120']]);

  await expect(getTotal(page, 'Subtotal R$1,200.00')).toBeVisible();
  await expect(getTotal(page, 'Policy discount (3%) −R$36.00')).toBeVisible();
  await expect(getTotal(page, 'Total R$1,164.00')).toBeVisible();
});

test('an ambiguous quantity stays in its field and blocks Submit', async ({
  app,
  page,
}) => {
  await buildOrder(app, [[SUGAR, '60']]);

  await getQuantityField(app, SUGAR).fill('1,500');
  await page.getByRole('textbox', {name: 'Notes'}).click();

  await expect(getQuantityField(app, SUGAR)).toHaveValue('1,500');
  await expect(getButton(app, 'Submit')).toBeDisabled();
});

test('an order for a duplicate customer is resent to the existing one', async ({
  app,
  page,
  erp,
}) => {
  await app.setAirplaneMode(true);
  await registerCustomer(app, {legalName: 'Bar do Zé'});
  await getButton(app, 'Start order').click();
  await getButton(app, 'Add items').click();
  await addItems(app, [[SUGAR, '60']]);
  await openActiveOrder(app);
  await getButton(app, 'Submit').click();
  await erp.updateCustomer('C-006', {taxId: normalizeTaxId(UNUSED_TAX_ID)});
  await erp.runImport();
  await app.setAirplaneMode(false);

  await getButton(app, 'Fix and resend').click();
  await getButton(app, 'Use Restaurante Maré').click();
  await getButton(app, 'Submit').click();

  await expect(page.getByRole('heading', {name: 'Order #10520'})).toBeVisible();
  expect(await erp.listOrders()).toHaveLength(1);
});

test('a price change in the ERP reaches an open draft without a tap', async ({
  app,
  page,
  erp,
}) => {
  await buildOrder(app, [[SUGAR, '60']]);

  await erp.setPrice('WHOLESALE', 'PA-101', {unitPrice: 1100});
  await erp.runImport();

  await expect(page.getByText('Price changed, was R$10.00')).toBeVisible();
  await expect(getTotal(page, 'Total R$660.00')).toBeVisible();
});

test('an open order becomes invoiced without a tap', async ({
  app,
  page,
  erp,
}) => {
  await submitSugarOrder(app);
  await expect(page.getByRole('heading', {name: 'Order #10520'})).toBeVisible();

  await erp.setOrderStatus('10520', 'invoiced');
  await erp.runImport();

  await expect(page.getByLabel(/^Invoiced \d/)).toBeVisible();
});

test('an order that the ERP rejected is fixed and resent', async ({
  app,
  page,
  erp,
}) => {
  await erp.setBehavior({
    mode: 'reject',
    rejectMessage: 'Route closed this week',
  });
  await submitSugarOrder(app);
  await expect(
    page.getByText('Route closed this week', {exact: true}),
  ).toBeVisible();
  await erp.setBehavior({mode: 'normal'});

  await getButton(app, 'Fix and resend').click();
  await getButton(app, 'Submit').click();

  await expect(page.getByRole('heading', {name: /^Order #\d+/})).toBeVisible();
});

test('a 40-line reorder is submitted offline in 2 taps from Customer detail', async ({
  app,
  page,
  erp,
}) => {
  await openCustomer(app, 'Hotel Primavera');
  await app.setAirplaneMode(true);

  await getButton(app, 'Repeat last').click();
  await getButton(app, 'Submit').click();

  await expect(
    page.getByText('Saved on this phone. It goes out on reconnect.'),
  ).toBeVisible();
  await app.setAirplaneMode(false);
  await expect
    .poll(async () => (await erp.listOrders()).map(order => order.lines.length))
    .toEqual([40]);
});
