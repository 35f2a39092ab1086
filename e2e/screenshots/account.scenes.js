import {
  followLink,
  getField,
  openMenuItem,
  pasteInvitation,
  receiveLink,
  requestPasswordReset,
} from '../support/accountSteps';
import {getButton} from '../support/catalogSteps';
import {expect, scene} from '../support/scenes';

scene(
  'account: invitation',
  async ({app, page, company, inbox, createApiClient, capture, t}) => {
    const email = company.createEmail('bia');
    const manager = await createApiClient(company.users.rui);
    const {data: seller} = await manager.post('/sellers', {
      name: 'Bia Lima',
      email,
      maxDiscountPct: '5',
      allowedPriceTableIds: [],
    });
    const link = await receiveLink(inbox, email);
    await page.goto(link);
    await capture('invitation-page');

    await pasteInvitation(app, 'See you on Monday');
    await capture('invitation-paste');

    await followLink(app, link);
    await expect(getField(app, t('account:newPassword'))).toBeVisible();
    await capture('invitation-password');

    await manager.delete(`/sellers/${seller.id}`);
    await pasteInvitation(app, link);
    await expect(
      page.getByText(t('account:errors.invitation_revoked')),
    ).toBeVisible();
    await capture('invitation-revoked');
  },
);

scene('account: password reset', async ({app, company, inbox, capture, t}) => {
  const {email} = company.users.ana;
  await app.open();
  await requestPasswordReset(app, email);
  await capture('forgot-password-sent');
  await getButton(app, t('account:forgotPassword.notReceived')).click();
  await capture('forgot-password');

  await followLink(app, await receiveLink(inbox, email));
  await getField(app, t('account:newPassword')).fill('short');
  await getButton(app, t('account:passwordReset.action')).click();
  await capture('reset-password');
});

scene(
  'account: settings and support',
  async ({app, page, company, capture, t}) => {
    await app.signIn(company.users.ana);
    await openMenuItem(app, 'settings');
    await capture('settings');

    await page
      .getByRole('button', {name: t('account:clearCache.action')})
      .click();
    await capture('settings-clear-cache');
    await getButton(app, t('common:cancel')).click();

    await getButton(app, t('account:changePassword.title')).click();
    await getField(app, t('account:changePassword.currentPassword')).fill(
      'incorrect',
    );
    await getField(app, t('account:newPassword')).fill('a new passphrase');
    await getButton(app, t('account:changePassword.action')).click();
    await expect(
      page.getByText(t('account:validation.password_incorrect')),
    ).toBeVisible();
    await capture('change-password');

    await app.restart();
    await openMenuItem(app, 'support');
    await capture('support');
  },
);
