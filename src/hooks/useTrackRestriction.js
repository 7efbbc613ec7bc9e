import { format } from 'date-fns/format';
import { useMe } from '../api/me';
import { getServerTime } from '../api/serverClock';
import { openScreen } from '../navigation/actions';

/**
 * Returns a function that gives null for a playable track, or else
 * { label, message, action, isLocked }. The server has the last word.
 */
export function useTrackRestriction() {
  const { crewArtistIds } = useMe();

  return function getRestriction({ earlyCrewUntil, artist }) {
    const isEarly =
      earlyCrewUntil && Date.parse(earlyCrewUntil) > getServerTime();
    if (isEarly && !crewArtistIds.includes(artist.id)) {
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
    return null;
  };
}
