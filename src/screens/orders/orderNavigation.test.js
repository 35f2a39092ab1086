import {act, fireEvent, screen} from '@testing-library/react-native';
import {getCustomerId, getPriceTableId} from '../../../dev/api/loadCompany';
import {pressButton} from '../../../dev/testing/catalogSteps';
import {openEditor} from '../../../dev/testing/editorSteps';
import {renderApp} from '../../../dev/testing/renderApp';

async function startOrderForNewCustomer(user) {
  await pressButton(user, 'New');
  await user.paste(await screen.findByLabelText('Legal name'), 'Bar do Zé');
  await user.paste(screen.getByLabelText('Tax ID'), '48291736000192');
  await pressButton(user, 'Price table');
  fireEvent(
    screen.getByTestId('picker-wheel'),
    'valueChange',
    getPriceTableId('RETAIL'),
  );
  await pressButton(user, 'Done');
  await pressButton(user, /^Save/);
  await pressButton(user, 'Start order');
  await screen.findByText('No items yet');
}

/** The handler as it was before the navigation, which a second tap still reaches. */
function getPressHandler(element) {
  return element.props.onPress ?? getPressHandler(element.parent);
}

it('adds items to the order on screen after a return from another order', async () => {
  const {api, user} = await openEditor();
  await act(async () =>
    api.erp.changeCustomer(getCustomerId('C-001'), {status: 'blocked'}),
  );
  await pressButton(user, 'Change customer');
  await startOrderForNewCustomer(user);
  await pressButton(user, 'Back');
  await pressButton(user, 'Back');
  await pressButton(user, 'Back');

  await pressButton(user, 'Add items');

  expect(
    await screen.findByRole('button', {name: /^Open order for/}),
  ).toHaveAccessibleName(/Mercado Boa Vista/);
});

it('repeats an order once when a second tap lands during the transition', async () => {
  const {user} = await renderApp();
  await user.press(await screen.findByRole('tab', {name: 'Customers'}));
  await user.press(await screen.findByText('Mercado Boa Vista'));
  const repeatButton = await screen.findByRole('button', {name: /^Repeat/});
  const pressAgain = getPressHandler(repeatButton);
  await user.press(repeatButton);
  await screen.findByRole('button', {name: 'Submit'});

  await act(pressAgain);
  await pressButton(user, 'Back');

  expect(await screen.findAllByText('Draft')).toHaveLength(1);
});
