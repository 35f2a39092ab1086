import {observer} from 'mobx-react-lite';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  CardListItem,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  LoadingState,
  NoResultsState,
  OfflineBanner,
  Screen,
  SearchField,
  SectionTitle,
  TabHeader,
  VirtualList,
} from '../../components';
import {filterOrders, groupOrdersByDay} from '../../domain/orderList';
import {ORDER_STATUSES} from '../../domain/orderStatus';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useLoad} from '../../hooks/useLoad';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';
import {OrderRow} from './OrderRow';
import {useOrderActions} from './useOrderActions';

function OrderList({rows}) {
  const {formatRelativeDay} = useFormatters();
  const {openOrder} = useOrderActions();
  const {onRefresh, isRefreshing} = usePullToSync();
  const now = useCurrentTime();

  const renderRow = ({item: {order, date, isFirst, isLast}}) => (
    <View>
      {isFirst && (
        <SectionTitle
          isSubtle
          title={formatRelativeDay(date)}
          style={styles.dayTitle}
        />
      )}
      <CardListItem isFirst={isFirst} isLast={isLast}>
        <OrderRow order={order} onPress={() => openOrder(order)} />
      </CardListItem>
    </View>
  );

  return (
    <VirtualList
      data={rows}
      extraData={now}
      renderItem={renderRow}
      keyExtractor={row => row.order.id}
      getItemType={row => (row.isFirst ? 'firstOfDay' : 'order')}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      refreshing={isRefreshing}
    />
  );
}

function FilteredOrders({summaries, status, onStatusChange}) {
  const {t} = useTranslation('orders');
  const [text, setText] = useState('');
  const rows = useMemo(
    () => groupOrdersByDay(filterOrders(summaries, {text, status})),
    [summaries, text, status],
  );

  function clearFilters() {
    setText('');
    onStatusChange(null);
  }

  return (
    <>
      <View style={styles.search}>
        <OfflineBanner />
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('list.search')}
        />
      </View>
      <ChipRow>
        {[null, ...ORDER_STATUSES].map(option => (
          <Chip
            key={option ?? 'all'}
            label={t(option ? `status.${option}` : 'common:all')}
            isSelected={option === status}
            onPress={() => onStatusChange(option)}
          />
        ))}
      </ChipRow>
      {rows.length > 0 ? (
        <OrderList key={`${status} ${text}`} rows={rows} />
      ) : (
        <NoResultsState
          title={t('list.noResultsTitle')}
          message={t('list.noResultsMessage')}
          onClearFilters={clearFilters}
        />
      )}
    </>
  );
}

export const OrdersScreen = observer(function OrdersScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation('orders');
  const {orders} = useStores();
  const {error, retry} = useLoad(
    useCallback(() => orders.loadSummaries(), [orders]),
  );
  const hasOrders = orders.hasLoadedSummaries && orders.summaries.length > 0;
  const newOrderAction = {
    label: t('newOrder'),
    icon: 'add',
    onPress: () => navigation.navigate(ROUTES.customerPicker),
  };

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!orders.hasLoadedSummaries) {
      return <LoadingState />;
    }
    if (!hasOrders) {
      return (
        <EmptyState
          icon="orders"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newOrderAction}
        />
      );
    }
    return (
      <FilteredOrders
        summaries={orders.summaries}
        status={route.params?.status ?? null}
        onStatusChange={status => navigation.setParams({status})}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('title')}>
          {hasOrders && <Button size="small" {...newOrderAction} />}
        </TabHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  dayTitle: {marginTop: spacing.md, marginBottom: spacing.sm},
});
