import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  CardListItem,
  Header,
  ListRow,
  Screen,
  Text,
  VirtualList,
} from '../../../components';
import {formatOrderNumber} from '../../../domain/orderNumber';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLoad} from '../../../hooks/useLoad';
import {useOrder} from '../../../hooks/useOrder';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';
import {LinePhoto} from '../LinePhoto';
import {OrderPlaceholder} from '../OrderPlaceholder';
import {TotalRow, TotalsBreakdown} from '../OrderTotals';
import {OrderDetailActions} from './OrderDetailActions';
import {OrderSummary} from './OrderSummary';

function SubmittedLine({line}) {
  const {t} = useTranslation('orders');
  const {formatMoney, formatPercent, formatQuantity} = useFormatters();
  const pricing = `${formatQuantity(line.quantity)} ${line.unit} × ${formatMoney(line.unitPrice)}`;
  const discount = t('line.discountOff', {
    pct: formatPercent(line.discountPct),
  });

  return (
    <ListRow
      accessible
      leading={<LinePhoto itemId={line.itemId} />}
      title={line.itemName}
    >
      <View style={styles.amounts}>
        <Text variant="caption" color="textSecondary" style={styles.pricing}>
          {line.discountPct === '0' ? pricing : `${pricing} · ${discount}`}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(line.lineTotal)}
        </Text>
      </View>
    </ListRow>
  );
}

function TotalsAndNotes({order}) {
  const {t} = useTranslation('orders');

  return (
    <View style={styles.footer}>
      <Card style={styles.totals}>
        <TotalsBreakdown order={order} />
        <TotalRow label={t('totals.total')} total={order.total} />
      </Card>
      {order.notes !== '' && (
        <Card>
          <Text variant="caption" color="textSecondary">
            {t('notes')}
          </Text>
          <Text selectable>{order.notes}</Text>
        </Card>
      )}
    </View>
  );
}

export const OrderDetailScreen = observer(function OrderDetailScreen({route}) {
  const {t} = useTranslation('orders');
  const {session, catalog} = useStores();
  const {order, ...loadState} = useOrder(route.params.orderId);
  // The catalog supplies only the photos; the order is readable without it.
  useLoad(useCallback(() => catalog.load(), [catalog]));

  if (!order) {
    return <OrderPlaceholder title={t('detail.title')} {...loadState} />;
  }
  const isOwnOrder = order.sellerId === session.user.id;
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('detail.numberedTitle', {number: formatOrderNumber(order)})}
        />
      }
      footer={<OrderDetailActions order={order} isOwnOrder={isOwnOrder} />}
    >
      <VirtualList
        data={order.lines}
        keyExtractor={line => line.id}
        renderItem={({item: line, index}) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === order.lines.length - 1}
          >
            <SubmittedLine line={line} />
          </CardListItem>
        )}
        ListHeaderComponent={
          <OrderSummary order={order} isOwnOrder={isOwnOrder} />
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<TotalsAndNotes order={order} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: 2,
  },
  pricing: {flexGrow: 1, flexShrink: 1},
  footer: {gap: spacing.md, paddingTop: spacing.md},
  totals: {gap: spacing.sm},
});
