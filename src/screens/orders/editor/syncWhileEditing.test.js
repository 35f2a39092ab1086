import {act, screen} from '@testing-library/react-native';
import {
  getItemId,
  getPriceTableId,
  getUserId,
} from '../../../../dev/api/loadCompany';
import {
  openEditor,
  pressLastButton,
  SUGAR,
  typeInLineField,
} from '../../../../dev/testing/editorSteps';

async function raiseSugarListPrice(api) {
  await act(async () =>
    api.setPrice(getPriceTableId('WHOLESALE'), getItemId('PA-101'), {
      unitPrice: 1100,
      minUnitPrice: 800,
    }),
  );
  await screen.findByText(/^List R\$11\.00/);
}

it('shows a new list price in the open line editor', async () => {
  const {api, user} = await openEditor();
  await user.press(screen.getByText(SUGAR));

  await raiseSugarListPrice(api);

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('11.00');
});

it('keeps the old list price when the seller types it after the change', async () => {
  const {api, user} = await openEditor();
  await user.press(screen.getByText(SUGAR));
  await raiseSugarListPrice(api);

  await user.paste(screen.getByLabelText('Unit price'), '10');

  expect(await screen.findByLabelText('Line total R$600.00')).toBeOnTheScreen();
});

it('keeps a typed price when the list price changes', async () => {
  const {api, user} = await openEditor();
  await typeInLineField(user, 'Unit price', '9');

  await raiseSugarListPrice(api);

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('9');
  expect(screen.getByLabelText('Line total R$540.00')).toBeOnTheScreen();
});

it('does not offer to remove the lines of a revoked price table', async () => {
  const {api} = await openEditor();

  await act(async () => {
    api.database.save('user', {
      id: getUserId('ana'),
      allowedPriceTableIds: [getPriceTableId('RETAIL')],
    });
    api.database.save('stock', {id: getItemId('PA-101'), stockQty: '5'});
  });
  // The revoked prices are dropped before this later feed is pulled.
  await screen.findByText('May exceed stock (5 left)');

  expect(screen.queryAllByRole('button', {name: 'Remove'})).toHaveLength(0);
});

it('restores the removed unavailable lines with Undo', async () => {
  const {api, user} = await openEditor({
    quantities: {'PA-101': '60', 'PA-220': '2'},
  });
  await act(async () => api.database.remove('item', getItemId('PA-101')));
  await screen.findByText('1 item is no longer available');
  await user.press(screen.getAllByRole('button', {name: 'Remove'})[0]);
  await screen.findByText(`${SUGAR} removed`);

  await pressLastButton(user, 'Undo');

  expect(await screen.findByLabelText('Total R$649.00')).toBeOnTheScreen();
});
