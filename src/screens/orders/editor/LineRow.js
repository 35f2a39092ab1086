import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Icon,
  QuantityStepper,
  SpringPressable,
  Text,
} from '../../../components';
import {setLineDiscount, setLineUnitPrice} from '../../../domain/orderLine';
import {mayExceedStock} from '../../../domain/orderRules';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';
import {LinePhoto} from '../LinePhoto';
import {LineViolationNotice} from './LineViolationNotice';
import {useLineActions} from './useLineActions';

function UnitPriceText({line}) {
  const {t} = useTranslation('orders');
  const {formatMoney, formatAmount, formatPercent} = useFormatters();
  const unitPrice = formatMoney(line.unitPrice);

  return (
    <Text variant="caption" color="textSecondary">
      {line.isPriceEdited ? (
        <>
          <Text variant="captionStrong" color="primaryText">
            {unitPrice}
          </Text>{' '}
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.listPrice}
          >
            {formatAmount(line.listUnitPrice)}
          </Text>
        </>
      ) : (
        unitPrice
      )}
      {` / ${line.unit}`}
      {line.discountPct !== '0' &&
        ` · ${t('line.discountOff', {pct: formatPercent(line.discountPct)})}`}
    </Text>
  );
}

function LineHint({color, message}) {
  const isCompact = useIsCompact();

  return (
    <View style={[styles.hint, !isCompact && styles.indentedHint]}>
      <Icon name="info" size={16} color={color} />
      <Text variant="badge" color={color} style={styles.texts}>
        {message}
      </Text>
    </View>
  );
}

export const LineRow = observer(function LineRow({editor, itemId, onEdit}) {
  const {t} = useTranslation('orders');
  const {catalog} = useStores();
  const {formatMoney, formatQuantity} = useFormatters();
  const showError = useErrorToast();
  const isCompact = useIsCompact();
  const line = editor.getLine(itemId);
  const {removeLine, changeQuantity} = useLineActions(editor, line);
  // The list drops a removed line's row one render later.
  if (!line) {
    return null;
  }
  const stock = catalog.getStock(itemId);
  const violation = editor.findLineViolation(line);
  const saveLine = fixedLine => editor.saveLine(fixedLine).catch(showError);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SpringPressable
          accessibilityHint={t('line.edit', {name: line.itemName})}
          onPress={() => onEdit(itemId)}
          style={[styles.summary, isCompact && styles.compactSummary]}
        >
          {!isCompact && <LinePhoto itemId={itemId} />}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{line.itemName}</Text>
            <UnitPriceText line={line} />
            <Text variant="bodyStrong" isTabular>
              {formatMoney(line.lineTotal)}
            </Text>
          </View>
        </SpringPressable>
        <QuantityStepper
          key={itemId}
          name={line.itemName}
          value={line.quantity}
          onChange={changeQuantity}
        />
      </View>
      {line.previousUnitPrice !== null && (
        <LineHint
          color="primaryText"
          message={t('line.priceChanged', {
            price: formatMoney(line.previousUnitPrice),
          })}
        />
      )}
      {mayExceedStock(line.quantity, stock) && (
        <LineHint
          color="warning"
          message={t('line.mayExceedStock', {
            quantity: formatQuantity(stock.stockQty),
          })}
        />
      )}
      {violation && (
        <LineViolationNotice
          violation={violation}
          onUnitPriceFix={unitPrice =>
            saveLine(setLineUnitPrice(line, unitPrice))
          }
          onDiscountFix={discountPct =>
            saveLine(setLineDiscount(line, discountPct))
          }
          onRemove={removeLine}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: spacing.xs, paddingVertical: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  compactSummary: {flexBasis: 132},
  texts: {flex: 1},
  listPrice: {textDecorationLine: 'line-through'},
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  indentedHint: {marginLeft: 60},
});
