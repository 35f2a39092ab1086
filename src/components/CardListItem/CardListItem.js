import {StyleSheet, View} from 'react-native';
import {radius, spacing, useThemedStyles} from '../../theme';
import {Divider} from '../Divider/Divider';

/** One cell of a virtualized list whose cells together look like a CardList. */
export function CardListItem({isFirst, isLast, children}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    item: {
      paddingHorizontal: spacing.md,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
