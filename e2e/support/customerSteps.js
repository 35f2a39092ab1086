import {expect} from '@playwright/test';

export const UNUSED_TAX_ID = '48.291.736/0001-92';

export async function openCustomer(app, name) {
  await app.openTab(app.t('common:tabs.customers'));
  await app.page
    .getByRole('searchbox', {name: app.t('customers:list.search')})
    .fill(name);
  await app.page.getByRole('button', {name}).click();
  await expect(app.page.getByRole('heading', {name})).toBeVisible();
}

/** Registers a customer from the Customers tab and ends on its detail. */
export async function registerCustomer(
  app,
  {legalName, taxId = UNUSED_TAX_ID},
) {
  const {page, t} = app;
  await app.openTab(t('common:tabs.customers'));
  await page
    .getByRole('button', {name: t('customers:list.newCustomer')})
    .click();
  await page
    .getByRole('textbox', {name: t('customers:fields.legalName')})
    .fill(legalName);
  await page
    .getByRole('textbox', {name: t('customers:fields.taxId')})
    .fill(taxId);
  await page
    .getByRole('combobox', {name: t('customers:fields.priceTableId')})
    .selectOption({label: 'Wholesale'});
  await page.getByRole('button', {name: t('customers:form.save')}).click();
  await expect(page.getByRole('heading', {name: legalName})).toBeVisible();
}
