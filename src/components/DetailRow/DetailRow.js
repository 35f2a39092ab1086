import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {Text} from '../Text/Text';

export function DetailRow({label, value}) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  label: {maxWidth: '55%'},
  value: {flex: 1},
});
