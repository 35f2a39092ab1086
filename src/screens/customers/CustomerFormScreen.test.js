import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getCustomerId, getPriceTableId} from '../../../dev/api/loadCompany';
import {renderApp} from '../../../dev/testing/renderApp';

const UNUSED_TAX_ID = '48291736000192';

async function openForm(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', {name: 'Customers'}));
  await app.user.press(
    await screen.findByRole('button', {name: 'New customer'}),
  );
  await screen.findByLabelText('Legal name');
  return app;
}

async function fillField(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
}

async function fillRequiredFields(user) {
  await fillField(user, 'Legal name', '  Mercearia   Sol ');
  await fillField(user, 'Tax ID', UNUSED_TAX_ID);
  await user.press(screen.getByRole('button', {name: 'Price table'}));
  fireEvent(
    screen.getByTestId('picker-wheel'),
    'valueChange',
    getPriceTableId('RETAIL'),
  );
  await user.press(screen.getByRole('button', {name: 'Done'}));
}

function findServerCustomer(api) {
  return api.database
    .list('customer')
    .find(customer => customer.taxId === UNUSED_TAX_ID);
}

it.each([
  ['Tax ID', '12abc34501de35', '12.ABC.345/01DE-35'],
  ['Phone', '11999990000', '(11) 99999-0000'],
  ['Postal code', '13010000', '13010-000'],
])('masks %s', async (label, text, expectedValue) => {
  const {user} = await openForm();

  await fillField(user, label, text);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});

it.each([
  [
    'Tax ID',
    '12.ABC.345/01DE-36',
    'Not a valid CNPJ or CPF. Check the digits.',
  ],
  ['Tax ID', '00.123.456/0001-49', 'Already registered as Café do Largo.'],
  ['Phone', '99999-0000', 'Enter the area code and the number.'],
  ['Trade name', 'x'.repeat(121), 'Up to 120 characters.'],
])(
  'explains an invalid %s when the field is left (%#)',
  async (label, text, expectedMessage) => {
    const {user} = await openForm();

    await fillField(user, label, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

it('offers only the seller’s price tables', async () => {
  const {user} = await openForm();

  await user.press(screen.getByRole('button', {name: 'Price table'}));

  const labels = screen
    .getByTestId('picker-wheel')
    .props.items.map(item => item.label);
  expect(labels).toEqual(['Retail', 'Wholesale']);
});

it('uploads a clean record', async () => {
  const {user, api} = await openForm();
  await fillRequiredFields(user);

  await user.press(screen.getByRole('button', {name: 'Save customer'}));

  await waitFor(() =>
    expect(findServerCustomer(api)).toMatchObject({
      legalName: 'Mercearia Sol',
      tradeName: null,
      priceTableId: getPriceTableId('RETAIL'),
    }),
  );
});

it('asks before leaving with unsaved text', async () => {
  const {user} = await openForm();
  await fillField(user, 'Legal name', 'Mercearia Sol');

  await user.press(screen.getByRole('button', {name: 'Back'}));
  await user.press(await screen.findByRole('button', {name: 'Keep editing'}));

  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(
    'Mercearia Sol',
  );
});

it('resends a rejected registration', async () => {
  const {user, api} = await openForm();
  api.erp.rejectReason = 'State registration not found';
  await fillRequiredFields(user);
  await user.press(screen.getByRole('button', {name: 'Save customer'}));
  await user.press(await screen.findByRole('button', {name: 'Fix and resend'}));
  api.erp.rejectReason = null;

  await user.press(
    await screen.findByRole('button', {name: 'Save and resend'}),
  );

  expect(await screen.findByText('Active')).toBeVisible();
});

it('uploads an edit of an ERP customer', async () => {
  const {user, api} = await renderApp();
  await user.press(await screen.findByRole('tab', {name: 'Customers'}));
  await user.press(await screen.findByText('00.123.456/0001-49'));
  await user.press(await screen.findByRole('button', {name: 'Edit'}));
  await fillField(user, 'City', 'Valinhos');

  await user.press(screen.getByRole('button', {name: 'Save customer'}));

  await waitFor(() =>
    expect(api.database.get('customer', getCustomerId('C-002')).city).toBe(
      'Valinhos',
    ),
  );
});
