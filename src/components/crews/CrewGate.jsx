import Lock from 'lucide-react-native/icons/lock';
import { useArtist } from '../../api/artists';
import { useCrewBoard } from '../../api/crews';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { CrewCard } from './CrewCard';

function LockedCrew({ artistId, onRefresh }) {
  const artist = useArtist(artistId).data;
  const owner = artist?.name ?? 'this artist';
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EmptyState
        icon={Lock}
        title="For Crew members only"
        message={
          artist && !artist.crew
            ? `${owner} has no Crew to join right now.`
            : `Members hear new music first and talk with ${owner} here. The top 1% of listeners get in free.`
        }
      />
      {artist?.crew && (
        // The cached profile can predate the end of the membership.
        <CrewCard artist={artist} crew={{ ...artist.crew, isMember: false }} />
      )}
    </ScreenScrollView>
  );
}

/** Renders children(board) for a member, and the locked state for anyone else. */
export function CrewGate({ artistId, skeleton, children }) {
  const query = useCrewBoard(artistId);
  if (query.error?.code === 'crew_only') {
    return <LockedCrew artistId={artistId} onRefresh={query.refetch} />;
  }
  return (
    <QueryView query={query} subject="this Crew" skeleton={skeleton}>
      {children}
    </QueryView>
  );
}
