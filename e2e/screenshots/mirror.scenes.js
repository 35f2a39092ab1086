import {openMirror, openQuote, sendMirrorEmail} from '../support/mirrorSteps';
import {scene} from '../support/scenes';

scene.beforeEach(({app, company}) => app.signIn(company.users.ana));

scene('mirror sharing', async ({app, page, capture, t}) => {
  await openMirror(app, '10517');
  await capture('mirror-image');

  await page.getByRole('button', {name: t('mirror:whatsApp')}).click();
  await page.getByRole('dialog', {name: 'Share sheet'}).waitFor();
  await capture('mirror-share-sheet');
});

scene('mirror of a long order', async ({app, capture}) => {
  await openMirror(app, '10515');
  await capture('mirror-pdf');
});

scene('mirror of a draft', async ({app, capture}) => {
  await openQuote(app);
  await capture('mirror-quote');
});

scene('mirror e-mail', async ({app, page, company, capture, t}) => {
  await openMirror(app, '10505');
  await app.setAirplaneMode(true);
  await sendMirrorEmail(app, 'compras');
  await capture('mirror-email-invalid');

  await page
    .getByLabel(t('mirror:email.recipient'))
    .fill(company.createEmail('buyer'));
  await page.getByRole('button', {name: t('mirror:email.send')}).click();
  await capture('mirror-email-queued');

  await app.setAirplaneMode(false);
  await page
    .getByText(new RegExp(`^${t('mirror:email.states.sent', {time: ''})}`))
    .last()
    .waitFor();
  await capture('mirror-email-sent');
});
