import {getButton} from '../support/catalogSteps';
import {registerCustomer} from '../support/customerSteps';
import {expect, scene} from '../support/scenes';

const PUSH_URL = /\/sync\/push/;

scene.beforeEach(({app, company}) => app.signIn(company.users.ana));

scene('failures: retries exhausted', async ({app, page, capture, t}) => {
  const exhaustedMessage = page.getByText(t('sync:uploadState.exhausted'));
  await page.clock.install();
  await page.route(PUSH_URL, route => route.fulfill({status: 503}));
  await registerCustomer(app, {legalName: 'Mercearia Sol Nascente'});
  await getButton(app, t('common:back')).click();
  await app.openTab(t('common:tabs.menu'));
  await page.getByRole('button', {name: t('sync:title')}).click();
  await capture('sync-retrying');

  await expect(async () => {
    await page.clock.fastForward('11:00');
    await expect(exhaustedMessage).toBeVisible({timeout: 1000});
  }).toPass();
  await capture('sync-exhausted');

  await getButton(app, t('common:back')).click();
  await app.openTab(t('common:tabs.home'));
  await capture('home-upload-failed');
});

scene(
  'failures: recovery',
  async ({app, page, consoleProblems, capture, t}) => {
    // Any screen that formats an amount now fails to render.
    await page.evaluate(() =>
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value: null,
      }),
    );
    await app.openTab(t('common:tabs.orders'));
    await expect(page.getByText(t('common:recovery.title'))).toBeVisible();
    await capture('recovery');
    // React logs the error that this scene causes.
    consoleProblems.length = 0;
  },
);
