/** Opens the first order found by `text`, a number or a customer name. */
export async function openListedOrder(app, text) {
  await app.openTab(app.t('orders:title'));
  await app.page.getByPlaceholder(app.t('orders:list.search')).fill(text);
  await app.page.getByRole('button', {name: text}).first().click();
}

export async function openMirror(app, text) {
  await openListedOrder(app, text);
  await app.page
    .getByRole('button', {name: app.t('orders:detail.sendMirror')})
    .click();
}

/** Raises the demo draft above the minimum order, and opens its quote. */
export async function openQuote(app) {
  const {page, t} = app;
  await openListedOrder(app, 'Pousada Recanto Azul');
  const quantityField = page.getByLabel(
    t('common:quantity.label', {name: 'Wildflower honey 500 g'}),
  );
  await quantityField.fill('30');
  await quantityField.blur();
  await page.getByRole('button', {name: t('orders:editor.sendQuote')}).click();
}

export async function sendMirrorEmail({page, t}, recipient) {
  await page
    .getByRole('button', {name: t('mirror:email.action'), exact: true})
    .click();
  await page.getByLabel(t('mirror:email.recipient')).fill(recipient);
  await page.getByRole('button', {name: t('mirror:email.send')}).click();
}
