import {
  browseWithOrder,
  getButton,
  openItem,
  searchCatalog,
  spreadFingers,
  swipeLeft,
} from './support/catalogSteps';
import {expect, test} from './support/fixtures';

const HONEY = 'Wildflower honey 500 g';

function getItemButtons(page) {
  return page.getByRole('button', {name: /[A-Z]{2}-\d{3}/});
}

test.describe('browsing', () => {
  test.beforeEach(async ({app, company}) => {
    await app.signIn(company.users.ana);
    await app.openTab('Catalog');
  });

  test('search ignores accents, case and word order', async ({app, page}) => {
    await searchCatalog(app, '5KG acucar');

    await expect(getItemButtons(page)).toHaveText([/Açúcar Cristal 5kg/]);
  });

  test('category and stock filters combine', async ({app, page}) => {
    await getButton(app, 'Pantry').click();
    await expect(page.getByText('12 items')).toBeVisible();

    await getButton(app, 'In stock only').click();

    await expect(page.getByText('11 items')).toBeVisible();
  });

  test('prices follow the chosen price table', async ({app, page}) => {
    await searchCatalog(app, 'PA-101');
    await expect(getItemButtons(page)).toHaveText([/R\$10\.00/]);

    await page.getByLabel('Price table').selectOption({label: 'Retail'});

    await expect(getItemButtons(page)).toHaveText([/R\$11\.00/]);
  });

  test('a swipe changes the photo that opens full screen', async ({
    app,
    page,
  }) => {
    await openItem(app, 'DA-104');
    const carousel = page.getByRole('slider', {name: 'Photos'});

    await swipeLeft(page, carousel);
    await expect(carousel).toHaveAttribute('aria-valuetext', 'Photo 2 of 3');
    await carousel.click();

    await expect(
      page.getByRole('heading', {name: 'Photo 2 of 3'}),
    ).toBeVisible();
  });
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a pinch enlarges the full-screen photo', async ({
    app,
    page,
    company,
  }) => {
    await app.signIn(company.users.ana);
    await openItem(app, 'PA-220');
    await getButton(app, 'View photo full screen').tap();
    await expect(page.getByText('Pinch or double-tap to zoom')).toBeVisible();
    const photo = page.getByRole('slider').getByTestId('item-photo').first();
    const {width} = await photo.boundingBox();

    await spreadFingers(page);

    await expect(page.getByText('Double-tap to zoom out')).toBeVisible();
    expect((await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
  });
});

for (const layout of ['grid', 'list']) {
  test(`the ${layout} changes an order's quantities in place`, async ({
    app,
    page,
    company,
  }) => {
    await app.signIn(company.users.ana);
    await browseWithOrder(app);
    if (layout === 'list') {
      await getButton(app, 'Show as list').click();
    }
    await searchCatalog(app, 'honey');

    await getButton(app, `Add ${HONEY}`).click();
    await page.getByRole('textbox', {name: `Quantity of ${HONEY}`}).fill('11');
    await getButton(app, `Increase ${HONEY}`).click();

    await expect(
      getButton(app, 'Open order for Mercado Boa Vista, 1 item, R$294.00'),
    ).toBeVisible();
  });
}

test.describe('photos', () => {
  test('an unseen item has its picture offline after a sync on Wi-Fi', async ({
    app,
    page,
    company,
  }) => {
    const thumbnailUrls = new Set();
    page.on('requestfinished', request => {
      if (request.url().includes('size=thumbnail')) {
        thumbnailUrls.add(request.url());
      }
    });
    await app.signIn(company.users.ana);
    await expect.poll(() => thumbnailUrls.size).toBeGreaterThanOrEqual(50);
    await app.setAirplaneMode(true);

    await app.openTab('Catalog');
    await searchCatalog(app, 'PA-220');

    await expect(
      page.getByRole('button', {name: HONEY}).getByTestId('item-photo'),
    ).toBeVisible();
  });

  test.describe('on mobile data', () => {
    test.beforeEach(async ({app, company}) => {
      await app.open();
      await app.page.getByRole('button', {name: 'Sign in'}).waitFor();
      await app.setSettings({isWifi: false});
      await app.signIn(company.users.ana);
    });

    test('an unseen item has a placeholder until the connection returns', async ({
      app,
      page,
    }) => {
      await app.setAirplaneMode(true);
      await openItem(app, 'PA-220');
      const carousel = page.getByRole('slider', {name: 'Photos'});
      await expect(
        carousel.getByTestId('item-photo-placeholder').first(),
      ).toBeVisible();

      await app.setAirplaneMode(false);

      await expect(carousel.getByTestId('item-photo').first()).toBeVisible();
    });

    test('a viewed picture stays available offline', async ({app, page}) => {
      const photo = page
        .getByRole('button', {name: HONEY})
        .getByTestId('item-photo');
      await app.openTab('Catalog');
      await searchCatalog(app, 'PA-220');
      await expect(photo).toBeVisible();
      await app.setAirplaneMode(true);

      await searchCatalog(app, 'detergent');
      await expect(page.getByText('No items found')).toBeVisible();
      await searchCatalog(app, 'PA-220');

      await expect(photo).toBeVisible();
    });
  });
});

test('a stock change received by one API process reaches an open item through another', async ({
  app,
  page,
  company,
  erp,
  stack,
}) => {
  // The ERP's webhook calls the first process; the phone listens to the second.
  const liveUrl = `${stack.secondApiUrl.replace('http', 'ws')}/sync/live`;
  await page.addInitScript(secondUrl => {
    window.WebSocket = class extends WebSocket {
      constructor(url, protocols) {
        super(url.endsWith('/sync/live') ? secondUrl : url, protocols);
      }
    };
  }, liveUrl);
  const liveSocket = page.waitForEvent('websocket', {
    predicate: socket => socket.url() === liveUrl,
    timeout: 0,
  });
  await app.signIn(company.users.ana);
  await liveSocket;
  await openItem(app, 'DA-104');
  const getStock = text =>
    page.getByText(text, {exact: true}).filter({visible: true});
  await expect(getStock('142 in stock')).toBeVisible();

  await erp.setStock('DA-104', '7');

  await expect(getStock('7 in stock')).toBeVisible();
});
