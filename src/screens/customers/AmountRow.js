import {StyleSheet, View} from 'react-native';
import {ListRow, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

/** A row that ends in a badge and an amount, stacked when they do not fit. */
export function AmountRow({badge, amount, ...rowProps}) {
  const {formatMoney} = useFormatters();

  return (
    <ListRow
      accessible
      trailing={
        <View style={styles.trailing}>
          {badge}
          <Text variant="bodyStrong" isTabular>
            {formatMoney(amount)}
          </Text>
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '60%',
  },
});
