import Big from 'big.js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_QUANTITY} from '../../domain/limits';
import {parseQuantityInput} from '../../domain/numberInput';
import {useFormatters} from '../../hooks/useFormatters';
import {fonts, radius, sizes, typography, useThemedStyles} from '../../theme';
import {ErrorText} from '../ErrorText/ErrorText';
import {IconButton} from '../IconButton/IconButton';
import {useReportUnfinishedQuantity} from './QuantityScope';

const CHARACTER_WIDTH = 10;

/**
 * `value` is a decimal string. A typed quantity is reported as it is typed,
 * because pressing a button does not blur a field. Invalid text stays in the
 * field, while the quantity from before the edit applies. A typed zero waits for
 * the blur, since it may be the start of "0.5". See also QuantityScope.
 */
export function QuantityStepper({value, onChange, name, canRemove = true}) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {decimalSeparator, formatDecimalInput} = useFormatters();
  const [edit, setEdit] = useState(null);
  const text = edit?.text ?? formatDecimalInput(value);
  const decrementedValue = Big(value).gt(1)
    ? Big(value).minus(1).toFixed()
    : '0';
  const incrementedValue = Big(value).plus(1).toFixed();
  const hasError = Boolean(edit?.error) && edit.error !== 'empty';

  useReportUnfinishedQuantity(edit?.isUsable === false);

  useEffect(() => {
    // A quantity that was set elsewhere, or could not be saved, replaces the text.
    setEdit(current => (current?.appliedValue === value ? current : null));
  }, [value]);

  function handleChangeText(newText) {
    const initialValue = edit?.initialValue ?? value;
    const result = parseQuantityInput(newText, decimalSeparator);
    const isUsable = !result.error && result.value !== '0';
    const appliedValue = isUsable ? result.value : initialValue;
    setEdit({...result, text: newText, isUsable, initialValue, appliedValue});
    onChange(appliedValue);
  }

  function handleBlur() {
    if (!hasError) {
      setEdit(null);
    }
    if (edit?.value === '0' && canRemove) {
      onChange('0');
    }
  }

  function stepTo(newValue) {
    setEdit(null);
    onChange(newValue);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.stepper, hasError && styles.invalidStepper]}>
        <IconButton
          icon="minus"
          variant="plain"
          color="primaryText"
          style={styles.button}
          label={t('quantity.decrease', {name})}
          disabled={decrementedValue === '0' && !canRemove}
          onPress={() => stepTo(decrementedValue)}
        />
        <TextInput
          aria-label={t('quantity.label', {name})}
          value={text}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={12}
          maxFontSizeMultiplier={1.15}
          hitSlop={{left: 8, right: 8}}
          style={[
            styles.input,
            {width: (Math.max(text.length, 2) + 1) * CHARACTER_WIDTH},
          ]}
        />
        <IconButton
          icon="add"
          variant="plain"
          color="primaryText"
          style={styles.button}
          label={t('quantity.increase', {name})}
          disabled={Big(incrementedValue).gt(MAX_QUANTITY)}
          onPress={() => stepTo(incrementedValue)}
        />
      </View>
      {hasError && (
        <ErrorText
          message={t(`errors:quantity.${edit.error}`, {max: MAX_QUANTITY})}
          variant="footnote"
          align="right"
          style={styles.error}
        />
      )}
    </View>
  );
}

const createStyles = ({colors, tones}) =>
  StyleSheet.create({
    container: {alignItems: 'flex-end', gap: 2, maxWidth: '100%'},
    stepper: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
    // A long quantity narrows the buttons rather than overflow a catalog card.
    button: {flexShrink: 1},
    invalidStepper: {backgroundColor: tones.error.tint},
    input: {
      zIndex: 1,
      height: sizes.touchTarget,
      marginHorizontal: -4,
      padding: 0,
      color: colors.text,
      fontFamily: fonts.semiBold,
      fontSize: typography.body.fontSize,
      textAlign: 'center',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    error: {maxWidth: 140},
  });
