import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {Icon} from '../Icon/Icon';
import {SpringPressable} from '../SpringPressable/SpringPressable';
import {Text} from '../Text/Text';

export function Chip({label, icon, isSelected = false, onPress}) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <SpringPressable
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    touchTarget: {justifyContent: 'center', minHeight: sizes.touchTarget},
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: sizes.touchTarget,
      minHeight: 36,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.round,
      backgroundColor: colors.card,
    },
    selectedChip: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
  });
