import {readFile} from 'node:fs/promises';
import {readPdfPages} from '../dev/testing/readPdfPages';
import {expect, test} from './support/fixtures';
import {
  openListedOrder,
  openMirror,
  openQuote,
  sendMirrorEmail,
} from './support/mirrorSteps';

const getShareSheet = page => page.getByRole('dialog', {name: 'Share sheet'});

/** Runs in the page. */
async function inspectMirrorImage(image) {
  await image.decode();
  const {naturalWidth: width, naturalHeight: height} = image;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  context.drawImage(image, 0, 0);
  const lowerHalf = context.getImageData(0, height / 2, width, height / 2).data;
  const isDarkPixel = (value, index) => index % 4 === 0 && value < 100;
  return {
    bannerColor: [...context.getImageData(2, 2, 1, 1).data],
    isPortrait: height > width,
    hasText: lowerHalf.filter(isDarkPixel).length > 5000,
  };
}

async function downloadSharedPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getShareSheet(page).getByRole('link').click(),
  ]);
  return readPdfPages(await readFile(await download.path()));
}

test.beforeEach(({app, company}) => app.signIn(company.users.ana));

test('acceptance 8: without WhatsApp, the share sheet opens with the mirror image', async ({
  app,
  page,
}) => {
  await app.setSettings({isWhatsAppInstalled: false});
  await openMirror(app, '10505');

  await page.getByRole('button', {name: 'WhatsApp'}).click();

  const image = getShareSheet(page).getByRole('img', {name: 'Order-10505.png'});
  expect(await image.evaluate(inspectMirrorImage)).toEqual({
    bannerColor: [0x16, 0x52, 0xf0, 0xff],
    isPortrait: true,
    hasText: true,
  });
});

test('a long order is shared offline as a PDF with every line', async ({
  app,
  page,
}) => {
  await app.setAirplaneMode(true);
  await openMirror(app, '10515');

  await page.getByRole('button', {name: 'WhatsApp'}).click();

  const pages = await downloadSharedPdf(page);
  expect(pages.join('\n').match(/^[A-Z]{2}-\d{3} /gm)).toHaveLength(40);
});

test('a valid draft is shared as a quote', async ({app, page}) => {
  await openQuote(app);
  await page.getByRole('radio', {name: 'PDF'}).click();

  await page.getByRole('button', {name: 'WhatsApp'}).click();

  const [firstPage] = await downloadSharedPdf(page);
  expect(firstPage).toContain('This is a quote, not an order.');
});

test('an e-mail queued offline arrives once after a restart and a reconnection', async ({
  app,
  page,
  company,
  inbox,
}) => {
  const recipient = company.createEmail('buyer');
  await app.setAirplaneMode(true);
  await openMirror(app, '10505');
  await sendMirrorEmail(app, recipient);
  await expect(page.getByText('Will send on reconnect').last()).toBeVisible();
  await app.restart();
  await openListedOrder(app, '10505');

  await app.setAirplaneMode(false);

  await expect(page.getByText(/^Sent /)).toBeVisible();
  expect(await inbox.listMail(recipient)).toMatchObject([
    {text: expect.stringContaining('1,412.71')},
  ]);
});
