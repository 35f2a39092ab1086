import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, useThemedStyles} from '../../theme';

export function BottomBar({children}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
    content: {
      alignSelf: 'center',
      gap: spacing.sm,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
