import {act, screen} from '@testing-library/react-native';
import {openMenuItem} from '../../../../dev/testing/openMenuItem';
import {respondWith} from '../../../../dev/testing/routeHandlers';

const IMPORT_TIME = '2020-03-10T12:30:00Z';

function createStatus(values) {
  return {
    isConnected: true,
    isImporting: false,
    lastSuccessfulImportAt: IMPORT_TIME,
    lastImport: createImport(),
    waitingCustomerCount: 0,
    waitingOrderCount: 0,
    waitingOrders: [],
    ...values,
  };
}

function createImport(feedValues) {
  const feed = {
    feed: 'items',
    recordCount: 1200,
    changedCount: 0,
    deletedCount: 0,
    skippedCount: 0,
    skippedRows: [],
    failureCode: null,
    ...feedValues,
  };
  return {
    finishedAt: IMPORT_TIME,
    failureCode: feed.failureCode,
    feeds: [feed],
  };
}

function openErpConnection(status, routes) {
  return openMenuItem(/^ERP connection/, {
    loginKey: 'rui',
    routes: {'GET /company/erp': respondWith(status), ...routes},
  });
}

it('shows the counts of the last import', async () => {
  await openErpConnection(
    createStatus({
      lastImport: createImport({changedCount: 3, deletedCount: 1}),
    }),
  );

  expect(await screen.findByText('1,200')).toBeVisible();
  expect(screen.getByText('3 updated · 1 removed')).toBeVisible();
});

it('names a skipped row and its reason', async () => {
  const skippedRows = [
    {code: 'PA-101', reason: 'invalid_record', detail: 'name'},
  ];

  await openErpConnection(
    createStatus({lastImport: createImport({skippedRows})}),
  );

  expect(await screen.findByText('Items · PA-101')).toBeVisible();
  expect(screen.getByText('Missing or invalid field: name')).toBeVisible();
});

it('explains a failed import', async () => {
  await openErpConnection(
    createStatus({lastImport: createImport({failureCode: 'erp_feed_empty'})}),
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^The ERP sent an empty list/,
  );
});

it('says why an order is waiting', async () => {
  const order = {
    id: 'ffffffff',
    customerName: 'Café Azul',
    sellerName: 'Ana',
    total: 100,
    submittedAt: IMPORT_TIME,
    failureCode: 'erp_timeout',
  };

  await openErpConnection(
    createStatus({waitingOrderCount: 1, waitingOrders: [order]}),
  );

  expect(
    await screen.findByRole('button', {name: /Café Azul/}),
  ).toHaveTextContent(/The ERP took too long to answer/);
});

it('follows a requested import until it ends', async () => {
  const {user, api} = await openErpConnection(createStatus(), {
    'POST /company/erp/import': respondWith(createStatus({isImporting: true})),
  });
  const importButton = await screen.findByRole('button', {name: 'Import now'});
  api.setRoute(
    'GET /company/erp',
    respondWith(createStatus({lastImport: createImport({changedCount: 7})})),
  );

  await user.press(importButton);

  expect(await screen.findByText('7 updated')).toBeVisible();
});

it('keeps the report on screen when the connection drops', async () => {
  const {services} = await openErpConnection(createStatus());
  await screen.findByText('Connected');

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('Connection needed')).toBeVisible();
  expect(screen.getByText('1,200')).toBeVisible();
});

it('leads to support when no ERP is connected', async () => {
  const {user} = await openErpConnection(createStatus({isConnected: false}));

  await user.press(
    await screen.findByRole('button', {name: 'Contact support'}),
  );

  expect(await screen.findByText('Details for support')).toBeVisible();
});
