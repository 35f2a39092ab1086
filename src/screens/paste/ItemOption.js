import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, SpringPressable} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';
import {ItemSummary} from '../catalog/ItemSummary';

/** An item that the seller can pick, with the `quantity` that it would get. */
export const ItemOption = observer(function ItemOption({
  editor,
  item,
  quantity,
  onPress,
}) {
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
      {isPriced && quantity && (
        <Badge tone="primary" label={`× ${formatQuantity(quantity)}`} />
      )}
      {isPriced && <Icon name="addCircle" size={24} color="primaryText" />}
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  summary: {flex: 1},
});
