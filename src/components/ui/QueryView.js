import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows a query's loading or error state, then the result of `children(data)`. */
export function QueryView({ query, skeletonHeights, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} />;
}
