import {screen, waitFor} from '@testing-library/react-native';
import {openMenuItem} from '../../../../dev/testing/openMenuItem';
import {refuseWith, respondWith} from '../../../../dev/testing/routeHandlers';

const SUMMARY = {
  orderCount: 3,
  total: 90000,
  days: [
    {date: '2020-03-09', orderCount: 1, total: 20000},
    {date: '2020-03-10', orderCount: 2, total: 70000},
  ],
  sellers: [
    {sellerId: 'seller-1', sellerName: 'Bia Lima', orderCount: 3, total: 90000},
  ],
};

function createOrder(id, customerName) {
  return {
    id,
    customerName,
    erpNumber: id,
    sellerName: 'Ana',
    status: 'received',
    submittedAt: '2020-03-10T12:00:00Z',
    total: 100,
  };
}

function openTeamSales(routes) {
  return openMenuItem('Team sales', {
    loginKey: 'rui',
    routes: {
      'GET /sellers': respondWith({sellers: []}),
      'GET /team/sales': respondWith(SUMMARY),
      'GET /team/orders': respondWith({
        orders: [createOrder('1', 'Café Azul')],
        nextCursor: null,
      }),
      ...routes,
    },
  });
}

it('shows the total of a pressed day', async () => {
  const {user} = await openTeamSales();

  await user.press(await screen.findByRole('button', {name: /^9 Mar 2020/}));

  expect(
    screen.getByRole('heading', {name: '9 Mar 2020 · 1 order'}),
  ).toBeVisible();
  expect(screen.getByText('R$200.00')).toBeVisible();
});

it('filters by the seller pressed in the ranking', async () => {
  const getSummary = respondWith(SUMMARY);
  const {user} = await openTeamSales({'GET /team/sales': getSummary});

  await user.press(await screen.findByRole('button', {name: /Bia Lima/}));

  await waitFor(() =>
    expect(getSummary.mock.lastCall[0].query.sellerId).toBe('seller-1'),
  );
});

it('loads the next page at the end of the list', async () => {
  const firstPage = {orders: [createOrder('1', 'Café Azul')], nextCursor: '1'};
  const lastPage = {orders: [createOrder('2', 'Bar Verde')], nextCursor: null};

  await openTeamSales({
    'GET /team/orders': ({query}) => ({
      body: query.cursor === '1' ? lastPage : firstPage,
    }),
  });

  expect(await screen.findByText('Bar Verde')).toBeOnTheScreen();
});

it('says when the period has no orders', async () => {
  await openTeamSales({
    'GET /team/orders': respondWith({orders: [], nextCursor: null}),
  });

  expect(await screen.findByText('No orders in this period')).toBeVisible();
});

it('loads again after a failure', async () => {
  const {user, api} = await openTeamSales({
    'GET /team/sales': refuseWith(503, 'unavailable'),
  });
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.setRoute('GET /team/sales', respondWith(SUMMARY));

  await user.press(retryButton);

  expect(await screen.findByText('Café Azul')).toBeOnTheScreen();
});
