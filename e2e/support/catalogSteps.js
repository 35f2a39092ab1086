import {expect} from '@playwright/test';
import {openCustomer} from './customerSteps';

export function getButton({page}, name) {
  return page.getByRole('button', {name, exact: true});
}

export async function searchCatalog({page, t}, text) {
  await page.getByRole('searchbox', {name: t('catalog:search')}).fill(text);
}

export async function openItem(app, code) {
  await app.openTab(app.t('common:tabs.catalog'));
  await searchCatalog(app, code);
  await app.page.getByRole('button', {name: code}).click();
  await expect(app.page.getByRole('heading', {name: code})).toBeVisible();
}

/** Starts an order for Mercado Boa Vista and ends in the order editor. */
export async function startOrder(app) {
  await openCustomer(app, 'Mercado Boa Vista');
  await getButton(app, app.t('customers:detail.startOrder')).click();
}

export async function browseWithOrder(app) {
  await startOrder(app);
  await getButton(app, app.t('orders:editor.addItems')).click();
}

/** Drags from right to left across `locator`. */
export async function swipeLeft(page, locator) {
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, {steps: 12});
  await page.mouse.up();
}

/** Moves two touch points apart at the centre of the screen. */
export async function spreadFingers(page) {
  const session = await page.context().newCDPSession(page);
  const {width, height} = page.viewportSize();
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: width / 2 + offset,
        y: height / 2,
      })),
    });
  await dispatchTouch('touchStart', [-20, 20]);
  for (let distance = 30; distance <= 150; distance += 10) {
    await dispatchTouch('touchMove', [-distance, distance]);
  }
  await dispatchTouch('touchEnd', []);
}
