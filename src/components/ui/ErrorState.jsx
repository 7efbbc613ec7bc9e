import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { openTab } from '../../navigation/actions';
import { EmptyState } from './EmptyState';

/** Explains why a query has no data. subject completes "Couldn't load …". */
export function ErrorState({ query, subject }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You're offline"
        message={`We'll load ${subject} as soon as you're back online.`}
      />
    );
  }
  if (query.error.status === 404) {
    return (
      <EmptyState
        icon={EyeOff}
        title="No longer available"
        message={`It looks like ${subject} was removed or hidden.`}
        actionText="Go to Home"
        onAction={() => openTab('Home')}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={`Couldn't load ${subject}`}
      message={query.error.message}
      actionText="Try again"
      onAction={() => query.refetch()}
    />
  );
}
