import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {ItemLink} from './ItemLink';
import {ItemQuantity} from './ItemQuantity';
import {ItemSummary} from './ItemSummary';

export const ItemRow = memo(function ItemRow({
  item,
  editor,
  priceTableId,
  lastQuantity,
}) {
  return (
    <View style={itemRowStyles.row}>
      <ItemLink
        item={item}
        priceTableId={priceTableId}
        style={itemRowStyles.summary}
      >
        <ItemSummary item={item} editor={editor} priceTableId={priceTableId} />
      </ItemLink>
      {editor && (
        <ItemQuantity
          item={item}
          editor={editor}
          priceTableId={priceTableId}
          lastQuantity={lastQuantity}
        />
      )}
    </View>
  );
});

// On a narrow screen the control wraps under the summary.
export const itemRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: {flexGrow: 1, flexShrink: 1, flexBasis: 164},
});
