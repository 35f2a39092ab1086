import {createUniqueSuffix} from '../dev/stack/StackClient';
import {
  choosePassword,
  followLink,
  getField,
  inviteSeller,
  NEW_PASSWORD,
  openMenuItem,
  pasteInvitation,
  receiveLink,
  requestPasswordReset,
} from './support/accountSteps';
import {getButton, startOrder} from './support/catalogSteps';
import {expect, test} from './support/fixtures';

async function createCompany(stack, managerEmail) {
  const {url, token} = await stack.createErpAccount();
  await stack.runCli([
    'company',
    'create',
    '--name=Casa Nova',
    '--language=en',
    '--manager-name=Marta Dias',
    `--manager-email=${managerEmail}`,
    `--url=${url}`,
    `--token=${token}`,
  ]);
}

async function submitOrder(app) {
  const {page} = app;
  await startOrder(app);
  await getButton(app, 'Add items').click();
  await page
    .getByRole('searchbox', {name: app.t('catalog:search')})
    .fill('PA-101');
  await page.getByRole('button', {name: 'Add Açúcar Cristal 5kg'}).click();
  await getField(app, 'Quantity of Açúcar Cristal 5kg').fill('60');
  await page.keyboard.press('Enter');
  await page.getByRole('button', {name: /Mercado Boa Vista.*600\.00/}).click();
  await getField(app, 'Payment term').selectOption({label: 'Cash'});
  await getButton(app, 'Submit').click();
}

test('a new company gets from the command line to its first received order', async ({
  app: managerApp,
  openSecondApp,
  stack,
  inbox,
}) => {
  const domain = `casa-nova-${createUniqueSuffix()}.example`;
  const seller = {name: 'Bia Lima', email: `bia@${domain}`};
  await createCompany(stack, `marta@${domain}`);

  await followLink(managerApp, await receiveLink(inbox, `marta@${domain}`));
  await choosePassword(managerApp, 'invitation');
  await managerApp.openTab('Menu');
  await expect(
    managerApp.page.getByRole('button', {name: /ERP connection.*Synced/}),
  ).toBeVisible({timeout: 90000});
  await openMenuItem(managerApp, 'sellers');
  await inviteSeller(managerApp, seller);

  const sellerApp = await openSecondApp();
  await pasteInvitation(sellerApp, await receiveLink(inbox, seller.email));
  await choosePassword(sellerApp, 'invitation');
  await submitOrder(sellerApp);
  await expect(
    sellerApp.page.getByRole('heading', {name: /#\d+/}),
  ).toBeVisible();

  await managerApp.restart();
  await openMenuItem(managerApp, 'teamSales');
  await expect(
    managerApp.page.getByRole('button', {name: 'Mercado Boa Vista'}),
  ).toHaveText(/Bia Lima.*R\$600\.00Received/s);
});

test('a seller resets a forgotten password by e-mail', async ({
  app,
  company,
  inbox,
  createApiClient,
}) => {
  const {email} = company.users.ana;
  await app.open();
  await requestPasswordReset(app, ` ${email.toUpperCase()} `);

  await followLink(app, await receiveLink(inbox, email));
  await choosePassword(app, 'passwordReset');

  await expect(
    createApiClient({email, password: NEW_PASSWORD}),
  ).resolves.toBeDefined();
  await expect(createApiClient(company.users.ana)).rejects.toMatchObject({
    status: 401,
  });
});

test('a seller changes the password and stays signed in', async ({
  app,
  page,
  company,
  createApiClient,
}) => {
  const {email, password} = company.users.ana;
  await app.signIn(company.users.ana);
  await openMenuItem(app, 'settings');

  await getButton(app, 'Change password').click();
  await getField(app, 'Current password').fill(password);
  await getField(app, 'New password').fill(NEW_PASSWORD);
  await getButton(app, 'Save password').click();

  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
  await expect(
    createApiClient({email, password: NEW_PASSWORD}),
  ).resolves.toBeDefined();
});
