import path from 'node:path';
import {expect, test} from './fixtures';

const MAX_SETTLE_ATTEMPTS = 12;
const SETTLE_INTERVAL_MS = 300;

/** Repeats the screenshot until two in a row are equal, so animations and photos have finished. */
async function captureSettledScreen(page, filePath) {
  let previousImage = null;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({path: filePath, scale: 'device'});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

export {expect};

/** A test that takes screenshots: `capture(name)` saves the screen as `<name>.png`. */
export const scene = test.extend({
  screenshotDirectory: ['', {option: true}],
  isLargeText: [false, {option: true}],

  app: async ({app, isLargeText}, use) => {
    await app.page.addInitScript(
      settings => {
        const storedSettings = JSON.parse(
          localStorage.getItem('preview-settings'),
        );
        localStorage.setItem(
          'preview-settings',
          JSON.stringify({...settings, ...storedSettings}),
        );
      },
      {isLargeText},
    );
    await use(app);
  },

  capture: ({page, screenshotDirectory}, use) =>
    use((name, targetPage = page) =>
      captureSettledScreen(
        targetPage,
        path.join(screenshotDirectory, `${name}.png`),
      ),
    ),
});
