import {Platform, StyleSheet, View} from 'react-native';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {Field, FieldBox} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {DialogPicker} from './DialogPicker';
import {WheelPicker} from './WheelPicker';

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

function PickerValue({variant, label, text, color, isInvalid}) {
  const styles = useThemedStyles(createStyles);
  const chevron = <Icon name="chevronDown" size={16} />;

  if (variant === 'chip') {
    return (
      <View style={[styles.valueRow, styles.chip]}>
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.shrink}
        >
          {text}
        </Text>
        {chevron}
      </View>
    );
  }
  if (variant === 'inline') {
    return (
      <View style={styles.inline}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={styles.valueRow}>
          <Text
            variant="bodyStrong"
            color={isInvalid ? 'error' : color}
            numberOfLines={2}
            style={styles.shrink}
          >
            {text}
          </Text>
          {chevron}
        </View>
      </View>
    );
  }
  return (
    <FieldBox isInvalid={isInvalid}>
      <Text color={color} numberOfLines={1} style={styles.grow}>
        {text}
      </Text>
      {chevron}
    </FieldBox>
  );
}

/** Option values are non-empty strings. */
export function PickerField({
  label,
  value,
  options,
  onChange,
  placeholder = '',
  error,
  hint,
  variant = 'field',
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const selectedOption = options.find(option => option.value === value);

  return (
    <Field
      label={variant === 'field' ? label : null}
      error={error}
      hint={hint}
      style={[styles.shrink, style]}
    >
      <PlatformPicker
        label={label}
        placeholder={placeholder}
        options={options}
        selectedOption={selectedOption}
        onChange={onChange}
      >
        <PickerValue
          variant={variant}
          label={label}
          text={selectedOption?.label ?? placeholder}
          color={selectedOption ? 'text' : 'textSecondary'}
          isInvalid={Boolean(error)}
        />
      </PlatformPicker>
    </Field>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    valueRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
    chip: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.round,
      backgroundColor: colors.card,
    },
    inline: {justifyContent: 'center', gap: 2, minHeight: sizes.touchTarget},
    shrink: {flexShrink: 1},
    grow: {flex: 1},
  });
