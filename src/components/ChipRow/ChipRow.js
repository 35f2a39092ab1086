import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';

/** Spans the screen's width and insets its chips by the screen margin. */
export function ChipRow({style, children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
