import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SalesCard, StatCard} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';

export function TodaySummary({sales, draftCount}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();

  return (
    <View style={styles.summary}>
      <SalesCard
        label={t('todaySales')}
        amount={formatMoney(sales.today.total)}
        caption={t('common:orderCount', {count: sales.today.orderCount})}
        style={styles.salesCard}
      />
      <View style={styles.statistics}>
        <StatCard
          label={t('averageOrder')}
          value={formatMoney(sales.averageOrderTotal)}
        />
        <StatCard
          isHighlighted
          label={t('drafts')}
          value={draftCount}
          onPress={() => navigation.navigate(ROUTES.orders, {status: 'draft'})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: spacing.md, minHeight: 132},
  salesCard: {flex: 1},
  statistics: {gap: spacing.md, width: '33%', minWidth: 112},
});
