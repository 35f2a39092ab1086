import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {getPeriodDates} from '../../../domain/salesPeriod';
import {useStores} from '../../../hooks/useStores';
import {getTeamOrders, getTeamSales} from '../../../services/api/teamSales';

export function useTeamSales({period, seller, status}) {
  const {api} = useStores();
  const params = {
    ...getPeriodDates(period, new Date()),
    sellerId: seller?.id,
    status,
  };

  const summaryQuery = useQuery({
    queryKey: ['teamSales', params],
    queryFn: () => getTeamSales(api, params),
  });
  const ordersQuery = useInfiniteQuery({
    queryKey: ['teamOrders', params],
    queryFn: ({pageParam}) =>
      getTeamOrders(api, {...params, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.orders),
  });

  return {summaryQuery, ordersQuery};
}
