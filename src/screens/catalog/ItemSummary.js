import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {ItemPhoto} from '../../components/ItemPhoto/ItemPhoto';
import {spacing} from '../../theme';
import {ItemPrice} from './ItemPrice';
import {StockText} from './ItemStock';

/** An item's photo, name, code, stock and price, side by side. */
export function ItemSummary({item, editor, priceTableId}) {
  return (
    <View style={styles.summary}>
      <ItemPhoto photoKey={item.photoKey} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {item.erpCode}
          <StockText itemId={item.id} />
        </Text>
        <ItemPrice
          item={item}
          editor={editor}
          priceTableId={priceTableId}
          variant="bodyStrong"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  photo: {width: 52, height: 52, padding: 6},
  texts: {flex: 1, gap: 1},
});
