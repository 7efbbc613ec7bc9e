import { api } from '../api/client';
import { invalidateResources } from '../api/queryClient';
import { removeQueueEntries } from '../playback/queueCommands';
import { selectCurrentTrack, useQueueStore } from '../playback/stores';
import { showSnackbar } from '../utils/snackbar';
import { subscribeToChannel } from './channels';

const CATALOG_RESOURCES = [
  'albums',
  'artists',
  'crews',
  'home',
  'library',
  'recentTracks',
  'search',
  'shows',
  'tracks',
];

/** The event names restored tracks too, so only a 404 proves a removal. */
async function removeTrackIfUnavailable(trackId) {
  const [reply] = await Promise.allSettled([
    api.get('/tracks/{trackId}', { path: { trackId } }),
  ]);
  if (reply.reason?.status !== 404) {
    return;
  }
  const currentTrack = selectCurrentTrack(useQueueStore.getState());
  if (currentTrack?.id === trackId) {
    showSnackbar(`"${currentTrack.title}" is no longer available.`);
  }
  await removeQueueEntries(entry => entry.track.id === trackId);
}

function handleCatalogChange({ data }) {
  invalidateResources(CATALOG_RESOURCES);
  const { entries } = useQueueStore.getState();
  const queuedTrackIds = new Set(entries.map(entry => entry.track.id));
  data.trackIds
    .filter(trackId => queuedTrackIds.has(trackId))
    .forEach(removeTrackIfUnavailable);
}

/** Takes hidden tracks off the screen and out of the play queue. */
export function startCatalogSync() {
  return subscribeToChannel('catalog', { onEvent: handleCatalogChange });
}
