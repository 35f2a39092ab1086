import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {ErrorText} from '../ErrorText/ErrorText';
import {Text} from '../Text/Text';

/** The label and the message around an input. An error replaces the hint. */
export function Field({label, error, hint, style, children}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldBox({isFocused, isInvalid, style, children}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    field: {gap: 6},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.input,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.input,
    },
    focusedBox: {borderColor: colors.primaryText, backgroundColor: colors.card},
    invalidBox: {borderColor: colors.error, backgroundColor: colors.card},
  });
