import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CardListItem,
  EmptyState,
  Header,
  LoadingState,
  Notice,
  Screen,
  SectionTitle,
  VirtualList,
} from '../../../components';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {spacing} from '../../../theme';
import {OrderStatusBadge} from '../../orders/OrderStatusBadge';
import {ConnectionNotice} from '../ConnectionNotice';
import {QueryPlaceholder} from '../QueryPlaceholder';
import {TeamOrderRow} from '../TeamOrderRow';
import {usePullToRefetch} from '../usePullToRefetch';
import {TeamSalesFilters} from './TeamSalesFilters';
import {TeamSalesSummary} from './TeamSalesSummary';
import {useTeamSales} from './useTeamSales';

const DEFAULT_FILTERS = {period: 'last7Days', seller: null, status: null};

function NextPageState({query}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isFetchingNextPage) {
    return <LoadingState />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        message={getErrorMessage(query.error)}
        action={{label: t('retry'), onPress: () => query.fetchNextPage()}}
        style={styles.nextPageError}
      />
    );
  }
  return null;
}

function NoOrders({filters, onChangeFilters}) {
  const {t} = useTranslation('admin');
  const clearAction = {
    label: t('common:clearFilters'),
    variant: 'tinted',
    onPress: () => onChangeFilters({...filters, seller: null, status: null}),
  };
  const isFiltered = Boolean(filters.seller || filters.status);

  return (
    <EmptyState
      icon="chart"
      title={t('teamSales.emptyTitle')}
      message={t(
        isFiltered ? 'teamSales.noResultsMessage' : 'teamSales.emptyMessage',
      )}
      action={isFiltered ? clearAction : undefined}
    />
  );
}

function TeamSalesReport({filters, onChangeFilters}) {
  const {t} = useTranslation('admin');
  const {summaryQuery, ordersQuery} = useTeamSales(filters);
  const {onRefresh, isRefreshing} = usePullToRefetch(summaryQuery, ordersQuery);
  const orders = ordersQuery.data;

  function loadNextPage() {
    if (ordersQuery.hasNextPage && !ordersQuery.isFetching) {
      ordersQuery.fetchNextPage();
    }
  }

  if (!summaryQuery.data || !orders) {
    const error = summaryQuery.error ?? ordersQuery.error;
    return <QueryPlaceholder query={{error, refetch: onRefresh}} />;
  }
  if (orders.length === 0) {
    return <NoOrders filters={filters} onChangeFilters={onChangeFilters} />;
  }
  return (
    <VirtualList
      data={orders}
      keyExtractor={order => order.id}
      renderItem={({item: order, index}) => (
        <CardListItem
          isFirst={index === 0}
          isLast={index === orders.length - 1}
        >
          <TeamOrderRow
            order={order}
            badge={<OrderStatusBadge status={order.status} />}
          />
        </CardListItem>
      )}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <ConnectionNotice query={summaryQuery} />
          <TeamSalesSummary
            summary={summaryQuery.data}
            filters={filters}
            onSelectSeller={seller => onChangeFilters({...filters, seller})}
          />
          <SectionTitle title={t('common:tabs.orders')} />
        </View>
      }
      ListFooterComponent={<NextPageState query={ordersQuery} />}
      onEndReached={loadNextPage}
      onRefresh={onRefresh}
      refreshing={isRefreshing}
    />
  );
}

export function TeamSalesScreen() {
  const {t} = useTranslation('menu');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  return (
    <Screen header={<Header title={t('teamSales')} />} isScrollable={false}>
      <TeamSalesFilters filters={filters} onChange={setFilters} />
      <TeamSalesReport filters={filters} onChangeFilters={setFilters} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
  nextPageError: {marginTop: spacing.md},
});
