import {browseWithOrder, getButton, searchCatalog} from './catalogSteps';

export const SUGAR = 'Açúcar Cristal 5kg';

export function getQuantityField({page, t}, name) {
  return page.getByRole('textbox', {name: t('common:quantity.label', {name})});
}

export async function openActiveOrder({page, t}) {
  const [labelStart] = t('orders:bar.open', {customerName: '|'}).split('|');
  await page.getByRole('button', {name: labelStart}).click();
}

/** Adds each `[item name, quantity]` from the Catalog tab to the active order. */
export async function addItems(app, entries) {
  for (const [name, quantity] of entries) {
    await searchCatalog(app, name);
    await getButton(app, app.t('catalog:addItem', {name})).click();
    await getQuantityField(app, name).fill(quantity);
  }
}

/** Builds an order for Mercado Boa Vista and ends in the order editor. */
export async function buildOrder(app, entries) {
  await browseWithOrder(app);
  await addItems(app, entries);
  await openActiveOrder(app);
}

export async function openLine({page}, itemName) {
  await page.getByRole('button', {name: new RegExp(`^${itemName}`)}).click();
}
