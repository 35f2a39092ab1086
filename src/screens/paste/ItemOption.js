import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {Icon, SpringPressable, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {radius, sizes, spacing, useThemedStyles} from '../../theme';
import {ItemSummary} from '../catalog/ItemSummary';

/** An item that the seller can pick, with the `quantity` that it would get. */
export const ItemOption = observer(function ItemOption({
  editor,
  item,
  quantity,
  onPress,
}) {
  const styles = useThemedStyles(createStyles);
  const {formatQuantity} = useFormatters();
  const isPriced = Boolean(editor.getPrice(editor.priceTableId, item.id));

  return (
    <SpringPressable
      disabled={!isPriced}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.summary}>
        <ItemSummary
          item={item}
          editor={editor}
          priceTableId={editor.priceTableId}
        />
      </View>
      {isPriced && (
        <View style={styles.quantity}>
          <Icon name="add" color="primaryText" />
          {quantity && (
            <Text variant="bodyStrong" color="primaryText">
              {formatQuantity(quantity)}
            </Text>
          )}
        </View>
      )}
    </SpringPressable>
  );
});

const createStyles = ({colors}) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: 6,
    },
    summary: {flex: 1},
    quantity: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
  });
