import {getButton, startOrder} from './support/catalogSteps';
import {registerCustomer} from './support/customerSteps';
import {expect, test} from './support/fixtures';
import {addItems, openActiveOrder} from './support/orderSteps';

const AURORA_BLUE = 'rgb(22, 82, 240)';

function getSyncBadge({page}) {
  return page.getByRole('button', {name: 'Sync now'});
}

/** Starts in the order editor, submits two lines worth 934.00 and ends on Home. */
async function submitTwoLines(app) {
  const {page} = app;
  await getButton(app, 'Add items').click();
  await addItems(app, [
    ['Canastra cheese, aged 60 days', '10'],
    ['Wildflower honey 500 g', '10'],
  ]);
  await openActiveOrder(app);
  await page
    .getByRole('combobox', {name: 'Payment term'})
    .selectOption({label: '30 days'});
  await getButton(app, 'Submit').click();
  await expect(getButton(app, 'Send mirror')).toBeVisible();
  await getButton(app, 'Back').click();
  await app.openTab('Home');
}

async function submitOrderOffline(app) {
  await app.setAirplaneMode(true);
  await startOrder(app);
  await submitTwoLines(app);
}

/** Counts the rows of every IndexedDB database whose name contains `userId`. */
function countUserRecords(page, userId) {
  return page.evaluate(async id => {
    const waitForResult = request =>
      new Promise(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const databases = await window.indexedDB.databases();
    let recordCount = 0;
    for (const {name} of databases.filter(info => info.name.includes(id))) {
      const database = await waitForResult(window.indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      recordCount += await waitForResult(
        database.transaction(storeName).objectStore(storeName).count(),
      );
      database.close();
    }
    return recordCount;
  }, userId);
}

async function fetchUserId(api) {
  const {data} = await api.get('/sync/status');
  return data.user.id;
}

test.beforeEach(({app, company}) => app.signIn(company.users.ana));

test('acceptance 1: after the first sync the catalog shows 50 items in the company colours', async ({
  app,
  page,
}) => {
  await app.openTab('Catalog');

  await expect(page.getByText('50 items', {exact: true})).toBeVisible();
  await expect(getButton(app, 'All').locator('> div')).toHaveCSS(
    'background-color',
    AURORA_BLUE,
  );
});

test('acceptance 2: a customer and an order made in airplane mode upload on reconnect', async ({
  app,
  page,
}) => {
  await app.setAirplaneMode(true);
  await registerCustomer(app, {legalName: 'Mercearia Sol'});
  await getButton(app, 'Start order').click();
  await submitTwoLines(app);
  await expect(getSyncBadge(app)).toContainText('2 pending');

  await app.setAirplaneMode(false);

  await expect(getSyncBadge(app)).toContainText('Synced');
  await app.openTab('Orders');
  const orderRow = page.getByRole('button', {name: 'Mercearia Sol'});
  await expect(orderRow).toContainText('#10520');
  await expect(orderRow).toContainText('Received');
});

test('an order submitted offline survives a restart and reaches the ERP once', async ({
  app,
  page,
  erp,
}) => {
  await submitOrderOffline(app);
  await app.restart();
  await expect(getSyncBadge(app)).toContainText('1 pending');

  await app.setAirplaneMode(false);
  await getSyncBadge(app).click();

  await app.openTab('Orders');
  await expect(page.getByRole('button', {name: '#10520'})).toContainText(
    'R$934.00',
  );
  expect(await erp.listOrders()).toHaveLength(1);
});

test('a removed seller is warned, then wiped', async ({
  app,
  page,
  company,
  createApiClient,
}) => {
  await submitOrderOffline(app);
  const sellerId = await fetchUserId(await createApiClient(company.users.ana));
  const managerApi = await createApiClient(company.users.rui);
  await managerApi.delete(`/sellers/${sellerId}`);

  await app.setAirplaneMode(false);
  await expect(page.getByText('1 pending upload will be lost')).toBeVisible();
  expect(await countUserRecords(page, sellerId)).toBeGreaterThan(0);
  await getButton(app, 'Erase and sign out').click();

  await expect(page.getByText('Welcome to Mascate')).toBeVisible();
  await expect.poll(() => countUserRecords(page, sellerId)).toBe(0);
});

test('an expired session loses nothing', async ({
  app,
  page,
  company,
  stack,
  createApiClient,
}) => {
  await submitOrderOffline(app);
  const sellerId = await fetchUserId(await createApiClient(company.users.ana));
  await stack.query(
    "UPDATE auth_sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1",
    [sellerId],
  );
  await app.setAirplaneMode(false);
  await expect(
    page.getByRole('heading', {name: 'Sign in again'}),
  ).toBeVisible();

  await app.signIn(company.users.ana);

  await app.openTab('Orders');
  await expect(page.getByRole('button', {name: '#10520'})).toContainText(
    'R$934.00',
  );
});
