import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {radius, sizes, spacing, useTheme} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

function getButtonColors({colors, tones}, variant, disabled) {
  if (disabled) {
    return {
      fill: variant === 'text' ? undefined : tones.neutral.tint,
      text: colors.textSecondary,
    };
  }
  return {
    primary: {fill: colors.primary, text: colors.onPrimary},
    tinted: {fill: colors.primaryTint, text: colors.primaryText},
    danger: {fill: tones.error.tint, text: tones.error.text},
    success: {fill: colors.successFill, text: colors.onSuccessFill},
    text: {text: colors.primaryText},
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  iconVariant,
  disabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const {fill, text} = getButtonColors(useTheme(), variant, disabled);
  const isSmall = size === 'small';
  const isCompact = useIsCompact();

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        isCompact && styles.compact,
        variant === 'text' && styles.textOnly,
        {backgroundColor: fill},
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isLoading && !isCompact && (
        <Icon
          name={icon}
          variant={iconVariant}
          color={text}
          size={isSmall ? 18 : 20}
        />
      )}
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={text}
        align="center"
        style={[styles.label, !isSmall && styles.regularLabel]}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  compact: {paddingHorizontal: spacing.md},
  textOnly: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  label: {flexShrink: 1},
  regularLabel: {fontSize: 16},
});
