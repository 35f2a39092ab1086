import {ErrorState, LoadingState} from '../../components';

/** Stands in for the content of a query that has no data yet. */
export function QueryPlaceholder({query}) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}
