import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** The last button takes the free width, unless `isEven`. Wraps with large text. */
export function ButtonRow({isEven, children}) {
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[
            styles.cell,
            index === buttons.length - 1 && styles.mainCell,
            isEven && styles.evenCell,
          ]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  cell: {flexGrow: 1, maxWidth: '100%'},
  mainCell: {flexGrow: 8},
  evenCell: {flexGrow: 1, minWidth: '45%'},
});
