import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, ListRow, Text} from '../../components';
import {formatOrderNumber} from '../../domain/orderNumber';
import {getOrderTimestamp} from '../../domain/orderStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';
import {OrderStatusBadge} from './OrderStatusBadge';

function SyncIcon({isUploaded}) {
  const {t} = useTranslation('orders');

  return (
    <View
      role="img"
      aria-label={t(isUploaded ? 'list.uploaded' : 'list.waitingToUpload')}
    >
      <Icon
        name={isUploaded ? 'check' : 'clock'}
        variant="Bold"
        size={16}
        color={isUploaded ? 'success' : 'warning'}
      />
    </View>
  );
}

export function OrderRow({order, onPress}) {
  const {formatMoney, formatTime} = useFormatters();

  return (
    <ListRow
      title={order.customerName}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(order.total)}
          </Text>
          <OrderStatusBadge status={order.status} />
        </View>
      }
    >
      <View style={styles.details}>
        <SyncIcon isUploaded={order.syncState !== 'local'} />
        <Text variant="caption" color="textSecondary" style={styles.number}>
          {formatOrderNumber(order)} · {formatTime(getOrderTimestamp(order))}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: spacing.xs},
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    marginTop: spacing.xs,
  },
  number: {flexShrink: 1},
});
