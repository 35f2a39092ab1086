import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {returnOnNextDay} from '../../../dev/testing/returnOnNextDay';

async function openOrders(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Orders'}));
  return app;
}

async function searchOrders(text) {
  fireEvent.changeText(
    await screen.findByLabelText('Search by customer or number'),
    text,
  );
}

async function filterByStatus(user, label) {
  await user.press((await screen.findAllByRole('button', {name: label}))[0]);
}

async function openRejectedOrder(user) {
  await filterByStatus(user, 'Rejected');
  await user.press(await screen.findByText('Padaria Central'));
}

it('invites a new seller to start an order', async () => {
  await openOrders({loginKey: 'clara'});

  expect(
    await screen.findByText('Start an order from a customer'),
  ).toBeOnTheScreen();
});

it('stops calling a day Today once it has passed', async () => {
  const {services} = await openOrders({
    arrange: phone => phone.services.connectivity.setOnline(false),
  });
  await screen.findByText('Today');

  await returnOnNextDay(services);

  expect(screen.queryAllByText('Today')).toHaveLength(0);
});

it('filters by status', async () => {
  const {user} = await openOrders();

  await filterByStatus(user, 'Cancelled');

  expect(await screen.findByText('Armazém do Porto')).toBeOnTheScreen();
  expect(screen.queryByText('Restaurante Maré')).toBeNull();
});

it('opens a draft in the editor', async () => {
  const {user} = await openOrders();
  await filterByStatus(user, 'Draft');

  await user.press(await screen.findByText('Pousada Recanto Azul'));

  expect(
    await screen.findByRole('button', {name: 'Save draft'}),
  ).toBeOnTheScreen();
});

it('shows the reason of a rejected order', async () => {
  const {user} = await openOrders();

  await openRejectedOrder(user);

  expect(await screen.findByText('Credit limit exceeded')).toBeOnTheScreen();
});

it('does not offer to resend an order twice', async () => {
  const {user} = await openOrders({
    async arrange({stores: {orders, drafts}}) {
      await drafts.copyRejectedOrder(
        await orders.loadOrder(orders.rejectedSummaries[0].id),
      );
    },
  });

  await filterByStatus(user, 'Rejected');
  await user.press((await screen.findAllByText('Padaria Central'))[0]);

  expect(
    await screen.findByRole('button', {name: 'Open the new order'}),
  ).toBeOnTheScreen();
});

it('repeats an order and shows the price that changed', async () => {
  const {user} = await openOrders();
  await searchOrders('10505');
  await user.press(await screen.findByText('Mercado Boa Vista'));

  await user.press(await screen.findByRole('button', {name: 'Repeat'}));

  expect(
    await screen.findByText('Price changed, was R$23.50'),
  ).toBeOnTheScreen();
});

it('shows an ERP total that differs from the order total', async () => {
  const {user} = await openOrders({
    arrange({api}) {
      const {id} = api.database
        .list('order')
        .find(order => order.erpNumber === '10517');
      api.database.save('order', {id, erpTotal: 209455});
    },
  });
  await searchOrders('10517');

  await user.press(await screen.findByText('Restaurante Maré'));

  expect(
    await screen.findByText(
      'The ERP recorded a total of R$2,094.55 instead of R$2,094.56.',
    ),
  ).toBeOnTheScreen();
});
