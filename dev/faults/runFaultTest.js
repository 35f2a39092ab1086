import {setTimeout as delay} from 'node:timers/promises';
import axios from 'axios';
import waitUntil from 'p-wait-for';
import {createDemoCompany} from '../data/companies';
import {runWithStack} from '../stack/runWithStack';
import {SellerClient} from '../stack/SellerClient';
import {HOST} from '../stack/ServiceProcess';
import {findFreePort, TestStack} from '../stack/TestStack';
import {CHECKS} from './checks';
import {FAULTS, listOrderRequests, SLOW_ERP} from './faults';
import {FieldSeller} from './FieldSeller';

const SELLER_COUNT = 50;
const ROUND_COUNT = 20;
const REQUEST_TIMEOUT_MS = 60000;
const RECOVERY_TIMEOUT_MS = 300000;

async function startServices(stack) {
  const redisPort = await findFreePort();
  const redis = await stack.startProcess({
    name: 'redis',
    command: [
      'redis-server',
      '--bind',
      HOST,
      '--port',
      String(redisPort),
      '--save',
      '',
      '--dir',
      stack.logDirectory,
    ],
    port: redisPort,
  });
  await stack.start({
    REDIS_URL: `redis://${HOST}:${redisPort}`,
    ACCESS_TOKEN_LIFETIME_SECONDS: '7200',
    ERP_TIMEOUT_SECONDS: '4',
  });
  const workers = [stack.worker, await stack.startWorker('second-worker')];
  return {
    api: stack.api,
    workers,
    redis,
    databaseUrl: stack.config.environment.DATABASE_URL,
  };
}

function createCompany() {
  const aurora = createDemoCompany('aurora');
  const users = Array.from({length: SELLER_COUNT}, (_, index) => ({
    ...aurora.users[0],
    key: `seller${index}`,
    name: `Seller ${index}`,
  }));
  return {...aurora, users, orders: [], pendingCustomers: []};
}

async function signInSellers(stack, users) {
  const sellers = [];
  for (const user of users) {
    const http = axios.create({
      baseURL: stack.config.apiUrl,
      proxy: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
    sellers.push(
      new FieldSeller(await SellerClient.signIn(http, user), sellers.length),
    );
  }
  return sellers;
}

/** Every seller submits one order at once. The fault starts when the first has its result. */
async function runRound(round, sellers, system) {
  const fault = FAULTS[round % FAULTS.length];
  const submissions = sellers.map(seller =>
    seller.submitOrder(round, ROUND_COUNT),
  );
  await Promise.all([
    Promise.race(submissions).then(() => fault.inject(system)),
    ...sellers.map((seller, index) =>
      submissions[index].then(() => seller.pullOrders()),
    ),
  ]);
  // The next fault must hit workers that have recovered from this one and are busy again.
  const minOrderCount = (round + 0.5) * SELLER_COUNT;
  await waitUntil(() => system.erpAccount.orders.length >= minOrderCount, {
    timeout: {
      milliseconds: RECOVERY_TIMEOUT_MS,
      message: `The workers did not recover from the fault "${fault.name}"`,
    },
  });
  console.log(
    `Round ${round + 1}/${ROUND_COUNT}: ${fault.name}; the ERP has ${system.erpAccount.orders.length} orders`,
  );
}

/** Returns at the timeout too, so that the checks can name what is missing. */
async function waitForRecovery(sellers) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  let waitingSellers = sellers;
  while (waitingSellers.length > 0 && Date.now() < deadline) {
    await delay(2000);
    await Promise.all(waitingSellers.map(seller => seller.pullOrders()));
    waitingSellers = waitingSellers.filter(
      seller => !seller.hasEveryErpNumber(),
    );
  }
}

function printFigures({sellers, erpAccount}) {
  const retryCount = sellers.reduce(
    (sum, seller) => sum + seller.retryCount,
    0,
  );
  const requests = listOrderRequests(erpAccount);
  const unansweredCount = requests.filter(
    request => request.status === null,
  ).length;
  console.log(
    `${erpAccount.orders.length} orders in the ERP, after ${retryCount} repeated API requests ` +
      `and ${requests.length} ERP submissions, ${unansweredCount} of them unanswered`,
  );
}

async function runFaultTest(stack) {
  const services = await startServices(stack);
  const company = await stack.client.createIsolatedCompany(createCompany());
  const sellers = await signInSellers(stack, Object.values(company.users));
  const erpAccount = stack.erpAccounts.get(company.id);
  erpAccount.setBehavior(SLOW_ERP);

  for (let round = 0; round < ROUND_COUNT; round++) {
    await runRound(round, sellers, {...services, erpAccount});
  }
  await waitForRecovery(sellers);

  printFigures({sellers, erpAccount});
  for (const [statement, runCheck] of Object.entries(CHECKS)) {
    runCheck({sellers, erpAccount});
    console.log(`Passed: ${statement}`);
  }
}

TestStack.create('faults').then(stack =>
  runWithStack(stack, () => runFaultTest(stack)),
);
