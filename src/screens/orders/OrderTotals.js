import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

function AmountRow({label, amount, color}) {
  return (
    <View accessible aria-label={`${label} ${amount}`} style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color} isTabular>
        {amount}
      </Text>
    </View>
  );
}

export function TotalsBreakdown({order}) {
  const {t} = useTranslation('orders');
  const {formatMoney, formatPercent} = useFormatters();
  const discount = formatMoney(order.policyDiscount);

  return (
    <View style={styles.breakdown}>
      <AmountRow
        label={t('totals.subtotal')}
        amount={formatMoney(order.subtotal)}
      />
      {order.policyDiscount > 0 ? (
        <AmountRow
          label={t('totals.policyDiscountWithPct', {
            pct: formatPercent(order.policyDiscountPct),
          })}
          amount={`−${discount}`}
          color="success"
        />
      ) : (
        <AmountRow
          label={t('totals.policyDiscount')}
          amount={discount}
          color="textSecondary"
        />
      )}
    </View>
  );
}

export function TotalRow({label, total}) {
  const amount = useFormatters().formatMoney(total);

  return (
    <View accessible aria-label={`${label} ${amount}`} style={styles.row}>
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
      <Text variant="amount" isTabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
