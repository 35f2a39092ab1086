import {act, fireEvent, screen} from '@testing-library/react-native';
import {getItemId} from '../../../../dev/api/loadCompany';
import {
  openCatalog,
  pressButton,
  searchCatalog,
  startOrder,
} from '../../../../dev/testing/catalogSteps';

const QUANTITY_LABEL = 'Quantity of Canastra cheese, aged 60 days';

async function openItem(code, options) {
  const app = await openCatalog(options);
  await searchCatalog(app.user, code);
  await pressButton(app.user, new RegExp(code));
  await screen.findByRole('heading', {name: code});
  return app;
}

async function typeQuantity(text) {
  const app = await openItem('DA-104', {arrange: startOrder});
  await pressButton(app.user, 'Add to cart');
  await app.user.paste(await screen.findByLabelText(QUANTITY_LABEL), text);
  return app;
}

it('shows the price, stock, script and specifications', async () => {
  await openItem('DA-104');

  expect(await screen.findByText(/R\$68\.90/)).toBeOnTheScreen();
  expect(screen.getByText('142 in stock')).toBeOnTheScreen();
  expect(screen.getByText(/^as of /)).toBeOnTheScreen();
  expect(screen.getByText(/Offer a slice first/)).toBeOnTheScreen();
  expect(screen.getByText('Raw cow milk')).toBeOnTheScreen();
});

it('lets a screen reader move through the photos', async () => {
  await openItem('DA-104');
  const carousel = screen.getByRole('slider', {name: 'Photos'});

  await act(async () =>
    fireEvent(carousel, 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    }),
  );

  expect(carousel).toHaveAccessibilityValue({text: 'Photo 2 of 3'});
});

it('asks for a customer and then a quantity when no order is active', async () => {
  const {user} = await openItem('DA-104');

  await pressButton(user, 'Add to cart');
  await pressButton(user, /Mercado Boa Vista/);

  expect(
    await screen.findByRole('button', {name: 'Add to order'}),
  ).toBeOnTheScreen();
});

it('adds the typed quantity to the order', async () => {
  const {user} = await typeQuantity('2,5');

  await pressButton(user, 'Add to order');

  expect(
    await screen.findByText('2.5 kg in the order for Mercado Boa Vista'),
  ).toBeOnTheScreen();
});

it('warns about a quantity above the stock', async () => {
  await typeQuantity('150');

  expect(screen.getByText('May exceed stock (142 left)')).toBeOnTheScreen();
});

it('keeps the quantity when it could not be stored', async () => {
  const {user, services} = await typeQuantity('4');
  services.storage.setWriteFailing(true);

  await pressButton(user, 'Add to order');

  expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('4');
});

it('cannot add an item that is not in the price table', async () => {
  await openItem('PA-305', {arrange: startOrder});

  expect(
    screen.getByRole('button', {name: 'Not in this price table'}),
  ).toBeDisabled();
});

it('says so when the open item leaves the catalog', async () => {
  const {api} = await openItem('DA-104');

  await act(() => api.database.remove('item', getItemId('DA-104')));

  expect(await screen.findByText('No longer in the catalog')).toBeOnTheScreen();
});
