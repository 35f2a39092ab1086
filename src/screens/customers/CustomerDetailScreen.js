import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, ButtonRow, Header, Screen} from '../../components';
import {isRegistrationRejected} from '../../domain/customer';
import {isSale} from '../../domain/orderStatus';
import {useLoad} from '../../hooks/useLoad';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {useOrderActions} from '../orders/useOrderActions';
import {ContactCard} from './ContactCard';
import {CreditSummary} from './CreditSummary';
import {CustomerNotice} from './CustomerNotice';
import {CustomerScreenLoader} from './CustomerScreenLoader';
import {OpenAccountList} from './OpenAccountList';
import {OrderHistory} from './OrderHistory';

function OrderButtons({customer, lastOrder}) {
  const {t} = useTranslation('customers');
  const {startOrder, repeatOrder} = useOrderActions();

  return (
    <ButtonRow>
      {lastOrder && (
        <Button
          variant="tinted"
          icon="repeat"
          label={t('detail.repeatLast')}
          onPress={() => repeatOrder(lastOrder.id)}
        />
      )}
      <Button
        label={t('detail.startOrder')}
        onPress={() => startOrder(customer)}
      />
    </ButtonRow>
  );
}

const CustomerDetail = observer(function CustomerDetail({customer, onEdit}) {
  const {t} = useTranslation('customers');
  const {customers, orders} = useStores();
  const pullToSync = usePullToSync();
  const historyLoad = useLoad(
    useCallback(() => orders.loadSummaries(), [orders]),
  );
  const openAccounts = customers.getOpenAccounts(customer.id);
  const ownOrders = orders.summaries.filter(
    order => order.customerId === customer.id,
  );

  return (
    <Screen
      header={
        <Header
          title={t('detail.title')}
          action={{label: t('common:edit'), onPress: onEdit}}
        />
      }
      footer={
        <BottomBar>
          {isRegistrationRejected(customer) ? (
            <Button
              icon="edit"
              label={t('detail.correctAndResend')}
              onPress={onEdit}
            />
          ) : (
            <OrderButtons
              customer={customer}
              lastOrder={ownOrders.find(isSale)}
            />
          )}
        </BottomBar>
      }
      {...pullToSync}
    >
      <CustomerNotice customer={customer} />
      <ContactCard customer={customer} />
      {customer.erpCode ? (
        <>
          <CreditSummary customer={customer} openAccounts={openAccounts} />
          <OpenAccountList openAccounts={openAccounts} />
        </>
      ) : null}
      <OrderHistory
        customer={customer}
        ownOrders={ownOrders}
        historyLoad={historyLoad}
      />
    </Screen>
  );
});

export function CustomerDetailScreen({route, navigation}) {
  const {t} = useTranslation('customers');
  const {customerId} = route.params;

  return (
    <CustomerScreenLoader title={t('detail.title')} customerId={customerId}>
      {customer => (
        <CustomerDetail
          customer={customer}
          onEdit={() => navigation.navigate(ROUTES.customerForm, {customerId})}
        />
      )}
    </CustomerScreenLoader>
  );
}
