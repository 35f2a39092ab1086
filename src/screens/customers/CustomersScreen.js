import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineBanner,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';
import {CustomerList} from './CustomerList';

const STATUS_FILTERS = [null, 'active', 'pending', 'blocked'];
const NO_FILTERS = {text: '', status: null};

const CustomerSearch = observer(function CustomerSearch({onSelect}) {
  const {t} = useTranslation('customers');
  const {customers} = useStores();
  const [filters, setFilters] = useState(NO_FILTERS);
  const results = customers.searchCustomers(filters);

  return (
    <>
      <View style={styles.controls}>
        <OfflineBanner />
        <SearchField
          placeholder={t('list.search')}
          value={filters.text}
          onChangeText={text => setFilters({...filters, text})}
        />
      </View>
      <ChipRow style={styles.chips}>
        {STATUS_FILTERS.map(status => (
          <Chip
            key={status ?? 'all'}
            label={t(status ? `common:customerStatus.${status}` : 'common:all')}
            isSelected={filters.status === status}
            onPress={() => setFilters({...filters, status})}
          />
        ))}
      </ChipRow>
      {results.length > 0 ? (
        // A new key starts each set of results at the top.
        <CustomerList
          key={`${filters.status} ${filters.text}`}
          customers={results}
          onSelect={onSelect}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('list.noResultsTitle')}
          message={t('list.noResultsMessage')}
          action={{
            label: t('common:clearFilters'),
            variant: 'tinted',
            onPress: () => setFilters(NO_FILTERS),
          }}
        />
      )}
    </>
  );
});

export const CustomersScreen = observer(function CustomersScreen({navigation}) {
  const {t} = useTranslation('customers');
  const {customers} = useStores();
  const {error, retry} = useLoad(
    useCallback(() => customers.load(), [customers]),
  );
  const hasCustomers = customers.isLoaded && customers.customerCount > 0;
  const newCustomerAction = {
    icon: 'add',
    label: t('list.newCustomer'),
    onPress: () => navigation.navigate(ROUTES.customerForm),
  };

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!customers.isLoaded) {
      return <LoadingState />;
    }
    if (!hasCustomers) {
      return (
        <EmptyState
          icon="customers"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newCustomerAction}
        />
      );
    }
    return (
      <CustomerSearch
        onSelect={({id}) =>
          navigation.navigate(ROUTES.customerDetail, {customerId: id})
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common:tabs.customers')}>
          {hasCustomers && <Button size="small" {...newCustomerAction} />}
        </TabHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg},
  chips: {marginVertical: spacing.sm},
});
