import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  openEditor,
  pressLastButton,
  SUGAR,
} from '../../../../dev/testing/editorSteps';

function getQuantityField() {
  return screen.getAllByLabelText(`Quantity of ${SUGAR}`).pop();
}

// Android's back button hides the keyboard without blurring the field.
it.each(['1,500', '0', ''])(
  'disables Submit while a quantity field holds "%s"',
  async text => {
    await openEditor();

    await fireEventAsync.changeText(getQuantityField(), text);

    expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();
    expect(
      screen.getByText('Finish the quantity to continue'),
    ).toBeOnTheScreen();
  },
);

it('keeps an invalid quantity and its cause after the field loses focus', async () => {
  const {user} = await openEditor();

  await user.paste(getQuantityField(), '1,500');

  expect(getQuantityField()).toHaveDisplayValue('1,500');
  expect(screen.getByText('Unclear. Write 1500 or 1.5')).toBeOnTheScreen();
});

it('enables Submit once the quantity is corrected', async () => {
  await openEditor();
  await fireEventAsync.changeText(getQuantityField(), '1,500');

  await fireEventAsync.changeText(getQuantityField(), '70');

  await screen.findByLabelText('Total R$700.00');
  expect(screen.getByRole('button', {name: 'Submit'})).toBeEnabled();
});

it("replaces a row's invalid text with the quantity set in the line editor", async () => {
  const {user} = await openEditor();
  await fireEventAsync.changeText(getQuantityField(), '1,500');
  await user.press(screen.getByText(SUGAR));

  await pressLastButton(user, `Increase ${SUGAR}`);
  await pressLastButton(user, 'Done');

  expect(getQuantityField()).toHaveDisplayValue('61');
});

it('disables Done in the line editor while its quantity is invalid', async () => {
  const {user} = await openEditor();
  await user.press(screen.getByText(SUGAR));

  await fireEventAsync.changeText(getQuantityField(), '1,500');

  expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
});
