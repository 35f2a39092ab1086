import {fireEvent, screen} from '@testing-library/react-native';
import {
  openCatalog,
  pressButton,
  searchCatalog,
  startOrder,
} from '../../../dev/testing/catalogSteps';

const HONEY = 'Wildflower honey 500 g';
const MERLOT = 'Merlot red wine 750 ml';

async function pasteMessage(message) {
  const app = await openCatalog({arrange: startOrder});
  app.services.clipboard.setText(message);
  await pressButton(app.user, 'Paste an order');
  return app;
}

/** Adds the reviewed lines and returns the editor's quantity field for `name`. */
async function addLines(user, name) {
  await pressButton(user, /^Add \d+ items?$/);
  await screen.findByRole('button', {name: 'Submit'});
  return screen.findByLabelText(`Quantity of ${name}`);
}

describe('the review', () => {
  it('adds matched lines and opens the order', async () => {
    const {user} = await pasteMessage('Hi!\n10 honey');

    expect(await addLines(user, HONEY)).toHaveDisplayValue('10');
  });

  it('does not add lines while a quantity is invalid', async () => {
    await pasteMessage('10 honey');

    fireEvent.changeText(
      await screen.findByLabelText(`Quantity of ${HONEY}`),
      '1,500',
    );

    expect(screen.getByRole('button', {name: 'Add 1 item'})).toBeDisabled();
  });

  it('keeps greetings and unmatched lines visible', async () => {
    await pasteMessage('Hi!\n10 honey\n4 detergent');

    expect(await screen.findByText('“4 detergent”')).toBeOnTheScreen();
    expect(screen.getByText('Hi!')).toBeOnTheScreen();
    expect(screen.getByText('1 line left out')).toBeOnTheScreen();
  });

  it('resolves an uncertain line with one tap', async () => {
    const {user} = await pasteMessage('6 wine');

    await pressButton(user, new RegExp(MERLOT));

    expect(await addLines(user, MERLOT)).toHaveDisplayValue('6');
  });

  it('asks before leaving out an undecided line', async () => {
    const {user} = await pasteMessage('10 honey\n6 wine');

    await pressButton(user, 'Add 1 item');

    expect(await screen.findByText('Leave out 1 line?')).toBeOnTheScreen();
  });

  it('finds an item for an unmatched line and keeps its quantity', async () => {
    const {user} = await pasteMessage('4 tinto');

    await pressButton(user, 'Search');
    await searchCatalog(user, 'merlot');
    await pressButton(user, new RegExp(MERLOT));

    expect(await addLines(user, MERLOT)).toHaveDisplayValue('4');
  });

  it('does not select an item that is not in the price table', async () => {
    await pasteMessage('2 olives');

    expect(
      await screen.findByRole('button', {name: /Green olives/}),
    ).toBeDisabled();
  });

  it('leaves out a line whose quantity is reduced to zero', async () => {
    const {user} = await pasteMessage('1 honey\n2 merlot');

    await pressButton(user, `Decrease ${HONEY}`);

    expect(screen.getByRole('button', {name: 'Add 1 item'})).toBeOnTheScreen();
  });

  it('points out an item that the order already has', async () => {
    const {user, services} = await openCatalog({arrange: startOrder});
    await searchCatalog(user, 'honey');
    await pressButton(user, `Add ${HONEY}`);
    services.clipboard.setText('10 honey');

    await pressButton(user, 'Paste an order');

    expect(
      await screen.findByText('Adds to the 1 already in the order'),
    ).toBeOnTheScreen();
  });

  it('stays open when the order could not be stored', async () => {
    const {user, services} = await pasteMessage('10 honey');
    await screen.findByText('Every line is ready');
    services.storage.setWriteFailing(true);

    await pressButton(user, 'Add 1 item');

    expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add 1 item'})).toBeEnabled();
  });
});

describe('the message', () => {
  it('starts empty when the clipboard holds no order', async () => {
    await pasteMessage('https://example.com');

    expect(
      await screen.findByLabelText('Customer’s message'),
    ).toHaveDisplayValue('');
  });

  it('can be corrected and matched again', async () => {
    const {user} = await pasteMessage('6 wine');
    await pressButton(user, 'Edit');

    await user.type(screen.getByLabelText('Customer’s message'), ' merlot');
    await pressButton(user, 'Find the items');

    expect(await screen.findByText('Every line is ready')).toBeOnTheScreen();
  });

  it('is refused with more lines than an order holds', async () => {
    const {user} = await pasteMessage('10 honey\n'.repeat(501));

    await pressButton(user, 'Paste copied text');
    await pressButton(user, 'Find the items');

    expect(
      screen.getByText(/An order holds up to 500 items/),
    ).toBeOnTheScreen();
  });

  it('is not discarded without a question once typed', async () => {
    const {user} = await pasteMessage('');
    await user.paste(
      await screen.findByLabelText('Customer’s message'),
      '10 honey',
    );

    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
