import {registerCustomer} from '../support/customerSteps';
import {expect, scene} from '../support/scenes';

const PULL_PRICES_URL = /\/sync\/pull.*entity=price&/;

async function submitSignIn({page, t}, {email, password}) {
  await page.getByRole('textbox', {name: t('auth:signIn.email')}).fill(email);
  await page
    .getByLabel(t('auth:signIn.password'), {exact: true})
    .fill(password);
  await page.getByRole('button', {name: t('auth:signIn.action')}).click();
}

async function registerCustomerOffline(app) {
  await app.setAirplaneMode(true);
  await registerCustomer(app, {legalName: 'Mercearia Sol Nascente'});
  await app.restart();
  await app.waitForFirstSync();
}

scene(
  'session: sign-in and first sync',
  async ({app, page, company, capture, t}) => {
    await app.open();
    await expect(page.getByText(t('auth:signIn.title'))).toBeVisible();
    await capture('sign-in');

    await app.setAirplaneMode(true);
    await submitSignIn(app, company.users.ana);
    await expect(page.getByText(t('common:connectionNeeded'))).toBeVisible();
    await capture('sign-in-offline');

    await app.setAirplaneMode(false);
    const heldRequest = new Promise(resolve =>
      page.route(PULL_PRICES_URL, resolve),
    );
    await submitSignIn(app, company.users.ana);
    const route = await heldRequest;
    await capture('first-sync');

    await page.route(/\/sync\//, syncRoute => syncRoute.abort());
    await route.abort();
    await expect(page.getByText(t('auth:firstSync.failedTitle'))).toBeVisible();
    await capture('first-sync-failed');
  },
);

scene(
  'session: removed account',
  async ({app, page, company, stack, capture, t}) => {
    await app.signIn(company.users.ana);
    await registerCustomerOffline(app);
    await stack.query('UPDATE users SET active = false WHERE email = $1', [
      company.users.ana.email,
    ]);
    await app.setAirplaneMode(false);
    await expect(page.getByText(t('auth:removed.title'))).toBeVisible();
    await capture('account-removed');
  },
);

scene('session: expired', async ({app, page, company, stack, capture, t}) => {
  await app.signIn(company.users.ana);
  await stack.query(
    'DELETE FROM auth_sessions USING users WHERE users.id = user_id AND email = $1',
    [company.users.ana.email],
  );
  await app.restart();
  await expect(
    page.getByRole('heading', {name: t('auth:expired.title')}),
  ).toBeVisible();
  await capture('session-expired');
});

scene('home and menu', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.ana);
  await capture('home');
  await page
    .getByRole('button', {name: 'Café do Largo'})
    .evaluate(row => row.scrollIntoView());
  await capture('home-attention');

  await app.openTab(t('common:tabs.menu'));
  await page.getByRole('button', {name: t('sync:title')}).click();
  await capture('sync');

  await app.restart();
  await app.waitForFirstSync();
  await registerCustomerOffline(app);
  await capture('home-offline');
  await app.openTab(t('common:tabs.menu'));
  await page.getByRole('button', {name: t('sync:title')}).click();
  await capture('sync-pending');

  await page.getByRole('button', {name: t('common:back')}).click();
  await page.getByRole('button', {name: t('auth:signOut.action')}).click();
  await capture('sign-out-pending');
});

scene('menu of a manager', async ({app, company, capture, t}) => {
  await app.signIn(company.users.rui);
  await app.openTab(t('common:tabs.menu'));
  await capture('menu-manager');
});
