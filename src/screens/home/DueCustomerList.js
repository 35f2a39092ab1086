import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  ExpandableList,
  IconTile,
  ListRow,
  Notice,
  SectionTitle,
  Text,
} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';
import {useOrderActions} from '../orders/useOrderActions';

export const DueCustomerList = observer(function DueCustomerList({now}) {
  const {t} = useTranslation('home');
  const {purchaseHistory} = useStores();
  const {repeatOrder} = useOrderActions();
  const isCompact = useIsCompact();
  const getErrorMessage = useErrorMessage();
  const {error, retry} = useLoad(
    useCallback(() => purchaseHistory.loadDueCustomers(), [purchaseHistory]),
  );

  if (error) {
    return (
      <Notice
        message={getErrorMessage(error)}
        action={{label: t('common:retry'), onPress: retry}}
      />
    );
  }
  const dueCustomers = purchaseHistory.getDueCustomers(now);
  if (dueCustomers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('due.title')} />
      <ExpandableList
        items={dueCustomers}
        renderItem={dueCustomer => (
          <ListRow
            key={dueCustomer.customerId}
            leading={!isCompact && <IconTile icon="clock" tone="warning" />}
            title={dueCustomer.customerName}
            subtitle={t('due.lastOrder', {
              count: dueCustomer.daysSinceLastOrder,
            })}
            trailing={<Badge tone="primary" label={t('due.repeat')} />}
            onPress={() => repeatOrder(dueCustomer.lastOrderId)}
          >
            <Text variant="caption" color="textSecondary">
              {t('due.interval', {count: dueCustomer.usualIntervalDays})}
            </Text>
          </ListRow>
        )}
      />
    </>
  );
});
