import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Notice,
  QuantityStepper,
  Text,
  useHasUnfinishedQuantity,
} from '../../../components';
import {mayExceedStock} from '../../../domain/orderRules';
import {calculateLineTotal} from '../../../domain/pricing';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';
import {ItemSummary} from '../ItemSummary';

export const QuantityForm = observer(function QuantityForm({
  item,
  editor,
  listUnitPrice,
  lastQuantity,
  onSaved,
}) {
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const {formatMoney, formatQuantity} = useFormatters();
  const getRuleMessage = useRuleMessage();
  const line = editor.getLine(item.id);
  const [quantity, setQuantity] = useState(
    line?.quantity ?? lastQuantity ?? '1',
  );
  const hasUnfinishedQuantity = useHasUnfinishedQuantity();
  const [error, setError] = useState(null);
  const stock = catalog.getStock(item.id);
  const lineTotal = calculateLineTotal({
    quantity,
    unitPrice: line?.unitPrice ?? listUnitPrice,
    discountPct: line?.discountPct ?? '0',
  });

  return (
    <>
      <ItemSummary
        item={item}
        editor={editor}
        priceTableId={editor.priceTableId}
      />
      <View style={styles.row}>
        <View style={styles.label}>
          <Text variant="bodyStrong">
            {t('orders:line.quantity', {unit: item.unit})}
          </Text>
          {lastQuantity && (
            <Text variant="caption" color="textSecondary">
              {t('lastQuantity', {quantity: formatQuantity(lastQuantity)})}
            </Text>
          )}
        </View>
        <QuantityStepper
          name={item.name}
          value={quantity}
          canRemove={false}
          onChange={setQuantity}
        />
      </View>
      {mayExceedStock(quantity, stock) && (
        <Notice
          tone="warning"
          icon="info"
          message={t('orders:line.mayExceedStock', {
            quantity: formatQuantity(stock.stockQty),
          })}
        />
      )}
      {error && <Notice message={getRuleMessage(error)} />}
      <View style={styles.row}>
        <Text variant="heading" style={styles.label}>
          {t('orders:line.total')}
        </Text>
        <Text variant="heading" isTabular>
          {formatMoney(lineTotal)}
        </Text>
      </View>
      <Button
        label={t(line ? 'saveQuantity' : 'addToOrder')}
        disabled={hasUnfinishedQuantity}
        onPress={() =>
          editor.setItemQuantity(item, quantity).then(onSaved, setError)
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
