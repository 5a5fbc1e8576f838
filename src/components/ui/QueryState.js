import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders the loading or error state of `query`, and otherwise `children(query.data)`. */
export function QueryState({ query, children }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isLoading || query.data === undefined) return <LoadingState />;
  return children(query.data);
}
