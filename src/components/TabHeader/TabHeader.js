import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Text} from '../Text/Text';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({title, children}) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: {flexShrink: 0},
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
