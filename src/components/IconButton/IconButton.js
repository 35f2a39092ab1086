import {StyleSheet} from 'react-native';
import {radius, sizes, useThemedStyles} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  color,
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const isTinted = variant === 'tinted';
  const enabledColor = color ?? (isTinted ? 'primaryText' : 'text');

  return (
    <SpringPressable
      aria-label={label}
      style={[styles.button, isTinted && styles.tinted, style]}
      {...pressableProps}
    >
      <Icon
        name={icon}
        size={22}
        color={pressableProps.disabled ? 'primaryMuted' : enabledColor}
      />
    </SpringPressable>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radius.control,
    },
    tinted: {backgroundColor: colors.primaryTint},
  });
