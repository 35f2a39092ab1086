import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../../components';
import {ItemPhoto} from '../../components/ItemPhoto/ItemPhoto';
import {spacing} from '../../theme';
import {ItemLink} from './ItemLink';
import {ItemPrice} from './ItemPrice';
import {ItemQuantity} from './ItemQuantity';
import {StockBadge} from './ItemStock';

export const CARD_MARGIN = spacing.md / 2;

export const ItemCard = memo(function ItemCard({
  item,
  editor,
  priceTableId,
  lastQuantity,
}) {
  return (
    <Card style={styles.card}>
      <ItemLink item={item} priceTableId={priceTableId} style={styles.link}>
        <ItemPhoto photoKey={item.photoKey} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="footnote" color="textSecondary">
            {item.erpCode}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
            {item.name}
          </Text>
          <ItemPrice
            item={item}
            editor={editor}
            priceTableId={priceTableId}
            variant="heading"
          />
          <StockBadge itemId={item.id} style={styles.stock} />
        </View>
      </ItemLink>
      {editor && (
        <ItemQuantity
          isWide
          item={item}
          editor={editor}
          priceTableId={priceTableId}
          lastQuantity={lastQuantity}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    marginHorizontal: CARD_MARGIN,
    marginBottom: spacing.md,
    padding: spacing.sm,
  },
  link: {flexGrow: 1, gap: spacing.sm},
  photo: {aspectRatio: 1.25, padding: spacing.md},
  texts: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  name: {flexGrow: 1},
  stock: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
