import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  DailySalesChart,
  ExpandableList,
  ListRow,
  ProgressBar,
  SalesCard,
  SectionTitle,
  StatCard,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';

function SellerTotalRow({sellerTotal, teamTotal, onPress}) {
  const {t} = useTranslation('admin');
  const {formatMoney} = useFormatters();
  const {sellerName, orderCount, total} = sellerTotal;

  return (
    <ListRow
      leading={<Avatar name={sellerName} />}
      title={sellerName}
      onPress={onPress}
    >
      <View style={styles.sellerFigures}>
        <Text variant="caption" color="textSecondary">
          {t('common:orderCount', {count: orderCount})}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(total)}
        </Text>
      </View>
      <ProgressBar
        fraction={teamTotal && total / teamTotal}
        label={t('teamSales.share')}
      />
    </ListRow>
  );
}

export function TeamSalesSummary({summary, filters, onSelectSeller}) {
  const {t} = useTranslation('admin');
  const {formatMoney} = useFormatters();
  const {total, orderCount, days, sellers} = summary;

  return (
    <>
      <View style={styles.totals}>
        <SalesCard
          label={t(
            filters.status
              ? `orders:status.${filters.status}`
              : 'teamSales.sold',
          )}
          amount={formatMoney(total)}
          caption={t('common:orderCount', {count: orderCount})}
          style={styles.salesCard}
        />
        <View style={styles.statistics}>
          <StatCard
            label={t('home:averageOrder')}
            value={formatMoney(orderCount && Math.round(total / orderCount))}
          />
          <StatCard
            isHighlighted
            label={t('teamSales.bestDay')}
            value={formatMoney(Math.max(...days.map(day => day.total)))}
          />
        </View>
      </View>
      {days.length > 1 && (
        <DailySalesChart title={t('teamSales.perDay')} days={days} />
      )}
      {!filters.seller && sellers.length > 0 && (
        <>
          <SectionTitle title={t('teamSales.perSeller')} />
          <ExpandableList
            items={sellers}
            renderItem={sellerTotal => (
              <SellerTotalRow
                key={sellerTotal.sellerId}
                sellerTotal={sellerTotal}
                teamTotal={total}
                onPress={() =>
                  onSelectSeller({
                    id: sellerTotal.sellerId,
                    name: sellerTotal.sellerName,
                  })
                }
              />
            )}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', gap: spacing.md, minHeight: 132},
  salesCard: {flex: 1},
  statistics: {gap: spacing.md, width: '33%', minWidth: 112},
  sellerFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
