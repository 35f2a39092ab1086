import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Notice, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRejectionMessage} from '../../../hooks/useRejectionMessage';
import {useStores} from '../../../hooks/useStores';
import {spacing} from '../../../theme';
import {MirrorEmailStatus} from '../../mirror/MirrorEmailStatus';
import {OrderStatusBadge} from '../OrderStatusBadge';
import {StatusTimeline} from './StatusTimeline';

const StatusNotice = observer(function StatusNotice({order}) {
  const {t} = useTranslation('orders');
  const {sync} = useStores();
  const {formatMoney} = useFormatters();
  const getRejectionMessage = useRejectionMessage();

  if (order.status === 'rejected') {
    return (
      <Notice
        icon="danger"
        title={t('detail.rejected')}
        message={getRejectionMessage(order)}
      />
    );
  }
  if (order.syncState === 'local') {
    return (
      <Notice
        tone="warning"
        icon="clock"
        message={t(sync.isOnline ? 'detail.uploading' : 'detail.savedOffline')}
      />
    );
  }
  if (order.status === 'submitted') {
    return (
      <Notice tone="neutral" icon="clock" message={t('detail.waitingForErp')} />
    );
  }
  if (order.erpTotal !== null && order.erpTotal !== order.total) {
    const totals = {
      erpTotal: formatMoney(order.erpTotal),
      total: formatMoney(order.total),
    };
    return (
      <Notice
        tone="warning"
        icon="warning"
        message={t('detail.erpTotalDiffers', totals)}
      />
    );
  }
  return null;
});

export function OrderSummary({order, isOwnOrder}) {
  const {t} = useTranslation('orders');
  const {formatShortDate} = useFormatters();
  const details = [
    formatShortDate(order.submittedAt),
    order.priceTableName,
    order.paymentTermLabel,
  ];

  return (
    <View style={styles.summary}>
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text variant="heading">{order.customerName}</Text>
            <Text variant="caption" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </Text>
            {!isOwnOrder && (
              <Text variant="caption" color="textSecondary">
                {t('detail.seller', {name: order.sellerName})}
              </Text>
            )}
          </View>
          <OrderStatusBadge status={order.status} />
        </View>
        <StatusTimeline order={order} />
      </Card>
      <StatusNotice order={order} />
      <MirrorEmailStatus orderId={order.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
