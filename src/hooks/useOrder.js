import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getOrder} from '../services/api/orders';
import {useLoad} from './useLoad';
import {useStores} from './useStores';

/**
 * The order from the phone, else from the server: a manager can open another
 * seller's order. Call it from an observer component.
 */
export function useOrder(orderId) {
  const {orders, api} = useStores();
  const localLoad = useLoad(
    useCallback(() => orders.loadOrder(orderId), [orders, orderId]),
  );
  const localOrder = orders.getOrder(orderId);
  const isRemote = !localLoad.isLoading && !localLoad.error && !localOrder;
  const query = useQuery({
    queryKey: ['order', orderId],
    queryFn: () => getOrder(api, orderId),
    enabled: isRemote,
  });

  if (!isRemote) {
    return {order: localOrder, ...localLoad};
  }
  return {
    order: query.data,
    isLoading: query.isPending,
    error: query.error,
    retry: query.refetch,
  };
}
