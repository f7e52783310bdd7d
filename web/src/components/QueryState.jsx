import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/**
 * Renders `children(query.data)`, or the query's loading or error state. Loaded data stays on
 * screen when a refetch fails, so a form inside keeps its text.
 */
export function QueryState({ query, skeleton = <LoadingState />, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
