import {act, fireEvent, screen} from '@testing-library/react-native';
import {getItemId, getPriceTableId} from '../../../../dev/api/loadCompany';
import {
  openEditor,
  pressLastButton,
  SUGAR,
  typeInLineField,
} from '../../../../dev/testing/editorSteps';

it('fixes a price below the minimum in one tap', async () => {
  const {user} = await openEditor();
  await typeInLineField(user, 'Unit price', '7,50');

  await pressLastButton(user, 'Use 8.00');

  expect(await screen.findByLabelText('Line total R$480.00')).toBeOnTheScreen();
});

it('says that a price is ambiguous and keeps the previous one', async () => {
  const {user} = await openEditor();

  await typeInLineField(user, 'Unit price', '1,500');

  expect(
    await screen.findByText('This could be two prices. Write 1500 or 1.50'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Line total R$600.00')).toBeOnTheScreen();
});

it('does not apply the first digit of a refused discount', async () => {
  const {user} = await openEditor();

  await typeInLineField(user, 'Discount (up to 5%)', '12');

  expect(
    await screen.findByText('Highest discount allowed is 5%'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Line total R$600.00')).toBeOnTheScreen();
});

it('shows the last price paid', async () => {
  const {user} = await openEditor({quantities: {'PA-220': '1'}});

  await user.press(screen.getByText('Wildflower honey 500 g'));

  expect(
    await screen.findByText('List R$24.50 · last paid R$23.50'),
  ).toBeOnTheScreen();
});

it('restores a removed line with Undo', async () => {
  const {user} = await openEditor();
  await user.press(screen.getByText(SUGAR));
  await pressLastButton(user, `Remove ${SUGAR}`);
  await screen.findByText('No items yet');

  await pressLastButton(user, 'Undo');

  expect(await screen.findByLabelText('Total R$600.00')).toBeOnTheScreen();
});

it.each([
  ['stock', {'DR-402': '30'}, 'May exceed stock (6 left)'],
  [
    'credit',
    {'PA-101': '400'},
    /^This order goes R\$930\.00 over the credit limit/,
  ],
])(
  'warns about %s and still allows Submit',
  async (_subject, quantities, warning) => {
    await openEditor({quantities});

    expect(screen.getByText(warning)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Submit'})).toBeEnabled();
  },
);

it('shows the distance to the next tier', async () => {
  await openEditor({quantities: {'PA-101': '120'}});

  expect(screen.getByText('R$800.00 more for 5% off')).toBeOnTheScreen();
});

it("says when the customer's price table is not available", async () => {
  await openEditor({customerCode: 'C-010'});

  expect(
    screen.getByText(/usual table, Key accounts, is not available/),
  ).toBeOnTheScreen();
});

it('marks a line whose item was withdrawn', async () => {
  const {api} = await openEditor();

  await act(async () => api.database.remove('item', getItemId('PA-101')));

  expect(
    await screen.findByText('1 item is no longer available'),
  ).toBeOnTheScreen();
});

it('marks a line whose new minimum is above its edited price', async () => {
  const {api, user} = await openEditor();
  await typeInLineField(user, 'Unit price', '9');
  await pressLastButton(user, 'Done');

  await act(async () =>
    api.setPrice(getPriceTableId('WHOLESALE'), getItemId('PA-101'), {
      unitPrice: 1100,
      minUnitPrice: 950,
    }),
  );

  expect(
    await screen.findByText('Lowest price allowed is 9.50'),
  ).toBeOnTheScreen();
});

it('keeps typed notes and shows the cause when the disk is full', async () => {
  const {services} = await openEditor();
  services.storage.setWriteFailing(true);

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Side entrance');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Side entrance');
});

it.each(['Save draft', 'Submit'])(
  'stays in the editor when %s meets a full disk',
  async label => {
    const {services, user} = await openEditor();
    services.storage.setWriteFailing(true);

    await pressLastButton(user, label);

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
  },
);

it('discards the draft after confirmation', async () => {
  const {user} = await openEditor();
  await pressLastButton(user, 'Discard');
  await screen.findByText('Discard this order?');

  await pressLastButton(user, 'Discard');

  await screen.findByRole('tab', {name: 'Home'});
  expect(screen.queryByRole('button', {name: /^Open order for/})).toBeNull();
});
