import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {isRegistrationRejected} from '../../domain/customer';
import {createCustomerFormValues} from '../../domain/customerSchema';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useRejectionMessage} from '../../hooks/useRejectionMessage';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';

/** One line per field of a rejected edit, with the value that the seller entered. */
function describeChanges(changes, priceTables, t) {
  const texts = {
    ...createCustomerFormValues(changes),
    priceTableId: priceTables.find(({id}) => id === changes.priceTableId)?.name,
  };
  return Object.keys(changes).map(
    fieldName =>
      `${t(`fields.${fieldName}`)}: ${texts[fieldName] || t('notice.emptyValue')}`,
  );
}

const RejectionNotice = observer(function RejectionNotice({customer}) {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const {customers, catalog} = useStores();
  const getRejectionMessage = useRejectionMessage();
  const showError = useErrorToast();
  const {rejectParams} = customer;
  const isRegistration = isRegistrationRejected(customer);
  const isDismissed = !customers.rejectedCustomers.some(
    ({id}) => id === customer.id,
  );
  const existingCustomer =
    rejectParams?.customerId && customers.getCustomer(rejectParams.customerId);

  if (isDismissed && !isRegistration) {
    return null;
  }

  const changeLines = describeChanges(
    customer.rejectedChanges ?? {},
    catalog.priceTables,
    t,
  );
  const lines = [
    getRejectionMessage(customer),
    ...(changeLines.length > 0
      ? ['', t('notice.yourVersion'), ...changeLines]
      : []),
  ];
  const dismissAction = {
    label: t(isRegistration ? 'notice.hideFromHome' : 'common:dismiss'),
    onPress: () => customers.dismissRejection(customer.id).catch(showError),
  };
  return (
    <>
      <Notice
        icon="danger"
        title={t(isRegistration ? 'notice.rejected' : 'notice.editRejected')}
        message={lines.join('\n')}
        action={isDismissed ? null : dismissAction}
      />
      {existingCustomer && (
        <Button
          variant="tinted"
          size="small"
          label={t('openExisting')}
          onPress={() =>
            navigation.push(ROUTES.customerDetail, {
              customerId: existingCustomer.id,
            })
          }
        />
      )}
    </>
  );
});

function findNotice(customer) {
  if (customer.status === 'blocked') {
    return {tone: 'warning', icon: 'lock', messageKey: 'notice.blocked'};
  }
  if (customer.syncState === 'local') {
    return {
      tone: 'warning',
      icon: 'clock',
      messageKey: customer.erpCode
        ? 'notice.editPending'
        : 'notice.pendingUpload',
    };
  }
  if (customer.status === 'pending' && !isRegistrationRejected(customer)) {
    return {
      tone: 'neutral',
      icon: 'clock',
      messageKey: 'notice.pendingApproval',
    };
  }
  return null;
}

/** Explains a customer that is rejected, blocked or not yet in the ERP. */
export function CustomerNotice({customer}) {
  const {t} = useTranslation('customers');
  const notice = findNotice(customer);

  return (
    <>
      {customer.syncState === 'rejected' && (
        <RejectionNotice customer={customer} />
      )}
      {notice && (
        <Notice
          tone={notice.tone}
          icon={notice.icon}
          message={t(notice.messageKey)}
        />
      )}
    </>
  );
}
