import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {fonts, useThemedStyles} from '../../theme';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';
import {SpringPressable} from '../SpringPressable/SpringPressable';

/** The iOS control is an inline wheel, so `children` open it in a sheet. */
export function WheelPicker({
  label,
  placeholder,
  options,
  selectedOption,
  onChange,
  children,
}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState(null);

  function openWheel() {
    Keyboard.dismiss();
    setWheelValue((selectedOption ?? options[0]).value);
    setIsOpen(true);
  }

  function confirmValue() {
    setIsOpen(false);
    if (wheelValue !== selectedOption?.value) {
      onChange(wheelValue);
    }
  }

  return (
    <>
      <SpringPressable
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? placeholder}
        disabled={options.length === 0}
        onPress={openWheel}
      >
        {children}
      </SpringPressable>
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('done')} onPress={confirmValue} />}
      >
        <Picker
          testID="picker-wheel"
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={styles.item}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    item: {color: colors.text, fontFamily: fonts.regular},
  });
