import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** Cached data stays readable after a failed refetch, unless access has ended. */
export function hasReadableData(query) {
  return query.data !== undefined && ![403, 404].includes(query.error?.status);
}

/** Renders children(data), or the query's loading, offline or error state. */
export function QueryView({
  query,
  subject,
  skeleton = <ListSkeleton />,
  children,
}) {
  if (hasReadableData(query)) {
    return children(query.data);
  }
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return <ErrorState query={query} subject={subject} />;
  }
  return skeleton;
}
