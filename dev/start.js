import {existsSync} from 'node:fs';
import {readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import getPort from 'get-port';
import {v5 as createNamedUuid} from 'uuid';
import {createDemoCompany, DEMO_COMPANY_KEYS} from './data/companies';
import {TEST_LOGINS, TEST_PASSWORD} from './data/logins';
import {ErpAccount} from './erp/ErpAccount';
import {createInboxApp} from './smtp/createInboxApp';
import {BUILD_DIRECTORY} from './stack/paths';
import {dropDatabase, getDatabaseUrl} from './stack/postgres';
import {startLivePreview} from './stack/preview';
import {getRedisUrl} from './stack/redis';
import {runWithStack, waitForInterruption} from './stack/runWithStack';
import {HOST} from './stack/ServiceProcess';
import {SetupError} from './stack/SetupError';
import {formatUrl, Stack} from './stack/Stack';

const DIRECTORY = path.join(BUILD_DIRECTORY, 'dev');
const ERP_STATE_FILE = path.join(DIRECTORY, 'erp.json');
const DEFAULT_PORTS = {
  preview: 5173,
  api: 8000,
  metro: 8081,
  erp: 8010,
  seed: 8011,
  smtp: 1025,
  inbox: 8025,
};

function getPortVariable(name) {
  return `${name.toUpperCase()}_PORT`;
}

function readPorts() {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [
    name,
    Number(process.env[getPortVariable(name)] || port),
  ]);
  return Object.fromEntries(entries);
}

async function checkPorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({port})) !== port) {
      throw new SetupError(
        `Port ${port} is not available. Stop the program that uses it, or set ${getPortVariable(name)} to a free port.`,
      );
    }
  }
}

/** The database outlives a run, so the ERP stand-in must remember what it accepted. */
async function restoreErpAccounts({erpAccounts}) {
  const entries = existsSync(ERP_STATE_FILE)
    ? JSON.parse(await readFile(ERP_STATE_FILE, 'utf8'))
    : [];
  entries.forEach(([key, state]) =>
    erpAccounts.set(key, new ErpAccount(state)),
  );
}

async function seedDemoCompanies(stack) {
  for (const key of DEMO_COMPANY_KEYS) {
    const id = createNamedUuid(key, createNamedUuid.DNS);
    await stack.client.seedCompany(createDemoCompany(key), {
      id,
      erpAccountKey: key,
    });
  }
}

function printSummary(ports) {
  const logins = TEST_LOGINS.map(
    ({email, role, companyName}) =>
      `  ${email.padEnd(28)}${role}, ${companyName}`,
  );
  console.log(`
Mascate is running. Press Ctrl-C to stop it.

  Browser preview  ${formatUrl(ports.preview)}
  API              ${formatUrl(ports.api)}
  Inbox            ${formatUrl(ports.inbox)}
  ERP stand-in     ${formatUrl(ports.erp)}/control/aurora/orders
  Metro            ${formatUrl(ports.metro)} (npm run android, npm run ios)

Test logins, with the password ${TEST_PASSWORD}:
${logins.join('\n')}
`);
}

async function startDevelopment(stack) {
  const {ports} = stack;
  const {values} = parseArgs({options: {reset: {type: 'boolean'}}});
  await checkPorts(ports);
  if (values.reset) {
    await dropDatabase(getDatabaseUrl());
    await rm(DIRECTORY, {recursive: true, force: true});
  }
  await restoreErpAccounts(stack);
  await stack.start({
    DATABASE_URL: getDatabaseUrl(),
    REDIS_URL: getRedisUrl(),
    REDIS_KEY_PREFIX: process.env.REDIS_KEY_PREFIX || 'mascate-dev:',
    LOG_LEVEL: process.env.LOG_LEVEL || 'WARNING',
    ERP_IMPORT_INTERVAL_SECONDS: '30',
  });
  console.log('Loading the demo companies...');
  await seedDemoCompanies(stack);
  stack.addCleanup(() =>
    writeFile(ERP_STATE_FILE, JSON.stringify([...stack.erpAccounts])),
  );
  await stack.serveApp(createInboxApp(stack.config.mailDirectory), ports.inbox);
  await stack.startProcess({
    name: 'metro',
    command: [
      process.execPath,
      require.resolve('react-native/cli.js'),
      'start',
      '--no-interactive',
      `--host=${HOST}`,
      `--port=${ports.metro}`,
    ],
    port: ports.metro,
  });
  await startLivePreview(stack, ports.preview);
  printSummary(ports);
  await waitForInterruption();
}

const developmentStack = new Stack({directory: DIRECTORY, ports: readPorts()});
runWithStack(developmentStack, () => startDevelopment(developmentStack));
