import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';

/** The list price or, beside it, the price agreed in the order of `editor`. */
export const ItemPrice = observer(function ItemPrice({
  item,
  editor,
  priceTableId,
  ...amountProps
}) {
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const {formatMoney, formatAmount} = useFormatters();

  if (!priceTableId) {
    return null;
  }
  if (!catalog.hasLoadedPrices(priceTableId)) {
    // Keeps the line's height for the moment that the prices take to load.
    return <Text {...amountProps}> </Text>;
  }
  const price = catalog.getPrice(priceTableId, item.id);
  if (!price) {
    return (
      <Text variant="captionStrong" color="textSecondary">
        {t('notPriced')}
      </Text>
    );
  }
  const line = editor?.getLine(item.id);
  return (
    <Text {...amountProps}>
      {formatMoney(line?.unitPrice ?? price.unitPrice)}{' '}
      {line?.isPriceEdited && (
        <Text variant="caption" color="textSecondary" style={styles.listPrice}>
          {formatAmount(price.unitPrice)}
        </Text>
      )}
      <Text
        variant="caption"
        color="textSecondary"
      >{`${line?.isPriceEdited ? ' ' : ''}/\u00a0${item.unit}`}</Text>
    </Text>
  );
});

const styles = StyleSheet.create({
  listPrice: {textDecorationLine: 'line-through'},
});
