import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {Avatar, CardListItem, ListRow, VirtualList} from '../../components';
import {getCustomerName} from '../../domain/customer';
import {formatTaxId} from '../../domain/taxId';
import {useIsCompact} from '../../hooks/useIsCompact';
import {usePullToSync} from '../../hooks/usePullToSync';
import {CustomerStatusBadge} from './CustomerStatusBadge';

export function CustomerList({customers, onSelect}) {
  const {onRefresh, isRefreshing} = usePullToSync();
  const isCompact = useIsCompact();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <VirtualList
      ref={listRef}
      data={customers}
      keyExtractor={customer => customer.id}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      refreshing={isRefreshing}
      renderItem={({item: customer, index}) => (
        <CardListItem
          isFirst={index === 0}
          isLast={index === customers.length - 1}
        >
          <ListRow
            leading={!isCompact && <Avatar name={getCustomerName(customer)} />}
            title={getCustomerName(customer)}
            subtitle={formatTaxId(customer.taxId ?? '')}
            trailing={<CustomerStatusBadge customer={customer} />}
            onPress={() => onSelect(customer)}
          />
        </CardListItem>
      )}
    />
  );
}
