import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button, Screen, TabHeader} from '../../components';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {CustomerBrowser} from './CustomerBrowser';

export const CustomersScreen = observer(function CustomersScreen({navigation}) {
  const {t} = useTranslation('customers');
  const {customers} = useStores();
  const hasCustomers = customers.isLoaded && customers.customerCount > 0;
  const openForm = () => navigation.navigate(ROUTES.customerForm);
  const openDetail = ({id}) =>
    navigation.navigate(ROUTES.customerDetail, {customerId: id});

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common:tabs.customers')}>
          {hasCustomers && (
            <Button
              size="small"
              icon="add"
              label={t('list.newCustomer')}
              onPress={openForm}
            />
          )}
        </TabHeader>
      }
    >
      <CustomerBrowser onSelect={openDetail} onCreate={openForm} />
    </Screen>
  );
});
