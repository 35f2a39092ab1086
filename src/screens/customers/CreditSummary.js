import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, Text} from '../../components';
import {
  calculateAvailableCredit,
  calculateTotalOpen,
} from '../../domain/customer';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

export function CreditSummary({customer, openAccounts}) {
  const {t} = useTranslation('customers');
  const {formatMoney} = useFormatters();
  const totalOpen = calculateTotalOpen(openAccounts);
  const availableCredit = calculateAvailableCredit(customer, openAccounts);
  const hasLimit = availableCredit !== null;
  const isOverLimit = hasLimit && availableCredit < 0;

  return (
    <Card style={styles.card}>
      <View style={styles.amounts}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {t('credit.totalOpen')}
          </Text>
          <Text variant="amount">{formatMoney(totalOpen)}</Text>
        </View>
        <View accessible style={styles.limit}>
          <Text variant="caption" color="textSecondary">
            {t('credit.limit')}
          </Text>
          <Text variant="bodyStrong">
            {hasLimit ? formatMoney(customer.creditLimit) : t('credit.noLimit')}
          </Text>
        </View>
      </View>
      {hasLimit && (
        <>
          <ProgressBar
            label={t('credit.used')}
            fraction={totalOpen / Math.max(customer.creditLimit, 1)}
            tone={isOverLimit ? 'error' : 'primary'}
          />
          <Text
            variant="caption"
            color={isOverLimit ? 'error' : 'textSecondary'}
          >
            {t(isOverLimit ? 'credit.overLimit' : 'credit.available', {
              amount: formatMoney(Math.abs(availableCredit)),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  limit: {flexGrow: 1, alignItems: 'flex-end', gap: 2},
});
