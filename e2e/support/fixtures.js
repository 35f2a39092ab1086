import {test as baseTest, expect} from '@playwright/test';
import {createDemoCompany} from '../../dev/data/companies';
import {listMail} from '../../dev/smtp/mailbox';
import {StackClient} from '../../dev/stack/StackClient';
import {i18n} from '../../src/locales/i18n';
import {resolveLanguage} from '../../src/locales/languages';
import {AppDriver} from './AppDriver';
import {readStackConfig} from './stack';

// Chromium logs every failed request, and tests make requests fail on purpose.
const FAILED_REQUEST_MESSAGE =
  /^(Failed to load resource|WebSocket connection to .* failed)/;

function recordConsoleProblems(context, problems) {
  context.on('weberror', webError =>
    problems.push(webError.error().stack || webError.error().message),
  );
  context.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !FAILED_REQUEST_MESSAGE.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
}

function createInbox(mailDirectory) {
  const listMailTo = async address =>
    (await listMail(mailDirectory)).filter(mail => mail.to === address);
  return {
    listMail: listMailTo,
    async waitForMail(address) {
      await expect
        .poll(() => listMailTo(address), {
          message: `Expected an e-mail to ${address}`,
        })
        .not.toHaveLength(0);
      return (await listMailTo(address))[0];
    },
  };
}

export {expect};

export const test = baseTest.extend({
  companyKey: ['aurora', {option: true}],
  /** Replaces fields of the demo company, such as `primaryColor`. */
  companyOverrides: [{}, {option: true}],

  stack: async ({}, use) => {
    const stack = new StackClient(readStackConfig());
    await use(stack);
    await stack.pauseErpConnections();
  },

  baseURL: ({stack}, use) => use(stack.previewUrl),

  /** A fresh copy of a demo company, so that no test sees another's data. */
  company: async ({stack, companyKey, companyOverrides}, use) => {
    await use(
      await stack.createIsolatedCompany({
        ...createDemoCompany(companyKey),
        ...companyOverrides,
      }),
    );
  },

  erp: ({stack, company}, use) =>
    use(
      Object.assign(company.erp, {
        runImport: () => stack.runImport(company.id),
      }),
    ),

  inbox: ({stack}, use) => use(createInbox(stack.mailDirectory)),

  createApiClient: ({stack}, use) =>
    use((user, apiUrl) => stack.createApiClient(user, apiUrl)),

  t: ({locale}, use) => use(i18n.getFixedT(resolveLanguage(locale))),

  consoleProblems: async ({}, use) => {
    const problems = [];
    await use(problems);
    expect(problems, 'The browser console has no warnings or errors').toEqual(
      [],
    );
  },

  app: async ({page, t, consoleProblems}, use) => {
    recordConsoleProblems(page.context(), consoleProblems);
    await use(new AppDriver(page, t));
    await page.close();
  },

  openSecondApp: async ({browser, t, consoleProblems}, use) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      return new AppDriver(await context.newPage(), t);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
