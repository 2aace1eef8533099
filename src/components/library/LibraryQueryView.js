import { NetworkError } from '../../api/errors';
import { useIsOnline } from '../../hooks/useSync';
import { Button, EmptyState, QueryView } from '../ui';

/** A QueryView with the library's offline state. */
export function LibraryQueryView({ query, children }) {
  const isOnline = useIsOnline();
  if (!isOnline || query.error instanceof NetworkError) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Library needs a connection"
        message="Your own decks work offline as usual."
      >
        <Button
          label="Retry"
          icon="refresh-cw"
          variant="secondary"
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return (
    <QueryView query={query} skeletonHeights={[110, 110, 110, 110]}>
      {children}
    </QueryView>
  );
}
