// When a download may be transferred, played and kept.
import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { getServerTime } from '../api/serverClock';
import { services } from '../services/registry';
import { useSettingsStore } from '../storage/settingsStore';

const RETENTION_AFTER_LAPSE_MS = 30 * 24 * 60 * 60 * 1000;

export const WAIT_REASONS = {
  tier: 'Waiting for the paid tier',
  connection: 'Waiting for a connection',
  wifi: 'Waiting for Wi-Fi',
};

/** Returns false for an early track of an artist whose Crew the listener is not in. */
export function hasTrackAccess({ earlyCrewUntil, artist }) {
  const isEarly =
    earlyCrewUntil && Date.parse(earlyCrewUntil) > getServerTime();
  return !isEarly || services.entitlements.getCrewAccess(artist.id);
}

/** Returns the user's text for why no transfer can run now, or null if one can. */
export function getWaitReason() {
  const connection = useConnectionStore.getState();
  if (services.entitlements.getTier() !== 'paid') {
    return WAIT_REASONS.tier;
  }
  if (!selectIsOnline(connection)) {
    return WAIT_REASONS.connection;
  }
  if (useSettingsStore.getState().isDownloadWifiOnly && !connection.isWifi) {
    return WAIT_REASONS.wifi;
  }
  return null;
}

export function subscribeToWaitReason(listener) {
  const unsubscribeFunctions = [
    useConnectionStore.subscribe(listener),
    useSettingsStore.subscribe(listener),
    services.entitlements.subscribe(listener),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

/** @returns {'hidden' | 'removed' | 'crewOnly' | 'lapsed' | null} */
export function getLockReason({ availability, track }) {
  if (availability !== 'available') {
    return availability;
  }
  if (!hasTrackAccess(track)) {
    return 'crewOnly';
  }
  return services.entitlements.getTier() === 'paid' ? null : 'lapsed';
}

/** @param {import('./stores').Download} [download] */
export function isDownloadPlayable(download) {
  return download?.state === 'done' && getLockReason(download) === null;
}

/** Returns when the downloads are deleted, in epoch milliseconds, or null unless the tier has lapsed. */
export function getDeletionTime() {
  const { entitlements } = services;
  return entitlements.getTier() === 'lapsed'
    ? Date.parse(entitlements.getTierExpiresAt()) + RETENTION_AFTER_LAPSE_MS
    : null;
}
