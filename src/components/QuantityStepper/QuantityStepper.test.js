import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {useState} from 'react';
import {FormattersProvider} from '../../hooks/useFormatters';
import {QuantityStepper} from './QuantityStepper';

function ControlledStepper({initialValue, onChange, canRemove}) {
  const [value, setValue] = useState(initialValue);

  function handleChange(newValue) {
    setValue(newValue);
    onChange(newValue);
  }

  return (
    <QuantityStepper
      name="Honey"
      value={value}
      onChange={handleChange}
      canRemove={canRemove}
    />
  );
}

function renderStepper({language = 'en', ...stepperProps}) {
  const onChange = jest.fn();
  render(
    <FormattersProvider language={language}>
      <ControlledStepper onChange={onChange} {...stepperProps} />
    </FormattersProvider>,
  );
  return {onChange, input: screen.getByLabelText('Quantity of Honey')};
}

it.each([
  ['1.1', 'Increase Honey', '2.1'],
  ['2.1', 'Decrease Honey', '1.1'],
  ['0.5', 'Decrease Honey', '0'],
])('steps from %s with %s to %s', async (initialValue, name, expectedValue) => {
  const {onChange} = renderStepper({initialValue});

  await userEvent.press(screen.getByRole('button', {name}));

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
});

it('disables minus at 1 when the line cannot be removed', () => {
  renderStepper({initialValue: '1', canRemove: false});

  expect(screen.getByRole('button', {name: 'Decrease Honey'})).toBeDisabled();
});

it('accepts a decimal comma without removing the line at the leading zero', async () => {
  const {onChange, input} = renderStepper({
    initialValue: '3',
    language: 'pt-BR',
  });

  fireEvent.changeText(input, '');
  await userEvent.type(input, '0,5');

  expect(onChange).toHaveBeenLastCalledWith('0.5');
  expect(onChange).not.toHaveBeenCalledWith('0');
});

it('removes the line when the field is left at zero', () => {
  const {onChange, input} = renderStepper({initialValue: '3'});

  fireEvent.changeText(input, '0');
  fireEvent(input, 'blur');

  expect(onChange).toHaveBeenLastCalledWith('0');
});

it('keeps the earlier quantity and names the cause when the text is ambiguous', async () => {
  const {onChange, input} = renderStepper({initialValue: '3'});

  fireEvent.changeText(input, '');
  await userEvent.type(input, '1,500', {skipBlur: true});

  expect(onChange).toHaveBeenLastCalledWith('3');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Unclear. Write 1500 or 1.5',
  );
});
