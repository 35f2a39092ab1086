import {fillInvitation, getField, openMenuItem} from '../support/accountSteps';
import {getButton} from '../support/catalogSteps';
import {expect, scene} from '../support/scenes';

scene('admin: sellers', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.rui);
  await openMenuItem(app, 'sellers');
  await fillInvitation(app, {
    name: 'Maria da Conceição Albuquerque Figueiredo',
    email: company.createEmail('maria'),
  });
  await capture('seller-invite');
  await getButton(app, t('admin:sellerActions.invite.label')).click();
  await expect(page.getByRole('button', {name: 'Maria da'})).toBeVisible();
  await expect(page.getByText(company.createEmail('maria'))).toBeHidden();
  await capture('sellers');

  await page.getByRole('button', {name: 'Maria da'}).click();
  await capture('seller-invited');
  await getButton(app, t('common:back')).click();

  await page.getByRole('button', {name: 'Ana Ribeiro'}).click();
  await capture('seller-active');
  await getButton(app, t('admin:sellerActions.remove.label')).click();
  await capture('seller-remove');
});

scene('admin: branding', async ({app, page, company, capture, t}) => {
  await app.signIn(company.users.rui);
  await openMenuItem(app, 'branding');
  await page
    .getByRole('radio', {name: t('admin:branding.colors.green'), exact: true})
    .click();
  await page
    .getByRole('radio', {name: t('admin:branding.colors.yellow')})
    .click();
  await capture('branding');

  await app.setSettings({hasPhotoPermission: false});
  await getField(app, t('admin:branding.primaryColor')).fill('navy');
  await getButton(app, t('admin:logo.changeLabel')).click();
  await capture('branding-errors');
});

scene('admin: team sales', async ({app, page, company, capture, t}) => {
  const chartTitle = page.getByText(t('admin:teamSales.perDay'));
  await app.signIn(company.users.rui);
  await openMenuItem(app, 'teamSales');
  await expect(chartTitle).toBeVisible();
  await capture('team-sales');

  await getField(app, t('admin:teamSales.period')).selectOption('last30Days');
  await getField(app, t('common:roles.seller')).selectOption({
    label: 'Ana Ribeiro',
  });
  await expect(chartTitle).toBeVisible();
  await capture('team-sales-seller');

  await getField(app, t('common:roles.seller')).selectOption({
    label: 'Rui Costa',
  });
  await expect(page.getByText(t('admin:teamSales.emptyTitle'))).toBeVisible();
  await capture('team-sales-empty');

  await app.setAirplaneMode(true);
  await getField(app, t('admin:teamSales.period')).selectOption('today');
  await expect(page.getByText(t('common:connectionNeeded'))).toBeVisible();
  await capture('team-sales-offline');
});

scene(
  'admin: ERP connection',
  async ({app, page, company, erp, capture, t}) => {
    await erp.setPrice('WHOLESALE', 'PA-101', {unitPrice: -1});
    await erp.runImport();
    await app.signIn(company.users.rui);
    await openMenuItem(app, 'erpConnection');
    await expect(page.getByText(t('admin:erp.skippedRows'))).toBeVisible();
    await capture('erp-connection');

    await erp.setBehavior({mode: 'fail'});
    await getButton(app, t('admin:erp.importNow')).click();
    await expect(page.getByText(t('admin:erp.states.failed'))).toBeVisible();
    await capture('erp-connection-failed');
  },
);

scene.describe(() => {
  scene.use({companyKey: 'serra-verde'});

  scene('admin: new company', async ({app, page, company, capture, t}) => {
    await app.signIn(company.users.clara);
    await openMenuItem(app, 'sellers');
    await expect(page.getByText(t('admin:sellers.emptyTitle'))).toBeVisible();
    await capture('sellers-empty');

    await app.restart();
    await openMenuItem(app, 'erpConnection');
    await expect(page.getByRole('progressbar')).toBeHidden();
    await capture('erp-connection-new');
  });
});
