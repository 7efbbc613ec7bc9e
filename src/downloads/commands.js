// The commands that screens call. The transfer queue and the sync follow the store.
import { openOverlay } from '../navigation/overlayStore';
import { services } from '../services/registry';
import { useSettingsStore } from '../storage/settingsStore';
import { showSnackbar } from '../utils/snackbar';
import { removeUnusedArtwork } from './artworkFiles';
import { getWaitReason, hasTrackAccess } from './rules';
import { removeFiles } from './storedFiles';
import { useDownloadStore } from './stores';

function enqueueTracks(tracks) {
  const { downloads, nextSequenceNumber } = useDownloadStore.getState();
  const entries = tracks
    .filter(({ id }) => !['queued', 'done'].includes(downloads[id]?.state))
    .map((track, index) => [
      track.id,
      {
        sequenceNumber: nextSequenceNumber + index,
        availability: 'available',
        reportedState: null,
        ...downloads[track.id],
        track,
        state: 'queued',
        quality: useSettingsStore.getState().downloadQuality,
        fileName: null,
        bytes: 0,
        failureMessage: null,
      },
    ]);
  useDownloadStore.setState({
    downloads: { ...downloads, ...Object.fromEntries(entries) },
    nextSequenceNumber: nextSequenceNumber + entries.length,
  });
}

/** Queues the tracks that are not downloaded, failed ones included. It needs the paid tier. */
export function downloadTracks(tracks) {
  if (services.entitlements.getTier() !== 'paid') {
    openOverlay('PaidTierPrompt');
    return;
  }
  const accessibleTracks = tracks.filter(hasTrackAccess);
  enqueueTracks(accessibleTracks);

  const waitReason = getWaitReason();
  if (accessibleTracks.length < tracks.length) {
    showSnackbar('Only Crew members can download early tracks.');
  } else if (waitReason) {
    showSnackbar(`Added to downloads. ${waitReason}.`);
  }
}

/** Cancels or deletes the downloads of trackIds. */
export async function removeDownloads(trackIds) {
  const downloads = { ...useDownloadStore.getState().downloads };
  const fileNames = trackIds.map(id => downloads[id]?.fileName).filter(Boolean);
  trackIds.forEach(id => delete downloads[id]);
  useDownloadStore.setState({ downloads });
  await Promise.all([removeFiles(fileNames), removeUnusedArtwork()]);
}

export function removeAllDownloads() {
  return removeDownloads(Object.keys(useDownloadStore.getState().downloads));
}
