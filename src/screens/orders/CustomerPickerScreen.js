import {useTranslation} from 'react-i18next';
import {Header, Screen} from '../../components';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {CustomerBrowser} from '../customers/CustomerBrowser';
import {useOrderActions} from './useOrderActions';

/** Starts an order, or changes the customer of the draft in `params.orderId`. */
export function CustomerPickerScreen({navigation, route}) {
  const {orderId, itemId} = route.params ?? {};
  const {t} = useTranslation('orders');
  const {drafts} = useStores();
  const {startOrder} = useOrderActions();
  const showError = useErrorToast();

  function changeCustomer(customer) {
    drafts
      .getEditor(orderId)
      .setCustomer(customer)
      .then(() => navigation.popTo(ROUTES.orderEditor, {orderId}), showError);
  }

  function openCustomerForm() {
    if (orderId) {
      navigation.navigate(ROUTES.customerForm);
    } else {
      navigation.replace(ROUTES.customerForm, {startsOrder: true, itemId});
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('picker.title')}
          action={{label: t('picker.newCustomer'), onPress: openCustomerForm}}
        />
      }
    >
      <CustomerBrowser
        onSelect={orderId ? changeCustomer : startOrder}
        onCreate={openCustomerForm}
      />
    </Screen>
  );
}
