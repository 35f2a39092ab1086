import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ListRow, Text} from '../../components';
import {formatOrderNumber} from '../../domain/orderNumber';
import {useFormatters} from '../../hooks/useFormatters';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';

/** Any seller's order. `children` are shown under its details. */
export function TeamOrderRow({order, badge, children}) {
  const navigation = useNavigation();
  const {formatMoney, formatRecentTime} = useFormatters();

  return (
    <ListRow
      title={order.customerName}
      subtitle={`${order.sellerName}\n${formatOrderNumber(order)} · ${formatRecentTime(order.submittedAt)}`}
      trailing={
        <View style={styles.trailing}>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(order.total)}
          </Text>
          {badge}
        </View>
      }
      onPress={() =>
        navigation.navigate(ROUTES.orderDetail, {orderId: order.id})
      }
    >
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: spacing.xs},
});
