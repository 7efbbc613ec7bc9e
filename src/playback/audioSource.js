import { getArtworkUrl } from '../api/artwork';
import { api } from '../api/client';
import { getServerTime } from '../api/serverClock';
import { findDownloadSource } from '../downloads/downloadSource';
import { useSettingsStore } from '../storage/settingsStore';

const EXPIRY_MARGIN_MS = 60 * 1000;

let nextItemId = 1;

/** @returns {Promise<{ url: string, expiresAt: string | null }>} */
export async function resolveAudioSource(track) {
  const downloadSource = await findDownloadSource(track);
  if (downloadSource) {
    return downloadSource;
  }
  return api.get('/tracks/{trackId}/stream', {
    path: { trackId: track.id },
    query: { quality: useSettingsStore.getState().streamQuality },
  });
}

export function isSourceExpired({ expiresAt }) {
  return (
    expiresAt !== null &&
    Date.parse(expiresAt) - getServerTime() < EXPIRY_MARGIN_MS
  );
}

/** Returns what the audio player loads. Each has a new id, so a repeat is a new item. */
export function createPlayerItem(entry, { url, expiresAt }) {
  const { title, artist, album, artwork, durationSec } = entry.track;
  return {
    id: nextItemId++,
    entryId: entry.id,
    url,
    expiresAt,
    title,
    artist: artist.name,
    album: album.title,
    artworkUrl: getArtworkUrl(artwork, 'medium'),
    durationSec,
  };
}
