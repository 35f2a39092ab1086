import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList, DetailRow, Icon, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStores} from '../../../hooks/useStores';
import {radius, spacing, useThemedStyles} from '../../../theme';
import {ItemPrice} from '../ItemPrice';
import {StockBadge} from '../ItemStock';

const StockLevel = observer(function StockLevel({itemId}) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);
  const {formatRecentTime} = useFormatters();
  const stock = useStores().catalog.getStock(itemId);

  if (!stock) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.stock}>
      <StockBadge itemId={itemId} />
      <Text variant="footnote" color="textSecondary">
        {t('stockAsOf', {time: formatRecentTime(stock.asOf)})}
      </Text>
    </View>
  );
});

function SalesScript({script}) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.script}>
      <View style={styles.scriptTitle}>
        <Icon name="script" variant="Bulk" color="primaryText" />
        <Text role="heading" variant="bodyStrong" color="primaryText">
          {t('salesScript')}
        </Text>
      </View>
      <Text selectable>{script}</Text>
    </View>
  );
}

export function ItemFacts({item, editor, priceTable}) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <View style={styles.headline}>
        <Text role="heading" variant="amount" selectable>
          {item.name}
        </Text>
        <View style={styles.figures}>
          <View style={styles.price}>
            <ItemPrice
              item={item}
              editor={editor}
              priceTableId={priceTable?.id}
              variant="amount"
              color="primaryText"
            />
            {priceTable && (
              <Text variant="footnote" color="textSecondary">
                {t('pricesOf', {name: priceTable.name})}
              </Text>
            )}
          </View>
          <StockLevel itemId={item.id} />
        </View>
      </View>
      {item.script ? <SalesScript script={item.script} /> : null}
      <CardList>
        {Object.entries(item.specs).map(([name, value]) => (
          <DetailRow key={name} label={name} value={value} />
        ))}
        <DetailRow label={t('unitOfSale')} value={item.unit} />
        {item.category ? (
          <DetailRow label={t('category')} value={item.category} />
        ) : null}
      </CardList>
    </>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    headline: {gap: spacing.xs},
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    price: {flexShrink: 1, gap: 2},
    stock: {alignItems: 'flex-end', gap: spacing.xs},
    script: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.primaryTint,
    },
    scriptTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  });
