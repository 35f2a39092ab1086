import {expect} from '@playwright/test';
import {getButton} from './catalogSteps';

export const NEW_PASSWORD = 'a new passphrase';

/** `menuKey` is a key of the `menu` texts, such as 'sellers'. */
export async function openMenuItem(app, menuKey) {
  await app.openTab(app.t('common:tabs.menu'));
  await app.page.getByRole('button', {name: app.t(`menu:${menuKey}`)}).click();
}

export function getField({page}, label) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export async function receiveLink(inbox, address) {
  const {text} = await inbox.waitForMail(address);
  return /http\S+token=\S+/.exec(text)[0];
}

/** Follows the e-mailed link to the server's page, and that page's button to the app. */
export async function followLink(app, link) {
  await app.page.goto(link);
  await app.open({link: await app.page.getByRole('link').getAttribute('href')});
}

export async function pasteInvitation(app, link) {
  await app.open();
  await getButton(app, app.t('auth:signIn.invitation')).click();
  await app.setClipboardText(link);
  await getButton(app, app.t('account:link.paste')).click();
}

/** `purpose` is 'invitation' or 'passwordReset'. Ends on Home. */
export async function choosePassword(app, purpose) {
  await getField(app, app.t('account:newPassword')).fill(NEW_PASSWORD);
  await getButton(app, app.t(`account:${purpose}.action`)).click();
  await app.waitForFirstSync();
}

/** Starts on Sellers and fills the form without sending it. */
export async function fillInvitation(app, {name, email}) {
  const {page, t} = app;
  await getButton(app, t('admin:sellers.invite')).click();
  await getField(app, t('admin:sellerForm.name')).fill(name);
  await getField(app, t('account:email')).fill(email);
  await getField(app, t('admin:sellerForm.maxDiscount')).fill('7,5');
  await page.getByRole('checkbox', {name: 'Wholesale'}).click();
}

export async function inviteSeller(app, seller) {
  await fillInvitation(app, seller);
  await getButton(app, app.t('admin:sellerActions.invite.label')).click();
  await expect(app.page.getByRole('button', {name: seller.name})).toBeVisible();
}

export async function requestPasswordReset(app, email) {
  await getButton(app, app.t('auth:signIn.forgotPassword')).click();
  await getField(app, app.t('account:email')).fill(email);
  await getButton(app, app.t('account:forgotPassword.action')).click();
  await expect(
    app.page.getByText(app.t('account:forgotPassword.sentTitle')),
  ).toBeVisible();
}
