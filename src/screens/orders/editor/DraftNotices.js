import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {getCustomerName} from '../../../domain/customer';
import {findCustomerViolation} from '../../../domain/orderRules';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRuleMessage} from '../../../hooks/useRuleMessage';
import {useStores} from '../../../hooks/useStores';
import {ROUTES} from '../../../navigation/routes';
import {useLineRemoval} from './useLineActions';

const CustomerNotice = observer(function CustomerNotice({editor}) {
  const {t} = useTranslation('orders');
  const {customers} = useStores();
  const navigation = useNavigation();
  const getRuleMessage = useRuleMessage();
  const showError = useErrorToast();
  const {customer, customerId, orderId} = editor;
  const violation = findCustomerViolation(customer);

  function getAction() {
    if (violation.code !== 'customer_rejected') {
      return {
        label: t('editor.changeCustomer'),
        onPress: () => navigation.navigate(ROUTES.customerPicker, {orderId}),
      };
    }
    const existingCustomer = customers.getCustomer(
      customer.rejectParams?.customerId,
    );
    if (existingCustomer) {
      return {
        label: t('editor.useCustomer', {
          name: getCustomerName(existingCustomer),
        }),
        onPress: () => editor.setCustomer(existingCustomer).catch(showError),
      };
    }
    return {
      label: t('editor.correctCustomer'),
      onPress: () => navigation.navigate(ROUTES.customerForm, {customerId}),
    };
  }

  return (
    violation && (
      <Notice
        icon="danger"
        message={getRuleMessage(violation)}
        action={getAction()}
      />
    )
  );
});

const PriceTableNotice = observer(function PriceTableNotice({editor}) {
  const {t} = useTranslation('orders');
  const {priceTables, usablePriceTables} = useStores().catalog;
  const customerTable = priceTables.find(
    ({id}) => id === editor.customer?.priceTableId,
  );

  if (
    !customerTable ||
    usablePriceTables.some(({id}) => id === customerTable.id)
  ) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="info"
      message={t('editor.otherPriceTable', {name: customerTable.name})}
    />
  );
});

export const DraftNotices = observer(function DraftNotices({editor}) {
  const {t} = useTranslation('orders');
  const {formatMoney} = useFormatters();
  const removeLines = useLineRemoval(editor);
  const {unavailableItemIds, changedPriceCount, amountOverCredit} = editor;

  return (
    <>
      <CustomerNotice editor={editor} />
      <PriceTableNotice editor={editor} />
      {unavailableItemIds.length > 0 && (
        <Notice
          icon="danger"
          message={t('editor.unavailableItems', {
            count: unavailableItemIds.length,
          })}
          action={{
            label: t('common:remove'),
            onPress: () => removeLines(unavailableItemIds),
          }}
        />
      )}
      {changedPriceCount > 0 && (
        <Notice
          tone="primary"
          icon="info"
          message={t('editor.changedPrices', {count: changedPriceCount})}
        />
      )}
      {amountOverCredit > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          message={t('editor.creditWarning', {
            amount: formatMoney(amountOverCredit),
          })}
        />
      )}
    </>
  );
});
