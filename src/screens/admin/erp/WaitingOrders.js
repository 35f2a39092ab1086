import {useTranslation} from 'react-i18next';
import {
  CardList,
  DetailRow,
  ExpandableList,
  SectionTitle,
  Text,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {TeamOrderRow} from '../TeamOrderRow';

function WaitingOrderRow({order}) {
  const {t} = useTranslation('admin');
  const getErrorMessage = useErrorMessage('admin');
  const waitingText = t(
    order.isWaitingForCustomer ? 'erp.waitingForCustomer' : 'erp.sending',
  );

  return (
    <TeamOrderRow order={order}>
      <Text variant="caption" color={order.failureCode ? 'error' : 'warning'}>
        {order.failureCode
          ? getErrorMessage({code: order.failureCode})
          : waitingText}
      </Text>
    </TeamOrderRow>
  );
}

export function WaitingOrders({status}) {
  const {t} = useTranslation('admin');

  return (
    <>
      <SectionTitle isSubtle title={t('erp.waiting')} />
      <CardList>
        <DetailRow
          label={t('common:tabs.orders')}
          value={String(status.waitingOrderCount)}
        />
        <DetailRow
          label={t('common:tabs.customers')}
          value={String(status.waitingCustomerCount)}
        />
      </CardList>
      {status.waitingOrders.length > 0 && (
        <ExpandableList
          items={status.waitingOrders}
          renderItem={order => <WaitingOrderRow key={order.id} order={order} />}
        />
      )}
    </>
  );
}
