import {useQuery} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ExpandableList,
  LoadingState,
  Notice,
  SectionTitle,
  Text,
} from '../../components';
import {formatOrderNumber} from '../../domain/orderNumber';
import {getOrderTimestamp} from '../../domain/orderStatus';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatters} from '../../hooks/useFormatters';
import {useStores} from '../../hooks/useStores';
import {getCustomerOrders} from '../../services/api/orders';
import {OrderStatusBadge} from '../orders/OrderStatusBadge';
import {useOrderActions} from '../orders/useOrderActions';
import {AmountRow} from './AmountRow';

function compareNewestFirst(first, second) {
  return (
    Date.parse(getOrderTimestamp(second)) - Date.parse(getOrderTimestamp(first))
  );
}

const OrderRows = observer(function OrderRows({ownOrders, teamOrders}) {
  const {t} = useTranslation('customers');
  const {session} = useStores();
  const {formatShortDate} = useFormatters();
  const {openOrder} = useOrderActions();
  const orders = [...ownOrders, ...teamOrders].sort(compareNewestFirst);

  function renderOrder(order) {
    const isOwn = ownOrders.includes(order);
    const detail = isOwn
      ? t('common:itemCount', {count: order.lineCount})
      : t('history.otherSeller');
    return (
      <AmountRow
        key={order.id}
        title={formatOrderNumber(order)}
        subtitle={`${formatShortDate(getOrderTimestamp(order))} · ${detail}`}
        badge={<OrderStatusBadge status={order.status} />}
        amount={order.total}
        onPress={
          isOwn || session.isManager ? () => openOrder(order) : undefined
        }
      />
    );
  }

  if (orders.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">{t('history.empty')}</Text>
      </Card>
    );
  }
  return <ExpandableList items={orders} renderItem={renderOrder} />;
});

/** The seller's own orders, joined by the rest of the team's when online. */
export const OrderHistory = observer(function OrderHistory({
  customer,
  ownOrders,
  historyLoad,
}) {
  const {t} = useTranslation('customers');
  const {api, orders, sync} = useStores();
  const getErrorMessage = useErrorMessage();
  const isInErp = Boolean(customer.erpCode);
  const teamQuery = useQuery({
    queryKey: ['customerOrders', customer.id],
    queryFn: () => getCustomerOrders(api, customer.id),
    enabled: isInErp && sync.isOnline,
  });
  const createRetryAction = retry => ({
    label: t('common:retry'),
    onPress: () => retry(),
  });

  return (
    <>
      <SectionTitle title={t('history.title')} />
      {historyLoad.error && (
        <Notice
          message={getErrorMessage(historyLoad.error)}
          action={createRetryAction(historyLoad.retry)}
        />
      )}
      {historyLoad.isLoading && !orders.hasLoadedSummaries && <LoadingState />}
      {orders.hasLoadedSummaries && (
        <OrderRows ownOrders={ownOrders} teamOrders={teamQuery.data ?? []} />
      )}
      {isInErp && !sync.isOnline && !teamQuery.data && (
        <Notice tone="neutral" icon="offline" message={t('history.offline')} />
      )}
      {sync.isOnline && teamQuery.isError && (
        <Notice
          tone="neutral"
          message={t('history.teamFailed')}
          action={createRetryAction(teamQuery.refetch)}
        />
      )}
    </>
  );
});
