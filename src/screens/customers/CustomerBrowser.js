import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  LoadingState,
  NoResultsState,
  OfflineBanner,
  SearchField,
} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {CustomerList} from './CustomerList';

const STATUS_FILTERS = [null, 'active', 'pending', 'blocked'];
const NO_FILTERS = {text: '', status: null};

/** The searchable customer list with its states, for a screen that does not scroll. */
export const CustomerBrowser = observer(function CustomerBrowser({
  onSelect,
  onCreate,
}) {
  const {t} = useTranslation('customers');
  const {customers} = useStores();
  const {error, retry} = useLoad(
    useCallback(() => customers.load(), [customers]),
  );
  const [filters, setFilters] = useState(NO_FILTERS);

  if (!customers.isLoaded) {
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  }
  if (customers.customerCount === 0) {
    return (
      <EmptyState
        icon="customers"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{icon: 'add', label: t('list.newCustomer'), onPress: onCreate}}
      />
    );
  }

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
        <NoResultsState
          title={t('list.noResultsTitle')}
          message={t('list.noResultsMessage')}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg},
  chips: {marginVertical: spacing.sm},
});
