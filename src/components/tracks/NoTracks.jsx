import { openTab } from '../../navigation/actions';
import { EmptyState } from '../ui/EmptyState';

/** The EmptyState of a track list, which leads to Search. */
export function NoTracks(props) {
  return (
    <EmptyState
      actionText="Find music"
      onAction={() => openTab('Search')}
      {...props}
    />
  );
}
