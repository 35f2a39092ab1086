import {PDFDocument} from '@cantoo/pdf-lib';
import {
  createFakeServices,
  ONE_PIXEL_PNG,
} from '../../../../dev/testing/createFakeServices';
import {
  createTestLines,
  createTestMirror,
} from '../../../../dev/testing/mirrorFactories';
import {createTestLine} from '../../../../dev/testing/orderFactories';
import {readPdfPages} from '../../../../dev/testing/readPdfPages';
import {i18n} from '../../../locales/i18n';
import {createTheme} from '../../../theme/createTheme';
import {createMirrorPdf} from './createMirrorPdf';

async function createTestPdf(orderFields) {
  const {fonts} = createFakeServices();
  return createMirrorPdf(createTestMirror(orderFields), {
    theme: createTheme({}),
    fontFiles: {
      regular: await fonts.readFont('Inter-Regular'),
      semiBold: await fonts.readFont('Inter-SemiBold'),
    },
    logoPng: ONE_PIXEL_PNG,
    t: i18n.getFixedT('en', 'mirror'),
  });
}

async function renderPages(orderFields) {
  return readPdfPages(await createTestPdf(orderFields));
}

it('uses A4 pages', async () => {
  const document = await PDFDocument.load(await createTestPdf());

  expect(document.getPage(0).getSize()).toEqual({
    width: 595.28,
    height: 841.89,
  });
});

it.each([
  [1, 'Total R$10.00'],
  [40, 'Total R$400.00'],
  [500, 'Total R$5,000.00'],
])('ends a %i-line order with "%s"', async (lineCount, expectedText) => {
  const pages = await renderPages({lines: createTestLines(lineCount)});

  expect(pages.at(-1)).toContain(expectedText);
});

it('prints each of 500 lines once, in order', async () => {
  const lines = createTestLines(500);

  const pages = await renderPages({lines});

  expect(pages.join('\n').match(/Product \d+/g)).toEqual(
    lines.map(line => line.itemName),
  );
});

it('repeats the column headers on the second page', async () => {
  const pages = await renderPages({lines: createTestLines(40)});

  expect(pages[1]).toContain('Code Item Quantity Unit price Amount');
});

it('numbers the pages', async () => {
  const pages = await renderPages({lines: createTestLines(40)});

  expect(pages.join('\n').match(/Page \d of \d/g)).toEqual([
    'Page 1 of 2',
    'Page 2 of 2',
  ]);
});

it.each([
  ['composed accents', 'Açúcar e pão', 'Açúcar e pão'],
  ['decomposed accents', 'Açúcar e pão'.normalize('NFD'), 'Açúcar e pão'],
  ['emoji', 'Thanks 🙏🏽 👨‍👩‍👧 🇧🇷 see you at 10', 'Thanks see you at 10'],
  ['a script that the font lacks', 'Gate 東', 'Gate □'],
])('prints notes with %s', async (_, notes, expectedText) => {
  const [page] = await renderPages({notes});

  expect(page).toContain(expectedText);
});

it('wraps an item name without spaces and loses no character', async () => {
  const line = createTestLine({itemName: 'W'.repeat(120)});

  const [page] = await renderPages({lines: [line]});

  expect(page.match(/W+/g).map(row => row.length)).toEqual([31, 31, 31, 27]);
});

it('continues long notes on the next page', async () => {
  const pages = await renderPages({notes: `${'Row\n'.repeat(60)}Last row`});

  expect(pages[1]).toContain('Last row');
});
