import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';

/**
 * Loads the customers, then renders `children(customer)`. `customer` is
 * undefined only when `customerId` is.
 */
export const CustomerScreenLoader = observer(function CustomerScreenLoader({
  title,
  customerId,
  children,
}) {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const {customers} = useStores();
  const {error, retry} = useLoad(
    useCallback(() => customers.load(), [customers]),
  );
  const customer = customerId && customers.getCustomer(customerId);

  if (customers.isLoaded && (customer || !customerId)) {
    return children(customer);
  }

  function renderState() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!customers.isLoaded) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon="userRemove"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('missing.action'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<Header title={title} />}>
      {renderState()}
    </Screen>
  );
});
