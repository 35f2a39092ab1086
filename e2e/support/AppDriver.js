import {expect} from '@playwright/test';
import {findPicture} from '../../dev/data/pictures';

const FIRST_SYNC_TIMEOUT_MS = 90000;

/** One phone: the app in its own browser context. `t` translates into its language. */
export class AppDriver {
  constructor(page, t) {
    this.page = page;
    this.t = t;
  }

  /** Starts the app, from a `mascate://` link when one is given. */
  async open({link} = {}) {
    await this.page.goto(link ? `/?${new URLSearchParams({link})}` : '/');
  }

  async restart() {
    await this.open();
  }

  /** Signs in through the form and waits for the first sync to finish. */
  async signIn({email, password}) {
    const {page, t} = this;
    if (page.url() === 'about:blank') {
      await this.open();
    }
    await page.getByLabel(t('auth:signIn.email'), {exact: true}).fill(email);
    await page
      .getByLabel(t('auth:signIn.password'), {exact: true})
      .fill(password);
    await page
      .getByRole('button', {name: t('auth:signIn.action'), exact: true})
      .click();
    await this.waitForFirstSync();
  }

  async waitForFirstSync() {
    await expect(this.page.getByRole('tab').first()).toBeVisible({
      timeout: FIRST_SYNC_TIMEOUT_MS,
    });
  }

  async openTab(name) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Sets the switches of dev/preview/settings.js. */
  async setSettings(settings) {
    await this.page.evaluate(
      values => window.preview.setSettings(values),
      settings,
    );
  }

  async setAirplaneMode(isAirplaneMode) {
    await this.setSettings({isAirplaneMode});
  }

  async receiveUrl(url) {
    await this.page.evaluate(value => window.preview.receiveUrl(value), url);
  }

  async setClipboardText(text) {
    await this.page.evaluate(
      value => window.preview.setClipboardText(value),
      text,
    );
  }

  /** Presses `trigger` and answers the image picker that it opens. */
  async pickImage(
    trigger,
    filePath = findPicture('serra-verde-logo.png').path,
  ) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(filePath);
  }
}
