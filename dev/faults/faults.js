import {setTimeout as delay} from 'node:timers/promises';
import waitUntil from 'p-wait-for';
import {terminateConnections} from '../stack/postgres';

// A short delay keeps ERP requests in flight long enough for a fault to hit them.
export const SLOW_ERP = {mode: 'delay', delayMs: 50};
const TIMED_OUT_REQUEST_COUNT = 8;
const CONNECTION_CUT_COUNT = 3;
const WAIT_OPTIONS = {interval: 10, timeout: 300000};

export function listOrderRequests(erpAccount) {
  return erpAccount.requests.filter(
    ({method, path}) => method === 'PUT' && path.startsWith('/orders/'),
  );
}

function waitForOpenOrderRequest(erpAccount) {
  return waitUntil(
    () =>
      listOrderRequests(erpAccount).some(request => request.endedAt === null),
    WAIT_OPTIONS,
  );
}

async function killAndRestart(services) {
  await Promise.all(services.map(service => service.stop('SIGKILL')));
  await Promise.all(services.map(service => service.start()));
}

async function killWorkers({workers, erpAccount}) {
  await waitForOpenOrderRequest(erpAccount);
  await killAndRestart(workers);
}

async function killRedis({redis, erpAccount}) {
  await waitForOpenOrderRequest(erpAccount);
  await killAndRestart([redis]);
}

async function cutConnections({databaseUrl}) {
  for (let count = 0; count < CONNECTION_CUT_COUNT; count++) {
    await terminateConnections(databaseUrl);
    await delay(200);
  }
}

async function timeOutAfterCommit({erpAccount}) {
  const targetCount = erpAccount.orders.length + TIMED_OUT_REQUEST_COUNT;
  erpAccount.setBehavior({mode: 'timeout'});
  await waitUntil(() => erpAccount.orders.length >= targetCount, WAIT_OPTIONS);
  erpAccount.setBehavior(SLOW_ERP);
}

/** Each fault takes `{api, workers, redis, databaseUrl, erpAccount}` and ends by itself. */
export const FAULTS = [
  {name: 'API killed', inject: ({api}) => killAndRestart([api])},
  {name: 'workers killed during an ERP request', inject: killWorkers},
  {name: 'Redis killed, with all its data', inject: killRedis},
  {name: 'database connections cut', inject: cutConnections},
  {name: 'ERP timed out after committing', inject: timeOutAfterCommit},
];
