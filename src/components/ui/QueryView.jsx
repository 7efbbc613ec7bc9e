import { useState } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** Cached data stays readable after a failed refetch, unless access has ended. */
export function hasReadableData(query) {
  return query.data !== undefined && ![403, 404].includes(query.error?.status);
}

/**
 * Returns query's 404 error, or null. It lasts through a background refetch,
 * during which a query without data has no error.
 */
function useNotFoundError({ error, errorUpdateCount, isPending }) {
  const [lastError, setLastError] = useState(null);
  if (error && error !== lastError) {
    setLastError(error);
  }
  const currentError = isPending && errorUpdateCount > 0 ? lastError : error;
  return currentError?.status === 404 ? currentError : null;
}

/** Renders children(data), or the query's loading, offline or error state. */
export function QueryView({
  query,
  subject,
  skeleton = <ListSkeleton />,
  children,
}) {
  const notFoundError = useNotFoundError(query);
  if (hasReadableData(query)) {
    return children(query.data);
  }
  if (notFoundError) {
    return (
      <ErrorState
        query={{ ...query, error: notFoundError }}
        subject={subject}
      />
    );
  }
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return <ErrorState query={query} subject={subject} />;
  }
  return skeleton;
}
