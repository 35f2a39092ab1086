import {setTimeout as delay} from 'node:timers/promises';
import {Router} from 'express';
import {findPicture} from '../data/pictures';
import {ERP_TOKEN, ErpError} from './ErpAccount';

// Smaller than the demo's price feed, so that paging is exercised.
const PAGE_SIZE = 100;

function logRequest(request, response, next) {
  const entry = {
    method: request.method,
    path: request.path,
    startedAt: performance.now(),
    endedAt: null,
    status: null,
  };
  request.account.requests.push(entry);
  request.logEntry = entry;
  response.on('finish', () => {
    entry.status = response.statusCode;
  });
  response.on('close', () => {
    entry.endedAt = performance.now();
  });
  next();
}

function checkToken(request, _response, next) {
  if (request.get('Authorization') !== `Bearer ${ERP_TOKEN}`) {
    throw new ErpError(401, 'The token is not valid');
  }
  next();
}

async function applyBehavior(request, _response, next) {
  const {mode, delayMs} = request.account.behavior;
  if (mode === 'fail') {
    throw new ErpError(503, 'The ERP is unavailable');
  }
  if (mode === 'delay') {
    await delay(delayMs, undefined, {ref: false});
    // A request whose client has gone keeps running in the ERP until now.
    request.logEntry.endedAt &&= performance.now();
  }
  next();
}

function createPage(records, {cursor = '0'}) {
  const start = Number(cursor);
  const end = start + PAGE_SIZE;
  return {
    records: records.slice(start, end),
    nextCursor: end < records.length ? String(end) : null,
    totalCount: records.length,
  };
}

function filterByQuery(records, field, query) {
  const values = [query[field] ?? []].flat();
  return values.length > 0
    ? records.filter(record => values.includes(record[field]))
    : records;
}

function serializeOrderStatus({
  id,
  number,
  status,
  total,
  receivedAt,
  closedAt,
}) {
  return {id, number, status, total, receivedAt, closedAt};
}

/** In the 'timeout' mode a submission is stored, but its response is never sent. */
function sendSubmissionResult({account}, response, record) {
  if (account.behavior.mode !== 'timeout') {
    response.json(record);
  }
}

/** The routes of docs/erp-rest-contract.md. */
export const contractRouter = Router();

contractRouter.use(logRequest, checkToken, applyBehavior);

contractRouter.get('/connection', ({account}, response) => {
  response.json({name: account.name});
});

contractRouter.get('/order-statuses', ({account, query}, response) => {
  const orders = filterByQuery(account.listAllOrders(), 'id', query);
  response.json(createPage(orders.map(serializeOrderStatus), query));
});

contractRouter.get('/photos/:photoId', ({params}, response) => {
  const picture = findPicture(`${params.photoId}.webp`);
  if (!picture) {
    throw new ErpError(404, `Photo ${params.photoId} does not exist`);
  }
  response.sendFile(picture.path, {dotfiles: 'allow'});
});

contractRouter.get('/:feedName', ({account, params, query}, response) => {
  if (!Object.hasOwn(account.feeds, params.feedName)) {
    throw new ErpError(404, `Feed ${params.feedName} does not exist`);
  }
  const records = filterByQuery(
    account.feeds[params.feedName],
    'itemCode',
    query,
  );
  response.json(createPage(records, query));
});

contractRouter.put('/customers/:id', (request, response) => {
  const {code, baseVersion, ...values} = request.body;
  const customer =
    code === null
      ? request.account.createCustomer(request.params.id, values)
      : request.account.editCustomer(code, baseVersion, values);
  sendSubmissionResult(request, response, customer);
});

contractRouter.put('/orders/:id', (request, response) => {
  const order = request.account.createOrder(request.params.id, request.body);
  sendSubmissionResult(request, response, serializeOrderStatus(order));
});
