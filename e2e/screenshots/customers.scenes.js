import {openCustomer, registerCustomer} from '../support/customerSteps';
import {expect, scene} from '../support/scenes';

scene(
  'customers: list and detail',
  async ({app, page, company, capture, t}) => {
    await app.signIn(company.users.ana);
    await app.openTab(t('common:tabs.customers'));
    await capture('customers');
    await page.getByRole('searchbox').fill('farmácia');
    await capture('customers-no-results');

    await openCustomer(app, 'Mercado Boa Vista');
    await capture('customer-detail');
    await page.getByRole('button', {name: t('common:back')}).click();

    await openCustomer(app, 'Empório da Vila');
    await page
      .getByRole('button', {name: t('customers:detail.startOrder')})
      .click();
    await capture('customer-blocked');
  },
);

scene('customers: form', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await app.openTab(t('common:tabs.customers'));
  await page
    .getByRole('button', {name: t('customers:list.newCustomer')})
    .click();
  await capture('customer-form');
  await page
    .getByRole('textbox', {name: t('customers:fields.taxId')})
    .fill('12ABC34501DE36');
  await page.getByRole('button', {name: t('customers:form.save')}).click();
  await capture('customer-form-errors');
  await page
    .getByRole('textbox', {name: t('customers:fields.city')})
    .fill('Campinas');
  await capture('customer-form-address');
});

scene(
  'customers: pending, rejected and conflict',
  async ({app, page, company, erp, capture, t}) => {
    await app.signIn(company.users.ana);
    await app.setAirplaneMode(true);
    await openCustomer(app, 'Café do Largo');
    await page.getByRole('button', {name: t('common:edit')}).click();
    await page
      .getByRole('textbox', {name: t('customers:fields.phone')})
      .fill('19988887777');
    await page.getByRole('button', {name: t('customers:form.save')}).click();
    await expect(
      page.getByText(t('customers:notice.editPending')),
    ).toBeVisible();
    await erp.updateCustomer('C-002', {street: 'Rua Barão de Jaguara'});
    await erp.runImport();
    await app.setAirplaneMode(false);
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('customer-conflict');
    await page.getByRole('button', {name: t('common:back')}).click();

    await app.setAirplaneMode(true);
    await registerCustomer(app, {
      legalName: 'Distribuidora de Alimentos Sol Nascente do Interior Ltda',
    });
    await capture('customer-pending');
    await erp.setBehavior({
      mode: 'reject',
      rejectMessage: 'State registration not found',
    });
    await app.setAirplaneMode(false);
    await expect(
      page.getByRole('button', {name: t('customers:detail.correctAndResend')}),
    ).toBeVisible();
    await capture('customer-rejected');
  },
);

scene.describe('a new company', () => {
  scene.use({companyKey: 'serra-verde'});

  scene(
    'home, customers and orders: empty',
    async ({app, company, capture, t}) => {
      await app.signIn(company.users.clara);
      await capture('home-empty');
      await app.openTab(t('common:tabs.customers'));
      await capture('customers-empty');
      await app.openTab(t('common:tabs.orders'));
      await capture('orders-empty');
    },
  );
});
