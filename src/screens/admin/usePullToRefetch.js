import {useState} from 'react';

/** Shows the spinner for a pull only, not for a refetch in the background. */
export function usePullToRefetch(...queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  return {onRefresh, isRefreshing};
}
