import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, Header, Notice, Screen} from '../../components';
import {isRegistrationRejected} from '../../domain/customer';
import {
  createCustomerFormValues,
  createCustomerSchema,
  pickChangedValues,
} from '../../domain/customerSchema';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useRejectionMessage} from '../../hooks/useRejectionMessage';
import {useStores} from '../../hooks/useStores';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {ROUTES} from '../../navigation/routes';
import {useOrderActions} from '../orders/useOrderActions';
import {CustomerFields} from './CustomerFields';
import {CustomerScreenLoader} from './CustomerScreenLoader';

function createDefaultValues(customer, usablePriceTables) {
  const onlyPriceTable =
    usablePriceTables.length === 1 ? usablePriceTables[0] : null;
  return createCustomerFormValues(
    customer ?? {priceTableId: onlyPriceTable?.id},
  );
}

const CustomerForm = observer(function CustomerForm({
  title,
  currentCustomer,
  startsOrder,
}) {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const {customers, catalog} = useStores();
  const {startOrder} = useOrderActions();
  const getErrorMessage = useErrorMessage();
  const getRejectionMessage = useRejectionMessage();
  // An edit is based on the customer as it was when the form opened.
  const [customer] = useState(currentCustomer);
  const [saveError, setSaveError] = useState(null);
  const {usablePriceTables} = catalog;
  const findCustomerByTaxId = taxId => customers.findCustomerByTaxId(taxId);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: createDefaultValues(customer, usablePriceTables),
    resolver: zodResolver(
      createCustomerSchema({customer, usablePriceTables, findCustomerByTaxId}),
    ),
  });
  const {isDirty, isSubmitting} = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const isResend = Boolean(customer) && isRegistrationRejected(customer);

  async function registerCustomer(values) {
    const newCustomer = await customers.createCustomer(values);
    if (startsOrder) {
      await leaveScreen(() => startOrder(newCustomer));
    } else {
      leaveScreen(() =>
        navigation.replace(ROUTES.customerDetail, {customerId: newCustomer.id}),
      );
    }
  }

  async function updateCustomer(values) {
    if (isDirty || isResend) {
      await customers.updateCustomer(customer.id, {
        ...pickChangedValues(values, customer),
        erpVersion: customer.erpVersion,
      });
    }
    leaveScreen(() => navigation.goBack());
  }

  const saveCustomer = customer ? updateCustomer : registerCustomer;
  const submit = form.handleSubmit(values =>
    saveCustomer(values).catch(setSaveError),
  );

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <BottomBar>
          {saveError && <Notice message={getErrorMessage(saveError)} />}
          <Button
            label={t(isResend ? 'form.resend' : 'form.save')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </BottomBar>
      }
    >
      {isResend && (
        <Notice
          icon="danger"
          title={t('notice.rejected')}
          message={getRejectionMessage(customer)}
        />
      )}
      <CustomerFields form={form} customer={customer} />
    </Screen>
  );
});

export function CustomerFormScreen({route}) {
  const {t} = useTranslation('customers');
  const {customerId, startsOrder} = route.params ?? {};
  const title = t(customerId ? 'form.editTitle' : 'list.newCustomer');

  return (
    <CustomerScreenLoader title={title} customerId={customerId}>
      {customer => (
        <CustomerForm
          title={title}
          currentCustomer={customer}
          startsOrder={startsOrder}
        />
      )}
    </CustomerScreenLoader>
  );
}
