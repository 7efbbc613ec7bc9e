import { format } from 'date-fns/format';
import { useIsOnline } from '../api/connectionStore';
import { getLockRestriction } from '../downloads/getLockRestriction';
import { hasTrackAccess } from '../downloads/rules';
import { useDownloadStore } from '../downloads/stores';
import { openScreen } from '../navigation/actions';
import { useEntitlements } from './useEntitlements';

const NOT_DOWNLOADED = {
  isLocked: false,
  message: "You're offline, so only your downloads can play.",
};

function createCrewRestriction({ earlyCrewUntil, artist }) {
  const date = format(earlyCrewUntil, 'MMM d');
  return {
    isLocked: true,
    label: `Early for Crew until ${date}`,
    message: `Only ${artist.name}'s Crew can play this before ${date}.`,
    action: {
      label: 'See Crew',
      onPress: () => openScreen('CrewBoard', { artistId: artist.id }),
    },
  };
}

/**
 * Returns a function that gives null for a playable track, or else
 * { label?, message, action?, isLocked }. The server enforces the same rules.
 */
export function useTrackRestriction() {
  useEntitlements();
  const isOnline = useIsOnline();
  // Online, a track streams whatever the state of its download.
  const downloads = useDownloadStore(state =>
    isOnline ? null : state.downloads,
  );

  return function getRestriction(track) {
    if (!hasTrackAccess(track)) {
      return createCrewRestriction(track);
    }
    if (isOnline) {
      return null;
    }
    const download = downloads[track.id];
    return download?.state === 'done'
      ? getLockRestriction(download)
      : NOT_DOWNLOADED;
  };
}
