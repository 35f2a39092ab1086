import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export function Badge({label, tone = 'neutral', icon, style}) {
  const {text, tint} = useTheme().tones[tone];

  return (
    <View style={[styles.badge, {backgroundColor: tint}, style]}>
      {icon && <Icon name={icon} variant="Bold" size={14} color={text} />}
      <Text
        variant="badge"
        color={text}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
});
